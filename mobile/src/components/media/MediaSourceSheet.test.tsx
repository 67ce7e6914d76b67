import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Linking } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import { buildLocalFile } from '@test/fixtures/media';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { MediaSourceSheet } from './MediaSourceSheet';

const PHOTO = buildLocalFile();
const LONG_VIDEO = buildLocalFile({ name: 'gig.mp4', kind: 'video', durationSeconds: 95 });
const onPick = jest.fn();

function SheetScreen() {
  const [isOpen, setIsOpen] = useState(true);
  if (!isOpen) return null;
  return (
    <MediaSourceSheet
      purpose="chat"
      maxCount={2}
      onPick={onPick}
      onClose={() => setIsOpen(false)}
    />
  );
}

async function pickFromLibrary(files) {
  getAdapters().mediaPicker.pickFiles.mockResolvedValue(files);
  await renderScreen(SheetScreen);
  await pressButton('Choose from library');
}

it('passes on the converted photo instead of the original', async () => {
  getAdapters().mediaPicker.convertPhoto.mockResolvedValue(PHOTO);

  await pickFromLibrary([buildLocalFile({ uri: 'file:///cache/a.heic' })]);

  expect(onPick).toHaveBeenCalledWith([PHOTO]);
});

it('names the limit that a video exceeds', async () => {
  await pickFromLibrary([LONG_VIDEO]);

  expect(await screen.findByText(/gig.mp4 is longer than 60 seconds/)).toBeOnTheScreen();
  expect(onPick).not.toHaveBeenCalled();
});

it('keeps the valid files of a selection', async () => {
  await pickFromLibrary([LONG_VIDEO, PHOTO]);

  expect(onPick).toHaveBeenCalledWith([PHOTO]);
});

it('takes no more than maxCount files, and says so', async () => {
  await pickFromLibrary([PHOTO, PHOTO, PHOTO]);

  expect(onPick).toHaveBeenCalledWith([PHOTO, PHOTO]);
  expect(await screen.findByText('There was room for only 2 files.')).toBeOnTheScreen();
});

it('names a photo that cannot be decoded', async () => {
  getAdapters().mediaPicker.convertPhoto.mockRejectedValue(new Error('decoding failed'));

  await pickFromLibrary([PHOTO]);

  expect(await screen.findByText(/photo.jpg could not be opened as a photo/)).toBeOnTheScreen();
});

it('stays open when the picker is cancelled', async () => {
  await pickFromLibrary([]);

  expect(screen.getByText('Send a photo or video')).toBeOnTheScreen();
});

it('leads to Settings when the camera permission is refused', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  getAdapters().camera.requestPermission.mockResolvedValue(false);
  await renderScreen(SheetScreen);

  await pressButton('Take photo');
  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});
