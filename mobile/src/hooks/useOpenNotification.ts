import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use } from 'react';

import type { NotificationTarget } from '@/api/generated';
import { getTargetRoute, isTargetRoute, type NotificationLink } from '@/utils/notifications';

import { useMarkNotificationReadMutation } from './useNotifications';

interface NotificationOpener {
  /** Opens the notification's screen, and marks the notification as read. */
  openNotification: (link: NotificationLink) => void;
  isTargetOpen: (target: NotificationTarget) => boolean;
}

export function useOpenNotification(): NotificationOpener {
  const navigation = use(NavigationContainerRefContext);
  const markReadMutation = useMarkNotificationReadMutation();

  function isTargetOpen(target: NotificationTarget): boolean {
    return isTargetRoute(target, navigation?.getCurrentRoute());
  }

  function openNotification({ id, target }: NotificationLink): void {
    markReadMutation.mutate(id);
    if (isTargetOpen(target)) return;
    const { name, params } = getTargetRoute(target);
    // `navigate` would reuse an open screen of the same name, with another booking's or chat's state.
    navigation?.dispatch(StackActions.push(name, params));
  }

  return { openNotification, isTargetOpen };
}
