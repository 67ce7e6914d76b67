import type { UseQueryResult } from '@tanstack/react-query';

import { getReportDecision, type ReportDecision } from '@/api/generated';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';

export function useReportDecisionQuery(reportId: string): UseQueryResult<ReportDecision> {
  return useScreenQuery({
    queryKey: ['reportDecision', reportId],
    queryFn: async ({ signal }) => (await getReportDecision({ path: { reportId }, signal })).data,
  });
}
