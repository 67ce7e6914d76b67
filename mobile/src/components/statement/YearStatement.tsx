import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import type { StatementMonth } from '@/api/generated';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { AmountCardSkeleton } from '@/components/wallet/AmountCard';
import { useYearSummaryQuery } from '@/hooks/money/useStatements';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import type { DocumentLine } from '@/utils/printedDocuments';

import { StatementFooter } from './StatementFooter';
import { StatementRow } from './StatementRow';
import { StatementTotals } from './StatementTotals';

export function YearStatement({ year }: { year: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatExactBaht, formatYear } = useFormatters();
  const summaryQuery = useYearSummaryQuery(year);
  const refreshProps = usePullToRefresh(summaryQuery.refetch);
  const yearName = formatYear(year);

  function describeMonth({ startDate, totals }: StatementMonth): DocumentLine {
    return {
      label: formatDate(startDate, 'monthYear'),
      detail: t('wallet.statement.lessonCount', { count: totals.lessonCount }),
      value: formatExactBaht(totals.earnedSatang),
    };
  }

  if (summaryQuery.data?.months.length === 0) {
    return (
      <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
        <EmptyState
          artwork="scroll"
          title={t('wallet.statement.emptyTitle', { year: yearName })}
          message={t('wallet.statement.emptyMessage')}
        />
      </ScrollContent>
    );
  }

  return (
    <QueryContent query={summaryQuery} skeleton={<AmountCardSkeleton />}>
      {({ totals, months }) => (
        <>
          <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
            <StatementTotals
              label={t('wallet.statement.earnedIn', { year: yearName })}
              totals={totals}
            />
            <SectionHeader title={t('wallet.statement.byMonth')} />
            {months.map((month) => (
              <StatementRow
                key={month.startDate}
                line={describeMonth(month)}
                onPress={() =>
                  navigation.navigate('MonthStatement', { startDate: month.startDate })
                }
              />
            ))}
          </ScrollContent>
          <StatementFooter
            period={{ year }}
            periodName={yearName}
            totals={totals}
            breakdown={{
              title: t('wallet.statement.byMonth'),
              lines: months.map(describeMonth).reverse(),
            }}
          />
        </>
      )}
    </QueryContent>
  );
}
