import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { LedgerEquation } from '@/components/finance/LedgerEquation';
import { LedgerStatus } from '@/components/finance/LedgerStatus';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { AmountCardSkeleton } from '@/components/wallet/AmountCard';
import { useReconciliationQuery } from '@/hooks/useFinance';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

export function LedgerScreen(): ReactElement {
  const { t } = useTranslation();
  const ledgerQuery = useReconciliationQuery();
  const refreshProps = usePullToRefresh(ledgerQuery.refetch);
  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.Ledger')}
        trailing={
          <IconButton
            icon="refresh"
            variant="outlined"
            label={t('finance.ledger.refresh')}
            requiresNetwork
            onPress={refreshProps.onRefresh}
          />
        }
      />
      <QueryContent query={ledgerQuery} skeleton={<AmountCardSkeleton />}>
        {(ledger) => (
          <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
            <LedgerStatus ledger={ledger} checkedAt={ledgerQuery.dataUpdatedAt} />
            <LedgerEquation ledger={ledger} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
