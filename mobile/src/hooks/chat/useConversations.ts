import { useNavigation } from '@react-navigation/native';
import {
  useMutation,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { CHAT_KEYS } from '@/api/chatCache';
import {
  type ConversationDetail,
  type ConversationSummary,
  getConversation,
  getUnreadMessageCount,
  listConversations,
  openConversation as postConversation,
} from '@/api/generated';
import { listCachedResponses, PERSISTED_QUERY } from '@/api/queryClient';
import { type PagedQuery, usePagedQuery } from '@/hooks/data/usePagedQuery';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';
import { useOutboxStore } from '@/store/outbox';
import type { ThreadMessage } from '@/utils/messages';

export type ChatRow = Omit<ConversationSummary, 'lastMessage'> & { lastMessage: ThreadMessage };

interface ConversationOpener {
  openConversation: (userId: string) => void;
  isOpening: boolean;
}

export function buildConversationOptions(
  conversationId: string,
): UseQueryOptions<ConversationDetail> {
  return {
    ...PERSISTED_QUERY,
    queryKey: CHAT_KEYS.detail(conversationId),
    queryFn: async ({ signal }) =>
      (await getConversation({ path: { conversationId }, signal })).data,
  };
}

export function useConversationQuery(conversationId: string): UseQueryResult<ConversationDetail> {
  // A read event marks the cached data as fresh, although the rest of it may be old.
  return useScreenQuery({ ...buildConversationOptions(conversationId), staleTime: 0 });
}

export function useConversationsQuery(): PagedQuery<ConversationSummary> {
  return usePagedQuery({
    ...PERSISTED_QUERY,
    queryKey: CHAT_KEYS.list,
    fetchPage: (cursor, signal) => listConversations({ query: { cursor }, signal }),
  });
}

/** The server lists a conversation only once it has a message, so a queued one adds its row. */
export function useChatRows(
  conversations: ConversationSummary[] | undefined,
): ChatRow[] | undefined {
  const queryClient = useQueryClient();
  const queuedMessages = useOutboxStore((state) => state.messages);
  if (!conversations) return undefined;

  const rows: ChatRow[] = [...conversations];
  for (const lastMessage of queuedMessages) {
    const id = lastMessage.conversationId;
    const otherUser = queryClient.getQueryData<ConversationDetail>(CHAT_KEYS.detail(id))?.otherUser;
    if (otherUser && !rows.some((row) => row.id === id)) {
      rows.unshift({ id, otherUser, lastMessage, unreadCount: 0 });
    }
  }
  return rows;
}

export function useUnreadMessageCount(): number {
  const { data: unreadCount = 0 } = useScreenQuery({
    ...PERSISTED_QUERY,
    queryKey: CHAT_KEYS.unreadCount,
    queryFn: async ({ signal }) => (await getUnreadMessageCount({ signal })).data.unreadCount,
  });
  return unreadCount;
}

/** Opens the chat with a user. A cached conversation opens without a request, also offline. */
export function useOpenConversation(): ConversationOpener {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const openMutation = useMutation({
    mutationFn: async (userId: string) => (await postConversation({ body: { userId } })).data,
    onSuccess: (conversation) =>
      queryClient.setQueryData(CHAT_KEYS.detail(conversation.id), conversation),
  });

  function showThread(conversation: ConversationDetail): void {
    navigation.navigate('ChatThread', { conversationId: conversation.id });
  }

  function openConversation(userId: string): void {
    const conversations = listCachedResponses<ConversationDetail>(queryClient, CHAT_KEYS.details);
    const conversation = conversations.find(({ otherUser }) => otherUser.id === userId);
    if (conversation) showThread(conversation);
    else openMutation.mutate(userId, { onSuccess: showThread });
  }

  return { openConversation, isOpening: openMutation.isPending };
}
