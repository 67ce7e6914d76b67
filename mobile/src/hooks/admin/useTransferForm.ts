import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AdminPayment, BankTransferInput } from '@/api/generated';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { requestConfirmation } from '@/store/confirmation';
import { showSnackbar } from '@/store/snackbar';
import { parseValidAmountSatang } from '@/utils/amounts';

import type { StaffMutation } from './useAdminMutations';

export interface TransferValues {
  bankReference: string;
  amount: string;
}

interface TransferForm {
  control: Control<TransferValues>;
  isDirty: boolean;
  /** Validates, asks for confirmation and records the transfer. */
  submitTransfer: (onRecorded: () => void) => void;
}

type ConfirmationMessageKey = `finance.${'transfer' | 'debtTransfer'}.confirmMessage`;

export function useTransferForm(
  payment: Pick<AdminPayment, 'payer' | 'amountSatang'>,
  mutation: StaffMutation<BankTransferInput>,
  messageKey: ConfirmationMessageKey = 'finance.transfer.confirmMessage',
): TransferForm {
  const { t } = useTranslation();
  const { formatExactBaht, getDisplayName } = useFormatters();
  // The amount is not prefilled, because it must come from the statement and not from the QR.
  const { control, handleSubmit, formState } = useForm<TransferValues>({
    defaultValues: { bankReference: '', amount: '' },
  });

  function confirmTransfer(values: TransferValues, onRecorded: () => void): void {
    const amountSatang = parseValidAmountSatang(values.amount);
    const transfer = { bankReference: values.bankReference.trim(), amountSatang };
    const amount = formatExactBaht(amountSatang);

    function handleRecorded(): void {
      showSnackbar(t('finance.transfer.success', { amount }));
      onRecorded();
    }

    requestConfirmation({
      title: t('finance.transfer.confirmTitle', { amount, name: getDisplayName(payment.payer) }),
      message: t(messageKey, { amount: formatExactBaht(payment.amountSatang) }),
      confirmLabel: t('finance.transfer.confirm'),
      onConfirm: () => mutation.mutate(transfer, { onSuccess: handleRecorded }),
    });
  }

  return {
    control,
    isDirty: formState.isDirty,
    submitTransfer: (onRecorded) =>
      void handleSubmit((values) => confirmTransfer(values, onRecorded))(),
  };
}
