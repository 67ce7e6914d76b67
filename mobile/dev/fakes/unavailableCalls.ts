import type { CallsAdapter } from '@/adapters/calls';

import { silentCallAudio } from './silentCallAudio';

function throwUnavailableError(): never {
  throw new Error('Expo Go has no WebRTC module');
}

export const unavailableCalls: CallsAdapter = {
  unavailableMessage: 'Calls need a full build of Jangwa. They do not work in Expo Go.',
  audio: silentCallAudio,
  captureMicrophone: throwUnavailableError,
  captureCamera: throwUnavailableError,
  createRemoteStream: throwUnavailableError,
  createPeerConnection: throwUnavailableError,
  VideoView: throwUnavailableError,
};
