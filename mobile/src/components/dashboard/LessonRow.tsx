import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { ScheduledLesson } from '@/api/generated';
import { BookingStatusBadge } from '@/components/booking/BookingStatusBadge';
import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { getBookingStage } from '@/utils/bookings';
import { getBangkokDate } from '@/utils/dates';

import { TravelLegText } from './TravelLegs';

interface LessonRowProps {
  lesson: ScheduledLesson;
  now: number;
  /** For a lesson that is not on the day of the list. */
  hasDate?: boolean;
}

// With less room than this, the badge moves below the texts.
const MIN_TEXT_WIDTH = 150;

function MediaPermissionBadge({ isAllowed }: { isAllowed: boolean }): ReactElement {
  const { t } = useTranslation();
  if (isAllowed) {
    return <Badge tone="success" icon="videocam-outline" label={t('dashboard.jobs.photosOk')} />;
  }
  return <Badge tone="error" icon="videocam-off-outline" label={t('dashboard.jobs.noPhotos')} />;
}

/** A lesson in a day's list. */
export function LessonRow({ lesson, now, hasDate }: LessonRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatBaht, formatDayHeading, formatTeachingTitle, formatTime } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  const navigation = useNavigation();
  const hasCashDue = lesson.paymentMethod === 'cash' && lesson.nextStatus && lesson.dueSatang > 0;

  return (
    <Touchable
      onPress={() => navigation.navigate('BookingDetail', { bookingId: lesson.id })}
      style={styles.row}
    >
      <Text variant="bodyStrong" style={styles.time}>
        {formatTime(lesson.startAt)}
      </Text>
      <Column style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Text variant="bodyStrong">{formatTeachingTitle(lesson, now)}</Text>
        {hasDate && (
          <Text variant="captionStrong" color="warning">
            {formatDayHeading(getBangkokDate(lesson.startAt), now)}
          </Text>
        )}
        {!hasDate && <TravelLegText leg={lesson.travel.fromPrevious} direction="fromPrevious" />}
        {hasCashDue && (
          <Text variant="caption" color="textSecondary">
            {t('dashboard.jobs.collectCash', { amount: formatBaht(lesson.dueSatang) })}
          </Text>
        )}
        {getBookingStage(lesson) !== 'confirmed' && <BookingStatusBadge booking={lesson} />}
        {lesson.pendingReschedule && (
          <Badge tone="warning" label={t('booking.badges.newTimeProposed')} />
        )}
      </Column>
      <MediaPermissionBadge isAllowed={lesson.mediaAllowed} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  time: { fontVariant: ['tabular-nums'] },
  texts: { flexGrow: 1, flexShrink: 1 },
}));
