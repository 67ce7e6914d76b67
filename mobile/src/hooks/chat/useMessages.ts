import { useIsFocused } from '@react-navigation/native';
import { focusManager, type QueryClient, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { CHAT_KEYS } from '@/api/chatCache';
import {
  type ChatMessage,
  type ConversationDetail,
  listMessages,
  markConversationRead,
} from '@/api/generated';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { type PagedQuery, type PagedQueryOptions, usePagedQuery } from '@/hooks/data/usePagedQuery';
import { useCurrentCallStore } from '@/store/calls/currentCall';
import { useIsOffline } from '@/store/connectivity';
import { type OutboxMessage, useOutboxStore } from '@/store/outbox';
import { dropOlderPages, type MessageHistory } from '@/utils/messageHistory';

const READ_RECEIPT_RETRY_COUNT = 2;

export function buildMessagesOptions(conversationId: string): PagedQueryOptions<ChatMessage> {
  return {
    ...PERSISTED_QUERY,
    queryKey: CHAT_KEYS.messages(conversationId),
    fetchPage: (cursor, signal) =>
      listMessages({ path: { conversationId }, query: { cursor }, signal }),
    // An event marks the cached data as fresh, although its attachment URLs may have expired.
    staleTime: 0,
    // Sharing compares by index, so a new message would give every other one a new identity.
    structuralSharing: false,
  };
}

/** A refetch requests every cached page, so only the newest is kept for the next visit. */
function trimCachedHistory(queryClient: QueryClient, conversationId: string): void {
  const queryKey = CHAT_KEYS.messages(conversationId);
  const state = queryClient.getQueryState<MessageHistory>(queryKey);
  if (!state?.data) return;
  // The default `updatedAt` would make the offline banner report an update.
  queryClient.setQueryData(queryKey, dropOlderPages(state.data), {
    updatedAt: state.dataUpdatedAt,
  });
}

/** `data` is newest first. */
export function useMessagesQuery(conversationId: string): PagedQuery<ChatMessage> {
  const queryClient = useQueryClient();

  useEffect(() => {
    return () => trimCachedHistory(queryClient, conversationId);
  }, [queryClient, conversationId]);

  return usePagedQuery(buildMessagesOptions(conversationId));
}

/** Oldest first. */
export function useOutboxMessages(conversationId: string): OutboxMessage[] {
  return useOutboxStore(
    useShallow(({ messages }) =>
      messages.filter((message) => message.conversationId === conversationId),
    ),
  );
}

/** Marks `messages` as read while the user can see the newest of them. */
export function useReadReceipt(
  conversation: ConversationDetail,
  messages: ChatMessage[] | undefined,
  isNewestVisible: boolean,
): void {
  const isFocused = useIsFocused();
  const isBehindCall = useCurrentCallStore((state) => state.isScreenOpen);
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOffline = useIsOffline();
  const { mutate: markRead } = useMutation({
    // The user did not ask for this request. If it fails, the conversation stays unread.
    meta: { hasInlineError: true },
    retry: READ_RECEIPT_RETRY_COUNT,
    mutationFn: (sequence: number) =>
      markConversationRead({ path: { conversationId: conversation.id }, body: { sequence } }),
  });

  const newestReceived = messages?.find(({ senderId }) => senderId === conversation.otherUser.id);
  const sequence = newestReceived?.sequence ?? 0;
  const hasUnread = sequence > conversation.lastReadSequence;
  const isSeen = isNewestVisible && isFocused && isForeground && !isBehindCall;
  const shouldMarkRead = hasUnread && isSeen && !isOffline;

  useEffect(() => {
    if (shouldMarkRead) markRead(sequence);
  }, [shouldMarkRead, sequence, markRead]);
}
