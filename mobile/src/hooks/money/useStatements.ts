import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { getAdapters } from '@/adapters/registry';
import { getStatement, getYearSummary, type Statement, type YearSummary } from '@/api/generated';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';
import { useLanguage } from '@/store/language';
import { formatCsv } from '@/utils/csv';
import {
  buildStatementTable,
  getStatementFileName,
  type StatementPeriod,
} from '@/utils/statements';

export function useYearSummaryQuery(year: number): UseQueryResult<YearSummary> {
  return useScreenQuery({
    ...PERSISTED_QUERY,
    queryKey: ['statements', 'summary', year],
    queryFn: async ({ signal }) => (await getYearSummary({ query: { year }, signal })).data,
  });
}

export function useStatementQuery(period: StatementPeriod): UseQueryResult<Statement> {
  return useScreenQuery({
    queryKey: ['statements', 'lines', period],
    queryFn: async ({ signal }) => (await getStatement({ query: period, signal })).data,
  });
}

export function useShareSpreadsheetMutation(): UseMutationResult<void, Error, StatementPeriod> {
  const language = useLanguage();
  return useMutation({
    async mutationFn(period) {
      const { data: statement } = await getStatement({ query: period });
      await getAdapters().files.shareTextFile({
        name: getStatementFileName(period, 'csv'),
        mimeType: 'text/csv',
        text: formatCsv(buildStatementTable(statement.lines), language),
      });
    },
  });
}
