import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffPaymentClaim } from '@/api/generated';
import { DecisionFooter } from '@/components/admin/DecisionFooter';
import { ReasonSheet } from '@/components/admin/ReasonSheet';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useConfirmClaimMutation, useRejectClaimMutation } from '@/hooks/admin/usePaymentClaims';
import { useTransferForm } from '@/hooks/admin/useTransferForm';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { ClaimDetails } from './ClaimDetails';
import { TransferFields } from './TransferFields';

export function ClaimDecisionForm({ claim }: { claim: StaffPaymentClaim }): ReactElement {
  const { t } = useTranslation();
  const { getDisplayName } = useFormatters();
  const navigation = useNavigation();
  const [isRejecting, setIsRejecting] = useState(false);
  const confirmMutation = useConfirmClaimMutation(claim.id);
  const rejectMutation = useRejectClaimMutation(claim.id);
  const { control, isDirty, submitTransfer } = useTransferForm(claim.payment, confirmMutation);
  const { disableGuard } = useDiscardGuard(isDirty);

  function returnToQueue(): void {
    disableGuard();
    navigation.goBack();
  }

  return (
    <>
      <ScrollContent gap="lg">
        <ClaimDetails claim={claim} />
        <Notice tone="neutral" icon="information-circle" message={t('finance.claims.forgery')} />
        <TransferFields control={control} />
        <ErrorNotice error={confirmMutation.error} />
      </ScrollContent>
      <DecisionFooter
        approveLabel={t('finance.claims.confirm')}
        rejectLabel={t('payment.claim.states.not_found')}
        pendingAction={confirmMutation.isPending ? 'approve' : null}
        onApprove={() => submitTransfer(returnToQueue)}
        onReject={() => setIsRejecting(true)}
      />
      {isRejecting && (
        <ReasonSheet
          title={t('finance.claims.rejectTitle', { name: getDisplayName(claim.payment.payer) })}
          confirmLabel={t('finance.claims.reject')}
          successMessage={t('finance.claims.rejected')}
          isDestructive
          audience="payer"
          mutation={rejectMutation}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </>
  );
}
