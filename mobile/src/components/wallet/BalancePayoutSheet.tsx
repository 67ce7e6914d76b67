import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { WalletSummary, WithdrawalInput } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { showSnackbar } from '@/store/snackbar';
import { formatAmountInput } from '@/utils/amounts';
import {
  buildWithdrawalDefaults,
  buildWithdrawalInput,
  type WithdrawalFormValues,
} from '@/utils/withdrawals';

import { BankAccountFields } from './BankAccountFields';

interface BalancePayoutSheetProps {
  texts: { title: string; message: string; submit: string; success: string };
  amountSatang: number;
  lastBankAccount: WalletSummary['lastBankAccount'];
  mutation: UseMutationResult<unknown, Error, WithdrawalInput>;
  onClose: () => void;
}

/** Asks for a bank account, and requests a withdrawal of `amountSatang` to it. */
export function BalancePayoutSheet({
  texts,
  amountSatang,
  lastBankAccount,
  mutation,
  onClose,
}: BalancePayoutSheetProps): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: buildWithdrawalDefaults(lastBankAccount),
  });

  function requestPayout(values: WithdrawalFormValues): void {
    mutation.mutate(buildWithdrawalInput({ ...values, amount: formatAmountInput(amountSatang) }), {
      onSuccess() {
        showSnackbar(texts.success);
        onClose();
      },
    });
  }

  const footer = (
    <>
      <ErrorNotice error={mutation.error} />
      <Button
        label={texts.submit}
        requiresNetwork
        isLoading={mutation.isPending}
        onPress={handleSubmit(requestPayout)}
      />
    </>
  );

  return (
    <Sheet
      title={texts.title}
      footer={footer}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <Column gap="lg">
        <Text color="textSecondary">{texts.message}</Text>
        <BankAccountFields control={control} />
      </Column>
    </Sheet>
  );
}
