import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffUserDetail } from '@/api/generated';
import { BalancePayoutSheet } from '@/components/wallet/BalancePayoutSheet';
import { usePayoutMutation } from '@/hooks/admin/useAdminMutations';
import { useFormatters } from '@/hooks/ui/useFormatters';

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
  const amount = formatExactBaht(amountSatang);

  return (
    <BalancePayoutSheet
      texts={{
        title: t('admin.payout.title', { amount }),
        message: t('admin.payout.message'),
        submit: t('admin.payout.confirm'),
        success: t('admin.payout.success', { amount }),
      }}
      amountSatang={amountSatang}
      lastBankAccount={user.wallet.lastBankAccount}
      mutation={payoutMutation}
      onClose={onClose}
    />
  );
}
