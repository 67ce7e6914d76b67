import { keepPreviousData, type QueryClient, type UseQueryResult } from '@tanstack/react-query';

import { getTeacherSlots, type SlotDay } from '@/api/generated';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';
import { addDays, getBangkokDate, MINUTE_MS } from '@/utils/dates';

export interface SlotCriteria {
  teacherId: string;
  durationMin: number;
  /** The booking that is being moved, whose own time counts as free. */
  bookingId?: string;
  /** The times of its following lessons count as free too. */
  includeFollowing?: boolean;
}

const CALENDAR_DAY_COUNT = 120;

const SLOTS_KEY = ['slots'];

export function invalidateSlots(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: SLOTS_KEY });
}

/** `data` holds every date from today on, also those without a free start. */
export function useSlotsQuery({
  teacherId,
  durationMin,
  bookingId,
  includeFollowing,
}: SlotCriteria): UseQueryResult<SlotDay[]> {
  return useScreenQuery({
    queryKey: [...SLOTS_KEY, teacherId, durationMin, bookingId, includeFollowing],
    async queryFn({ signal }) {
      const fromDate = getBangkokDate(Date.now());
      const toDate = addDays(fromDate, CALENDAR_DAY_COUNT - 1);
      const query = { fromDate, toDate, durationMin, bookingId, includeFollowing };
      return (await getTeacherSlots({ path: { teacherId }, query, signal })).data.days;
    },
    placeholderData: keepPreviousData,
    // No event reports another learner's booking, so a calendar is polled and always stale.
    refetchInterval: MINUTE_MS,
    staleTime: 0,
  });
}
