import type { UseQueryResult } from '@tanstack/react-query';

import { type ActionItems, getActionItems } from '@/api/generated';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';
import { calculateRefetchDelayMs } from '@/utils/bookings';

export function useActionItemsQuery(): UseQueryResult<ActionItems> {
  return useScreenQuery({
    ...PERSISTED_QUERY,
    queryKey: ['bookings', 'actionItems'],
    queryFn: async ({ signal }) => (await getActionItems({ signal })).data,
    refetchInterval({ state }) {
      if (!state.data) return false;
      const unpaidBookings = state.data.unpaidRequests.map(({ booking }) => booking);
      return calculateRefetchDelayMs([...unpaidBookings, ...state.data.proposals], Date.now());
    },
  });
}
