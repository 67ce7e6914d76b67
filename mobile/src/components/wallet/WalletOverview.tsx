import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WalletSummary } from '@/api/generated';
import { RecentReceipts } from '@/components/payment/RecentReceipts';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { BalanceCard } from './BalanceCard';
import { PendingEarnings } from './PendingEarnings';
import { WithdrawalHoldNotice } from './WithdrawalHoldNotice';

export function WalletOverview({ wallet }: { wallet: WalletSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatBaht } = useFormatters();
  return (
    <Column gap="md">
      <BalanceCard wallet={wallet} />
      <WithdrawalHoldNotice heldUntil={wallet.withdrawalsHeldUntil} />
      {wallet.isCashBlocked && (
        <Notice
          tone="error"
          icon="alert-circle"
          message={t('wallet.debt.blockedMessage', { limit: formatBaht(wallet.maxCashDebtSatang) })}
        />
      )}
      {wallet.pendingEarnings.length > 0 && <PendingEarnings wallet={wallet} />}
      <RecentReceipts />
    </Column>
  );
}
