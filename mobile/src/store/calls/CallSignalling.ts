import { randomUUID } from 'expo-crypto';

import type { CallKind, CallMediaState, IceCandidateInput, SocketFrame } from '@/api/generated';
import { socket } from '@/api/socket';

/**
 * Sends the frames of one call, and keeps them to resend after a reconnection.
 * A frame whose refusal ends the call carries the call's id as its `frameId`.
 */
export class CallSignalling {
  readonly deviceId = randomUUID();
  private readonly callId: string;
  private frames: SocketFrame[] = [];
  private hasSentDescription = false;
  private hasConnected = false;
  private isClosed = false;

  constructor(callId: string) {
    this.callId = callId;
  }

  sendOffer(conversationId: string, kind: CallKind, sdp: string): void {
    const { callId } = this;
    this.hasSentDescription = true;
    this.sendFrame({ type: 'call.offer', frameId: callId, callId, conversationId, kind, sdp });
  }

  sendAnswer(sdp: string): void {
    const { callId, deviceId } = this;
    this.hasSentDescription = true;
    this.sendFrame({ type: 'call.answer', frameId: callId, callId, deviceId, sdp });
  }

  sendCandidate({ candidate, sdpMid, sdpMLineIndex }: IceCandidateInput): void {
    this.sendFrame({
      type: 'call.candidate',
      callId: this.callId,
      candidate: { candidate, sdpMid, sdpMLineIndex },
    });
  }

  /** Not kept for resending, because a lost restart is replaced by a new one. */
  sendRestart(restartNumber: number, sdp: string): void {
    if (this.isClosed) return;
    // A restart invalidates the earlier candidates.
    this.frames = this.frames.filter((frame) => frame.type !== 'call.candidate');
    socket.sendFrame({ type: 'call.restart', callId: this.callId, restartNumber, sdp });
  }

  sendMediaState(media: CallMediaState): void {
    if (this.hasSentDescription) this.sendFrame({ type: 'call.media', callId: this.callId, media });
  }

  sendPong(): void {
    const { callId, hasConnected } = this;
    socket.sendFrame({ type: 'call.pong', callId, hasConnected });
  }

  /** The server cannot see the media, and logs a call as failed until it has this report. */
  reportConnection(): void {
    this.hasConnected = true;
    this.sendPong();
  }

  /** Sends the last frame. It is resent until `close` records the server's confirmation. */
  sendEnd(isIncoming: boolean, hasFailed: boolean): void {
    if (this.isClosed) return;
    const { callId, hasConnected } = this;
    this.frames = [];
    if (this.hasSentDescription) {
      this.sendFrame({ type: 'call.hangup', frameId: callId, callId, hasConnected });
    } else if (isIncoming) {
      // Unlike a hang-up, this cannot end a call that another device has just answered.
      this.sendFrame({ type: 'call.decline', frameId: callId, callId, hasFailed });
    }
    this.isClosed = true;
  }

  resendFrames(): void {
    for (const frame of this.frames) socket.sendFrame(frame);
  }

  close(): void {
    this.frames = [];
    this.isClosed = true;
  }

  private sendFrame(frame: SocketFrame): void {
    if (this.isClosed) return;
    this.frames.push(frame);
    socket.sendFrame(frame);
  }
}
