import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library/legacy';
import { shareAsync } from 'expo-sharing';

import { nativeFiles } from './files';

const mockWriteFile = jest.fn();

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({
    uri: `${directory}/${name}`,
    create: jest.fn(),
    write: mockWriteFile,
  })),
}));
jest.mock('expo-media-library/legacy', () => ({
  requestPermissionsAsync: jest.fn(),
  saveToLibraryAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const IMAGE = { name: 'qr.png', base64: 'iVBORw0KGgo=' };

it.each([true, false])('returns granted=%s from the add-only prompt', async (granted) => {
  requestPermissionsAsync.mockResolvedValue({ granted });

  expect(await nativeFiles.requestSavePermission()).toBe(granted);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

it('decodes an image into a file and saves that file', async () => {
  await nativeFiles.saveImage(IMAGE);

  expect(mockWriteFile).toHaveBeenCalledWith('iVBORw0KGgo=', { encoding: 'base64' });
  expect(saveToLibraryAsync).toHaveBeenCalledWith('file:///cache/qr.png');
});

it('shares an image as a PNG file', async () => {
  await nativeFiles.shareImage(IMAGE);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/qr.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});

it('shares text as a UTF-8 file', async () => {
  await nativeFiles.shareTextFile({
    name: 'data.json',
    mimeType: 'application/json',
    text: '"ครู"',
  });

  expect(mockWriteFile).toHaveBeenCalledWith('"ครู"', { encoding: 'utf8' });
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/data.json', {
    mimeType: 'application/json',
  });
});
