import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  getMe,
  getTeacherApplication,
  submitTeacherApplication,
  type TeacherApplication,
  type TeacherApplicationInput,
} from '@/api/generated';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';
import { setPrefersLearning } from '@/store/appMode';
import { updateSessionUser } from '@/store/session';

const APPLICATION_KEY = ['teacherApplication'];

/** `data` is null until the user has applied. It names documents, so it is never persisted. */
export function useTeacherApplicationQuery(): UseQueryResult<TeacherApplication | null> {
  return useScreenQuery({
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

/** Loads the role that the approval gave the user, and selects the teacher's tabs. */
export function useStartTeachingMutation(): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      const { data: user } = await getMe();
      setPrefersLearning(false);
      await updateSessionUser(user);
    },
  });
}
