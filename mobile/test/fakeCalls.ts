export function createFakeStream(kind) {
  return { streamId: `${kind}-stream`, track: { kind, enabled: true }, releaseStream: jest.fn() };
}

class FakePeerConnection {
  transceivers = [];
  addTrack = jest.fn();
  addIceCandidate = jest.fn(async () => {});
  createOffer = jest.fn(async () => ({ sdp: 'local-offer' }));
  createAnswer = jest.fn(async () => ({ sdp: 'local-answer' }));
  close = jest.fn();

  constructor(listeners) {
    this.listeners = listeners;
  }

  addTransceiver(kind, { direction }) {
    const sender = {
      track: null,
      async replaceTrack(track) {
        sender.track = track;
      },
    };
    this.transceivers.push({ direction, sender, receiver: { track: { kind } } });
  }

  getTransceivers() {
    return this.transceivers;
  }

  /** As on a phone, a candidate can arrive before the promise resolves. */
  async setLocalDescription() {
    this.listeners.onCandidate({ candidate: 'local-candidate', sdpMid: '0', sdpMLineIndex: 0 });
  }

  async setRemoteDescription(description) {
    this.remoteDescription = description;
    if (description.type === 'offer') this.addTransceiver('video', { direction: 'recvonly' });
  }
}

export function createFakeCalls() {
  return {
    audio: {
      startRingtone: jest.fn(),
      startRingback: jest.fn(),
      stopTones: jest.fn(),
      startSession: jest.fn(),
      stopSession: jest.fn(),
      setSpeakerOn: jest.fn(),
    },
    captureMicrophone: jest.fn(async () => createFakeStream('audio')),
    captureCamera: jest.fn(async () => createFakeStream('video')),
    createRemoteStream: jest.fn(() => createFakeStream('video')),
    createPeerConnection: jest.fn((_iceServers, listeners) => new FakePeerConnection(listeners)),
    VideoView: () => null,
  };
}
