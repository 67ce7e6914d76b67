import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { listBlockedUsers, unblockUser, type UserSummary } from '@/api/generated';

import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export function useBlockedUsersQuery(): PagedQuery<UserSummary> {
  return usePagedQuery({
    queryKey: ['blocks'],
    fetchPage: (cursor) => listBlockedUsers({ query: { cursor } }),
  });
}

export function useUnblockUserMutation(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId) => unblockUser({ path: { userId } }),
    // A block changes conversations, profiles and the actions of bookings.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
