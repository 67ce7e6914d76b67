import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type BookingReview,
  getBookingReview,
  listTeacherReviews,
  type ReviewInput,
  saveBookingReview,
  type TeacherReview,
} from '@/api/generated';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { invalidateBookings } from '@/hooks/bookings/useBookings';
import { type PagedQuery, usePagedQuery } from '@/hooks/data/usePagedQuery';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';
import { TEACHER_KEYS } from '@/hooks/search/useTeachers';

const REVIEW_KEYS = {
  teacherLists: ['reviews', 'teacher'],
  booking: (bookingId: string): string[] => ['reviews', 'booking', bookingId],
};

export function useTeacherReviewsQuery(teacherId: string): PagedQuery<TeacherReview> {
  return usePagedQuery({
    ...PERSISTED_QUERY,
    queryKey: [...REVIEW_KEYS.teacherLists, teacherId],
    fetchPage: (cursor, signal) =>
      listTeacherReviews({ path: { teacherId }, query: { cursor }, signal }),
  });
}

/** `data` is null for a booking without a review, which needs no request. */
export function useBookingReviewQuery(
  bookingId: string,
  isReviewed: boolean,
): UseQueryResult<BookingReview | null> {
  return useScreenQuery({
    queryKey: REVIEW_KEYS.booking(bookingId),
    queryFn: async ({ signal }) => (await getBookingReview({ path: { bookingId }, signal })).data,
    enabled: isReviewed,
    placeholderData: isReviewed ? undefined : null,
  });
}

export function useSaveReviewMutation(
  bookingId: string,
): UseMutationResult<BookingReview, Error, ReviewInput> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: async (body) => (await saveBookingReview({ path: { bookingId }, body })).data,
    onSuccess(review) {
      queryClient.setQueryData(REVIEW_KEYS.booking(bookingId), review);
      void queryClient.invalidateQueries({ queryKey: REVIEW_KEYS.teacherLists });
      void queryClient.invalidateQueries({ queryKey: TEACHER_KEYS.all });
      void invalidateBookings(queryClient);
    },
  });
}
