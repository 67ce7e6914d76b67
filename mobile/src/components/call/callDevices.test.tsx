import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import { setAppState } from '@test/appState';
import {
  connectCall,
  dialCall,
  emitCallEnd,
  getPeerConnection,
  listStreams,
  renderCallLauncher,
  setConnectionState,
} from '@test/callActions';
import { createFakeStream } from '@test/fakeCalls';
import { emitSocketEvent, listSentFrames } from '@test/FakeWebSocket';
import { advanceTime } from '@test/renderScreen';
import { pressButton, pressControl } from '@test/userActions';

let calls;

beforeEach(async () => {
  ({ calls } = getAdapters());
  await renderCallLauncher();
});

function getLastMediaState() {
  return listSentFrames('call.media').at(-1).media;
}

async function failConnection() {
  setConnectionState('failed');
  await advanceTime(30_000);
}

it('disables the microphone on Mute', async () => {
  await connectCall();

  await pressButton('Mute');

  const [microphone] = await listStreams(calls.captureMicrophone);
  expect(microphone.track.enabled).toBe(false);
});

it('tells the other side on Mute', async () => {
  await connectCall();

  await pressButton('Mute');

  expect(getLastMediaState()).toEqual({ isMuted: true, isCameraOn: false });
});

it('switches to the speaker', async () => {
  await connectCall();

  await pressControl('switch', 'Speaker');

  expect(calls.audio.setSpeakerOn.mock.calls).toEqual([[true]]);
  expect(screen.getByRole('switch', { name: 'Speaker' })).toBeChecked();
});

it('sends video when the camera is turned on in a voice call', async () => {
  await connectCall('voice');

  await pressControl('switch', 'Camera');

  const [camera] = await listStreams(calls.captureCamera);
  expect(getPeerConnection().transceivers[0].sender.track).toBe(camera.track);
  expect(getLastMediaState()).toEqual({ isMuted: false, isCameraOn: true });
});

it('releases the camera when it is turned off', async () => {
  await connectCall('video');

  await pressControl('switch', 'Camera');

  const [camera] = await listStreams(calls.captureCamera);
  expect(camera.releaseStream).toHaveBeenCalledTimes(1);
  expect(getPeerConnection().transceivers[0].sender.track).toBeNull();
});

it('replaces the front camera with the back one on Flip camera', async () => {
  await connectCall('video');

  await pressButton('Flip camera');

  const [frontCamera, backCamera] = await listStreams(calls.captureCamera);
  expect(calls.captureCamera.mock.calls).toEqual([['user'], ['environment']]);
  expect(frontCamera.releaseStream).toHaveBeenCalledTimes(1);
  expect(getPeerConnection().transceivers[0].sender.track).toBe(backCamera.track);
});

it('reports the camera as off while the app is in the background', async () => {
  await connectCall('video');

  await setAppState('background');

  expect(getLastMediaState()).toEqual({ isMuted: false, isCameraOn: false });
});

it('shows the microphone and camera state of the other side', async () => {
  const callId = await connectCall('video');

  await emitSocketEvent({
    type: 'call.media',
    callId,
    media: { isMuted: true, isCameraOn: false },
  });

  expect(screen.getByText('Ploy is muted')).toBeOnTheScreen();
  expect(screen.getByText('Ploy’s camera is off')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Video from Ploy S.')).not.toBeOnTheScreen();
});

it.each([
  ['a hang-up', () => pressButton('End')],
  ['a remote hang-up', (callId) => emitCallEnd(callId, 'completed')],
  ['a connection failure', failConnection],
  ['sign-out', () => screen.unmountAsync()],
])('releases every device after %s', async (_cause, endCall) => {
  await endCall(await connectCall('video'));

  const [microphone] = await listStreams(calls.captureMicrophone);
  const [camera] = await listStreams(calls.captureCamera);
  expect(microphone.releaseStream).toHaveBeenCalledTimes(1);
  expect(camera.releaseStream).toHaveBeenCalledTimes(1);
  expect(getPeerConnection().close).toHaveBeenCalledTimes(1);
  expect(calls.audio.stopSession).toHaveBeenCalledTimes(1);
});

it.each([
  ['captureMicrophone', 'audio'],
  ['captureCamera', 'video'],
])('releases the result of %s if the call ended during its prompt', async (captureName, kind) => {
  const stream = createFakeStream(kind);
  let resolveCapture;
  calls[captureName].mockReturnValue(new Promise((resolve) => (resolveCapture = resolve)));
  await dialCall('video');
  await pressButton('End');

  resolveCapture(stream);
  await advanceTime(0);

  expect(stream.releaseStream).toHaveBeenCalledTimes(1);
  expect(listSentFrames('call.offer')).toEqual([]);
});

it('explains a denied microphone instead of calling', async () => {
  calls.captureMicrophone.mockResolvedValue(null);

  await dialCall();

  expect(screen.getByRole('heading', { name: 'Calls need your microphone' })).toBeOnTheScreen();
  expect(listSentFrames('call.offer')).toEqual([]);
});

it('continues without video when the camera is denied', async () => {
  calls.captureCamera.mockResolvedValue(null);

  await dialCall('video');

  expect(getLastMediaState()).toEqual({ isMuted: false, isCameraOn: false });
});

it.each(['captureMicrophone', 'captureCamera'])(
  'leads to Settings when %s is denied',
  async (captureName) => {
    Linking.openSettings.mockResolvedValue();
    calls[captureName].mockResolvedValue(null);
    await dialCall('video');

    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  },
);

it('shows the message of an adapter that has no WebRTC', async () => {
  calls.unavailableMessage = 'Calls need a full build.';

  await dialCall();

  expect(screen.getByText('Calls need a full build.')).toBeOnTheScreen();
});
