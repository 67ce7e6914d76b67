import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingSummary } from '@/api/generated';
import { BookingStatusBadge } from '@/components/booking/BookingStatusBadge';
import { Artwork } from '@/components/ui/Artwork';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { AmountRow } from '@/components/wallet/AmountRow';
import { SUBJECT_ARTWORK } from '@/constants/subjects';
import { useFormatters } from '@/hooks/ui/useFormatters';

/** Unlike `BookingRow`, it names both parties, because the viewer is neither. */
export function StaffBookingRow({ booking }: { booking: BookingSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatBaht, formatDateTime, formatLessonTitle, getDisplayName, joinDetails } =
    useFormatters();
  return (
    <Touchable onPress={() => navigation.navigate('AdminBooking', { bookingId: booking.id })}>
      <AmountRow
        leading={<Artwork name={SUBJECT_ARTWORK[booking.subject]} size={44} />}
        title={formatLessonTitle(booking.subject, booking.teacher)}
        amount={formatBaht(booking.totalSatang)}
      >
        <Column gap="xs">
          <Text variant="caption" color="textSecondary">
            {joinDetails(getDisplayName(booking.learner), formatDateTime(booking.startAt))}
          </Text>
          <Row gap="xs" isWrapping>
            <BookingStatusBadge booking={booking} />
            <Badge tone="neutral" label={t(`common.paymentMethods.${booking.paymentMethod}`)} />
          </Row>
        </Column>
      </AmountRow>
    </Touchable>
  );
}
