import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type ApplicationApprovalInput,
  type ApplicationQueueItem,
  type ApplicationRejectionInput,
  type ApplicationReviewDetail,
  approveApplication,
  getApplicationReview,
  listPendingApplications,
  rejectApplication,
} from '@/api/generated';
import { addItemIds, type PagedQuery, usePagedQuery } from '@/hooks/data/usePagedQuery';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';

import { invalidateStaffData } from './useAdmin';

export type ApplicationDecision =
  | { action: 'approve'; body: ApplicationApprovalInput }
  | { action: 'reject'; body: ApplicationRejectionInput };

export function useApplicationQueueQuery(): PagedQuery<ApplicationQueueItem & { id: string }> {
  return usePagedQuery({
    queryKey: ['admin', 'applicationQueue'],
    async fetchPage(cursor, signal) {
      const response = await listPendingApplications({ query: { cursor }, signal });
      return addItemIds(response, (item) => item.applicant.id);
    },
  });
}

export function useApplicationReviewQuery(
  teacherId: string,
): UseQueryResult<ApplicationReviewDetail> {
  return useScreenQuery({
    queryKey: ['admin', 'application', teacherId],
    queryFn: async ({ signal }) =>
      (await getApplicationReview({ path: { teacherId }, signal })).data,
    // A cached copy could show answers that the applicant has edited since.
    gcTime: 0,
  });
}

export function useApplicationDecisionMutation(
  teacherId: string,
): UseMutationResult<unknown, Error, ApplicationDecision> {
  const queryClient = useQueryClient();
  const path = { teacherId };
  return useMutation({
    mutationFn: (decision) =>
      decision.action === 'approve'
        ? approveApplication({ path, body: decision.body })
        : rejectApplication({ path, body: decision.body }),
    // A failure can mean that a colleague decided first, or that the applicant edited it.
    onSettled: () => void invalidateStaffData(queryClient),
  });
}
