import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use } from 'react';

import type { NotificationTarget } from '@/api/generated';
import {
  getTargetRoute,
  isReportedByRoute,
  isTargetRoute,
  type NotificationLink,
} from '@/utils/notifications';

import { useMarkNotificationReadMutation } from './useNotifications';

interface NotificationOpener {
  /** Opens the notification's screen, and marks the notification as read. */
  openNotification: (link: NotificationLink) => void;
  isTargetVisible: (target: NotificationTarget) => boolean;
}

export function useOpenNotification(): NotificationOpener {
  const navigation = use(NavigationContainerRefContext);
  const markReadMutation = useMarkNotificationReadMutation();

  function isTargetVisible(target: NotificationTarget): boolean {
    return isReportedByRoute(target, navigation?.getCurrentRoute());
  }

  function openNotification({ id, target }: NotificationLink): void {
    markReadMutation.mutate(id);
    if (isTargetRoute(target, navigation?.getCurrentRoute())) return;
    const { name, params } = getTargetRoute(target);
    // `navigate` would reuse an open screen of the same name, with another booking's or chat's state.
    navigation?.dispatch(StackActions.push(name, params));
  }

  return { openNotification, isTargetVisible };
}
