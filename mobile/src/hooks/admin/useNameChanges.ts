import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import {
  approveNameChange,
  listNameChanges,
  type NameApprovalInput,
  type NameChange,
  type NameRejectionInput,
  rejectNameChange,
} from '@/api/generated';
import { addItemIds, type PagedQuery, usePagedQuery } from '@/hooks/data/usePagedQuery';

import { invalidateStaffData } from './useAdmin';

export type NameDecision =
  { action: 'approve'; body: NameApprovalInput } | { action: 'reject'; body: NameRejectionInput };

export function useNameChangeQueueQuery(): PagedQuery<NameChange & { id: string }> {
  return usePagedQuery({
    queryKey: ['admin', 'nameChangeQueue'],
    async fetchPage(cursor, signal) {
      const response = await listNameChanges({ query: { cursor }, signal });
      return addItemIds(response, (item) => item.teacher.id);
    },
  });
}

export function useNameDecisionMutation(
  teacherId: string,
): UseMutationResult<unknown, Error, NameDecision> {
  const queryClient = useQueryClient();
  const path = { teacherId };
  return useMutation({
    mutationFn: (decision) =>
      decision.action === 'approve'
        ? approveNameChange({ path, body: decision.body })
        : rejectNameChange({ path, body: decision.body }),
    onSettled: () => void invalidateStaffData(queryClient),
  });
}
