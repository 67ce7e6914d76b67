import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  getNotificationSettings,
  type NotificationGroup,
  type NotificationSettings,
  updateNotificationGroup,
} from '@/api/generated';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';

const SETTINGS_KEY = ['notifications', 'settings'];

export function useNotificationSettingsQuery(): UseQueryResult<NotificationSettings> {
  return useScreenQuery({
    queryKey: SETTINGS_KEY,
    queryFn: async ({ signal }) => (await getNotificationSettings({ signal })).data,
  });
}

export function useUpdateGroupMutation(
  group: NotificationGroup,
): UseMutationResult<NotificationSettings, Error, boolean> {
  const queryClient = useQueryClient();
  return useMutation({
    // Each response holds every group, so the requests go one at a time.
    scope: { id: 'notificationSettings' },
    mutationFn: async (isEnabled) =>
      (await updateNotificationGroup({ path: { group }, body: { isEnabled } })).data,
    onSuccess: (settings) => queryClient.setQueryData(SETTINGS_KEY, settings),
  });
}
