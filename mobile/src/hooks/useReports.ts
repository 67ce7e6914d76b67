import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { createReport, type ReportInput } from '@/api/generated';

import { invalidateBookings } from './useBookings';

export function useCreateReportMutation(): UseMutationResult<unknown, Error, ReportInput> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => createReport({ body }),
    meta: { hasInlineError: true },
    onSuccess(_response, { targetKind }) {
      if (targetKind === 'booking') void invalidateBookings(queryClient);
    },
  });
}
