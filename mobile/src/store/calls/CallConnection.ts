import { getAdapters } from '@/adapters/registry';
import type {
  MediaTrack,
  PeerConnection,
  PeerConnectionListeners,
  SessionDescription,
  Transceiver,
} from '@/adapters/webrtc';
import type { IceCandidateInput, IceServer } from '@/api/generated';

import type { CallStore } from './callState';

interface CallConnectionOptions extends PeerConnectionListeners {
  iceServers: IceServer[];
  audioTrack: MediaTrack;
}

/** Receives an offer or an answer before its first candidate. */
type SdpSender = (sdp: string) => void;

/** The peer connection of one call. It always negotiates video, so a camera can join at any time. */
export class CallConnection {
  private readonly store: CallStore;
  private readonly peer: PeerConnection;

  constructor(store: CallStore, options: CallConnectionOptions) {
    const { iceServers, audioTrack, ...listeners } = options;
    this.store = store;
    this.peer = getAdapters().calls.createPeerConnection(iceServers, listeners);
    this.peer.addTrack(audioTrack);
  }

  async createOffer(sendSdp: SdpSender): Promise<void> {
    this.peer.addTransceiver('video', { direction: 'sendrecv' });
    await this.updateVideoTrack();
    await this.applyLocalDescription('offer', await this.peer.createOffer(), sendSdp);
  }

  async createRestartOffer(sendSdp: SdpSender): Promise<void> {
    const offer = await this.peer.createOffer({ iceRestart: true });
    await this.applyLocalDescription('offer', offer, sendSdp);
  }

  async createAnswer(offerSdp: string, sendSdp: SdpSender): Promise<void> {
    await this.applyRemoteDescription({ type: 'offer', sdp: offerSdp });
    const transceiver = this.findVideoTransceiver();
    // A transceiver that a remote offer creates starts as `recvonly`.
    if (transceiver) transceiver.direction = 'sendrecv';
    await this.updateVideoTrack();
    await this.applyLocalDescription('answer', await this.peer.createAnswer(), sendSdp);
  }

  applyAnswer(sdp: string): Promise<void> {
    return this.applyRemoteDescription({ type: 'answer', sdp });
  }

  addCandidate(candidate: IceCandidateInput): Promise<void> {
    return this.peer.addIceCandidate(candidate);
  }

  /** Sends the store's `localVideo`, or no video while that is null. */
  async updateVideoTrack(): Promise<void> {
    const { localVideo } = this.store.getState();
    await this.findVideoTransceiver()?.sender.replaceTrack(localVideo?.track ?? null);
  }

  close(): void {
    // Closing disposes of the remote track, after which Android cannot release its stream.
    this.store.getState().remoteVideo?.releaseStream();
    this.store.setState({ remoteVideo: null });
    this.peer.close();
  }

  private findVideoTransceiver(): Transceiver | undefined {
    return this.peer.getTransceivers().find(({ receiver }) => receiver.track?.kind === 'video');
  }

  private async applyLocalDescription(
    type: SessionDescription['type'],
    { sdp }: { sdp?: string },
    sendSdp: SdpSender,
  ): Promise<void> {
    if (!sdp) throw new Error(`the local ${type} has no sdp`);
    sendSdp(sdp);
    await this.peer.setLocalDescription({ type, sdp });
  }

  private async applyRemoteDescription(description: SessionDescription): Promise<void> {
    await this.peer.setRemoteDescription(description);
    const track = this.findVideoTransceiver()?.receiver.track;
    const { endReason, remoteVideo } = this.store.getState();
    if (track && endReason === null && remoteVideo === null) {
      this.store.setState({ remoteVideo: getAdapters().calls.createRemoteStream(track) });
    }
  }
}
