import { createStore, type StoreApi } from 'zustand';

import type { FacingMode } from '@/adapters/calls';
import type { TrackStream } from '@/adapters/webrtc';
import type { CallKind, CallMediaState, CallOutcome, UserSummary } from '@/api/generated';

type CallPhase = 'incoming' | 'calling' | 'connecting' | 'connected' | 'reconnecting';
export type CallEndReason = CallOutcome | 'answered_elsewhere' | 'microphone_denied';

export interface CallParameters {
  id: string;
  /** Null until an outgoing call has looked it up. */
  conversationId: string | null;
  otherUser: UserSummary;
  kind: CallKind;
  isIncoming: boolean;
}

export interface CallState extends CallParameters {
  /** After the end, the last phase that the call reached. */
  phase: CallPhase;
  endReason: CallEndReason | null;
  /** Explains the end reason `failed` to the user. */
  failureMessage: string | null;
  connectedAt: number | null;
  isMuted: boolean;
  isSpeakerOn: boolean;
  isCameraOn: boolean;
  isCameraDenied: boolean;
  facingMode: FacingMode;
  localVideo: TrackStream | null;
  remoteVideo: TrackStream | null;
  remoteMedia: CallMediaState;
}

export type CallStore = StoreApi<CallState>;

/** Each call has its own store, so that a late result of one call cannot change the next. */
export function createCallStore(parameters: CallParameters): CallStore {
  const isVideo = parameters.kind === 'video';
  return createStore<CallState>(() => ({
    ...parameters,
    phase: parameters.isIncoming ? 'incoming' : 'calling',
    endReason: null,
    failureMessage: null,
    connectedAt: null,
    isMuted: false,
    isSpeakerOn: isVideo,
    isCameraOn: isVideo,
    isCameraDenied: false,
    facingMode: 'user',
    localVideo: null,
    remoteVideo: null,
    remoteMedia: { isMuted: false, isCameraOn: isVideo },
  }));
}
