import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';
import { openBookingPayment, openDebtPayment } from '@/api/generated';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { useQrImage } from '@/hooks/media/useQrImage';
import { type PaymentRequest, usePayment } from '@/hooks/money/usePayment';
import { getPaymentOutcome, getRefusalOutcome, isAwaitingTransfer } from '@/utils/payments';

import { ClaimedPayment } from './ClaimedPayment';
import { ClaimSheet } from './ClaimSheet';
import { OutcomeFooter } from './OutcomeFooter';
import { PaymentResult } from './PaymentResult';
import { PendingPayment, PendingPaymentSkeleton } from './PendingPayment';

interface PaymentFlowProps {
  title: string;
  requestPayment: PaymentRequest;
  /** Where to go if the server refuses to open a payment. */
  bookingId?: string;
}

/** Opens a payment, shows its QR, and then shows its outcome with the next action. */
export function PaymentFlow({ title, requestPayment, bookingId }: PaymentFlowProps): ReactElement {
  const { t } = useTranslation();
  const { payment, openPayment, isOpening, openError } = usePayment(requestPayment);
  const qrImage = useQrImage(`jangwa-promptpay-${payment?.reference}.png`, t('payment.saved'));
  const [isClaimSheetOpen, setIsClaimSheetOpen] = useState(false);
  const refusalOutcome = getRefusalOutcome(getErrorCode(openError));
  const outcome = refusalOutcome ?? (payment && getPaymentOutcome(payment));
  const pendingClaim = payment?.claim?.state === 'pending' ? payment.claim : null;
  // The lesson that opened the screen may have left its series.
  const lessonId = payment?.bookings[0]?.id ?? bookingId;

  function reopenPayment(applyWalletCredit?: boolean): void {
    openPayment(() =>
      lessonId === undefined
        ? openDebtPayment()
        : openBookingPayment({ path: { bookingId: lessonId }, body: { applyWalletCredit } }),
    );
  }

  function renderContent(): ReactElement {
    if (payment && pendingClaim) {
      return <ClaimedPayment payment={payment} claim={pendingClaim} bookingId={lessonId} />;
    }
    if (outcome) {
      return (
        <>
          <PaymentResult outcome={outcome} payment={payment} />
          <OutcomeFooter
            outcome={outcome}
            payment={payment}
            bookingId={lessonId}
            error={refusalOutcome ? null : openError}
            isReopening={isOpening}
            onReopen={() => reopenPayment()}
            onClaim={() => setIsClaimSheetOpen(true)}
          />
        </>
      );
    }
    return (
      <QueryContent
        query={{ data: payment, error: openError, refetch: () => openPayment(requestPayment) }}
        skeleton={<PendingPaymentSkeleton />}
      >
        {(pendingPayment) => (
          <PendingPayment
            key={pendingPayment.id}
            payment={pendingPayment}
            qrImage={qrImage}
            error={openError}
            onUseWallet={() => reopenPayment(true)}
            onClaim={() => setIsClaimSheetOpen(true)}
          />
        )}
      </QueryContent>
    );
  }

  const shareButton = (
    <IconButton
      icon="share-outline"
      label={t('payment.share')}
      disabled={qrImage.shareMutation.isPending}
      onPress={() => qrImage.shareMutation.mutate()}
    />
  );

  return (
    <Screen>
      <Header title={title} action={payment && !outcome && !pendingClaim && shareButton} />
      {renderContent()}
      {payment && isClaimSheetOpen && isAwaitingTransfer(payment) && (
        <ClaimSheet payment={payment} onClose={() => setIsClaimSheetOpen(false)} />
      )}
    </Screen>
  );
}
