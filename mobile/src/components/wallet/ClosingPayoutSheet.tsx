import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { WalletSummary } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useClosingPayoutMutation } from '@/hooks/useWallet';
import { showSnackbar } from '@/store/snackbar';
import { formatAmountInput } from '@/utils/amounts';
import {
  buildWithdrawalDefaults,
  buildWithdrawalInput,
  type WithdrawalFormValues,
} from '@/utils/withdrawals';

import { BankAccountFields } from './BankAccountFields';

interface ClosingPayoutSheetProps {
  wallet: WalletSummary;
  onClose: () => void;
}

/** Withdraws the whole balance, however small, of an account that is to be deleted. */
export function ClosingPayoutSheet({ wallet, onClose }: ClosingPayoutSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatExactBaht } = useFormatters();
  const payoutMutation = useClosingPayoutMutation();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: buildWithdrawalDefaults(wallet.lastBankAccount),
  });
  const amount = formatExactBaht(wallet.balanceSatang);

  function requestPayout(values: WithdrawalFormValues): void {
    const input = buildWithdrawalInput({
      ...values,
      amount: formatAmountInput(wallet.balanceSatang),
    });
    payoutMutation.mutate(input, {
      onSuccess() {
        showSnackbar(t('wallet.closing.success', { amount }));
        onClose();
      },
    });
  }

  const footer = (
    <>
      <ErrorNotice error={payoutMutation.error} />
      <Button
        label={t('wallet.closing.submit', { amount })}
        requiresNetwork
        isLoading={payoutMutation.isPending}
        onPress={handleSubmit(requestPayout)}
      />
    </>
  );

  return (
    <Sheet
      title={t('wallet.closing.title', { amount })}
      footer={footer}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <Column gap="lg">
        <Text color="textSecondary">{t('wallet.closing.message')}</Text>
        <BankAccountFields control={control} />
      </Column>
    </Sheet>
  );
}
