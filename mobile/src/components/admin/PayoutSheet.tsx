import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StaffUserDetail } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { BankAccountFields } from '@/components/wallet/BankAccountFields';
import { usePayoutMutation } from '@/hooks/useAdminMutations';
import { useFormatters } from '@/hooks/useFormatters';
import { showSnackbar } from '@/store/snackbar';
import { formatAmountInput } from '@/utils/amounts';
import {
  buildWithdrawalDefaults,
  buildWithdrawalInput,
  type WithdrawalFormValues,
} from '@/utils/withdrawals';

interface PayoutSheetProps {
  user: StaffUserDetail;
  onClose: () => void;
}

/** Requests a withdrawal of the whole spendable balance for a user who cannot sign in. */
export function PayoutSheet({ user, onClose }: PayoutSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatExactBaht } = useFormatters();
  const payoutMutation = usePayoutMutation(user.id);
  // Fixed on opening, so that a retry after a lost response repeats the same request.
  const [amountSatang] = useState(user.wallet.spendableSatang);
  const { control, handleSubmit, formState } = useForm<WithdrawalFormValues>({
    defaultValues: {
      ...buildWithdrawalDefaults(user.wallet.lastBankAccount),
      amount: formatAmountInput(amountSatang),
    },
  });
  const amount = formatExactBaht(amountSatang);

  function requestPayout(values: WithdrawalFormValues): void {
    payoutMutation.mutate(buildWithdrawalInput(values), {
      onSuccess() {
        showSnackbar(t('admin.payout.success', { amount }));
        onClose();
      },
    });
  }

  const footer = (
    <>
      <ErrorNotice error={payoutMutation.error} />
      <Button
        label={t('admin.payout.confirm')}
        requiresNetwork
        isLoading={payoutMutation.isPending}
        onPress={handleSubmit(requestPayout)}
      />
    </>
  );

  return (
    <Sheet
      title={t('admin.payout.title', { amount })}
      footer={footer}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <Column gap="lg">
        <Text>{t('admin.payout.message')}</Text>
        <BankAccountFields control={control} />
      </Column>
    </Sheet>
  );
}
