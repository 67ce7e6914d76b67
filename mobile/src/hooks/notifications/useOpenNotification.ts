import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use } from 'react';

import type { NotificationTarget } from '@/api/generated';
import {
  getTargetRoute,
  isReportedByRoute,
  isTargetRoute,
  type NotificationLink,
} from '@/utils/notifications';

import { useMarkNotificationReadMutation, useMarkTargetReadMutation } from './useNotifications';

interface NotificationOpener {
  /** Opens the notification's screen, and marks the notification as read. */
  openNotification: (link: NotificationLink) => void;
  /** Opens the target's screen, and marks all of its notifications as read. */
  openTarget: (target: NotificationTarget) => void;
  isTargetVisible: (target: NotificationTarget) => boolean;
}

export function useOpenNotification(): NotificationOpener {
  const navigation = use(NavigationContainerRefContext);
  const markReadMutation = useMarkNotificationReadMutation();
  const markTargetReadMutation = useMarkTargetReadMutation();

  function isTargetVisible(target: NotificationTarget): boolean {
    return isReportedByRoute(target, navigation?.getCurrentRoute());
  }

  function showTarget(target: NotificationTarget): void {
    if (isTargetRoute(target, navigation?.getCurrentRoute())) return;
    const { name, params } = getTargetRoute(target);
    // `navigate` would reuse an open screen of the same name, with another booking's or chat's state.
    navigation?.dispatch(StackActions.push(name, params));
  }

  function openNotification({ id, target }: NotificationLink): void {
    markReadMutation.mutate(id);
    showTarget(target);
  }

  function openTarget(target: NotificationTarget): void {
    markTargetReadMutation.mutate(target);
    showTarget(target);
  }

  return { openNotification, openTarget, isTargetVisible };
}
