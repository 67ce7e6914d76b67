import { AppState } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import type { ConnectionState, TrackStream } from '@/adapters/webrtc';
import { getErrorMessage, logUnexpectedError } from '@/api/errors';
import { getIceConfiguration, type IceCandidateInput, openConversation } from '@/api/generated';
import { SECOND_MS } from '@/utils/dates';

import { CallConnection } from './CallConnection';
import { CallDevices } from './CallDevices';
import { CallSignalling } from './CallSignalling';
import {
  type CallEndReason,
  type CallParameters,
  type CallState,
  type CallStore,
  createCallStore,
} from './callState';
import { IceRestarter } from './IceRestarter';

// The server ends an unanswered call after 45 s. This applies only if that event never arrives.
const RING_TIMEOUT_MS = 55 * SECOND_MS;
const CONNECT_TIMEOUT_MS = 30 * SECOND_MS;

/** One call, from its first ring to its end. */
export class CallSession {
  readonly id: string;
  readonly store: CallStore;
  readonly devices: CallDevices;
  private readonly adapter = getAdapters().calls;
  private readonly signalling: CallSignalling;
  private connection: CallConnection | null = null;
  private iceRestarter: IceRestarter | null = null;
  private offerSdp = '';
  private isAnswered = false;
  private timeoutTimer?: ReturnType<typeof setTimeout>;

  constructor(parameters: CallParameters) {
    this.id = parameters.id;
    this.store = createCallStore(parameters);
    this.devices = new CallDevices(this.store);
    this.signalling = new CallSignalling(parameters.id);
    this.store.subscribe((state, previous) => this.handleStateChange(state, previous));
  }

  get hasEnded(): boolean {
    return this.store.getState().endReason !== null;
  }

  startOutgoingCall(): void {
    this.runTask(async () => {
      const microphone = await this.openDevices();
      if (!microphone) return;
      const { otherUser } = this.store.getState();
      const { data: conversation } = await openConversation({ body: { userId: otherUser.id } });
      this.store.setState({ conversationId: conversation.id });
      await this.openConnection(conversation.id, microphone);
      await this.connection?.createOffer((sdp) => this.sendOffer(conversation.id, sdp));
    });
  }

  startRinging(offerSdp: string): void {
    this.offerSdp = offerSdp;
    this.adapter.audio.startRingtone();
    this.startTimeout(RING_TIMEOUT_MS);
  }

  acceptCall(): void {
    const { phase, conversationId } = this.store.getState();
    if (phase !== 'incoming' || conversationId === null) return;
    this.adapter.audio.stopTones();
    this.store.setState({ phase: 'connecting' });
    this.runTask(async () => {
      const microphone = await this.openDevices();
      if (!microphone) return;
      await this.openConnection(conversationId, microphone);
      await this.connection?.createAnswer(this.offerSdp, (sdp) => this.sendAnswer(sdp));
    });
  }

  /** Also cancels an outgoing call, and declines an incoming one. */
  hangUp(): void {
    this.endLocally(this.isAnswered ? 'completed' : 'cancelled');
  }

  /** Resends what a lost socket may have dropped. If the call is over, `call.ended` comes back. */
  resumeSignalling(): void {
    this.signalling.resendFrames();
    // A callee has no frame to resend before its answer, and any frame gets that reply.
    if (this.store.getState().isIncoming && !this.hasEnded) this.signalling.sendPong();
    this.restartInterruptedMedia();
  }

  sendMediaState(): void {
    const { isMuted, isCameraOn } = this.store.getState();
    // The system pauses the camera in the background, which would freeze the other side's picture.
    const isInBackground = AppState.currentState === 'background';
    this.signalling.sendMediaState({ isMuted, isCameraOn: isCameraOn && !isInBackground });
  }

  handleAnswer(deviceId: string, sdp: string): void {
    if (this.isAnswered || this.hasEnded) return;
    const { isIncoming, connectedAt } = this.store.getState();
    if (isIncoming && deviceId !== this.signalling.deviceId) {
      this.handleEnd('answered_elsewhere');
      return;
    }
    this.isAnswered = true;
    if (connectedAt === null) this.startTimeout(CONNECT_TIMEOUT_MS);
    if (isIncoming) return;
    this.adapter.audio.stopTones();
    this.store.setState({ phase: 'connecting' });
    this.runTask(async () => this.connection?.applyAnswer(sdp));
  }

  handleCandidate(candidate: IceCandidateInput): void {
    this.iceRestarter?.addCandidate(candidate);
  }

