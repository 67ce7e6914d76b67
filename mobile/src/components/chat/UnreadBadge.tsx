import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '@/components/ui/CountBadge';
import { useUnreadMessageCount } from '@/hooks/chat/useConversations';

export function UnreadBadge({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <View role="img" aria-label={t('chat.unreadCount', { count })}>
      <CountBadge count={count} />
    </View>
  );
}

/** The total of unread messages, on the corner of the Chat tab's icon. */
export function ChatTabBadge(): ReactElement {
  const count = useUnreadMessageCount();
  return (
    <View style={styles.tabBadge}>
      <UnreadBadge count={count} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The explicit width lets "99+" be wider than the icon.
  tabBadge: { position: 'absolute', top: -6, start: 14, width: 40, alignItems: 'flex-start' },
});
