import type { ChatMessage, TextTranslation } from '@/api/generated';
import type { PagedData } from '@/hooks/data/usePagedQuery';

/** The loaded pages of a conversation, newest message first. */
export type MessageHistory = PagedData<ChatMessage>;

function listHistoryMessages(history: MessageHistory): ChatMessage[] {
  return history.pages.flatMap((page) => page.items);
}

/** Ignores a message that is already loaded, or that belongs to a page that is not. */
export function insertMessage(history: MessageHistory, message: ChatMessage): MessageHistory {
  const [newestPage, ...olderPages] = history.pages;
  if (!newestPage) return history;

  const isDuplicate = newestPage.items.some(({ sequence }) => sequence === message.sequence);
  const isInOlderPage =
    newestPage.nextCursor !== null &&
    newestPage.items.every(({ sequence }) => sequence > message.sequence);
  if (isDuplicate || isInOlderPage) return history;

  const items = [message, ...newestPage.items].sort(
    (first, second) => second.sequence - first.sequence,
  );
  return { ...history, pages: [{ ...newestPage, items }, ...olderPages] };
}

export function replaceTranslation(
  history: MessageHistory,
  messageId: string,
  translation: TextTranslation,
): MessageHistory {
  const pages = history.pages.map((page) => ({
    ...page,
    items: page.items.map((message) =>
      message.id === messageId ? { ...message, translation } : message,
    ),
  }));
  return { ...history, pages };
}

/** The server numbers messages from 1 without gaps, so a missing number is a missed event. */
export function hasSequenceGap(history: MessageHistory): boolean {
  const sequences = listHistoryMessages(history).map((message) => message.sequence);
  const isComplete = history.pages.at(-1)?.nextCursor === null;
  const oldestSequence = isComplete ? 1 : Math.min(...sequences);
  const newestSequence = Math.max(0, ...sequences);
  return sequences.length < newestSequence - oldestSequence + 1;
}

export function dropOlderPages({ pages, pageParams }: MessageHistory): MessageHistory {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}
