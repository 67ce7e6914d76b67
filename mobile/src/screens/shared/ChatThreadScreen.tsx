import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ClosedThreadNotice } from '@/components/chat/ClosedThreadNotice';
import { Composer } from '@/components/chat/Composer';
import { PinnedLesson } from '@/components/chat/PinnedLesson';
import { ThreadHeader } from '@/components/chat/ThreadHeader';
import { ThreadMessages } from '@/components/chat/ThreadMessages';
import { ThreadSkeleton } from '@/components/chat/ThreadSkeleton';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { useConversationQuery } from '@/hooks/chat/useConversations';
import { useMessagesQuery } from '@/hooks/chat/useMessages';
import type { ScreenProps } from '@/navigation/types';

export function ChatThreadScreen({ route }: ScreenProps<'ChatThread'>): ReactElement {
  const { conversationId } = route.params;
  const { t } = useTranslation();
  const conversationQuery = useConversationQuery(conversationId);
  const { data, error } = conversationQuery;
  const messagesQuery = useMessagesQuery(conversationId);

  function refetchThread(): Promise<unknown> {
    return Promise.all([conversationQuery.refetch(), messagesQuery.refetch()]);
  }

  return (
    <Screen>
      {!data && <Header title={t('chat.list.title')} />}
      <QueryContent query={{ data, error, refetch: refetchThread }} skeleton={<ThreadSkeleton />}>
        {(conversation) => (
          // The view measures itself within its parent. `Screen` fills the window, so the padding
          // needs no offset. The key resets the thread when a notification opens another one.
          <KeyboardAvoidingView key={conversation.id} behavior="padding" style={styles.thread}>
            <ThreadHeader conversation={conversation} />
            {conversation.nextLesson && <PinnedLesson lesson={conversation.nextLesson} />}
            <ThreadMessages conversation={conversation} query={messagesQuery} />
            {conversation.canSend ? (
              <Composer
                conversation={conversation}
                isThreadEmpty={messagesQuery.data?.length === 0}
              />
            ) : (
              <ClosedThreadNotice conversation={conversation} />
            )}
          </KeyboardAvoidingView>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1 },
});
