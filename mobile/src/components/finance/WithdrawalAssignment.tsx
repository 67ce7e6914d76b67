import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffWithdrawal, UserSummary } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useTakeWithdrawalMutation } from '@/hooks/admin/useFinance';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { requestConfirmation } from '@/store/confirmation';

import { WithdrawalDetails } from './WithdrawalDetails';
import { WithdrawalRejectionButton } from './WithdrawalRejectionButton';

/** An undecided withdrawal that nobody has taken, or that a colleague has. */
export function WithdrawalAssignment({
  withdrawal,
}: {
  withdrawal: StaffWithdrawal;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, getDisplayName } = useFormatters();
  const takeMutation = useTakeWithdrawalMutation(withdrawal.id);
  const { assignee, assignedAt, heldUntil, needsOtherApprover } = withdrawal;
  const canTake = heldUntil === null && !needsOtherApprover;

  function confirmTakeover(colleague: UserSummary): void {
    requestConfirmation({
      title: t('finance.take.overTitle', { name: getDisplayName(colleague) }),
      message: t('finance.take.overMessage'),
      confirmLabel: t('finance.take.over'),
      onConfirm: () => takeMutation.mutate({ expectedAssigneeId: colleague.id }),
    });
  }

  return (
    <>
      <ScrollContent gap="md">
        {assignee && assignedAt ? (
          <Notice
            tone="warning"
            icon="lock-closed"
            message={t('finance.take.takenAt', {
              name: getDisplayName(assignee),
              time: formatDateTime(assignedAt),
            })}
          />
        ) : null}
        <WithdrawalDetails withdrawal={withdrawal} />
        {needsOtherApprover && (
          <Notice
            tone="neutral"
            icon="information-circle"
            message={t('errors.second_approval_required')}
          />
        )}
        {canTake && !assignee && (
          <Text variant="caption" color="textSecondary">
            {t('finance.take.hint')}
          </Text>
        )}
      </ScrollContent>
      {canTake && (
        <Footer>
          <Button
            variant={assignee ? 'secondary' : 'primary'}
            label={t(assignee ? 'finance.take.over' : 'finance.take.label')}
            requiresNetwork
            isLoading={takeMutation.isPending}
            onPress={() => (assignee ? confirmTakeover(assignee) : takeMutation.mutate({}))}
          />
        </Footer>
      )}
      {!canTake && !assignee && (
        <Footer>
          <WithdrawalRejectionButton withdrawal={withdrawal} />
        </Footer>
      )}
    </>
  );
}
