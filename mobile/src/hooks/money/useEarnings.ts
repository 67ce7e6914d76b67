import { type UseQueryResult } from '@tanstack/react-query';

import { type EarningsSummary, getEarnings } from '@/api/generated';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';

export function useEarningsQuery(): UseQueryResult<EarningsSummary> {
  return useScreenQuery({
    ...PERSISTED_QUERY,
    queryKey: ['earnings'],
    queryFn: async ({ signal }) => (await getEarnings({ signal })).data,
  });
}
