import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { cacheMessage, cacheReadPosition, cacheTranslation } from '@/api/chatCache';
import { OutboxSender } from '@/api/OutboxSender';
import { useSocketEvent } from '@/hooks/data/useSocketEvent';

/** Sends the outbox, and keeps the cached chats current, whichever screen is open. */
export function useChatSync(): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    const sender = new OutboxSender();
    sender.start();
    return () => sender.stop();
  }, []);

  useSocketEvent('message.new', ({ message }) => void cacheMessage(queryClient, message));
  useSocketEvent('message.translated', (event) => void cacheTranslation(queryClient, event));
  useSocketEvent('conversation.read', (event) => void cacheReadPosition(queryClient, event));
}
