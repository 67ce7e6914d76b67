import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChatMessage, ConversationDetail, UserSummary } from '@/api/generated';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Column } from '@/components/ui/Stack';
import { useOutboxMessages } from '@/hooks/chat/useMessages';
import type { PagedQuery } from '@/hooks/data/usePagedQuery';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { listThreadMessages, type ThreadMessage } from '@/utils/messages';

import { MessageList } from './MessageList';
import { MessageOptionsSheet } from './MessageOptionsSheet';
import { ThreadSkeleton } from './ThreadSkeleton';

interface ThreadMessagesProps {
  conversation: ConversationDetail;
  query: PagedQuery<ChatMessage>;
}

function EmptyThread({ otherUser }: { otherUser: UserSummary }): ReactElement {
  const { t } = useTranslation();
  const { getFirstName } = useFormatters();
  return (
    // The screen already makes room for the keyboard.
    <ScrollContent enabled={false}>
      <EmptyState
        artwork="wavingHand"
        title={t('chat.thread.emptyTitle', { name: getFirstName(otherUser) })}
        message={t('chat.thread.emptyMessage')}
      />
    </ScrollContent>
  );
}

/** The stored and the queued messages. The queued ones show even if the history cannot load. */
export function ThreadMessages({ conversation, query }: ThreadMessagesProps): ReactElement {
  const [selectedMessage, setSelectedMessage] = useState<ThreadMessage | null>(null);
  const outboxMessages = useOutboxMessages(conversation.id);
  const messages = listThreadMessages(query.data ?? [], outboxMessages);

  return (
    <Column isFlexible>
      {messages.length > 0 ? (
        <MessageList
          conversation={conversation}
          messages={messages}
          query={query}
          onOpenOptions={setSelectedMessage}
        />
      ) : (
        <QueryContent query={query} skeleton={<ThreadSkeleton />}>
          {() => conversation.canSend && <EmptyThread otherUser={conversation.otherUser} />}
        </QueryContent>
      )}
      {selectedMessage && (
        <MessageOptionsSheet message={selectedMessage} onClose={() => setSelectedMessage(null)} />
      )}
    </Column>
  );
}
