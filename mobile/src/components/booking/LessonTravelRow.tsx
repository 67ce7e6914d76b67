import type { ReactElement } from 'react';

import type { BookingDetail } from '@/api/generated';
import { AnswerTravel, TravelLegs } from '@/components/dashboard/TravelLegs';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useAgendaRequest, useLessonBriefQuery } from '@/hooks/teaching/useAgenda';
import { createThemedStyles } from '@/hooks/ui/useTheme';

/** For the teacher. Renders nothing for a lesson that has ended, or is the only one of its day. */
export function LessonTravelRow({ booking }: { booking: BookingDetail }): ReactElement | null {
  const styles = useStyles();
  const request = useAgendaRequest(booking);
  const brief = useLessonBriefQuery(booking.id).data;
  const travel = (request ?? brief)?.travel;
  const hasNeighbour = travel?.fromPrevious || travel?.toNext;
  if (!hasNeighbour || booking.remainingStatuses.length === 0) return null;
  return (
    <Row gap="md" style={styles.row}>
      <Icon name="navigate-outline" />
      <Column isFlexible>
        {request ? <AnswerTravel answer={request} /> : <TravelLegs travel={travel} />}
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
}));
