import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversationRow } from '@/components/chat/ConversationRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useAppMode } from '@/hooks/account/useAppMode';
import { useChatRows, useConversationsQuery } from '@/hooks/chat/useConversations';

function NoConversations(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLearning = useAppMode() === 'learning';
  const searchAction = {
    label: t('chat.list.findTeacher'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Search' }),
  };

  return (
    <EmptyState
      artwork="speechBubble"
      title={t('chat.list.emptyTitle')}
      message={isLearning ? t('chat.list.emptyForLearner') : t('chat.list.emptyForTeacher')}
      action={isLearning ? searchAction : undefined}
    />
  );
}

export function ChatListScreen(): ReactElement {
  const { t } = useTranslation();
  const conversationsQuery = useConversationsQuery();
  const rows = useChatRows(conversationsQuery.data);

  return (
    <Screen>
      <TabHeader title={t('chat.list.title')} />
      <PagedList
        query={{ ...conversationsQuery, data: rows }}
        renderItem={(conversation) => <ConversationRow conversation={conversation} />}
        emptyState={<NoConversations />}
      />
    </Screen>
  );
}
