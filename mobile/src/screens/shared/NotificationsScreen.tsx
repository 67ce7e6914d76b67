import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NotificationPermissionCard } from '@/components/notifications/NotificationPermissionCard';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import {
  useMarkAllNotificationsReadMutation,
  useNotificationsQuery,
  useUnreadNotificationCount,
} from '@/hooks/notifications/useNotifications';
import { useOpenNotification } from '@/hooks/notifications/useOpenNotification';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import { getBangkokDate } from '@/utils/dates';

function MarkAllReadButton(): ReactElement | null {
  const { t } = useTranslation();
  const unreadCount = useUnreadNotificationCount();
  const markAllReadMutation = useMarkAllNotificationsReadMutation();
  if (unreadCount === 0) return null;
  return (
    <Button
      variant="link"
      isCompact
      requiresNetwork
      label={t('notifications.markAllRead')}
      isLoading={markAllReadMutation.isPending}
      onPress={() => markAllReadMutation.mutate()}
      style={styles.markAllButton}
    />
  );
}

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const now = useNow();
  const notificationsQuery = useNotificationsQuery();
  const { openNotification } = useOpenNotification();
  return (
    <Screen>
      <Header title={t('notifications.title')} trailing={<MarkAllReadButton />} />
      <PagedList
        query={notificationsQuery}
        header={<NotificationPermissionCard />}
        getSectionTitle={({ createdAt }) =>
          formatRelativeDate(getBangkokDate(createdAt), 'long', now)
        }
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        emptyState={
          <EmptyState
            artwork="emptyMailbox"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  markAllButton: { flexShrink: 1 },
});
