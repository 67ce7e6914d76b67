import type { UseQueryOptions, UseQueryResult } from '@tanstack/react-query';

import {
  type BookingPayments,
  getBookingPayments,
  getReceipt,
  listReceipts,
  type ReceiptView,
} from '@/api/generated';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { type PagedQuery, usePagedQuery } from '@/hooks/data/usePagedQuery';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';

export function useReceiptsQuery(): PagedQuery<ReceiptView> {
  return usePagedQuery({
    ...PERSISTED_QUERY,
    queryKey: ['bookings', 'receipts'],
    fetchPage: (cursor, signal) => listReceipts({ query: { cursor }, signal }),
  });
}

export function useReceiptQuery(receiptId: string): UseQueryResult<ReceiptView> {
  return useScreenQuery({
    ...PERSISTED_QUERY,
    queryKey: ['bookings', 'receipt', receiptId],
    queryFn: async ({ signal }) => (await getReceipt({ path: { receiptId }, signal })).data,
  });
}

export function buildBookingPaymentsOptions(bookingId: string): UseQueryOptions<BookingPayments> {
  return {
    ...PERSISTED_QUERY,
    queryKey: ['bookings', 'payments', bookingId],
    queryFn: async ({ signal }) => (await getBookingPayments({ path: { bookingId }, signal })).data,
  };
}

export function useBookingPaymentsQuery(bookingId: string): UseQueryResult<BookingPayments> {
  return useScreenQuery(buildBookingPaymentsOptions(bookingId));
}
