import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPayment } from '@/api/generated';
import { PaymentFlow } from '@/components/payment/PaymentFlow';
import type { ScreenProps } from '@/navigation/types';

/** An existing payment. Opening it creates no QR and holds no time. */
export function PaymentScreen({ route }: ScreenProps<'Payment'>): ReactElement {
  const { t } = useTranslation();
  const { paymentId } = route.params;
  return (
    <PaymentFlow
      key={paymentId}
      title={t('payment.title')}
      requestPayment={() => getPayment({ path: { paymentId } })}
    />
  );
}
