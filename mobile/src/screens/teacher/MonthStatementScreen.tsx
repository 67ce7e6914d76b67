import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { StatementLine } from '@/api/generated';
import { StatementFooter } from '@/components/statement/StatementFooter';
import { StatementRow } from '@/components/statement/StatementRow';
import { StatementTotals } from '@/components/statement/StatementTotals';
import { Header } from '@/components/ui/Header';
import { ListCell } from '@/components/ui/ListCell';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { AmountCardSkeleton } from '@/components/wallet/AmountCard';
import { SPACING } from '@/constants/theme';
import { useStatementQuery } from '@/hooks/money/useStatements';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import type { ScreenProps } from '@/navigation/types';
import { parseCalendarDate } from '@/utils/dates';
import { describeStatementLine } from '@/utils/statements';

export function MonthStatementScreen({
  navigation,
  route,
}: ScreenProps<'MonthStatement'>): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const monthName = formatters.formatDate(route.params.startDate, 'monthYear');
  const monthStart = parseCalendarDate(route.params.startDate);
  const period = { year: monthStart.year(), month: monthStart.month() + 1 };
  const statementQuery = useStatementQuery(period);
  const refreshProps = usePullToRefresh(statementQuery.refetch);

  function openLine({ booking }: StatementLine): void {
    if (booking) navigation.navigate('BookingDetail', { bookingId: booking.id });
    else navigation.navigate('Wallet');
  }

  return (
    <Screen>
      <Header title={monthName} />
      <QueryContent query={statementQuery} skeleton={<AmountCardSkeleton />}>
        {({ totals, lines }) => (
          <>
            <FlashList
              data={lines}
              keyExtractor={(line) => line.id}
              CellRendererComponent={ListCell}
              ListHeaderComponent={
                <>
                  <StatementTotals label={t('wallet.statement.amounts.earned')} totals={totals} />
                  <SectionHeader title={t('wallet.statement.lines')} />
                </>
              }
              renderItem={({ item }) => (
                <StatementRow
                  line={describeStatementLine(item, formatters)}
                  onPress={() => openLine(item)}
                />
              )}
              contentContainerStyle={styles.content}
              {...refreshProps}
            />
            <StatementFooter
              period={period}
              periodName={monthName}
              totals={totals}
              breakdown={{
                title: t('wallet.statement.lines'),
                lines: lines.map((line) => describeStatementLine(line, formatters)),
              }}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xl },
});
