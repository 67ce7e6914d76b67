import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdminPayment } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { useTransferMutation } from '@/hooks/admin/useFinance';
import { useTransferForm } from '@/hooks/admin/useTransferForm';

import { PaymentLinks } from './PaymentLinks';
import { StaffPaymentRow } from './StaffPaymentRow';
import { RecordedTransfers, TransferFields } from './TransferFields';

interface TransferSheetProps {
  payment: AdminPayment;
  onClose: () => void;
}

/** Lists the transfers of a payment, and records one more from the bank statement. */
export function TransferSheet({ payment, onClose }: TransferSheetProps): ReactElement {
  const { t } = useTranslation();
  const transferMutation = useTransferMutation(payment.id);
  const { control, isDirty, submitTransfer } = useTransferForm(payment, transferMutation);
  // A second transfer is rare, and an open form would invite recording the first one again.
  const [isFormOpen, setIsFormOpen] = useState(payment.transfers.length === 0);

  const footer = isFormOpen ? (
    <>
      <ErrorNotice error={transferMutation.error} />
      <Button
        label={t('finance.transfer.submit')}
        requiresNetwork
        isLoading={transferMutation.isPending}
        onPress={() => submitTransfer(onClose)}
      />
    </>
  ) : (
    <Button
      variant="secondary"
      label={t('finance.transfer.submitAnother')}
      requiresNetwork
      onPress={() => setIsFormOpen(true)}
    />
  );

  return (
    <Sheet
      title={t('finance.transfer.title')}
      footer={footer}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
    >
      <Column gap="lg">
        <StaffPaymentRow payment={payment} />
        <PaymentLinks payment={payment} />
        <RecordedTransfers payment={payment} />
        {isFormOpen && <TransferFields control={control} />}
      </Column>
    </Sheet>
  );
}
