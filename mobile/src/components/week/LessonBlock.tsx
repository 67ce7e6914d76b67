import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScheduledLesson } from '@/api/generated';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type ColorName, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { getAttendee } from '@/utils/students';
import type { TimeWindow } from '@/utils/timeWindows';
import { getLessonWindow, type PositionedLesson } from '@/utils/weekLayout';

import { getFrame } from './gridMetrics';

const TEXT_COLORS = {
  confirmed: 'onOwnMessage',
  unconfirmed: 'warning',
  completed: 'textSecondary',
} satisfies Record<string, ColorName>;

function getAppearance(lesson: ScheduledLesson): keyof typeof TEXT_COLORS {
  if (lesson.status === 'completed') return 'completed';
  return lesson.nextStatus ? 'confirmed' : 'unconfirmed';
}

export function LessonBlock({
  lesson,
  columnIndex,
  columnCount,
  visibleWindow,
}: PositionedLesson & { visibleWindow: TimeWindow }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, getDisplayName, joinDetails } = useFormatters();
  const styles = useStyles();
  const navigation = useNavigation();
  const appearance = getAppearance(lesson);
  const color = TEXT_COLORS[appearance];
  const name = getDisplayName(getAttendee(lesson));
  const widthPercent = 100 / columnCount;
  const isTravelTight = appearance !== 'completed' && lesson.travel.fromPrevious?.isTight;

  return (
    <Touchable
      aria-label={joinDetails(
        name,
        formatDateTime(lesson.startAt),
        t(`booking.statuses.${lesson.status}`),
      )}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: lesson.id })}
      style={[
        styles.block,
        styles[appearance],
        getFrame(getLessonWindow(lesson), visibleWindow),
        { start: `${columnIndex * widthPercent}%`, width: `${widthPercent}%` },
      ]}
    >
      <Text variant="tab" color={color} numberOfLines={1} ellipsizeMode="clip">
        {name}
      </Text>
      <Row>
        {isTravelTight && <Icon name="warning" size={13} color={color} />}
        {lesson.pendingReschedule && <Icon name="swap-horizontal" size={13} color={color} />}
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: {
    position: 'absolute',
    overflow: 'hidden',
    paddingTop: 2,
    paddingStart: SPACING.xs,
    borderRadius: SPACING.sm,
  },
  confirmed: { backgroundColor: colors.ownMessage },
  unconfirmed: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.warning,
    backgroundColor: colors.warningContainer,
  },
  completed: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.divider },
}));
