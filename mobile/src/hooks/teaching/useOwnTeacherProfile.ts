import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  addPortfolioItem,
  deletePortfolioItem,
  getOwnTeacherProfile,
  type OwnTeacherProfile,
  type PortfolioItemView,
  type TeacherProfileInput,
  updateOwnTeacherProfile,
  updatePortfolioCaption,
} from '@/api/generated';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';
import { TEACHER_KEYS } from '@/hooks/search/useTeachers';

const OWN_PROFILE_KEY = ['ownTeacherProfile'];

function cacheProfile(queryClient: QueryClient, profile: OwnTeacherProfile): void {
  queryClient.setQueryData(OWN_PROFILE_KEY, profile);
  void queryClient.invalidateQueries({ queryKey: TEACHER_KEYS.all });
}

function updateCachedPortfolio(
  queryClient: QueryClient,
  updateItems: (items: PortfolioItemView[]) => PortfolioItemView[],
): void {
  const profile = queryClient.getQueryData<OwnTeacherProfile>(OWN_PROFILE_KEY);
  if (profile) cacheProfile(queryClient, { ...profile, portfolio: updateItems(profile.portfolio) });
}

export function useOwnTeacherProfileQuery(): UseQueryResult<OwnTeacherProfile> {
  return useScreenQuery({
    ...PERSISTED_QUERY,
    queryKey: OWN_PROFILE_KEY,
    queryFn: async ({ signal }) => (await getOwnTeacherProfile({ signal })).data,
  });
}

export function useUpdateTeacherProfileMutation(): UseMutationResult<
  OwnTeacherProfile,
  Error,
  TeacherProfileInput
> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: async (body) => (await updateOwnTeacherProfile({ body })).data,
    onSuccess: (profile) => cacheProfile(queryClient, profile),
  });
}

export function useAddPortfolioItemMutation(): UseMutationResult<PortfolioItemView, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: async (fileKey) => (await addPortfolioItem({ body: { fileKey } })).data,
    onSuccess: (addedItem) =>
      updateCachedPortfolio(queryClient, (items) => [
        // A refetch may have delivered the item already.
        ...items.filter((item) => item.id !== addedItem.id),
        addedItem,
      ]),
  });
}

export function useUpdateCaptionMutation(
  itemId: string,
): UseMutationResult<PortfolioItemView, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: async (caption) =>
      (await updatePortfolioCaption({ path: { itemId }, body: { caption } })).data,
    onSuccess: (updatedItem) =>
      updateCachedPortfolio(queryClient, (items) =>
        items.map((item) => (item.id === itemId ? updatedItem : item)),
      ),
  });
}

export function useDeletePortfolioItemMutation(
  itemId: string,
): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: () => deletePortfolioItem({ path: { itemId } }),
    onSuccess: () =>
      updateCachedPortfolio(queryClient, (items) => items.filter((item) => item.id !== itemId)),
  });
}
