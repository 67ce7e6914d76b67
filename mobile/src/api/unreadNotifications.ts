import { restoreLanguage } from '@/store/language';
import { isAnnounced, presentLocalNotification } from '@/store/localNotifications';
import { getSessionToken, restoreSession } from '@/store/session';
import { DAY_MS, getTimestamp } from '@/utils/dates';

import { listNotifications, type NotificationItem } from './generated';

// Without a limit, signing in on a new phone would raise everything that was never read.
const MAX_NOTIFICATION_AGE_MS = 2 * DAY_MS;

function shouldPresent(notification: NotificationItem): boolean {
  const isRecent = Date.now() - getTimestamp(notification.createdAt) < MAX_NOTIFICATION_AGE_MS;
  return isRecent && !notification.isRead && !isAnnounced(notification);
}

/** The background task: raises each unread notification that this phone has not shown yet. */
export async function presentUnreadNotifications(): Promise<void> {
  // When the system starts the app for this task alone, nothing else restores the stores.
  if (getSessionToken() === undefined) await Promise.all([restoreLanguage(), restoreSession()]);
  const token = getSessionToken();
  if (token === undefined) return;

  const { data } = await listNotifications();
  // The response may belong to an account that has signed out since the request.
  if (getSessionToken() !== token) return;
  for (const notification of data.items.filter(shouldPresent).reverse()) {
    await presentLocalNotification(notification);
  }
}
