import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  createLearnerProfile,
  deleteLearnerProfile,
  type LearnerProfileInput,
  type LearnerProfileItem,
  listLearnerProfiles,
  updateLearnerProfile,
} from '@/api/generated';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { invalidateBookings } from '@/hooks/bookings/useBookings';
import { useIdempotentRequest } from '@/hooks/data/useIdempotentRequest';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';

const PROFILES_KEY = ['learnerProfiles'];

export function useLearnerProfilesQuery(): UseQueryResult<LearnerProfileItem[]> {
  return useScreenQuery({
    ...PERSISTED_QUERY,
    queryKey: PROFILES_KEY,
    queryFn: async ({ signal }) => (await listLearnerProfiles({ signal })).data.items,
  });
}

function invalidateProfiles(queryClient: QueryClient): Promise<void> {
  // Bookings name their learners.
  void invalidateBookings(queryClient);
  return queryClient.invalidateQueries({ queryKey: PROFILES_KEY });
}

/** Creates a profile, or updates the one with `profileId`. */
export function useSaveLearnerProfileMutation(
  profileId: string | undefined,
): UseMutationResult<LearnerProfileItem, Error, LearnerProfileInput> {
  const queryClient = useQueryClient();
  const sendOnce = useIdempotentRequest();
  return useMutation({
    meta: { hasInlineError: true },
    async mutationFn(body) {
      if (profileId) return (await updateLearnerProfile({ path: { profileId }, body })).data;
      return (await sendOnce((headers) => createLearnerProfile({ body, headers }))).data;
    },
    onSuccess: () => invalidateProfiles(queryClient),
  });
}

export function useDeleteLearnerProfileMutation(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: (profileId) => deleteLearnerProfile({ path: { profileId } }),
    onSuccess: () => invalidateProfiles(queryClient),
  });
}
