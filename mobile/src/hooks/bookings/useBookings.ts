import {
  matchQuery,
  type QueryClient,
  skipToken,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type BookingDetail,
  type BookingListItem,
  type BookingTab,
  getBooking,
  listBookings,
  type Party,
} from '@/api/generated';
import { PERSISTED_QUERY } from '@/api/queryClient';
import {
  flattenPages,
  type ListQuery,
  type PagedQuery,
  usePagedQuery,
} from '@/hooks/data/usePagedQuery';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';
import { calculateRefetchDelayMs } from '@/utils/bookings';
import { getTimestamp } from '@/utils/dates';

interface BookingFilters {
  role?: Party;
  tab?: BookingTab;
  otherUserId?: string;
}

export const BOOKING_KEYS = {
  all: ['bookings'],
  list: (filters: BookingFilters): unknown[] => ['bookings', 'list', filters],
  details: ['bookings', 'detail'],
  detail: (bookingId: string | undefined): unknown[] => ['bookings', 'detail', bookingId],
};

export function invalidateBookings(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: BOOKING_KEYS.all });
}

/** Stores a mutation's response, and invalidates the lists and the other lessons of its series. */
export function cacheBooking(queryClient: QueryClient, booking: BookingDetail): void {
  const queryKey = BOOKING_KEYS.detail(booking.id);
  queryClient.setQueryData(queryKey, booking);
  void queryClient.invalidateQueries({
    queryKey: BOOKING_KEYS.all,
    predicate: (query) => !matchQuery({ queryKey }, query),
  });
}

export function buildBookingOptions(bookingId: string | undefined): UseQueryOptions<BookingDetail> {
  return {
    ...PERSISTED_QUERY,
    queryKey: BOOKING_KEYS.detail(bookingId),
    queryFn: bookingId
      ? async ({ signal }) => (await getBooking({ path: { bookingId }, signal })).data
      : skipToken,
  };
}

export function useBookingQuery(bookingId: string | undefined): UseQueryResult<BookingDetail> {
  return useScreenQuery({
    ...buildBookingOptions(bookingId),
    refetchInterval: ({ state }) => state.data && calculateRefetchDelayMs([state.data], Date.now()),
  });
}

export function useBookingsQuery(filters: BookingFilters): PagedQuery<BookingListItem> {
  return usePagedQuery<BookingListItem>({
    ...PERSISTED_QUERY,
    queryKey: BOOKING_KEYS.list(filters),
    fetchPage: (cursor, signal) => listBookings({ query: { ...filters, cursor }, signal }),
    refetchInterval: ({ state }) =>
      state.data && calculateRefetchDelayMs(flattenPages(state.data), Date.now()),
  });
}

/** Merges the lists of both roles, earliest first: a teacher can also book lessons as a learner. */
export function useUpcomingBookingsQuery(otherUserId?: string): ListQuery<BookingListItem> {
  const learningQuery = useBookingsQuery({ role: 'learner', tab: 'upcoming', otherUserId });
  const teachingQuery = useBookingsQuery({ role: 'teacher', tab: 'upcoming', otherUserId });
  const bookings = teachingQuery.data && learningQuery.data?.concat(teachingQuery.data);
  const nextPageQuery = learningQuery.hasNextPage ? learningQuery : teachingQuery;
  return {
    ...nextPageQuery,
    data: bookings?.sort(
      (first, second) => getTimestamp(first.startAt) - getTimestamp(second.startAt),
    ),
    error: learningQuery.error ?? teachingQuery.error,
    refetch: () => Promise.all([learningQuery.refetch(), teachingQuery.refetch()]),
  };
}
