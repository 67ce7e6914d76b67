import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { DeviceTokenInput } from '@/api/generated';
import { i18n } from '@/locales/i18n';
import type { NotificationLink } from '@/utils/notifications';

export interface NotificationPermission {
  granted: boolean;
  /** False when only the phone's Settings can grant it. */
  canAskAgain: boolean;
}

export interface NotificationTap {
  /** A notification replaces an earlier one with the same tag. */
  tag: string;
  /** Null in a push, which carries only a title and a body. */
  link: NotificationLink | null;
}

interface LocalNotification extends NotificationTap {
  title: string;
  body: string;
}

export interface NotificationsAdapter {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Rejects in a build that lacks the operator's push credentials. */
  getDeviceToken: () => Promise<DeviceTokenInput>;
  presentNotification: (notification: LocalNotification) => Promise<void>;
  dismissNotification: (tag: string) => Promise<void>;
  dismissAllNotifications: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps: (listener: (tap: NotificationTap) => void) => () => void;
}

const CHANNEL_ID = 'default';

/** Android shows neither the permission prompt nor a notification until a channel exists. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('notifications.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function parseTap(response: Notifications.NotificationResponse): NotificationTap {
  const { identifier, content } = response.notification.request;
  const linkJson = content.data?.linkJson;
  return { tag: identifier, link: typeof linkJson === 'string' ? JSON.parse(linkJson) : null };
}

export const nativeNotifications: NotificationsAdapter = {
  getPermission: () => Notifications.getPermissionsAsync(),
  dismissNotification: (tag) => Notifications.dismissNotificationAsync(tag),
  dismissAllNotifications: () => Notifications.dismissAllNotificationsAsync(),

  async requestPermission() {
    await ensureChannel();
    return Notifications.requestPermissionsAsync();
  },

  async getDeviceToken() {
    const { data: token } = await Notifications.getDevicePushTokenAsync();
    return { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },

  async presentNotification({ tag, title, body, link }) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: tag,
      content: { title, body, sound: true, data: { linkJson: JSON.stringify(link) } },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      // Otherwise the next subscriber would receive this tap again.
      Notifications.clearLastNotificationResponse();
      listener(parseTap(response));
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
