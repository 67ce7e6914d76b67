import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BookingDetail } from '@/api/generated';
import { Artwork } from '@/components/ui/Artwork';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ArtworkName } from '@/constants/artwork';
import { createEnumTable } from '@/constants/enumTable';
import { SUBJECT_ARTWORK } from '@/constants/subjects';
import { SPACING, type Tone, TONES } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { useColors } from '@/hooks/useTheme';
import {
  type BookingStage,
  FAILED_STATUSES,
  getBookingStage,
  getOtherParty,
  getRemainingTimeMs,
} from '@/utils/bookings';
import { getBangkokDate } from '@/utils/dates';

/** A stage without artwork shows the subject's. */
const STAGE_STYLES = createEnumTable<BookingStage, { tone: Tone; artwork?: ArtworkName }>({
  unknown: { tone: 'neutral' },
  requested: { tone: 'accent', artwork: 'hourglass' },
  awaitingPayment: { tone: 'warning', artwork: 'purse' },
  paymentExpired: { tone: 'warning', artwork: 'hourglass' },
  confirmed: { tone: 'accent' },
  travelling: { tone: 'accent', artwork: 'scooter' },
  arrived: { tone: 'accent', artwork: 'house' },
  teaching: { tone: 'accent' },
  completed: { tone: 'accent', artwork: 'celebration' },
  declined: { tone: 'neutral', artwork: 'emptyMailbox' },
  cancelled: { tone: 'neutral', artwork: 'calendar' },
  expired: { tone: 'neutral', artwork: 'hourglass' },
});

function useStageHint(booking: BookingDetail): string | null {
  const { t } = useTranslation();
  const { formatBaht, formatTimeSpan } = useFormatters();
  const now = useNow();
  const stage = getBookingStage(booking);

  if (stage === 'requested' || stage === 'awaitingPayment' || stage === 'paymentExpired') {
    const time = formatTimeSpan(getRemainingTimeMs(booking, now));
    return t(`booking.hints.${booking.viewerRole}.${stage}`, { time });
  }
  if (booking.viewerRole === 'teacher') return null;
  if (booking.refundedSatang > 0) {
    return t('booking.hints.learner.refunded', { amount: formatBaht(booking.refundedSatang) });
  }
  return FAILED_STATUSES.includes(booking.status) ? t('booking.hints.learner.nothingDue') : null;
}

export function BookingHeadline({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTimeRange, getFirstName } = useFormatters();
  const colors = useColors();
  const now = useNow();
  const hint = useStageHint(booking);

  const stage = getBookingStage(booking);
  const { tone, artwork = SUBJECT_ARTWORK[booking.subject] } = STAGE_STYLES[stage];
  const name = getFirstName(getOtherParty(booking));
  const title = t(`booking.headlines.${booking.viewerRole}.${stage}`, { name });
  useAnnouncement(title);

  return (
    <Card
      variant="tinted"
      style={[styles.card, { backgroundColor: colors[TONES[tone].background] }]}
    >
      <Column isFlexible>
        {booking.series && (
          <SectionLabel
            color={TONES[tone].foreground}
            text={t('booking.detail.seriesPosition', {
              position: booking.seriesPosition,
              total: booking.seriesLength,
            })}
          />
        )}
        <Text role="heading" variant="subtitle">
          {title}
        </Text>
        <Text color="textSecondary">
          {t('common.dates.dateAndTime', {
            date: formatRelativeDate(getBangkokDate(booking.startAt), 'short', now),
            time: formatTimeRange(booking.startAt, booking.durationMin),
          })}
        </Text>
        {hint !== null && (
          <Text variant="captionStrong" color={TONES[tone].foreground} style={styles.hint}>
            {hint}
          </Text>
        )}
      </Column>
      <Artwork name={artwork} size={60} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  hint: { marginTop: SPACING.xs },
});
