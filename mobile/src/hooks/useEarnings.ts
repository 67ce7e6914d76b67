import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type EarningsSummary, getEarnings } from '@/api/generated';
import { PERSISTED_QUERY } from '@/api/queryClient';

import { useSocketEvent } from './useSocketEvent';

export function useEarningsQuery(): UseQueryResult<EarningsSummary> {
  const earningsQuery = useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['earnings'],
    queryFn: async ({ signal }) => (await getEarnings({ signal })).data,
  });
  useSocketEvent('earnings.updated', () => void earningsQuery.refetch());
  return earningsQuery;
}
