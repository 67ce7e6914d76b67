import { type ReactElement, useState } from 'react';
import { AppState } from 'react-native';
import { Portal } from 'react-native-paper';

import type { NotificationItem } from '@/api/generated';
import { useSocketEvent } from '@/hooks/data/useSocketEvent';
import { useOpenNotification } from '@/hooks/notifications/useOpenNotification';

import { NotificationBanner } from './NotificationBanner';

/** Shows the newest notification while the app is in the foreground, unless its screen is open. */
export function NotificationBannerHost(): ReactElement | null {
  const [notification, setNotification] = useState<NotificationItem | null>(null);
  const { openNotification, isTargetVisible } = useOpenNotification();

  useSocketEvent('notification.new', (event) => {
    if (AppState.currentState === 'background') return;
    if (!isTargetVisible(event.notification.target)) setNotification(event.notification);
  });

  if (!notification) return null;
  return (
    <Portal key={notification.id + notification.createdAt}>
      <NotificationBanner
        notification={notification}
        onDismiss={() => setNotification(null)}
        onPress={() => {
          setNotification(null);
          openNotification(notification);
        }}
      />
    </Portal>
  );
}
