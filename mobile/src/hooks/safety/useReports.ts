import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { createReport, type ReportInput } from '@/api/generated';
import { invalidateBookings } from '@/hooks/bookings/useBookings';
import { useIdempotentRequest } from '@/hooks/data/useIdempotentRequest';

export function useCreateReportMutation(): UseMutationResult<unknown, Error, ReportInput> {
  const queryClient = useQueryClient();
  const sendOnce = useIdempotentRequest();
  return useMutation({
    mutationFn: (body) => sendOnce((headers) => createReport({ body, headers })),
    meta: { hasInlineError: true },
    onSuccess(_response, { targetKind }) {
      if (targetKind === 'booking') void invalidateBookings(queryClient);
    },
  });
}
