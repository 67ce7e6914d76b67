import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { getErrorCode, showError } from '@/api/errors';
import {
  getUnreadNotificationCount,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  type NotificationItem,
  type NotificationTarget,
} from '@/api/generated';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { type PagedQuery, usePagedQuery } from '@/hooks/data/usePagedQuery';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';

const NOTIFICATION_KEYS = {
  all: ['notifications'],
  list: ['notifications', 'list'],
  unreadCount: ['notifications', 'unreadCount'],
};

function invalidateNotifications(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: NOTIFICATION_KEYS.all });
}

export function useNotificationsQuery(): PagedQuery<NotificationItem> {
  return usePagedQuery({
    ...PERSISTED_QUERY,
    queryKey: NOTIFICATION_KEYS.list,
    fetchPage: (cursor, signal) => listNotifications({ query: { cursor }, signal }),
  });
}

export function useUnreadNotificationCount(): number {
  const { data } = useScreenQuery({
    ...PERSISTED_QUERY,
    queryKey: NOTIFICATION_KEYS.unreadCount,
    queryFn: async ({ signal }) => (await getUnreadNotificationCount({ signal })).data,
  });
  return data?.unreadCount ?? 0;
}

export function useMarkNotificationReadMutation(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (notificationId) => markNotificationRead({ path: { notificationId } }),
    // A notification can be opened offline. The request then waits for the connection.
    networkMode: 'online',
    meta: { hasInlineError: true },
    onSuccess: () => invalidateNotifications(queryClient),
    onError(error) {
      // The phone may still show a notification that the server has deleted since.
      if (getErrorCode(error) !== 'not_found') showError(error);
    },
  });
}

export function useMarkTargetReadMutation(): UseMutationResult<unknown, Error, NotificationTarget> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ type, id }) =>
      markAllNotificationsRead({ query: { targetType: type, targetId: id } }),
    networkMode: 'online',
    onSuccess: () => invalidateNotifications(queryClient),
  });
}

export function useMarkAllNotificationsReadMutation(): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => markAllNotificationsRead(),
    onSuccess: () => invalidateNotifications(queryClient),
  });
}
