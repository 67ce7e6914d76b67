import { useNavigation } from '@react-navigation/native';
import { notificationAsync } from 'expo-haptics';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorCode, getErrorMessage, isClientError } from '@/api/errors';
import type { WalletSummary, WithdrawalInput } from '@/api/generated';
import { AmountField } from '@/components/ui/AmountField';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useWithdrawalMutation } from '@/hooks/money/useWallet';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { requestConfirmation } from '@/store/confirmation';
import { showSnackbar } from '@/store/snackbar';
import { formatAmountInput } from '@/utils/amounts';
import {
  buildWithdrawalDefaults,
  buildWithdrawalInput,
  formatAccountNumber,
  type WithdrawalFormValues,
} from '@/utils/withdrawals';

import { BankAccountFields } from './BankAccountFields';
import { SpendableCard } from './SpendableCard';
import { UnconfirmedWithdrawal } from './UnconfirmedWithdrawal';

function isAmountError(error: Error | null): boolean {
  const code = getErrorCode(error);
  return code === 'insufficient_balance' || code === 'withdrawal_below_minimum';
}

export function WithdrawForm({ wallet }: { wallet: WalletSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatBaht, formatExactBaht } = useFormatters();
  const withdrawalMutation = useWithdrawalMutation();
  const { control, handleSubmit, setError, setValue, formState } = useForm({
    defaultValues: buildWithdrawalDefaults(wallet.lastBankAccount),
  });
  const [unconfirmedInput, setUnconfirmedInput] = useState<WithdrawalInput | null>(null);
  const { disableGuard } = useDiscardGuard(formState.isDirty && !unconfirmedInput);

  function validateAmount(amountSatang: number): string | true {
    if (amountSatang < wallet.minWithdrawalSatang) return t('errors.withdrawal_below_minimum');
    return amountSatang <= wallet.spendableSatang || t('errors.insufficient_balance');
  }

  function fillSpendableAmount(): void {
    const amount = formatAmountInput(wallet.spendableSatang);
    setValue('amount', amount, { shouldDirty: true, shouldValidate: true });
  }

  function sendWithdrawal(input: WithdrawalInput): void {
    withdrawalMutation.mutate(input, {
      onSuccess() {
        void notificationAsync();
        showSnackbar(t('wallet.withdraw.success', { amount: formatExactBaht(input.amountSatang) }));
        disableGuard();
        navigation.goBack();
      },
      onError(error) {
        setUnconfirmedInput(isClientError(error) ? null : input);
        if (isAmountError(error)) {
          setError('amount', { message: getErrorMessage(error) }, { shouldFocus: true });
        }
      },
    });
  }

  function confirmWithdrawal(values: WithdrawalFormValues): void {
    const input = buildWithdrawalInput(values);
    requestConfirmation({
      title: t('wallet.withdraw.confirmTitle', { amount: formatExactBaht(input.amountSatang) }),
      message: t('wallet.withdraw.confirmMessage', {
        name: input.accountName,
        bank: t(`wallet.banks.${input.bankCode}`),
        number: formatAccountNumber(input.accountNumber),
        balance: formatExactBaht(wallet.balanceSatang - input.amountSatang),
      }),
      confirmLabel: t('wallet.withdraw.confirm'),
      onConfirm: () => sendWithdrawal(input),
    });
  }

  if (unconfirmedInput) {
    return (
      <UnconfirmedWithdrawal
        amountSatang={unconfirmedInput.amountSatang}
        isRetrying={withdrawalMutation.isPending}
        onRetry={() => sendWithdrawal(unconfirmedInput)}
      />
    );
  }

  return (
    <>
      <ScrollContent gap="gutter">
        <SpendableCard amountSatang={wallet.spendableSatang} onWithdrawAll={fillSpendableAmount} />
        <AmountField
          control={control}
          name="amount"
          label={t('wallet.withdraw.amount')}
          hint={t('wallet.withdraw.minimumHint', {
            amount: formatBaht(wallet.minWithdrawalSatang),
          })}
          validateAmount={validateAmount}
        />
        <BankAccountFields control={control} />
        <Notice
          tone="neutral"
          icon="shield-checkmark-outline"
          message={t('wallet.withdraw.note')}
        />
      </ScrollContent>
      <Footer>
        {!isAmountError(withdrawalMutation.error) && (
          <ErrorNotice error={withdrawalMutation.error} />
        )}
        <Button
          label={t('wallet.withdraw.submit')}
          requiresNetwork
          isLoading={withdrawalMutation.isPending}
          onPress={handleSubmit(confirmWithdrawal)}
        />
      </Footer>
    </>
  );
}
