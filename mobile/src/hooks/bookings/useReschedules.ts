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
  type PendingReschedule,
  previewProposal,
  previewReschedule,
  proposeReschedule,
  type RescheduleInput,
  type ReschedulePreview,
  withdrawReschedule,
} from '@/api/generated';
import { useIdempotentRequest } from '@/hooks/data/useIdempotentRequest';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';
import { showSnackbar } from '@/store/snackbar';

import { invalidateBookings } from './useBookings';
import { invalidateSlots } from './useSlots';

export type RescheduleDecision = 'accept' | 'decline' | 'withdraw';

// Under 'bookings', so that `invalidateBookings` covers it.
const PREVIEWS_KEY = ['bookings', 'reschedulePreview'];

export function useReschedulePreviewQuery(
  bookingId: string,
  query: Pick<RescheduleInput, 'newStartAt' | 'includeFollowing'> | null,
): UseQueryResult<ReschedulePreview> {
  return useScreenQuery({
    queryKey: [...PREVIEWS_KEY, bookingId, query],
    queryFn: query
      ? async ({ signal }) => (await previewReschedule({ path: { bookingId }, query, signal })).data
      : skipToken,
    // It depends on the teacher's free dates, so it is never reused.
    gcTime: 0,
  });
}

export function useProposalPreviewQuery(rescheduleId: string): UseQueryResult<ReschedulePreview> {
  return useScreenQuery({
    queryKey: [...PREVIEWS_KEY, rescheduleId],
    queryFn: async ({ signal }) => (await previewProposal({ path: { rescheduleId }, signal })).data,
    staleTime: 0,
  });
}

export function useProposeRescheduleMutation(
  bookingId: string,
): UseMutationResult<unknown, Error, RescheduleInput> {
  const queryClient = useQueryClient();
  const sendOnce = useIdempotentRequest();
  return useMutation({
    mutationFn: (body) =>
      sendOnce((headers) => proposeReschedule({ path: { bookingId }, body, headers })),
    meta: { hasInlineError: true },
    onError: () => void invalidateSlots(queryClient),
    onSettled: () => void invalidateBookings(queryClient),
  });
}

/** `expectedBookingIds` are the lessons that the user was shown as moving. */
export function useDecideRescheduleMutation(
  proposal: PendingReschedule,
  expectedBookingIds: string[] | undefined,
): UseMutationResult<unknown, Error, RescheduleDecision> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const path = { rescheduleId: proposal.id };
  return useMutation({
    mutationFn(decision: RescheduleDecision) {
      if (decision === 'accept') return acceptReschedule({ path, body: { expectedBookingIds } });
      return decision === 'decline' ? declineReschedule({ path }) : withdrawReschedule({ path });
    },
    async onSuccess(_response, decision) {
      showSnackbar(
        proposal.lessonCount > 1 && decision !== 'withdraw'
          ? t(`series.move.results.${decision}`)
          : t(`booking.proposal.results.${decision}`),
      );
      // The response is not the booking, so the mutation stays pending until that is refetched.
      await invalidateBookings(queryClient);
    },
    onError: () => void invalidateBookings(queryClient),
  });
}
