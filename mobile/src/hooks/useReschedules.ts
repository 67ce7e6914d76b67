import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  acceptReschedule,
  declineReschedule,
  previewReschedule,
  proposeReschedule,
  type ReschedulePreview,
  withdrawReschedule,
} from '@/api/generated';
import { showSnackbar } from '@/store/snackbar';

import { invalidateBookings } from './useBookings';
import { useScreenQuery } from './useScreenQuery';
import { invalidateSlots } from './useSlots';

const REQUESTS_BY_DECISION = {
  accept: acceptReschedule,
  decline: declineReschedule,
  withdraw: withdrawReschedule,
};

export type RescheduleDecision = keyof typeof REQUESTS_BY_DECISION;

export function useReschedulePreviewQuery(
  bookingId: string,
  newStartAt: string | null,
): UseQueryResult<ReschedulePreview> {
  return useScreenQuery({
    queryKey: ['reschedulePreview', bookingId, newStartAt],
    queryFn: newStartAt
      ? async ({ signal }) =>
          (await previewReschedule({ path: { bookingId }, query: { newStartAt }, signal })).data
      : skipToken,
  });
}

export function useProposeRescheduleMutation(
  bookingId: string,
): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (newStartAt) => proposeReschedule({ path: { bookingId }, body: { newStartAt } }),
    meta: { hasInlineError: true },
    onError: () => void invalidateSlots(queryClient),
    onSettled: () => void invalidateBookings(queryClient),
  });
}

export function useDecideRescheduleMutation(
  rescheduleId: string,
): UseMutationResult<unknown, Error, RescheduleDecision> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (decision: RescheduleDecision) =>
      REQUESTS_BY_DECISION[decision]({ path: { rescheduleId } }),
    async onSuccess(_response, decision) {
      showSnackbar(t(`booking.proposal.results.${decision}`));
      // The response is not the booking, so the mutation stays pending until that is refetched.
      await invalidateBookings(queryClient);
    },
    onError: () => void invalidateBookings(queryClient),
  });
}
