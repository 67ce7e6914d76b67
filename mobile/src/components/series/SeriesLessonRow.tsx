import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SeriesLessonItem } from '@/api/generated';
import { BookingStatusBadge } from '@/components/booking/BookingStatusBadge';
import { Chevron } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { createThemedStyles } from '@/hooks/useTheme';
import { useLiveTranslation } from '@/store/translations';
import { getBangkokDate } from '@/utils/dates';

/** The lesson's note, or else where it was moved from, or else its day. */
function useLessonCaption(lesson: SeriesLessonItem): string {
  const { t } = useTranslation();
  const { formatDateTime, formatRelativeDate, formatTime, isolateText } = useFormatters();
  const now = useNow();
  const noteText = useLiveTranslation(lesson.noteTranslation).text ?? lesson.noteText;
  const date = getBangkokDate(lesson.booking.startAt);

  if (noteText) return isolateText(noteText);
  if (!lesson.movedFromAt) return formatRelativeDate(date, 'longWeekday', now);
  const format = getBangkokDate(lesson.movedFromAt) === date ? formatTime : formatDateTime;
  return t('series.movedFrom', { time: format(lesson.movedFromAt) });
}

export function SeriesLessonRow({ lesson }: { lesson: SeriesLessonItem }): ReactElement {
  const { booking } = lesson;
  const { formatDate, formatTimeRange } = useFormatters();
  const styles = useStyles();
  const navigation = useNavigation();
  const caption = useLessonCaption(lesson);
  const date = getBangkokDate(booking.startAt);

  function openLesson(): void {
    navigation.dispatch(StackActions.push('BookingDetail', { bookingId: booking.id }));
  }

  return (
    <Touchable onPress={openLesson} style={styles.row}>
      <Column style={styles.date}>
        <Text variant="tab" color="textSecondary">
          {formatDate(date, 'month')}
        </Text>
        <Text variant="heading" style={styles.day}>
          {formatDate(date, 'day')}
        </Text>
      </Column>
      <Row isFlexible isWrapping style={styles.content}>
        <Column style={styles.texts}>
          <Text variant="bodyStrong">{formatTimeRange(booking.startAt, booking.durationMin)}</Text>
          <Row>
            <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.caption}>
              {caption}
            </Text>
          </Row>
        </Column>
        <BookingStatusBadge booking={booking} />
      </Row>
      <Chevron />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  date: {
    alignItems: 'center',
    minWidth: MIN_TOUCH_SIZE,
    padding: SPACING.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  day: { marginTop: -SPACING.xs },
  content: { columnGap: SPACING.sm },
  texts: { flexGrow: 1 },
  // Without a width of its own, a long note does not push the badge to the next line.
  caption: { width: 0, flexGrow: 1 },
}));
