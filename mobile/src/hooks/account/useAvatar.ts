import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { deleteAvatar, setAvatar } from '@/api/generated';

import { cacheCurrentUser } from './useSessionSync';

/** Takes the key of an uploaded photo, or null to remove the avatar. */
export function useAvatarMutation(): UseMutationResult<void, Error, string | null> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { hasInlineError: true },
    async mutationFn(fileKey) {
      const response = await (fileKey === null ? deleteAvatar() : setAvatar({ body: { fileKey } }));
      await cacheCurrentUser(queryClient, response.data);
    },
    // Profiles, bookings and reviews embed the avatar.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
