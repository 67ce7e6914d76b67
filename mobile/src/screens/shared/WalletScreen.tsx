import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WalletTxnItem } from '@/api/generated';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { AmountCardSkeleton } from '@/components/wallet/AmountCard';
import { TransactionRow } from '@/components/wallet/TransactionRow';
import { WalletOverview } from '@/components/wallet/WalletOverview';
import { WithdrawalSheet } from '@/components/wallet/WithdrawalSheet';
import { useWalletQuery, useWalletTransactionsQuery } from '@/hooks/money/useWallet';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { ScreenProps } from '@/navigation/types';
import { getBangkokDate } from '@/utils/dates';

export function WalletScreen({ navigation }: ScreenProps<'Wallet'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const walletQuery = useWalletQuery();
  const transactionsQuery = useWalletTransactionsQuery();
  // A `payout` debits the cash of a lesson, which the row of its earning includes.
  const transactions = transactionsQuery.data?.filter(({ type }) => type !== 'payout');
  const [openTransactionId, setOpenTransactionId] = useState<string | null>(null);
  const openWithdrawal = transactions?.find(({ id }) => id === openTransactionId)?.withdrawal;

  function refetchWallet(): ReturnType<typeof transactionsQuery.refetch> {
    void walletQuery.refetch();
    return transactionsQuery.refetch();
  }

  function openTransaction({ id, booking }: WalletTxnItem): void {
    if (booking) navigation.navigate('BookingDetail', { bookingId: booking.id });
    else setOpenTransactionId(id);
  }

  return (
    <Screen>
      <Header title={t('wallet.title')} />
      <QueryContent
        query={{ ...walletQuery, refetch: refetchWallet }}
        skeleton={<AmountCardSkeleton />}
      >
        {(wallet) => (
          <PagedList
            query={{ ...transactionsQuery, data: transactions, refetch: refetchWallet }}
            skeleton={<AmountCardSkeleton />}
            header={<WalletOverview wallet={wallet} />}
            getSectionTitle={({ createdAt }) => formatDate(getBangkokDate(createdAt), 'monthYear')}
            renderItem={(transaction) => (
              <TransactionRow
                transaction={transaction}
                onPress={() => openTransaction(transaction)}
              />
            )}
            emptyState={
              <EmptyState
                artwork="purse"
                title={t('wallet.emptyTitle')}
                message={t('wallet.emptyMessage')}
              />
            }
          />
        )}
      </QueryContent>
      {openWithdrawal && (
        <WithdrawalSheet withdrawal={openWithdrawal} onClose={() => setOpenTransactionId(null)} />
      )}
    </Screen>
  );
}
