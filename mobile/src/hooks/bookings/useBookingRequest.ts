import {
  keepPreviousData,
  skipToken,
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { isClientError } from '@/api/errors';
import {
  type BookingDetail,
  type BookingInput,
  type BookingQuote,
  createBooking,
  type GeoPoint,
  getTeacher,
  quoteBooking,
  type QuoteInput,
} from '@/api/generated';
import { useIdempotentRequest } from '@/hooks/data/useIdempotentRequest';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';
import { TEACHER_KEYS } from '@/hooks/search/useTeachers';

import { cacheBooking } from './useBookings';
import { invalidateSlots } from './useSlots';

const QUOTES_KEY = ['quotes'];

/** While the quote for a new `body` loads, `data` is the previous quote. */
export function useQuoteQuery(body: QuoteInput): UseQueryResult<BookingQuote> {
  return useScreenQuery({
    queryKey: [...QUOTES_KEY, body],
    queryFn: async ({ signal }) => (await quoteBooking({ body, signal })).data,
    placeholderData: keepPreviousData,
    // A quote holds the wallet's balance and the teacher's free dates, so it is never reused.
    gcTime: 0,
  });
}

/** Keeps the previous result, at first false, until the server has measured the distance. */
export function useIsOutsideTravelRadius(teacherId: string, point: GeoPoint | null): boolean {
  const query = point && { lat: point.lat, lng: point.lng };
  const { data: isWithinRadius } = useScreenQuery({
    queryKey: ['travelRadius', teacherId, query],
    queryFn: query
      ? async ({ signal }) =>
          (await getTeacher({ path: { teacherId }, query, signal })).data.isWithinTravelRadius
      : skipToken,
    placeholderData: keepPreviousData,
  });
  return isWithinRadius === false;
}

export function useCreateBookingMutation(): UseMutationResult<BookingDetail, Error, BookingInput> {
  const queryClient = useQueryClient();
  const sendOnce = useIdempotentRequest();
  return useMutation({
    meta: { hasInlineError: true },
    async mutationFn(body) {
      return (await sendOnce((headers) => createBooking({ body, headers }))).data;
    },
    onSuccess: (booking) => cacheBooking(queryClient, booking),
    // A refusal means that the form is out of date. The error is shown once it has reloaded.
    async onError(error, { teacherId }) {
      if (!isClientError(error)) return;
      await Promise.all([
        invalidateSlots(queryClient),
        queryClient.invalidateQueries({ queryKey: QUOTES_KEY }),
        queryClient.invalidateQueries({ queryKey: TEACHER_KEYS.detail(teacherId) }),
      ]);
    },
  });
}
