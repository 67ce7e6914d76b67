import type { UseQueryResult } from '@tanstack/react-query';

import { getReceivedReview, type TeacherReview } from '@/api/generated';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';

/** `data` is null once staff have hidden the review. */
export function useReceivedReviewQuery(bookingId: string): UseQueryResult<TeacherReview | null> {
  return useScreenQuery({
    queryKey: ['reviews', 'received', bookingId],
    queryFn: async ({ signal }) =>
      (await getReceivedReview({ path: { bookingId }, signal })).data.review,
  });
}
