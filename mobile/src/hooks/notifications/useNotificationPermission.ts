import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { NotificationPermission } from '@/adapters/notifications';
import { getAdapters } from '@/adapters/registry';
import { useSocketEvent } from '@/hooks/data/useSocketEvent';
import { createAccountStore } from '@/store/accountStorage';

const PERMISSION_KEY = ['notificationPermission'];

// Android allows a second prompt, so `canAskAgain` does not show whether there was a first.
const usePromptStore = createAccountStore('notificationPrompt', { hasPrompted: false });

/** Undefined until it is known. It is read again on return from the phone's Settings. */
export function useNotificationPermission(): NotificationPermission | undefined {
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => getAdapters().notifications.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

export function useRequestPermissionMutation(): UseMutationResult<
  NotificationPermission,
  Error,
  void
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => getAdapters().notifications.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_KEY, permission),
  });
}

/** Asks once, at the first booking event or notification, when the purpose is evident. */
export function usePermissionPrompt(): void {
  const permission = useNotificationPermission();
  const requestMutation = useRequestPermissionMutation();

  function promptOnce(): void {
    if (!permission || permission.granted || !permission.canAskAgain) return;
    if (usePromptStore.getState().hasPrompted || AppState.currentState === 'background') return;
    usePromptStore.setState({ hasPrompted: true });
    requestMutation.mutate();
  }

  useSocketEvent('booking.status', promptOnce);
  useSocketEvent('notification.new', promptOnce);
}
