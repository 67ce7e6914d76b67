import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdminPayment } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { getBangkokDate } from '@/utils/dates';

/** Opens the payer's account, or any lesson of the payment. */
export function PaymentLinks({ payment }: { payment: AdminPayment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  return (
    <Row gap="sm" isWrapping>
      <Button
        variant="secondary"
        isCompact
        icon="person-outline"
        label={t('admin.user.title')}
        onPress={() => navigation.navigate('AdminUser', { userId: payment.payer.id })}
      />
      {payment.lessons.map(({ bookingId, startAt }) => (
        <Button
          key={bookingId}
          variant="secondary"
          isCompact
          icon="calendar-outline"
          label={formatDate(getBangkokDate(startAt), 'dayMonth')}
          onPress={() => navigation.navigate('AdminBooking', { bookingId })}
        />
      ))}
    </Row>
  );
}
