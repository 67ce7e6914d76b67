import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  changeIdentifier,
  getOtherSessions,
  type IdentifierKind,
  type OtherSessions,
  removeIdentifier,
  revokeOtherSessions,
} from '@/api/generated';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';

import { cacheCurrentUser } from './useSessionSync';

const OTHER_SESSIONS_KEY = ['otherSessions'];

/** Takes the code that was sent to `identifier`. */
export function useChangeIdentifierMutation(
  identifier: string,
): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { hasInlineError: true },
    async mutationFn(code) {
      const { data: user } = await changeIdentifier({ body: { identifier, code } });
      await cacheCurrentUser(queryClient, user);
    },
  });
}

export function useRemoveIdentifierMutation(): UseMutationResult<void, Error, IdentifierKind> {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(kind) {
      const { data: user } = await removeIdentifier({ path: { kind } });
      await cacheCurrentUser(queryClient, user);
    },
  });
}

export function useOtherSessionsQuery(): UseQueryResult<OtherSessions> {
  return useScreenQuery({
    queryKey: OTHER_SESSIONS_KEY,
    queryFn: async () => (await getOtherSessions()).data,
    // No event reports a sign-in on another device.
    staleTime: 0,
  });
}

export function useRevokeOtherSessionsMutation(): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => revokeOtherSessions(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: OTHER_SESSIONS_KEY }),
  });
}
