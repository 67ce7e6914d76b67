import { getAdapters } from '@/adapters/registry';
import type { NotificationItem } from '@/api/generated';

import { createAccountStore } from './accountStorage';

// Several times the page of the inbox that the background task reads.
const MAX_ANNOUNCED_KEY_COUNT = 100;

const useAnnouncedStore = createAccountStore<{ keys: string[] }>('announcedNotifications', {
  keys: [],
});

/** A conversation's notification keeps its id, and takes the time of each new message. */
function getKey({ id, createdAt }: NotificationItem): string {
  return `${id}@${createdAt}`;
}

export function isAnnounced(notification: NotificationItem): boolean {
  return useAnnouncedStore.getState().keys.includes(getKey(notification));
}

/** Records that this phone has shown the notification, as a banner or a system notification. */
export function markAnnounced(notification: NotificationItem): void {
  useAnnouncedStore.setState(({ keys }) => ({
    keys: [...keys, getKey(notification)].slice(-MAX_ANNOUNCED_KEY_COUNT),
  }));
}

export async function presentLocalNotification(notification: NotificationItem): Promise<void> {
  const { id, title, body, target } = notification;
  // A notification replaces the earlier ones of its booking or conversation.
  const tag = target.id ?? id;
  await getAdapters().notifications.presentNotification({ tag, title, body, link: { id, target } });
  markAnnounced(notification);
}
