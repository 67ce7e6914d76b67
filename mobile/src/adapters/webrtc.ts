/** The subset of the WebRTC standard that calls use. */

import type { IceCandidateInput } from '@/api/generated';

export interface MediaTrack {
  readonly kind: string;
  enabled: boolean;
}

/** A stream of exactly one track. */
export interface TrackStream {
  streamId: string;
  track: MediaTrack;
  /** Frees the stream, and the microphone or camera that feeds it. */
  releaseStream: () => void;
}

export interface Transceiver {
  direction: string;
  readonly sender: { replaceTrack(track: MediaTrack | null): Promise<void> };
  readonly receiver: { readonly track: MediaTrack | null };
}

export interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export type ConnectionState =
  'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed';

export interface PeerConnection {
  addTrack(track: MediaTrack): unknown;
  addTransceiver(kind: 'video', init: { direction: 'sendrecv' }): Transceiver;
  getTransceivers(): Transceiver[];
  createOffer(options?: { iceRestart: boolean }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidateInput): Promise<void>;
  close(): void;
}

export interface PeerConnectionListeners {
  onCandidate: (candidate: IceCandidateInput) => void;
  onStateChange: (state: ConnectionState) => void;
}