  handlePing(): void {
    if (this.hasEnded) return;
    // The server pings only answered calls, and this device cannot answer without a connection.
    if (this.connection) this.signalling.sendPong();
    else this.handleEnd('answered_elsewhere');
    this.restartInterruptedMedia();
  }

  handleRestart(restartNumber: number, sdp: string): void {
    if (this.store.getState().isIncoming) this.iceRestarter?.answerOffer(restartNumber, sdp);
    else this.iceRestarter?.applyAnswer(restartNumber, sdp);
  }

  /** Ends a call that the server has ended or refused. */
  handleEnd(reason: CallEndReason, failureMessage: string | null = null): void {
    this.signalling.close();
    this.endCall(reason, failureMessage);
  }

  private async openDevices(): Promise<TrackStream | null> {
    if (this.adapter.unavailableMessage) {
      this.endLocally('failed', this.adapter.unavailableMessage);
      return null;
    }
    const microphone = await this.devices.startCapture();
    if (!microphone) this.endLocally('microphone_denied');
    return microphone;
  }

  private async openConnection(conversationId: string, microphone: TrackStream): Promise<void> {
    const { data } = await getIceConfiguration({ path: { conversationId } });
    if (this.hasEnded) return;
    this.connection = new CallConnection(this.store, {
      iceServers: data.iceServers,
      audioTrack: microphone.track,
      onCandidate: (candidate) => this.signalling.sendCandidate(candidate),
      onStateChange: (state) => this.handleConnectionState(state),
    });
    this.iceRestarter = new IceRestarter(this.connection, this.signalling);
  }

  private sendOffer(conversationId: string, sdp: string): void {
    if (this.hasEnded) return;
    this.signalling.sendOffer(conversationId, this.store.getState().kind, sdp);
    this.sendMediaState();
    this.adapter.audio.startRingback();
    this.startTimeout(RING_TIMEOUT_MS);
  }

  private sendAnswer(sdp: string): void {
    this.signalling.sendAnswer(sdp);
    this.sendMediaState();
  }

  private handleStateChange(state: CallState, previous: CallState): void {
    if (state.localVideo !== previous.localVideo) {
      this.runTask(async () => this.connection?.updateVideoTrack());
    }
    if (state.isMuted !== previous.isMuted || state.isCameraOn !== previous.isCameraOn) {
      this.sendMediaState();
    }
  }

  private handleConnectionState(state: ConnectionState): void {
    const { phase, connectedAt } = this.store.getState();
    const isInterrupted = state === 'disconnected' || state === 'failed';
    if (state === 'connected') {
      clearTimeout(this.timeoutTimer);
      this.store.setState({ phase: 'connected', connectedAt: connectedAt ?? Date.now() });
      this.signalling.reportConnection();
    } else if (state === 'failed' && connectedAt === null) {
      this.endLocally('failed');
    } else if (isInterrupted && phase !== 'reconnecting') {
      this.store.setState({ phase: 'reconnecting' });
      this.startTimeout(CONNECT_TIMEOUT_MS);
      this.restartInterruptedMedia();
    }
  }

  /** Repeated at each ping and reconnection, because a change of network also loses frames. */
  private restartInterruptedMedia(): void {
    const { phase, isIncoming } = this.store.getState();
    if (phase === 'reconnecting' && !isIncoming) this.iceRestarter?.sendOffer();
  }

  private runTask(task: () => Promise<void>): void {
    task().catch((error: unknown) => {
      // Closing a peer connection rejects its pending operations.
      if (this.hasEnded) return;
      logUnexpectedError(error);
      this.endLocally('failed', getErrorMessage(error));
    });
  }

  private startTimeout(delayMs: number): void {
    clearTimeout(this.timeoutTimer);
    const reason = this.store.getState().connectedAt === null ? 'failed' : 'connection_lost';
    this.timeoutTimer = setTimeout(() => this.endLocally(reason), delayMs);
  }

  private endLocally(reason: CallEndReason, failureMessage: string | null = null): void {
    const hasFailed = reason === 'failed' || reason === 'microphone_denied';
    this.signalling.sendEnd(this.store.getState().isIncoming, hasFailed);
    this.endCall(reason, failureMessage);
  }

  /** Every end passes through here. Only the first reason counts. */
  private endCall(endReason: CallEndReason, failureMessage: string | null): void {
    if (this.hasEnded) return;
    this.store.setState({ endReason, failureMessage });
    clearTimeout(this.timeoutTimer);
    this.adapter.audio.stopTones();
    this.connection?.close();
    this.connection = null;
    this.iceRestarter = null;
    this.devices.stopCapture();
  }
}
