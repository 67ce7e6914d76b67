import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorCode, showError } from '@/api/errors';
import type { StaffWithdrawal, WithdrawalApprovalInput } from '@/api/generated';
import { DecisionFooter } from '@/components/admin/DecisionFooter';
import { ReasonField } from '@/components/admin/ReasonField';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useWithdrawalDecisionMutation, type WithdrawalDecision } from '@/hooks/admin/useFinance';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { requestConfirmation } from '@/store/confirmation';
import { showSnackbar } from '@/store/snackbar';

import { BankReferenceField } from './BankReferenceField';
import { WithdrawalDetails } from './WithdrawalDetails';

export function WithdrawalDecisionForm({
  withdrawal,
}: {
  withdrawal: StaffWithdrawal;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatExactBaht, getDisplayName } = useFormatters();
  const decisionMutation = useWithdrawalDecisionMutation(withdrawal.id);
  // Two forms, because each decision requires only its own field.
  const approvalForm = useForm({ defaultValues: { bankReference: '' } });
  const rejectionForm = useForm({ defaultValues: { reason: '' } });
  const hasReference = approvalForm.formState.isDirty;
  const hasReason = rejectionForm.formState.isDirty;
  const { disableGuard } = useDiscardGuard(hasReference || hasReason);
  const pendingAction = decisionMutation.isPending ? decisionMutation.variables.action : null;
  const amount = formatExactBaht(withdrawal.amountSatang);

  function handleDecided({ action }: WithdrawalDecision): void {
    showSnackbar(t(`finance.${action}.success`, { amount }));
    disableGuard();
    navigation.goBack();
  }

  function confirmUsedReference(approval: WithdrawalApprovalInput): void {
    requestConfirmation({
      title: t('finance.approve.usedTitle'),
      message: t('finance.approve.usedMessage', { reference: approval.bankReference }),
      confirmLabel: t('finance.approve.usedConfirm'),
      onConfirm: () =>
        sendDecision({ action: 'approve', approval: { ...approval, allowUsedReference: true } }),
    });
  }

  function sendDecision(decision: WithdrawalDecision): void {
    decisionMutation.mutate(decision, {
      onSuccess: () => handleDecided(decision),
      onError(error) {
        const isReferenceUsed = getErrorCode(error) === 'withdrawal_reference_used';
        if (isReferenceUsed && decision.action === 'approve') {
          confirmUsedReference(decision.approval);
        } else showError(error);
      },
    });
  }

  function confirmDecision(decision: WithdrawalDecision): void {
    const { action } = decision;
    requestConfirmation({
      title: t(`finance.${action}.title`, { amount }),
      message: t(`finance.${action}.message`, { name: getDisplayName(withdrawal.user) }),
      confirmLabel: t(`finance.${action}.label`),
      isDestructive: action === 'reject',
      onConfirm: () => sendDecision(decision),
    });
  }

  const submitApproval = approvalForm.handleSubmit(({ bankReference }) =>
    confirmDecision({ action: 'approve', approval: { bankReference: bankReference.trim() } }),
  );
  const submitRejection = rejectionForm.handleSubmit(({ reason }) =>
    confirmDecision({ action: 'reject', reason }),
  );

  function handleApprove(): Promise<void> {
    rejectionForm.clearErrors();
    return submitApproval();
  }

  function handleReject(): Promise<void> {
    approvalForm.clearErrors();
    return submitRejection();
  }

  return (
    <>
      <ScrollContent gap="gutter">
        <WithdrawalDetails withdrawal={withdrawal} />
        <BankReferenceField
          control={approvalForm.control}
          name="bankReference"
          label={t('finance.approve.reference')}
          hint={t('finance.approve.referenceHint')}
        />
        <ReasonField control={rejectionForm.control} name="reason" audience="payee" />
      </ScrollContent>
      <DecisionFooter
        approveLabel={t('finance.approve.label')}
        rejectLabel={t('finance.reject.label')}
        pendingAction={pendingAction}
        onApprove={handleApprove}
        onReject={handleReject}
      />
    </>
  );
}
