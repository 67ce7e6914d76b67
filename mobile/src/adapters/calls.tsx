import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  mediaDevices,
  MediaStream,
  MediaStreamTrack,
  permissions,
  RTCPeerConnection,
  RTCView,
} from 'react-native-webrtc';

import type { IceCandidateInput, IceServer } from '@/api/generated';

import { type CallAudio, nativeCallAudio, requestHeadsetPermission } from './callAudio';
import type { MediaTrack, PeerConnection, PeerConnectionListeners, TrackStream } from './webrtc';

export type FacingMode = 'user' | 'environment';

export interface CallVideoProps {
  stream: TrackStream;
  isMirrored?: boolean;
  /** Draws this video over another one. */
  isOverlay?: boolean;
}

export interface CallsAdapter {
  /** Set where there is no WebRTC. Every call then ends with this text. */
  unavailableMessage?: string;
  audio: CallAudio;
  /** Asks for the permission, and returns null if it is denied. */
  captureMicrophone: () => Promise<TrackStream | null>;
  /** Asks for the permission, and returns null if it is denied. */
  captureCamera: (facingMode: FacingMode) => Promise<TrackStream | null>;
  createRemoteStream: (track: MediaTrack) => TrackStream;
  createPeerConnection: (
    iceServers: IceServer[],
    listeners: PeerConnectionListeners,
  ) => PeerConnection;
  /** Fills its parent. */
  VideoView: ComponentType<CallVideoProps>;
}

function wrapStream(stream: MediaStream): TrackStream {
  const [track] = stream.getTracks();
  if (!track) throw new Error(`streamId=${stream.id} has no track`);
  // `track.stop()` only disables the track in this library; `release()` frees the device.
  return { streamId: stream.toURL(), track, releaseStream: () => stream.release() };
}

function NativeVideoView({ stream, isMirrored, isOverlay }: CallVideoProps): ReactElement {
  return (
    <RTCView
      streamURL={stream.streamId}
      objectFit="cover"
      mirror={isMirrored}
      zOrder={isOverlay ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const nativeCalls: CallsAdapter = {
  audio: nativeCallAudio,
  VideoView: NativeVideoView,

  async captureMicrophone() {
    if (!(await permissions.request({ name: 'microphone' }))) return null;
    await requestHeadsetPermission();
    return wrapStream(await mediaDevices.getUserMedia({ audio: true }));
  },

  async captureCamera(facingMode) {
    if (!(await permissions.request({ name: 'camera' }))) return null;
    return wrapStream(await mediaDevices.getUserMedia({ video: { facingMode } }));
  },

  createRemoteStream(track) {
    if (!(track instanceof MediaStreamTrack)) throw new Error('track is not a MediaStreamTrack');
    return wrapStream(new MediaStream([track]));
  },

  createPeerConnection(iceServers, { onCandidate, onStateChange }) {
    const connection = new RTCPeerConnection({ iceServers });
    connection.onicecandidate = ({ candidate }: { candidate: IceCandidateInput | null }) => {
      if (candidate) onCandidate(candidate);
    };
    connection.onconnectionstatechange = () => onStateChange(connection.connectionState);
    return connection;
  },
};
