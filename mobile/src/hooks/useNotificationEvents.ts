import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import type { NotificationTap } from '@/adapters/notifications';
import { getAdapters } from '@/adapters/registry';
import { type NotificationItem, registerDeviceToken } from '@/api/generated';
import { getSessionToken } from '@/store/session';
import { INCOMING_CALL_TAG } from '@/utils/notifications';

import { usePermissionPrompt } from './useNotificationPermission';
import { useOpenNotification } from './useOpenNotification';
import { useSocketEvent } from './useSocketEvent';

/** A failure stays in the query's state, unseen: the socket delivers notifications without a token. */
function useDeviceTokenRegistration(): void {
  useQuery({
    queryKey: ['deviceToken'],
    staleTime: 'static',
    async queryFn({ signal }) {
      const body = await getAdapters().notifications.getDeviceToken();
      await registerDeviceToken({ body, signal });
      return body;
    },
  });
}

function useNotificationTaps(): void {
  const navigation = useNavigation();
  const { openNotification } = useOpenNotification();
  const handleTap = useEffectEvent(({ tag, link }: NotificationTap) => {
    if (link) openNotification(link);
    else if (tag !== INCOMING_CALL_TAG) navigation.navigate('Notifications');
  });
  useEffect(() => getAdapters().notifications.subscribeToTaps((tap) => handleTap(tap)), []);
}

function presentLocalNotification({ id, title, body, target }: NotificationItem): void {
  // A notification replaces the earlier ones of its booking or conversation.
  const tag = target.id ?? id;
  const { notifications } = getAdapters();
  notifications.presentNotification({ tag, title, body, link: { id, target } }).catch(console.warn);
}

function dismissAfterSignOut(): void {
  if (getSessionToken() !== undefined) return;
  getAdapters().notifications.dismissAllNotifications().catch(console.warn);
}

/** Keeps the inbox current, and connects it to the phone's notifications. */
export function useNotificationEvents(): void {
  useDeviceTokenRegistration();
  useNotificationTaps();
  usePermissionPrompt();

  useSocketEvent('notification.new', ({ notification }) => {
    if (AppState.currentState === 'background') presentLocalNotification(notification);
  });

  useEffect(() => {
    return () => dismissAfterSignOut();
  }, []);
}
