import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';

import { WalletRow } from '@/components/account/WalletRow';
import { ChartUnitPicker } from '@/components/dashboard/ChartUnitPicker';
import { type ChartUnit, EarningsChart } from '@/components/dashboard/EarningsChart';
import { EarningsTable } from '@/components/dashboard/EarningsTable';
import { EarningsTotals } from '@/components/dashboard/EarningsTotals';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { RADIUS, SPACING } from '@/constants/theme';
import { useEarningsQuery } from '@/hooks/money/useEarnings';
import { useIsWindowNarrow } from '@/hooks/ui/useIsWindowNarrow';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import type { ScreenProps } from '@/navigation/types';

export function EarningsScreen({ navigation }: ScreenProps<'Earnings'>): ReactElement {
  const { t } = useTranslation();
  const earningsQuery = useEarningsQuery();
  const refreshProps = usePullToRefresh(earningsQuery.refetch);
  const [unit, setUnit] = useState<ChartUnit>('days');
  const PeriodsLayout = useIsWindowNarrow() ? EarningsTable : EarningsChart;

  return (
    <Screen>
      <Header title={t('dashboard.earnings.title')} />
      <QueryContent
        query={earningsQuery}
        skeleton={<SkeletonBlock height={360} borderRadius={RADIUS.sheet} />}
      >
        {(earnings) => (
          <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
            <Card variant="totals" style={styles.card}>
              <EarningsTotals earnings={earnings} />
              <PeriodsLayout unit={unit} periods={earnings[unit]} />
              <ChartUnitPicker selectedUnit={unit} onSelect={setUnit} />
            </Card>
            <WalletRow />
            <ListRow
              icon="document-text-outline"
              title={t('wallet.statement.title')}
              subtitle={t('wallet.statement.hint')}
              onPress={() => navigation.navigate('Statements')}
            />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm, paddingBottom: SPACING.sm },
});
