import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffWithdrawal } from '@/api/generated';
import { QueueRow } from '@/components/admin/QueueRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useWithdrawalQueueQuery } from '@/hooks/admin/useFinance';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { ScreenProps } from '@/navigation/types';
import { compareAccountName } from '@/utils/accountNames';

export function WithdrawalQueueScreen({
  navigation,
}: ScreenProps<'WithdrawalQueue'>): ReactElement {
  const { t } = useTranslation();
  const { formatExactBaht, getFirstName, joinDetails } = useFormatters();
  const queueQuery = useWithdrawalQueueQuery();

  function describeWithdrawal(withdrawal: StaffWithdrawal): string {
    const { userDebtSatang, assignee } = withdrawal;
    return joinDetails(
      userDebtSatang > 0 && t('finance.queue.debt', { amount: formatExactBaht(userDebtSatang) }),
      formatExactBaht(withdrawal.amountSatang),
      t(`wallet.banks.${withdrawal.bankCode}`),
      compareAccountName(withdrawal) === 'none' && t('finance.queue.nameMismatch'),
      assignee && t('finance.queue.takenBy', { name: getFirstName(assignee) }),
    );
  }

  return (
    <Screen>
      <Header title={t('finance.queue.title')} />
      <PagedList
        query={queueQuery}
        renderItem={(withdrawal) => (
          <QueueRow
            user={withdrawal.user}
            details={describeWithdrawal(withdrawal)}
            waitingSince={withdrawal.createdAt}
            onPress={() => navigation.navigate('WithdrawalReview', { withdrawalId: withdrawal.id })}
          />
        )}
        emptyState={
          <EmptyState
            artwork="emptyMailbox"
            title={t('finance.queue.emptyTitle')}
            message={t('finance.queue.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
