import type { QueryClient, QueryKey } from '@tanstack/react-query';

import {
  hasSequenceGap,
  insertMessage,
  type MessageHistory,
  replaceTranslation,
} from '@/utils/messageHistory';

import type {
  ChatMessage,
  ConversationDetail,
  ConversationReadEvent,
  MessageTranslatedEvent,
} from './generated';

export const CHAT_KEYS = {
  summaries: ['chat', 'summaries'],
  list: ['chat', 'summaries', 'list'],
  unreadCount: ['chat', 'summaries', 'unreadCount'],
  details: ['chat', 'detail'],
  detail: (conversationId: string): QueryKey => ['chat', 'detail', conversationId],
  histories: ['chat', 'messages'],
  messages: (conversationId: string): QueryKey => ['chat', 'messages', conversationId],
};

/**
 * Applies `update` now, and again after the request in flight, whose response may predate the
 * event. `update` must therefore be idempotent.
 */
async function updateQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): Promise<void> {
  const applyUpdate = (): unknown =>
    queryClient.setQueryData<Data>(queryKey, (data) => data && update(data));

  applyUpdate();
  const query = queryClient.getQueryCache().find({ queryKey });
  if (query && query.state.fetchStatus !== 'idle') {
    await Promise.allSettled([query.promise]);
    applyUpdate();
  }
}

export async function cacheMessage(queryClient: QueryClient, message: ChatMessage): Promise<void> {
  const queryKey = CHAT_KEYS.messages(message.conversationId);
  await updateQueryData<MessageHistory>(queryClient, queryKey, (history) =>
    insertMessage(history, message),
  );
  const history = queryClient.getQueryData<MessageHistory>(queryKey);
  if (history && hasSequenceGap(history)) await queryClient.invalidateQueries({ queryKey });
}

export function cacheTranslation(
  queryClient: QueryClient,
  { conversationId, messageId, translation }: MessageTranslatedEvent,
): Promise<void> {
  const queryKey = CHAT_KEYS.messages(conversationId);
  return updateQueryData<MessageHistory>(queryClient, queryKey, (history) =>
    replaceTranslation(history, messageId, translation),
  );
}

export function cacheReadPosition(
  queryClient: QueryClient,
  { conversationId, userId, lastReadSequence }: ConversationReadEvent,
): Promise<void> {
  const queryKey = CHAT_KEYS.detail(conversationId);
  return updateQueryData<ConversationDetail>(queryClient, queryKey, (conversation) => {
    const field =
      userId === conversation.otherUser.id ? 'otherLastReadSequence' : 'lastReadSequence';
    return { ...conversation, [field]: Math.max(conversation[field], lastReadSequence) };
  });
}
