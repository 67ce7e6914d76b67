import { onlineManager } from '@tanstack/react-query';
import { isAxiosError } from 'axios';

import {
  listNextMessages,
  type OutboxMessage,
  removeOutboxMessage,
  updateOutboxMessage,
  useOutboxStore,
  useUploadProgressStore,
} from '@/store/outbox';
import { SECOND_MS } from '@/utils/dates';
import type { LocalFile } from '@/utils/media';

import { type ErrorCode, getErrorCode, isClientError, logUnexpectedError } from './errors';
import type { FrameErrorEvent } from './generated';
import { socket } from './socket';
import { uploadMedia } from './uploads';

/** The progress of the message at the front of a conversation's queue. */
interface Delivery {
  state: 'ready' | 'uploading' | 'awaitingAcknowledgement' | 'awaitingRetry';
  timer?: ReturnType<typeof setTimeout>;
  uploadFailureCount: number;
  abortController: AbortController;
}

const ACKNOWLEDGEMENT_TIMEOUT_MS = 20 * SECOND_MS;
const RETRY_DELAY_MS = 5 * SECOND_MS;
// A file that the system has removed fails as a network error does, and would block its queue.
const MAX_UPLOAD_ATTEMPTS = 5;
const TEMPORARY_ERROR_CODES: ErrorCode[] = ['message_rate_limited', 'service_unavailable'];

/**
 * Sends each conversation's queued messages one at a time. A message is resent until it is
 * acknowledged; the server recognises a resend by its `clientMessageId`.
 */
export class OutboxSender {
  /** By client message id. */
  private readonly deliveries = new Map<string, Delivery>();
  private unsubscribers: (() => void)[] = [];

  start(): void {
    this.unsubscribers = [
      useOutboxStore.subscribe(() => this.flushOutbox()),
      onlineManager.subscribe(() => this.flushOutbox()),
      socket.subscribe('auth.ok', () => this.handleConnection()),
      socket.subscribe('error', (event) => this.handleRefusal(event)),
      socket.subscribe('message.new', ({ message }) => {
        if (message.clientMessageId) removeOutboxMessage(message.clientMessageId);
      }),
    ];
    this.flushOutbox();
  }

  stop(): void {
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    this.cancelDeliveriesExcept([]);
  }

  private cancelDeliveriesExcept(messages: OutboxMessage[]): void {
    for (const [clientMessageId, delivery] of this.deliveries) {
      if (messages.some((message) => message.clientMessageId === clientMessageId)) continue;
      clearTimeout(delivery.timer);
      delivery.abortController.abort();
      this.deliveries.delete(clientMessageId);
    }
  }

  private getOrCreateDelivery(clientMessageId: string): Delivery {
    const delivery = this.deliveries.get(clientMessageId) ?? {
      state: 'ready',
      uploadFailureCount: 0,
      abortController: new AbortController(),
    };
    this.deliveries.set(clientMessageId, delivery);
    return delivery;
  }

  private flushOutbox(): void {
    const nextMessages = listNextMessages();
    this.cancelDeliveriesExcept(nextMessages);

    for (const message of nextMessages) {
      const delivery = this.getOrCreateDelivery(message.clientMessageId);
      if (delivery.state !== 'ready') continue;
      if (message.file === null || message.fileKey !== null) {
        this.sendMessage(message, delivery);
      } else if (onlineManager.isOnline()) {
        void this.uploadFile(message.clientMessageId, message.file, delivery);
      }
    }
  }

  private scheduleRetry(delivery: Delivery, state: Delivery['state'], delayMs: number): void {
    clearTimeout(delivery.timer);
    delivery.state = state;
    delivery.timer = setTimeout(() => {
      delivery.state = 'ready';
      this.flushOutbox();
    }, delayMs);
  }

  private sendMessage(message: OutboxMessage, delivery: Delivery): void {
    const { conversationId, clientMessageId, text, fileKey } = message;
    const isSent = socket.sendFrame({
      type: 'message.send',
      frameId: clientMessageId,
      conversationId,
      clientMessageId,
      text,
      fileKey,
    });
    if (isSent) this.scheduleRetry(delivery, 'awaitingAcknowledgement', ACKNOWLEDGEMENT_TIMEOUT_MS);
  }

  private async uploadFile(
    clientMessageId: string,
    file: LocalFile,
    delivery: Delivery,
  ): Promise<void> {
    const { signal } = delivery.abortController;
    delivery.state = 'uploading';
    try {
      const { fileKey } = await uploadMedia(file, 'chat', {
        signal,
        onProgress: (progress) => useUploadProgressStore.setState({ [clientMessageId]: progress }),
      });
      delivery.state = 'ready';
      updateOutboxMessage(clientMessageId, { fileKey });
    } catch (error) {
      useUploadProgressStore.setState({ [clientMessageId]: 0 });
      if (!signal.aborted) this.handleUploadFailure(clientMessageId, delivery, error);
    }
  }

  private handleUploadFailure(clientMessageId: string, delivery: Delivery, error: unknown): void {
    logUnexpectedError(error);
    delivery.uploadFailureCount += 1;
    const isTemporary = isAxiosError(error) && !isClientError(error);
    if (isTemporary && delivery.uploadFailureCount < MAX_UPLOAD_ATTEMPTS) {
      this.scheduleRetry(delivery, 'awaitingRetry', RETRY_DELAY_MS);
    } else {
      updateOutboxMessage(clientMessageId, { failureCode: getErrorCode(error) ?? 'upload_failed' });
    }
  }

  /** An acknowledgement that was due on the previous connection is lost. */
  private handleConnection(): void {
    for (const delivery of this.deliveries.values()) {
      if (delivery.state === 'awaitingAcknowledgement') delivery.state = 'ready';
    }
    this.flushOutbox();
  }

  private handleRefusal({ frameId, code, retryAfterSeconds }: FrameErrorEvent): void {
    if (frameId === null) return;
    const delivery = this.deliveries.get(frameId);
    if (!delivery) return;
    if (TEMPORARY_ERROR_CODES.includes(code)) {
      const delayMs = retryAfterSeconds ? retryAfterSeconds * SECOND_MS : RETRY_DELAY_MS;
      this.scheduleRetry(delivery, 'awaitingRetry', delayMs);
    } else {
      updateOutboxMessage(frameId, { failureCode: code });
    }
  }
}
