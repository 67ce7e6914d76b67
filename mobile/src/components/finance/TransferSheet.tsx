import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AdminPayment, BankTransferInput } from '@/api/generated';
import { AmountField } from '@/components/ui/AmountField';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { useTransferMutation } from '@/hooks/useFinance';
import { useFormatters } from '@/hooks/useFormatters';
import { requestConfirmation } from '@/store/confirmation';
import { showSnackbar } from '@/store/snackbar';
import { parseValidAmountSatang } from '@/utils/amounts';

import { BankReferenceField } from './BankReferenceField';
import { StaffPaymentRow } from './StaffPaymentRow';

interface TransferSheetProps {
  payment: AdminPayment;
  onClose: () => void;
}

const MAX_TRANSFER_SATANG = 1_000_000_000;

/** Lists the transfers of a payment, and records one more from the bank statement. */
export function TransferSheet({ payment, onClose }: TransferSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatBaht, formatDateTime, formatExactBaht, getDisplayName } = useFormatters();
  const transferMutation = useTransferMutation(payment.id);
  // The amount is not prefilled, because it must come from the statement and not from the QR.
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { bankReference: '', amount: '' },
  });

  function validateAmount(amountSatang: number): string | true {
    const isInRange = amountSatang > 0 && amountSatang <= MAX_TRANSFER_SATANG;
    return (
      isInRange || t('finance.transfer.amountRange', { limit: formatBaht(MAX_TRANSFER_SATANG) })
    );
  }

  function confirmTransfer(transfer: BankTransferInput): void {
    const amount = formatExactBaht(transfer.amountSatang);

    function handleRecorded(): void {
      showSnackbar(t('finance.transfer.success', { amount }));
      onClose();
    }

    requestConfirmation({
      title: t('finance.transfer.confirmTitle', { amount, name: getDisplayName(payment.payer) }),
      message: t('finance.transfer.confirmMessage', {
        amount: formatExactBaht(payment.amountSatang),
      }),
      confirmLabel: t('finance.transfer.confirm'),
      onConfirm: () => transferMutation.mutate(transfer, { onSuccess: handleRecorded }),
    });
  }

  const submitTransfer = handleSubmit(({ bankReference, amount }) =>
    confirmTransfer({
      bankReference: bankReference.trim(),
      amountSatang: parseValidAmountSatang(amount),
    }),
  );

  const footer = (
    <>
      <ErrorNotice error={transferMutation.error} />
      <Button
        label={t(
          payment.transfers.length > 0
            ? 'finance.transfer.submitAnother'
            : 'finance.transfer.submit',
        )}
        requiresNetwork
        isLoading={transferMutation.isPending}
        onPress={submitTransfer}
      />
    </>
  );

  return (
    <Sheet
      title={t('finance.transfer.title')}
      footer={footer}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <Column gap="lg">
        <StaffPaymentRow payment={payment} />
        {payment.transfers.map(({ bankReference, amountSatang, createdAt }) => (
          <Notice
            key={bankReference}
            tone="success"
            icon="checkmark-circle"
            message={t('finance.transfer.received', {
              amount: formatExactBaht(amountSatang),
              time: formatDateTime(createdAt),
              reference: bankReference,
            })}
          />
        ))}
        <BankReferenceField
          control={control}
          name="bankReference"
          label={t('wallet.withdrawal.bankReference')}
          hint={t('finance.transfer.referenceHint')}
        />
        <AmountField
          control={control}
          name="amount"
          label={t('finance.transfer.amount')}
          validateAmount={validateAmount}
        />
      </Column>
    </Sheet>
  );
}
