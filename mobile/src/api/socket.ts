import { SECOND_MS } from '@/utils/dates';

import { addJitter, calculateBackoffDelayMs } from './backoff';
import { resolveApiUrl } from './client';
import type { SocketEvent, SocketFrame } from './generated';

/** The server's events, and a local event for the loss of the connection. */
type AnyEvent = SocketEvent | { type: 'socket.closed'; isServerBusy: boolean };
export type EventType = AnyEvent['type'];
export type EventOfType<Type extends EventType> = Extract<AnyEvent, { type: Type }>;

const BASE_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 8000;
const HEARTBEAT_INTERVAL_MS = 15_000;
const VERIFICATION_TIMEOUT_MS = 4000;

function hasType<Type extends EventType>(event: AnyEvent, type: Type): event is EventOfType<Type> {
  return event.type === type;
}

/** One authenticated WebSocket that reconnects until `disconnect` is called. */
class SocketClient {
  private readonly listeners = new Set<(event: AnyEvent) => void>();
  private token: string | null = null;
  private webSocket: WebSocket | null = null;
  private isAuthenticated = false;
  private isAwaitingReply = false;
  private failureCount = 0;
  private retryAfterMs = 0;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private heartbeatTimer?: ReturnType<typeof setTimeout>;

  connect(token: string): void {
    this.disconnect();
    this.token = token;
    this.ensureConnection();
  }

  disconnect(): void {
    this.token = null;
    this.failureCount = 0;
    this.closeConnection();
  }

  /** Opens the connection if there is none, without waiting for the backoff delay. */
  ensureConnection(): void {
    const { token } = this;
    if (token === null || this.webSocket !== null) return;
    clearTimeout(this.reconnectTimer);
    this.retryAfterMs = 0;

    const webSocket = new WebSocket(resolveApiUrl('/ws').replace(/^http/, 'ws'));
    webSocket.onopen = () => webSocket.send(JSON.stringify({ type: 'auth', token }));
    webSocket.onmessage = (message) => this.handleEvent(JSON.parse(message.data));
    webSocket.onclose = () => this.handleConnectionLoss();
    this.webSocket = webSocket;
    this.awaitReply(HEARTBEAT_INTERVAL_MS);
  }

  /** Detects a broken connection ahead of the heartbeat, after a suspension or a network change. */
  verifyConnection(): void {
    if (this.isAuthenticated) this.sendPing(VERIFICATION_TIMEOUT_MS);
    else this.ensureConnection();
  }

  /** Returns false, and sends nothing, while there is no authenticated connection. */
  sendFrame(frame: SocketFrame): boolean {
    if (!this.webSocket || !this.isAuthenticated) return false;
    this.webSocket.send(JSON.stringify(frame));
    return true;
  }

  /** Returns the function that unsubscribes. `auth.ok` is emitted after every connection. */
  subscribe<Type extends EventType>(
    type: Type,
    listener: (event: EventOfType<Type>) => void,
  ): () => void {
    const filterEvent = (event: AnyEvent): void => {
      if (hasType(event, type)) listener(event);
    };
    this.listeners.add(filterEvent);
    return () => this.listeners.delete(filterEvent);
  }

  private emitEvent(event: AnyEvent): void {
    for (const listener of [...this.listeners]) listener(event);
  }

  private handleEvent(event: SocketEvent): void {
    this.isAwaitingReply = false;
    if (event.type === 'auth.ok') {
      this.isAuthenticated = true;
      this.failureCount = 0;
    }
    if (event.type === 'error' && !this.isAuthenticated) {
      this.retryAfterMs = (event.retryAfterSeconds ?? 0) * SECOND_MS;
    }
    this.emitEvent(event);
  }

  /** A mobile network can drop a connection without closing it; only a missed reply shows that. */
  private checkHeartbeat(): void {
    if (this.isAwaitingReply) this.handleConnectionLoss();
    else this.sendPing(HEARTBEAT_INTERVAL_MS);
  }

  private sendPing(timeoutMs: number): void {
    this.awaitReply(timeoutMs);
    this.sendFrame({ type: 'ping' });
  }

  private awaitReply(timeoutMs: number): void {
    this.isAwaitingReply = true;
    clearTimeout(this.heartbeatTimer);
    this.heartbeatTimer = setTimeout(() => this.checkHeartbeat(), timeoutMs);
  }

  private handleConnectionLoss(): void {
    this.closeConnection();
    const delayMs = Math.max(
      calculateBackoffDelayMs(this.failureCount, BASE_RECONNECT_DELAY_MS, MAX_RECONNECT_DELAY_MS),
      addJitter(this.retryAfterMs),
    );
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(() => this.ensureConnection(), delayMs);
    this.emitEvent({ type: 'socket.closed', isServerBusy: this.retryAfterMs > 0 });
  }

  private closeConnection(): void {
    clearTimeout(this.reconnectTimer);
    clearTimeout(this.heartbeatTimer);
    this.isAuthenticated = false;
    if (!this.webSocket) return;
    this.webSocket.onopen = null;
    this.webSocket.onmessage = null;
    this.webSocket.onclose = null;
    this.webSocket.close();
    this.webSocket = null;
  }
}

export const socket = new SocketClient();
