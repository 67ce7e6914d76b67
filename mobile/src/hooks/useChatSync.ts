import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { cacheMessage, cacheReadPosition, cacheTranslation, CHAT_KEYS } from '@/api/chatCache';
import { OutboxSender } from '@/api/OutboxSender';

import { useCurrentUser } from './useCurrentUser';
import { usePreloadedThreads } from './useMessages';
import { useSocketEvent } from './useSocketEvent';

/** Sends the outbox, and keeps the cached chats current, whichever screen is open. */
export function useChatSync(): void {
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;
  usePreloadedThreads();

  useEffect(() => {
    const sender = new OutboxSender();
    sender.start();
    return () => sender.stop();
  }, []);

  function invalidateSummaries(): void {
    void queryClient.invalidateQueries({ queryKey: CHAT_KEYS.summaries });
  }

  function invalidateDetails(): void {
    void queryClient.invalidateQueries({ queryKey: CHAT_KEYS.details });
  }

  useSocketEvent('message.new', ({ message }) => {
    void cacheMessage(queryClient, message);
    invalidateSummaries();
  });
  useSocketEvent('message.translated', (event) => {
    void cacheTranslation(queryClient, event);
    invalidateSummaries();
  });
  useSocketEvent('conversation.read', (event) => {
    void cacheReadPosition(queryClient, event);
    if (event.userId === userId) invalidateSummaries();
  });
  useSocketEvent('booking.status', invalidateDetails);
  // A refused frame is the first sign of a block or a suspension.
  useSocketEvent('error', invalidateDetails);
}
