import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';

import type { LedgerReconciliation } from '@/api/generated';
import { LedgerEquation } from '@/components/finance/LedgerEquation';
import { Badge } from '@/components/ui/Badge';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { AmountCard, AmountCardSkeleton } from '@/components/wallet/AmountCard';
import { SPACING } from '@/constants/theme';
import { useReconciliationQuery } from '@/hooks/useFinance';
import { useFormatters } from '@/hooks/useFormatters';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

interface LedgerStatusProps {
  ledger: LedgerReconciliation;
  checkedAt: number;
}

function LedgerStatus({ ledger, checkedAt }: LedgerStatusProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatExactBaht } = useFormatters();
  const sideDifferenceSatang = Math.abs(ledger.netReceivedSatang - ledger.allocatedSatang);
  const walletDifferenceSatang = Math.abs(ledger.walletBalancesSatang - ledger.walletTxnsSatang);
  return (
    <Column gap="md" style={styles.status}>
      <AmountCard label={t('finance.ledger.netReceived')} amountSatang={ledger.netReceivedSatang}>
        <Row gap="md" isWrapping>
          {ledger.isBalanced ? (
            <Badge tone="success" icon="checkmark-circle" label={t('finance.ledger.balanced')} />
          ) : (
            <Badge tone="error" icon="alert-circle" label={t('finance.ledger.unbalanced')} />
          )}
          <Text variant="caption" color="onDarkSecondary">
            {t('finance.ledger.checkedAt', { time: formatDateTime(checkedAt) })}
          </Text>
        </Row>
      </AmountCard>
      {sideDifferenceSatang > 0 && (
        <Notice
          tone="error"
          icon="alert-circle"
          message={t('finance.ledger.sideDifference', {
            amount: formatExactBaht(sideDifferenceSatang),
          })}
        />
      )}
      {walletDifferenceSatang > 0 && (
        <Notice
          tone="error"
          icon="alert-circle"
          message={t('finance.ledger.walletDifference', {
            amount: formatExactBaht(walletDifferenceSatang),
          })}
        />
      )}
    </Column>
  );
}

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

const styles = StyleSheet.create({
  status: { marginTop: SPACING.sm },
});
