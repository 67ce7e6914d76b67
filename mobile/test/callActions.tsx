import { act } from '@testing-library/react-native';

import { getAdapters } from '@/adapters/registry';
import { Button } from '@/components/ui/Button';
import { useCallEvents } from '@/hooks/chat/useCalls';
import { startCall } from '@/store/calls/currentCall';

import { emitSocketEvent, listSentFrames, openSocket } from './FakeWebSocket';
import { TEACHER } from './fixtures/users';
import { mockApi } from './mockApi';
import { advanceTime, renderScreen } from './renderScreen';
import { pressButton } from './userActions';

function CallLauncher() {
  useCallEvents();
  return ['voice', 'video'].map((kind) => (
    <Button key={kind} label={`Start ${kind} call`} onPress={() => startCall(TEACHER, kind)} />
  ));
}

export function buildCall(overrides) {
  return {
    id: 'call-1',
    conversationId: 'conversation-1',
    kind: 'voice',
    isIncoming: true,
    otherUser: TEACHER,
    answeredAt: null,
    answeringDeviceId: null,
    remoteSdp: 'remote-offer',
    remoteCandidates: [],
    remoteMedia: { isMuted: false, isCameraOn: false },
    ...overrides,
  };
}

export async function renderCallLauncher() {
  mockApi.onPost('/conversations').reply(200, { id: 'conversation-1' });
  mockApi.onGet('/conversations/conversation-1/ice-servers').reply(200, { iceServers: [] });
  await renderScreen(CallLauncher);
  await connectSocket();
}

export async function connectSocket(options) {
  await openSocket(options);
  await advanceTime(0);
}

/** Returns the id of the call. */
export async function dialCall(kind = 'voice') {
  await pressButton(`Start ${kind} call`);
  return listSentFrames('call.offer').at(-1)?.callId;
}

export function emitAnswer(callId, deviceId = 'other-device') {
  return emitSocketEvent({ type: 'call.answered', callId, deviceId, sdp: 'remote-answer' });
}

/** Returns the id of the call. */
export async function connectCall(kind) {
  const callId = await dialCall(kind);
  await emitAnswer(callId);
  setConnectionState('connected');
  return callId;
}

export function emitIncomingCall(overrides) {
  return emitSocketEvent({ type: 'call.incoming', call: buildCall(overrides) });
}

export async function emitCallEnd(callId, outcome) {
  await emitSocketEvent({ type: 'call.ended', callId, outcome, durationSeconds: null });
  await advanceTime(0);
}

export function getPeerConnection() {
  return getAdapters().calls.createPeerConnection.mock.results.at(-1).value;
}

export function setConnectionState(state) {
  act(() => getPeerConnection().listeners.onStateChange(state));
}

/** Returns the streams that a capture function of the fake adapter has produced. */
export function listStreams(captureMock) {
  return Promise.all(captureMock.mock.results.map((result) => result.value));
}
