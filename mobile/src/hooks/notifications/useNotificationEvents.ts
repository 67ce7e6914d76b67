import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import type { NotificationTap } from '@/adapters/notifications';
import { getAdapters } from '@/adapters/registry';
import { registerDeviceToken } from '@/api/generated';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useSocketEvent } from '@/hooks/data/useSocketEvent';
import { useLinkedTargetStore } from '@/store/linkedTarget';
import { markAnnounced, presentLocalNotification } from '@/store/localNotifications';
import { getSessionToken, hasSignedUp } from '@/store/session';
import { INCOMING_CALL_TAG } from '@/utils/notifications';

import { usePermissionPrompt } from './useNotificationPermission';
import { useOpenNotification } from './useOpenNotification';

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

function useLinkedTarget(): void {
  const target = useLinkedTargetStore((state) => state.target);
  const isSignedUp = hasSignedUp(useCurrentUser());
  const openTarget = useEffectEvent(useOpenNotification().openTarget);

  useEffect(() => {
    if (!target || !isSignedUp) return;
    useLinkedTargetStore.setState({ target: null });
    openTarget(target);
  }, [target, isSignedUp]);
}

function stopAfterSignOut(): void {
  if (getSessionToken() !== undefined) return;
  const { backgroundTask, notifications } = getAdapters();
  backgroundTask.cancelTask().catch(console.warn);
  notifications.dismissAllNotifications().catch(console.warn);
}

/** Connects the inbox to the phone: its notifications, links and background task. */
export function useNotificationEvents(): void {
  useDeviceTokenRegistration();
  useNotificationTaps();
  useLinkedTarget();
  usePermissionPrompt();

  useSocketEvent('notification.new', ({ notification }) => {
    if (AppState.currentState === 'background') {
      presentLocalNotification(notification).catch(console.warn);
    } else {
      markAnnounced(notification);
    }
  });

  useEffect(() => {
    getAdapters().backgroundTask.scheduleTask().catch(console.warn);
    return stopAfterSignOut;
  }, []);
}
