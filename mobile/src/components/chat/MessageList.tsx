import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo } from 'react-native';

import type { ChatMessage, ConversationDetail } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ErrorNotice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useReadReceipt } from '@/hooks/chat/useMessages';
import type { PagedQuery } from '@/hooks/data/usePagedQuery';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import {
  countUnreadMessages,
  getSeparatorDate,
  isOutboxMessage,
  type ThreadMessage,
} from '@/utils/messages';

import { MessageRow } from './MessageRow';
import { UnreadBadge } from './UnreadBadge';

interface MessageListProps {
  conversation: ConversationDetail;
  /** Newest first. */
  messages: ThreadMessage[];
  query: PagedQuery<ChatMessage>;
  onOpenOptions: (message: ThreadMessage) => void;
}

// One-line messages on a tall phone.
const MAX_VISIBLE_ROW_COUNT = 15;
// Within this distance of the bottom the list follows new messages; beyond it, it holds still.
const FOLLOW_DISTANCE = 160;
// Scrolling this far hides only the time below the newest message.
const BUBBLE_FOOTER_HEIGHT = 40;
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };

function EarlierMessages({ query }: Pick<MessageListProps, 'query'>): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (query.data && !query.hasNextPage) return null;

  return (
    <Column style={styles.earlierMessages}>
      <ErrorNotice error={query.error} />
      <Button
        variant="link"
        isCompact
        requiresNetwork
        label={t('chat.thread.loadEarlier')}
        isLoading={query.isFetching}
        onPress={query.fetchNextPage}
      />
    </Column>
  );
}

/** An inverted list, which keeps its bottom edge in view when the keyboard resizes it. */
export function MessageList({
  conversation,
  messages,
  query,
  onOpenOptions,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef<FlatList<ThreadMessage>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const [isNewestVisible, setIsNewestVisible] = useState(true);
  const unreadCount = countUnreadMessages(conversation, query.data ?? []);
  useReadReceipt(conversation, query.data, isNewestVisible);

  const newestQueuedId = messages.find(isOutboxMessage)?.clientMessageId;
  useEffect(() => {
    if (newestQueuedId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestQueuedId]);

  /** The user's own message keeps its key when it moves from the outbox to the history. */
  function getMessageKey(message: ThreadMessage): string {
    if (isOutboxMessage(message)) return message.clientMessageId;
    if (message.senderId === conversation.otherUser.id) return message.id;
    return message.clientMessageId ?? message.id;
  }

  function isReadByOtherUser(message: ThreadMessage): boolean {
    if (isOutboxMessage(message) || message.senderId === conversation.otherUser.id) return false;
    return message.sequence <= conversation.otherLastReadSequence;
  }

  function renderRow({ item: message, index }: ListRenderItemInfo<ThreadMessage>): ReactElement {
    return (
      <MessageRow
        message={message}
        isRead={isReadByOtherUser(message)}
        canSend={conversation.canSend}
        separatorDate={getSeparatorDate(message, messages[index + 1])}
        onOpenOptions={onOpenOptions}
      />
    );
  }

  function handleEndReached(): void {
    // Paging would cancel a refetch that is catching up on missed messages.
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }

  return (
    <Column isFlexible>
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        initialNumToRender={MAX_VISIBLE_ROW_COUNT}
        data={messages}
        keyExtractor={getMessageKey}
        renderItem={renderRow}
        ListFooterComponent={<EarlierMessages query={query} />}
        onEndReached={handleEndReached}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          setIsScrolledBack(contentOffset.y > FOLLOW_DISTANCE);
          setIsNewestVisible(contentOffset.y <= BUBBLE_FOOTER_HEIGHT);
        }}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {(isScrolledBack || (!isNewestVisible && unreadCount > 0)) && (
        <Column style={styles.scrollControls}>
          <UnreadBadge count={unreadCount} />
          <IconButton
            icon="chevron-down"
            variant="outlined"
            label={t('chat.thread.scrollToNewest')}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
            style={styles.scrollButton}
          />
        </Column>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingVertical: SPACING.sm },
  earlierMessages: { paddingHorizontal: SPACING.gutter },
  scrollControls: {
    position: 'absolute',
    end: SPACING.lg,
    bottom: SPACING.md,
    alignItems: 'center',
    gap: 2,
  },
  scrollButton: { backgroundColor: colors.background },
}));
