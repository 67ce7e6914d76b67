import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  getTeacherApplication,
  submitTeacherApplication,
  type TeacherApplication,
  type TeacherApplicationInput,
} from '@/api/generated';

const APPLICATION_KEY = ['teacherApplication'];

/** `data` is null until the user has applied. It names documents, so it is never persisted. */
export function useTeacherApplicationQuery(): UseQueryResult<TeacherApplication | null> {
  return useQuery({
    queryKey: APPLICATION_KEY,
    queryFn: async ({ signal }) => (await getTeacherApplication({ signal })).data.application,
  });
}

export function useSubmitApplicationMutation(): UseMutationResult<
  TeacherApplication,
  Error,
  TeacherApplicationInput
> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: async (body) => (await submitTeacherApplication({ body })).data,
    onSuccess: (application) => queryClient.setQueryData(APPLICATION_KEY, application),
  });
}
