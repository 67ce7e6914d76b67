import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SeriesLessonItem } from '@/api/generated';
import { BookingStatusBadge } from '@/components/booking/BookingStatusBadge';
import { DatedRow } from '@/components/booking/DatedRow';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import { useLiveTranslation } from '@/store/translations';
import { getBangkokDate } from '@/utils/dates';

interface SeriesLessonRowProps {
  lesson: SeriesLessonItem;
  /** The series is overdue, and paying for it leaves this lesson out. */
  isTimeTaken?: boolean;
}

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

export function SeriesLessonRow({ lesson, isTimeTaken }: SeriesLessonRowProps): ReactElement {
  const { booking } = lesson;
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();
  const navigation = useNavigation();
  const caption = useLessonCaption(lesson);
  const date = getBangkokDate(booking.startAt);

  function openLesson(): void {
    navigation.dispatch(StackActions.push('BookingDetail', { bookingId: booking.id }));
  }

  return (
    <DatedRow date={date} onPress={openLesson}>
      <Row isFlexible isWrapping style={styles.content}>
        <Column style={styles.texts}>
          <Text variant="bodyStrong">{formatTimeRange(booking.startAt, booking.durationMin)}</Text>
          <Row>
            <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.caption}>
              {isTimeTaken ? t('payment.due.timeTaken') : caption}
            </Text>
          </Row>
        </Column>
        <BookingStatusBadge booking={isTimeTaken ? { status: 'expired' } : booking} />
      </Row>
    </DatedRow>
  );
}

const styles = StyleSheet.create({
  content: { columnGap: SPACING.sm },
  texts: { flexGrow: 1 },
  // Without a width of its own, a long note does not push the badge to the next line.
  caption: { width: 0, flexGrow: 1 },
});
