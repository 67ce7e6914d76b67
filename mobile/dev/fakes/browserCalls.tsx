import { type ReactElement, useEffect, useRef } from 'react';

import type { CallsAdapter, CallVideoProps } from '@/adapters/calls';
import type { MediaTrack, TrackStream } from '@/adapters/webrtc';

import { silentCallAudio } from './silentCallAudio';

function createMediaStream(track: MediaTrack): MediaStream {
  if (!(track instanceof MediaStreamTrack)) throw new Error('track is not a MediaStreamTrack');
  return new MediaStream([track]);
}

function wrapStream(stream: MediaStream): TrackStream {
  const [track] = stream.getTracks();
  if (!track) throw new Error(`streamId=${stream.id} has no track`);
  return { streamId: stream.id, track, releaseStream: () => track.stop() };
}

async function captureStream(constraints: MediaStreamConstraints): Promise<TrackStream | null> {
  try {
    return wrapStream(await navigator.mediaDevices.getUserMedia(constraints));
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return null;
    throw error;
  }
}

/** A phone plays a remote audio track by itself; a browser needs an element for it. */
function playRemoteAudio({ track }: RTCTrackEvent): void {
  if (track.kind !== 'audio') return;
  const audio = new Audio();
  audio.autoplay = true;
  audio.srcObject = createMediaStream(track);
}

function BrowserVideoView({ stream, isMirrored }: CallVideoProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = createMediaStream(stream.track);
  }, [stream]);

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}

/** Real calls over the browser's WebRTC. */
export const browserCalls: CallsAdapter = {
  audio: silentCallAudio,
  VideoView: BrowserVideoView,
  captureMicrophone: () => captureStream({ audio: true }),
  captureCamera: (facingMode) => captureStream({ video: { facingMode } }),
  createRemoteStream: (track) => wrapStream(createMediaStream(track)),

  createPeerConnection(iceServers, { onCandidate, onStateChange }) {
    const connection = new RTCPeerConnection({ iceServers });
    connection.ontrack = playRemoteAudio;
    connection.onconnectionstatechange = () => onStateChange(connection.connectionState);
    connection.onicecandidate = ({ candidate }) => {
      if (candidate) onCandidate(candidate);
    };
    return connection;
  },
};
