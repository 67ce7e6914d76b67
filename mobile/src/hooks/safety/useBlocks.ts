import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { blockUser, listBlockedUsers, unblockUser, type UserSummary } from '@/api/generated';
import { type PagedQuery, usePagedQuery } from '@/hooks/data/usePagedQuery';

export function useBlockedUsersQuery(): PagedQuery<UserSummary> {
  return usePagedQuery({
    queryKey: ['blocks'],
    fetchPage: (cursor, signal) => listBlockedUsers({ query: { cursor }, signal }),
  });
}

type BlockMutation = UseMutationResult<unknown, Error, string>;

function useBlockChangeMutation(mutationFn: (userId: string) => Promise<unknown>): BlockMutation {
  const queryClient = useQueryClient();
  // A block changes conversations, profiles and the actions of bookings.
  return useMutation({ mutationFn, onSuccess: () => void queryClient.invalidateQueries() });
}

export function useBlockUserMutation(): BlockMutation {
  return useBlockChangeMutation((userId) => blockUser({ path: { userId } }));
}

export function useUnblockUserMutation(): BlockMutation {
  return useBlockChangeMutation((userId) => unblockUser({ path: { userId } }));
}
