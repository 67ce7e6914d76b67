import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { AmountCardSkeleton } from '@/components/wallet/AmountCard';
import { WithdrawForm } from '@/components/wallet/WithdrawForm';
import { useWalletQuery } from '@/hooks/money/useWallet';

export function WithdrawScreen(): ReactElement {
  const { t } = useTranslation();
  const walletQuery = useWalletQuery();
  return (
    <Screen>
      <Header title={t('wallet.withdraw.title')} />
      <QueryContent query={walletQuery} skeleton={<AmountCardSkeleton />}>
        {(wallet) => <WithdrawForm wallet={wallet} />}
      </QueryContent>
    </Screen>
  );
}
