import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { ErrorNotice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { type PaymentRequest, usePayment } from '@/hooks/usePayment';
import { getPaymentOutcome, getRefusalOutcome, PAYMENT_OUTCOMES } from '@/utils/payments';

import { PaymentResult } from './PaymentResult';
import { PendingPayment, PendingPaymentSkeleton } from './PendingPayment';

interface PaymentFlowProps {
  requestPayment: PaymentRequest;
  /** Shown when nothing is left to pay. */
  exitButton: ReactElement;
  /** Shown when the lesson can no longer be paid for. */
  rebookButton?: ReactElement;
}

/** Opens a payment, shows its QR, and then shows its outcome with the next action. */
export function PaymentFlow({
  requestPayment,
  exitButton,
  rebookButton,
}: PaymentFlowProps): ReactElement {
  const { t } = useTranslation();
  const { payment, openPayment, isOpening, openError } = usePayment(requestPayment);
  const refusalOutcome = getRefusalOutcome(getErrorCode(openError));
  const outcome = refusalOutcome ?? (payment && getPaymentOutcome(payment));

  if (!outcome) {
    return (
      <QueryContent
        query={{ data: payment, error: openError, refetch: openPayment }}
        skeleton={<PendingPaymentSkeleton />}
      >
        {(pendingPayment) => <PendingPayment payment={pendingPayment} />}
      </QueryContent>
    );
  }

  const reopenProps = { requiresNetwork: true, isLoading: isOpening, onPress: openPayment };
  const buttonsByAction = {
    exit: exitButton,
    rebook: rebookButton,
    regenerate: <Button icon="refresh" label={t('payment.regenerate')} {...reopenProps} />,
    payFromWallet: (
      <Button icon="wallet-outline" label={t('payment.payFromWallet')} {...reopenProps} />
    ),
  };

  return (
    <>
      <PaymentResult outcome={outcome} payment={payment} />
      <Footer>
        {!refusalOutcome && <ErrorNotice error={openError} />}
        {buttonsByAction[PAYMENT_OUTCOMES[outcome].action]}
      </Footer>
    </>
  );
}
