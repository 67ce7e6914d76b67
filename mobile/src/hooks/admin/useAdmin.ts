import { keepPreviousData, type QueryClient, type UseQueryResult } from '@tanstack/react-query';

import {
  type BookingSummary,
  getQueueSizes,
  getStaffBooking,
  getStaffReport,
  getStaffUser,
  listOpenReports,
  listStaffActions,
  listUserBookings,
  type Party,
  type ReferenceMatches,
  searchReferences,
  searchUsers,
  type StaffActionItem,
  type StaffBookingDetail,
  type StaffQueueSizes,
  type StaffReport,
  type StaffReportDetail,
  type StaffUser,
  type StaffUserDetail,
} from '@/api/generated';
import { type PagedQuery, usePagedQuery } from '@/hooks/data/usePagedQuery';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';
import { SECOND_MS } from '@/utils/dates';

const QUEUE_SIZE_POLL_INTERVAL_MS = 30 * SECOND_MS;

/** The key of every staff query starts with 'admin'. */
export function invalidateStaffData(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['admin'] });
}

export function useQueueSizesQuery(): UseQueryResult<StaffQueueSizes> {
  return useScreenQuery({
    queryKey: ['admin', 'queueSizes'],
    queryFn: async ({ signal }) => (await getQueueSizes({ signal })).data,
    refetchInterval: QUEUE_SIZE_POLL_INTERVAL_MS,
  });
}

export function useUserSearchQuery(searchTerm: string): PagedQuery<StaffUser> {
  return usePagedQuery<StaffUser>({
    queryKey: ['admin', 'userSearch', searchTerm],
    fetchPage: (cursor, signal) => searchUsers({ query: { query: searchTerm, cursor }, signal }),
    placeholderData: keepPreviousData,
  });
}

export function useReferenceSearchQuery(searchTerm: string): UseQueryResult<ReferenceMatches> {
  return useScreenQuery({
    queryKey: ['admin', 'referenceSearch', searchTerm],
    queryFn: async ({ signal }) =>
      (await searchReferences({ query: { query: searchTerm }, signal })).data,
    placeholderData: keepPreviousData,
  });
}

export function useStaffUserQuery(userId: string): UseQueryResult<StaffUserDetail> {
  return useScreenQuery({
    queryKey: ['admin', 'user', userId],
    queryFn: async ({ signal }) => (await getStaffUser({ path: { userId }, signal })).data,
  });
}

/** Without `role`, the server uses the role of the account. */
export function useUserBookingsQuery(userId: string, role?: Party): PagedQuery<BookingSummary> {
  return usePagedQuery({
    queryKey: ['admin', 'userBookings', userId, role],
    fetchPage: (cursor, signal) =>
      listUserBookings({ path: { userId }, query: { role, cursor }, signal }),
  });
}

export function useStaffBookingQuery(bookingId: string): UseQueryResult<StaffBookingDetail> {
  return useScreenQuery({
    queryKey: ['admin', 'booking', bookingId],
    queryFn: async ({ signal }) => (await getStaffBooking({ path: { bookingId }, signal })).data,
  });
}

export function useReportQueueQuery(): PagedQuery<StaffReport> {
  return usePagedQuery({
    queryKey: ['admin', 'reportQueue'],
    fetchPage: (cursor, signal) => listOpenReports({ query: { cursor }, signal }),
  });
}

export function useStaffReportQuery(reportId: string): UseQueryResult<StaffReportDetail> {
  return useScreenQuery({
    queryKey: ['admin', 'report', reportId],
    queryFn: async ({ signal }) => (await getStaffReport({ path: { reportId }, signal })).data,
  });
}

export function useStaffActionsQuery(
  userId?: string,
  targetId?: string,
): PagedQuery<StaffActionItem> {
  return usePagedQuery({
    queryKey: ['admin', 'actions', userId, targetId],
    fetchPage: (cursor, signal) =>
      listStaffActions({ query: { userId, targetId, cursor }, signal }),
  });
}
