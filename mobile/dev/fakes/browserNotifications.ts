import type {
  NotificationPermission,
  NotificationsAdapter,
  NotificationTap,
} from '@/adapters/notifications';

const notificationsByTag = new Map<string, Notification>();
const tapListeners = new Set<(tap: NotificationTap) => void>();

async function getPermission(): Promise<NotificationPermission> {
  const { permission } = Notification;
  return { granted: permission === 'granted', canAskAgain: permission === 'default' };
}

/** The browser's own notifications, which appear while the preview's tab is hidden. */
export const browserNotifications: NotificationsAdapter = {
  getPermission,
  getDeviceToken: () => Promise.reject(new Error('A browser has no device token')),
  dismissNotification: async (tag) => notificationsByTag.get(tag)?.close(),

  async dismissAllNotifications() {
    for (const notification of notificationsByTag.values()) notification.close();
  },

  async requestPermission() {
    await Notification.requestPermission();
    return getPermission();
  },

  async presentNotification({ tag, title, body, link }) {
    const notification = new Notification(title, { tag, body });
    notification.onclick = () => {
      window.focus();
      for (const listener of tapListeners) listener({ tag, link });
    };
    notificationsByTag.set(tag, notification);
  },

  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
