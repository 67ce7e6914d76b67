import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getPublicPage, type PublicPageSetting, updatePublicPage } from '@/api/generated';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';

const PUBLIC_PAGE_KEY = ['publicPage'];

export function usePublicPageQuery(): UseQueryResult<PublicPageSetting> {
  return useScreenQuery({
    ...PERSISTED_QUERY,
    queryKey: PUBLIC_PAGE_KEY,
    queryFn: async ({ signal }) => (await getPublicPage({ signal })).data,
  });
}

export function useUpdatePublicPageMutation(): UseMutationResult<
  PublicPageSetting,
  Error,
  boolean
> {
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: 'publicPage' },
    mutationFn: async (isEnabled) => (await updatePublicPage({ body: { isEnabled } })).data,
    onSuccess: (setting) => queryClient.setQueryData(PUBLIC_PAGE_KEY, setting),
  });
}
