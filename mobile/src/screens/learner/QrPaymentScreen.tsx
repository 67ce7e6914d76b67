import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openBookingPayment } from '@/api/generated';
import { PaymentFlow } from '@/components/payment/PaymentFlow';
import type { ScreenProps } from '@/navigation/types';

export function QrPaymentScreen({ route }: ScreenProps<'QrPayment'>): ReactElement {
  const { t } = useTranslation();
  const { bookingId, applyWalletCredit } = route.params;
  return (
    <PaymentFlow
      key={bookingId}
      title={t('payment.title')}
      bookingId={bookingId}
      requestPayment={() =>
        openBookingPayment({ path: { bookingId }, body: { applyWalletCredit } })
      }
    />
  );
}
