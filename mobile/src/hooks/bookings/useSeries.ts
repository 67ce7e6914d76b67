import type { UseQueryOptions, UseQueryResult } from '@tanstack/react-query';

import {
  type ContinuationDetail,
  getContinuation,
  getSeries,
  listRegularTeachers,
  type RegularTeacher,
  type SeriesDetail,
} from '@/api/generated';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';
import { calculateRefetchDelayMs } from '@/utils/bookings';

// Under 'bookings', so that `invalidateBookings` covers them.
export const SERIES_KEYS = {
  regularTeachers: ['bookings', 'regularTeachers'],
  details: ['bookings', 'series'],
  detail: (bookingId: string): unknown[] => ['bookings', 'series', bookingId],
  continuation: (bookingId: string): unknown[] => ['bookings', 'continuation', bookingId],
};

/** `bookingId` is any lesson of the series. */
export function buildSeriesOptions(bookingId: string): UseQueryOptions<SeriesDetail> {
  return {
    ...PERSISTED_QUERY,
    queryKey: SERIES_KEYS.detail(bookingId),
    queryFn: async ({ signal }) => (await getSeries({ path: { bookingId }, signal })).data,
  };
}

export function useSeriesQuery(bookingId: string): UseQueryResult<SeriesDetail> {
  return useScreenQuery({
    ...buildSeriesOptions(bookingId),
    refetchInterval({ state }) {
      const bookings = state.data?.lessons.map((lesson) => lesson.booking);
      return bookings && calculateRefetchDelayMs(bookings, Date.now());
    },
  });
}

export function useContinuationQuery(bookingId: string): UseQueryResult<ContinuationDetail> {
  return useScreenQuery({
    queryKey: SERIES_KEYS.continuation(bookingId),
    queryFn: async ({ signal }) => (await getContinuation({ path: { bookingId }, signal })).data,
    // It depends on the teacher's free dates, so it is never reused.
    gcTime: 0,
  });
}

export function useRegularTeachersQuery(): UseQueryResult<RegularTeacher[]> {
  return useScreenQuery({
    ...PERSISTED_QUERY,
    queryKey: SERIES_KEYS.regularTeachers,
    queryFn: async ({ signal }) => (await listRegularTeachers({ signal })).data.items,
    refetchInterval({ state }) {
      const bookings = state.data?.map((regularTeacher) => regularTeacher.booking);
      return bookings && calculateRefetchDelayMs(bookings, Date.now());
    },
  });
}
