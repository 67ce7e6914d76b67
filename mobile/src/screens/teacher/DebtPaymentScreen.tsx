import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openDebtPayment } from '@/api/generated';
import { PaymentFlow } from '@/components/payment/PaymentFlow';

export function DebtPaymentScreen(): ReactElement {
  const { t } = useTranslation();
  return <PaymentFlow title={t('payment.debtTitle')} requestPayment={() => openDebtPayment()} />;
}
