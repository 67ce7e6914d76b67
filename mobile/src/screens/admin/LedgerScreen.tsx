import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { LedgerEquation } from '@/components/finance/LedgerEquation';
import { LedgerStatus } from '@/components/finance/LedgerStatus';
import { MonthlySales } from '@/components/finance/MonthlySales';
import { Button } from '@/components/ui/Button';
import { TabHeader } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { AmountCardSkeleton } from '@/components/wallet/AmountCard';
import { useLedgerCheckMutation, useReconciliationQuery } from '@/hooks/admin/useFinance';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';

export function LedgerScreen(): ReactElement {
  const { t } = useTranslation();
  const ledgerQuery = useReconciliationQuery();
  const checkMutation = useLedgerCheckMutation();
  const refreshProps = usePullToRefresh(ledgerQuery.refetch);
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Ledger')} />
      <QueryContent query={ledgerQuery} skeleton={<AmountCardSkeleton />}>
        {(ledger) => (
          <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
            <LedgerStatus ledger={ledger} />
            <Button
              variant="link"
              icon="refresh"
              label={t('finance.ledger.refresh')}
              requiresNetwork
              isLoading={checkMutation.isPending}
              onPress={() => checkMutation.mutate()}
            />
            <LedgerEquation ledger={ledger} />
            <MonthlySales months={ledger.months} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
