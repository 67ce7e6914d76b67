import { getAdapters } from '@/adapters/registry';
import type { TrackStream } from '@/adapters/webrtc';
import { showError } from '@/api/errors';

import type { CallStore } from './callState';

/** The microphone, camera and speaker of one call. */
export class CallDevices {
  private readonly adapter = getAdapters().calls;
  private readonly store: CallStore;
  private microphone: TrackStream | null = null;
  private cameraUpdate = Promise.resolve();
  private isStopped = false;

  constructor(store: CallStore) {
    this.store = store;
  }

  /** Returns the microphone, or null if its permission was denied or `stopCapture` was called. */
  async startCapture(): Promise<TrackStream | null> {
    const microphone = await this.adapter.captureMicrophone();
    if (this.isStopped) microphone?.releaseStream();
    if (this.isStopped || !microphone) return null;
    this.microphone = microphone;

    // The controls work from the first frame, so the user may have changed these already.
    const { kind, isMuted, isSpeakerOn } = this.store.getState();
    microphone.track.enabled = !isMuted;
    this.adapter.audio.startSession(kind);
    if (isSpeakerOn !== this.store.getInitialState().isSpeakerOn) {
      this.adapter.audio.setSpeakerOn(isSpeakerOn);
    }

    await this.queueCameraUpdate();
    return this.isStopped ? null : microphone;
  }

  toggleMute(): void {
    const isMuted = !this.store.getState().isMuted;
    if (this.microphone) this.microphone.track.enabled = !isMuted;
    this.store.setState({ isMuted });
  }

  toggleSpeaker(): void {
    const isSpeakerOn = !this.store.getState().isSpeakerOn;
    if (this.microphone) this.adapter.audio.setSpeakerOn(isSpeakerOn);
    this.store.setState({ isSpeakerOn });
  }

  toggleCamera(): void {
    this.store.setState(({ isCameraOn }) => ({ isCameraOn: !isCameraOn }));
    void this.queueCameraUpdate();
  }

  flipCamera(): void {
    const { facingMode } = this.store.getState();
    this.store.setState({ facingMode: facingMode === 'user' ? 'environment' : 'user' });
    void this.queueCameraUpdate();
  }

  /** A capture whose permission prompt is still open is released as soon as it completes. */
  stopCapture(): void {
    this.isStopped = true;
    this.closeCamera();
    this.microphone?.releaseStream();
    this.microphone = null;
    this.adapter.audio.stopSession();
  }

  /** Updates run in sequence, because a phone can open only one camera at a time. */
  private queueCameraUpdate(): Promise<void> {
    this.cameraUpdate = this.cameraUpdate
      .then(() => this.updateCamera())
      .catch((error: unknown) => {
        this.store.setState({ isCameraOn: false });
        showError(error);
      });
    return this.cameraUpdate;
  }

  private async updateCamera(): Promise<void> {
    this.closeCamera();
    const { isCameraOn, facingMode } = this.store.getState();
    if (!isCameraOn || !this.microphone) return;

    const camera = await this.adapter.captureCamera(facingMode);
    if (!camera) {
      this.store.setState({ isCameraOn: false, isCameraDenied: true });
    } else if (this.isStopped) {
      camera.releaseStream();
    } else {
      this.store.setState({ localVideo: camera, isCameraDenied: false });
    }
  }

  private closeCamera(): void {
    const { localVideo } = this.store.getState();
    this.store.setState({ localVideo: null });
    localVideo?.releaseStream();
  }
}
