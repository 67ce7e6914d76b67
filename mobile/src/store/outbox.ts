import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { getAdapters } from '@/adapters/registry';
import type { ErrorCode } from '@/api/errors';
import type { LocalFile } from '@/utils/media';

import { createAccountStore } from './accountStorage';

export type FailureCode = ErrorCode | 'upload_failed';

/** A message that the server has not acknowledged. Phones store it, so keep changes compatible. */
export interface OutboxMessage {
  clientMessageId: string;
  conversationId: string;
  createdAt: string;
  text: string;
  file: LocalFile | null;
  /** Set once `file` is uploaded. */
  fileKey: string | null;
  /** A failed message stays in the outbox, unsent, until the user retries or deletes it. */
  failureCode: FailureCode | null;
}

/** `messages` is in sending order. */
export const useOutboxStore = createAccountStore<{ messages: OutboxMessage[] }>('outbox', {
  messages: [],
});

// A message leaves the outbox when it is acknowledged or deleted, and at sign-out.
useOutboxStore.subscribe(({ messages }, previous) => {
  const queuedUris = new Set(messages.map(({ file }) => file?.uri));
  for (const { file } of previous.messages) {
    if (file && !queuedUris.has(file.uri)) getAdapters().mediaPicker.releaseFile(file.uri);
  }
});

/** The uploaded fraction, from 0 to 1, by client message id. */
export const useUploadProgressStore = create<Partial<Record<string, number>>>(() => ({}));

export function enqueueMessage(
  conversationId: string,
  content: { text: string } | { file: LocalFile },
): void {
  const message: OutboxMessage = {
    clientMessageId: randomUUID(),
    conversationId,
    createdAt: new Date().toISOString(),
    text: '',
    file: null,
    fileKey: null,
    failureCode: null,
    ...content,
  };
  useOutboxStore.setState(({ messages }) => ({ messages: [...messages, message] }));
}

export async function enqueueFiles(conversationId: string, files: LocalFile[]): Promise<void> {
  for (const file of files) {
    enqueueMessage(conversationId, { file: await getAdapters().mediaPicker.persistFile(file) });
  }
}

export function updateOutboxMessage(
  clientMessageId: string,
  changes: Partial<OutboxMessage>,
): void {
  useOutboxStore.setState(({ messages }) => ({
    messages: messages.map((message) =>
      message.clientMessageId === clientMessageId ? { ...message, ...changes } : message,
    ),
  }));
}

function listOtherMessages(clientMessageId: string): OutboxMessage[] {
  const { messages } = useOutboxStore.getState();
  return messages.filter((message) => message.clientMessageId !== clientMessageId);
}

export function removeOutboxMessage(clientMessageId: string): void {
  useOutboxStore.setState({ messages: listOtherMessages(clientMessageId) });
}

/** Queues `message` last, so that it cannot overtake one that awaits its acknowledgement. */
export function retryOutboxMessage(message: OutboxMessage): void {
  // The server deletes an upload that stays unattached, so the file is uploaded again.
  const retriedMessage = { ...message, fileKey: null, failureCode: null };
  useOutboxStore.setState({
    messages: [...listOtherMessages(message.clientMessageId), retriedMessage],
  });
}

/** Returns the first message of each conversation that has not failed. */
export function listNextMessages(): OutboxMessage[] {
  const messagesByConversation = new Map<string, OutboxMessage>();
  for (const message of useOutboxStore.getState().messages) {
    if (message.failureCode === null && !messagesByConversation.has(message.conversationId)) {
      messagesByConversation.set(message.conversationId, message);
    }
  }
  return [...messagesByConversation.values()];
}

export function useUnsentMessageCount(): number {
  return useOutboxStore((state) => state.messages.length);
}
