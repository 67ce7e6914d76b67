import type { ReactElement } from 'react';

import type { BookingDetail } from '@/api/generated';
import { TravelLegs } from '@/components/dashboard/TravelLegs';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useLessonBriefQuery } from '@/hooks/teaching/useAgenda';
import { createThemedStyles } from '@/hooks/ui/useTheme';

/** For the teacher. Renders nothing for a lesson that has ended, or is the only one of its day. */
export function LessonTravelRow({ booking }: { booking: BookingDetail }): ReactElement | null {
  const styles = useStyles();
  const travel = useLessonBriefQuery(booking.id).data?.travel;
  const hasNeighbour = travel?.fromPrevious || travel?.toNext;
  if (!hasNeighbour || booking.remainingStatuses.length === 0) return null;
  return (
    <Row gap="md" style={styles.row}>
      <Icon name="navigate-outline" />
      <Column isFlexible>
        <TravelLegs travel={travel} />
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
}));
