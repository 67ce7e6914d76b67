import { screen } from '@testing-library/react-native';

import { getAdapters } from '@/adapters/registry';
import { setAppState } from '@test/appState';
import {
  dialCall,
  emitAnswer,
  emitCallEnd,
  emitIncomingCall,
  getPeerConnection,
  renderCallLauncher,
  setConnectionState,
} from '@test/callActions';
import { emitSocketEvent, listSentFrames } from '@test/FakeWebSocket';
import { pressButton } from '@test/userActions';

beforeEach(renderCallLauncher);

it('rings without opening the microphone or the camera', async () => {
  const { calls } = getAdapters();

  await emitIncomingCall({ kind: 'video' });

  expect(screen.getByText('Incoming video call')).toBeOnTheScreen();
  expect(calls.audio.startRingtone).toHaveBeenCalledTimes(1);
  expect(calls.captureMicrophone).not.toHaveBeenCalled();
  expect(calls.captureCamera).not.toHaveBeenCalled();
});

it('connects after the server confirms the answer of this device', async () => {
  await emitIncomingCall();
  await pressButton('Accept');

  await emitAnswer('call-1', listSentFrames('call.answer')[0].deviceId);
  setConnectionState('connected');

  expect(screen.getByText('0:00')).toBeOnTheScreen();
});

it('negotiates video in both directions in a voice call', async () => {
  await emitIncomingCall({ kind: 'voice' });

  await pressButton('Accept');

  expect(getPeerConnection().transceivers).toMatchObject([{ direction: 'sendrecv' }]);
});

it('tells the caller on Decline', async () => {
  await emitIncomingCall();

  await pressButton('Decline');

  expect(listSentFrames('call.decline')).toMatchObject([{ callId: 'call-1', hasFailed: false }]);
});

it('reports a failure when Accept finds the microphone denied', async () => {
  getAdapters().calls.captureMicrophone.mockResolvedValue(null);
  await emitIncomingCall();

  await pressButton('Accept');

  expect(listSentFrames('call.decline')).toMatchObject([{ hasFailed: true }]);
});

it('closes at once on Decline', async () => {
  await emitIncomingCall();

  await pressButton('Decline');

  expect(screen.queryByText('Ploy S.')).not.toBeOnTheScreen();
});

it.each(['cancelled', 'no_answer', 'declined'])(
  'stops ringing after the outcome %s',
  async (outcome) => {
    await emitIncomingCall();

    await emitCallEnd('call-1', outcome);

    expect(getAdapters().calls.audio.stopTones).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Ploy S.')).not.toBeOnTheScreen();
  },
);

it('sends no hang-up when another device answered first', async () => {
  await emitIncomingCall();
  await pressButton('Accept');

  await emitAnswer('call-1', 'other-device');

  expect(screen.getByText('Answered on another device')).toBeOnTheScreen();
  expect(listSentFrames('call.hangup')).toEqual([]);
});

it('rings instead of calling when both users call at once', async () => {
  const outgoingCallId = await dialCall();

  await emitIncomingCall();
  await emitSocketEvent({ type: 'error', frameId: outgoingCallId, code: 'already_in_call' });

  expect(screen.getByText('Incoming voice call')).toBeOnTheScreen();
});

it('presents a notification while the app is in the background', async () => {
  await setAppState('background');

  await emitIncomingCall();

  expect(getAdapters().notifications.presentNotification.mock.lastCall).toMatchObject([
    { title: 'Ploy S.', body: 'Incoming voice call' },
  ]);
});

it('dismisses that notification when the ringing stops', async () => {
  await setAppState('background');
  await emitIncomingCall();

  await emitCallEnd('call-1', 'cancelled');

  expect(getAdapters().notifications.dismissNotification).toHaveBeenCalledWith('incoming-call');
});
