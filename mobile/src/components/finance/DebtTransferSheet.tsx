import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffUserDetail } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { useDebtTransferMutation } from '@/hooks/admin/useFinance';
import { useTransferForm } from '@/hooks/admin/useTransferForm';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { TransferFields } from './TransferFields';

interface DebtTransferSheetProps {
  user: StaffUserDetail;
  onClose: () => void;
}

/** Records a repayment that reached the bank without a QR. */
export function DebtTransferSheet({ user, onClose }: DebtTransferSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatExactBaht } = useFormatters();
  const transferMutation = useDebtTransferMutation(user.id);
  const { debtSatang } = user.wallet;
  const { control, isDirty, submitTransfer } = useTransferForm(
    { payer: user, amountSatang: debtSatang },
    transferMutation,
    'finance.debtTransfer.confirmMessage',
  );

  const footer = (
    <>
      <ErrorNotice error={transferMutation.error} />
      <Button
        label={t('finance.transfer.submit')}
        requiresNetwork
        isLoading={transferMutation.isPending}
        onPress={() => submitTransfer(onClose)}
      />
    </>
  );

  return (
    <Sheet
      title={t('finance.debtTransfer.label')}
      subtitle={t('finance.queue.debt', { amount: formatExactBaht(debtSatang) })}
      footer={footer}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
    >
      <Column gap="lg">
        <TransferFields control={control} />
      </Column>
    </Sheet>
  );
}
