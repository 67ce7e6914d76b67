import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Artwork } from '@/components/ui/Artwork';
import { Card } from '@/components/ui/Card';
import { Chevron } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SUBJECT_ARTWORK } from '@/constants/subjects';
import { SPACING } from '@/constants/theme';
import { useNextLessonQuery } from '@/hooks/useBookings';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { type BookingStage, getBookingStage } from '@/utils/bookings';
import { getBangkokDate } from '@/utils/dates';

import { BookingStatusBadge } from './BookingStatusBadge';

const IN_PROGRESS_STAGES: BookingStage[] = ['travelling', 'arrived', 'teaching'];

/** The learner's next accepted lesson. Renders nothing when there is none. */
export function NextLessonCard({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime, formatLessonTitle, joinDetails } = useFormatters();
  const navigation = useNavigation();
  const now = useNow();
  const booking = useNextLessonQuery().data;
  if (!booking) return null;

  const stage = getBookingStage(booking);
  const label = IN_PROGRESS_STAGES.includes(stage)
    ? t(`booking.statuses.${booking.status}`)
    : t('booking.nextLesson');
  const startText = t('common.dates.dateAndTime', {
    date: formatRelativeDate(getBangkokDate(booking.startAt), 'short', now),
    time: formatTime(booking.startAt),
  });

  return (
    <Touchable
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
      style={style}
    >
      <Card variant="tinted" style={styles.card}>
        <Artwork name={SUBJECT_ARTWORK[booking.subject]} size={40} />
        <Column isFlexible>
          <Text variant="captionStrong" color="accentText">
            {joinDetails(label, startText)}
          </Text>
          <Row isWrapping style={styles.titleRow}>
            <Text variant="bodyStrong">{formatLessonTitle(booking.subject, booking.teacher)}</Text>
            {booking.expiresAt !== null && <BookingStatusBadge booking={booking} />}
          </Row>
        </Column>
        <Chevron />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  titleRow: { columnGap: SPACING.sm },
});
