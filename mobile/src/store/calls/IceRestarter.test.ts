import { screen } from '@testing-library/react-native';

import { getAdapters } from '@/adapters/registry';
import {
  connectCall,
  connectSocket,
  dialCall,
  emitAnswer,
  emitIncomingCall,
  getPeerConnection,
  renderCallLauncher,
  setConnectionState,
} from '@test/callActions';
import { dropSocket, emitSocketEvent, listSentFrames } from '@test/FakeWebSocket';
import { advanceTime } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

let callId;

async function interruptMedia(state = 'disconnected') {
  setConnectionState(state);
  await advanceTime(0);
}

async function emitCallEvent(event) {
  await emitSocketEvent({ ...event, callId });
  await advanceTime(0);
}

function listRestartNumbers() {
  return listSentFrames('call.restart').map((frame) => frame.restartNumber);
}

beforeEach(renderCallLauncher);

it('does not restart a call that fails before it has connected', async () => {
  await emitAnswer(await dialCall());

  await interruptMedia('failed');

  expect(screen.getByText('We could not connect the call')).toBeOnTheScreen();
});

describe('the caller', () => {
  beforeEach(async () => {
    callId = await connectCall();
  });

  it.each(['disconnected', 'failed'])('offers a restart in the state %s', async (state) => {
    await interruptMedia(state);

    expect(getPeerConnection().createOffer).toHaveBeenLastCalledWith({ iceRestart: true });
    expect(listSentFrames('call.restart')).toMatchObject([{ callId, sdp: 'local-offer' }]);
  });

  it('applies the answer', async () => {
    await interruptMedia();

    await emitCallEvent({ type: 'call.restart', restartNumber: 1, sdp: 'new-answer' });

    expect(getPeerConnection().remoteDescription).toEqual({ type: 'answer', sdp: 'new-answer' });
  });

  it('offers again at the next ping', async () => {
    await interruptMedia();

    await emitCallEvent({ type: 'call.ping' });

    expect(listRestartNumbers()).toEqual([1, 2]);
  });

  it('replaces an offer that had no socket after the reconnection', async () => {
    await dropSocket();
    await interruptMedia();

    await connectSocket();

    expect(listRestartNumbers()).toEqual([2]);
  });

  it('ignores the answer to a replaced offer', async () => {
    await interruptMedia();
    await emitCallEvent({ type: 'call.ping' });

    await emitCallEvent({ type: 'call.restart', restartNumber: 1, sdp: 'stale-answer' });

    expect(getPeerConnection().remoteDescription.sdp).toBe('remote-answer');
  });

  it('stops offering once the media has reconnected', async () => {
    await interruptMedia();
    setConnectionState('connected');

    await emitCallEvent({ type: 'call.ping' });

    expect(listRestartNumbers()).toEqual([1]);
  });

  it('ends the call 30 seconds after the interruption began', async () => {
    await interruptMedia();
    await advanceTime(20_000);
    await interruptMedia('failed');

    await advanceTime(10_000);

    expect(screen.getByText('Connection lost')).toBeOnTheScreen();
  });
});

describe('the callee', () => {
  beforeEach(async () => {
    callId = 'call-1';
    await emitIncomingCall({ id: callId });
    await pressButton('Accept');
    setConnectionState('connected');
  });

  it('does not offer', async () => {
    await interruptMedia();

    expect(listRestartNumbers()).toEqual([]);
  });

  it("answers with the offer's number", async () => {
    await emitCallEvent({ type: 'call.restart', restartNumber: 3, sdp: 'new-offer' });

    expect(listSentFrames('call.restart')).toMatchObject([
      { restartNumber: 3, sdp: 'local-answer' },
    ]);
  });

  it('adds no candidate until its offer is applied', async () => {
    jest.spyOn(getPeerConnection(), 'setRemoteDescription').mockReturnValue(new Promise(() => {}));
    await emitCallEvent({ type: 'call.restart', restartNumber: 1, sdp: 'new-offer' });

    await emitCallEvent({ type: 'call.candidate', candidate: { candidate: 'candidate:1' } });

    expect(getPeerConnection().addIceCandidate).not.toHaveBeenCalled();
  });

  it('keeps the remote video stream', async () => {
    await emitCallEvent({ type: 'call.restart', restartNumber: 1, sdp: 'new-offer' });

    expect(getAdapters().calls.createRemoteStream).toHaveBeenCalledTimes(1);
  });
});
