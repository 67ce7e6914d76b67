import { screen } from '@testing-library/react-native';

import {
  buildCall,
  connectCall,
  connectSocket,
  dialCall,
  emitAnswer,
  emitCallEnd,
  emitIncomingCall,
  getPeerConnection,
  renderCallLauncher,
  setConnectionState,
} from '@test/callActions';
import { dropSocket, listSentFrames } from '@test/FakeWebSocket';
import { mockApi } from '@test/mockApi';
import { advanceTime } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

const ANSWERED_FIELDS = { answeredAt: '2027-02-26T02:00:00Z', answeringDeviceId: 'other-device' };

beforeEach(renderCallLauncher);

async function reconnectWithCall(overrides) {
  mockApi.onGet('/calls/current').reply(200, { call: buildCall(overrides) });
  await connectSocket({ hasCall: true });
}

it('rings for a call that began while there was no socket', async () => {
  await reconnectWithCall();

  expect(screen.getByText('Incoming voice call')).toBeOnTheScreen();
});

it('does not ring for a call that is active on another device', async () => {
  await reconnectWithCall(ANSWERED_FIELDS);

  expect(screen.queryByText('Ploy S.')).not.toBeOnTheScreen();
});

it('applies an answer that arrived while there was no socket', async () => {
  const id = await dialCall();
  const candidate = { candidate: 'remote-candidate', sdpMid: '0', sdpMLineIndex: 0 };

  await reconnectWithCall({
    ...ANSWERED_FIELDS,
    id,
    isIncoming: false,
    remoteSdp: 'missed-answer',
    remoteCandidates: [candidate],
  });

  expect(getPeerConnection().remoteDescription.sdp).toBe('missed-answer');
  expect(getPeerConnection().addIceCandidate).toHaveBeenCalledWith(candidate);
});

it('sends an offer that was made while there was no socket', async () => {
  await dropSocket();
  await dialCall();

  await connectSocket();

  expect(listSentFrames('call.offer')).toMatchObject([{ sdp: 'local-offer' }]);
});

it('sends a decline that was made offline, and does not ring again', async () => {
  await emitIncomingCall();
  await dropSocket();
  await pressButton('Decline');

  await reconnectWithCall();

  expect(listSentFrames('call.decline')[0]).toMatchObject({ callId: 'call-1' });
  expect(screen.queryByText('Ploy S.')).not.toBeOnTheScreen();
});

it('does not resend a hang-up that the server has confirmed', async () => {
  const callId = await connectCall();
  await pressButton('End');
  await emitCallEnd(callId, 'completed');

  await connectSocket();

  expect(listSentFrames('call.hangup')).toHaveLength(1);
});

it('shows an interruption of the media', async () => {
  await connectCall();

  setConnectionState('disconnected');

  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
});

it('continues the duration after an interruption', async () => {
  await connectCall();
  setConnectionState('disconnected');
  await advanceTime(5000);

  setConnectionState('connected');
  await advanceTime(60_000);

  expect(screen.getByText('1:05')).toBeOnTheScreen();
});

it('ends a call whose media does not connect within 30 seconds', async () => {
  await emitAnswer(await dialCall());

  await advanceTime(30_000);

  expect(screen.getByText('We could not connect the call')).toBeOnTheScreen();
});

it('tells the server that the media never connected', async () => {
  await emitAnswer(await dialCall());

  setConnectionState('failed');

  expect(listSentFrames('call.hangup')).toMatchObject([{ hasConnected: false }]);
});

it('stops ringing when the server never reports an end', async () => {
  await emitIncomingCall();

  await advanceTime(55_000);

  expect(screen.queryByRole('button', { name: 'Accept' })).not.toBeOnTheScreen();
});
