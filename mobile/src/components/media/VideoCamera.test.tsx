import { fireEvent, screen } from '@testing-library/react-native';

import { getAdapters } from '@/adapters/registry';
import { advanceTime, renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { MediaSourceSheet } from './MediaSourceSheet';

const RECORDING = expect.objectContaining({ kind: 'video', uri: 'file:///cache/camera.mp4' });
const onPick = jest.fn();
const onClose = jest.fn();

async function openCamera() {
  await renderScreen(() => <MediaSourceSheet purpose="chat" onPick={onPick} onClose={onClose} />);
  await pressButton('Record video');
}

async function startRecording() {
  await openCamera();
  fireEvent(screen.getByTestId('recorder'), 'ready');
  await advanceTime(1000);
  await pressButton('Start recording');
}

async function recordVideo() {
  await startRecording();
  await advanceTime(1000);
  await pressButton('Stop recording');
  await advanceTime(1000);
}

it('shows the elapsed time and the limit', async () => {
  await startRecording();

  await advanceTime(12_000);

  expect(screen.getByText('0:12 / 1:00')).toBeOnTheScreen();
});

it("saves a copy of an accepted recording to the phone's photos", async () => {
  await recordVideo();

  await pressButton('Use video');

  expect(getAdapters().files.saveVideo).toHaveBeenCalledWith('file:///cache/camera.mp4');
});

it.each([true, false])('passes on the recording when saving is permitted=%s', async (isGranted) => {
  getAdapters().files.requestSavePermission.mockResolvedValue(isGranted);
  await recordVideo();

  await pressButton('Use video');

  expect(onPick).toHaveBeenCalledWith([RECORDING]);
});

it.each(['Close', 'Retake'])('asks before %s discards a recording', async (buttonName) => {
  await recordVideo();

  await pressButton(buttonName);

  expect(screen.getByText('Discard this video?')).toBeOnTheScreen();
  expect(getAdapters().mediaPicker.releaseFile).not.toHaveBeenCalled();
});

it('explains a refused microphone instead of recording without sound', async () => {
  getAdapters().camera.requestMicrophonePermission.mockResolvedValue(false);

  await openCamera();

  expect(screen.getByText('Jangwa cannot use your microphone')).toBeOnTheScreen();
});
