import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BookingDetail } from '@/api/generated';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Artwork } from '@/components/ui/Artwork';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { SPACING, TONES } from '@/constants/theme';
import { useBookingHeadline } from '@/hooks/bookings/useBookingHeadline';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import { useColors } from '@/hooks/ui/useTheme';
import { getBangkokDate } from '@/utils/dates';

export function BookingHeadline({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTimeRange } = useFormatters();
  const colors = useColors();
  const now = useNow();
  const { title, hints, tone, artwork } = useBookingHeadline(booking);
  useAnnouncement(title);

  return (
    <Card variant="tinted" style={{ backgroundColor: colors[TONES[tone].background] }}>
      <AdaptiveRow illustration={<Artwork name={artwork} size={60} />}>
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
        {hints.map((hint) => (
          <Text
            key={hint}
            variant="captionStrong"
            color={TONES[tone].foreground}
            style={styles.hint}
          >
            {hint}
          </Text>
        ))}
      </AdaptiveRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: SPACING.xs },
});
