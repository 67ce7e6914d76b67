import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import {
  hideReview,
  type IdentifierReplacementInput,
  payOutSuspendedAccount,
  type ReasonInput,
  replaceUserIdentifier,
  type ReportResolutionInput,
  resolveReport,
  restoreUser,
  suspendUser,
  type WithdrawalInput,
} from '@/api/generated';
import { useIdempotentRequest } from '@/hooks/data/useIdempotentRequest';

import { invalidateStaffData } from './useAdmin';

export type StaffMutation<Body> = UseMutationResult<unknown, Error, Body>;

export function useStaffMutation<Body>(
  mutationFn: (body: Body) => Promise<unknown>,
): StaffMutation<Body> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    // A refusal can mean that a colleague has already acted.
    onSettled: () => void invalidateStaffData(queryClient),
    meta: { hasInlineError: true },
  });
}

export function useSuspendUserMutation(userId: string): StaffMutation<ReasonInput> {
  return useStaffMutation((body) => suspendUser({ path: { userId }, body }));
}

export function useRestoreUserMutation(userId: string): StaffMutation<ReasonInput> {
  return useStaffMutation((body) => restoreUser({ path: { userId }, body }));
}

export function useReplaceIdentifierMutation(
  userId: string,
): StaffMutation<IdentifierReplacementInput> {
  return useStaffMutation((body) => replaceUserIdentifier({ path: { userId }, body }));
}

export function useHideReviewMutation(reviewId: string): StaffMutation<ReasonInput> {
  return useStaffMutation((body) => hideReview({ path: { reviewId }, body }));
}

export function useResolveReportMutation(reportId: string): StaffMutation<ReportResolutionInput> {
  return useStaffMutation((body) => resolveReport({ path: { reportId }, body }));
}

export function usePayoutMutation(userId: string): StaffMutation<WithdrawalInput> {
  const sendOnce = useIdempotentRequest();
  return useStaffMutation((body) =>
    sendOnce((headers) => payOutSuspendedAccount({ path: { userId }, body, headers })),
  );
}
