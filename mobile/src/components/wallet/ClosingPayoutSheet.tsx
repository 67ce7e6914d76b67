import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WalletSummary } from '@/api/generated';
import { useClosingPayoutMutation } from '@/hooks/money/useWallet';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { BalancePayoutSheet } from './BalancePayoutSheet';

interface ClosingPayoutSheetProps {
  wallet: WalletSummary;
  onClose: () => void;
}

/** Withdraws the whole balance, however small, of an account that is to be deleted. */
export function ClosingPayoutSheet({ wallet, onClose }: ClosingPayoutSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatExactBaht } = useFormatters();
  const payoutMutation = useClosingPayoutMutation();
  const amount = formatExactBaht(wallet.balanceSatang);

  return (
    <BalancePayoutSheet
      texts={{
        title: t('wallet.closing.title', { amount }),
        message: t('wallet.closing.message'),
        submit: t('wallet.closing.submit', { amount }),
        success: t('wallet.closing.success', { amount }),
      }}
      amountSatang={wallet.balanceSatang}
      lastBankAccount={wallet.lastBankAccount}
      mutation={payoutMutation}
      onClose={onClose}
    />
  );
}
