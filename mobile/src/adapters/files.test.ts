import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { startActivityAsync } from 'expo-intent-launcher';
import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library/legacy';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { nativeFiles } from './files';

const mockWriteFile = jest.fn();
const mockDeleteDirectory = jest.fn();

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn((...segments) => ({
    uri: segments.join('/'),
    exists: true,
    create: jest.fn(),
    delete: () => mockDeleteDirectory(segments.join('/')),
  })),
  File: jest.fn((...segments) => ({
    uri: segments.join('/'),
    create: jest.fn(),
    write: mockWriteFile,
  })),
}));
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-media-library/legacy', () => ({
  requestPermissionsAsync: jest.fn(),
  saveToLibraryAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const IMAGE = { name: 'qr.png', base64: 'iVBORw0KGgo=' };

it.each([true, false])('returns granted=%s from the add-only prompt', async (granted) => {
  requestPermissionsAsync.mockResolvedValue({ granted });

  expect(await nativeFiles.requestSavePermission()).toBe(granted);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

it('decodes an image into a file and saves that file', async () => {
  await nativeFiles.saveImage(IMAGE);

  expect(mockWriteFile).toHaveBeenCalledWith('iVBORw0KGgo=', { encoding: 'base64' });
  expect(saveToLibraryAsync).toHaveBeenCalledWith('file:///cache/shared/qr.png');
});

it('shares an image as a PNG file', async () => {
  await nativeFiles.shareImage(IMAGE);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared/qr.png', {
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
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared/data.json', {
    mimeType: 'application/json',
  });
});

describe('openPdf', () => {
  const PDF_URL = 'https://api.example.com/media/pdf-1';

  beforeEach(() => {
    File.downloadFileAsync = jest.fn(async () => ({ contentUri: 'content://jangwa/id.pdf' }));
  });

  it('shows the PDF inside the app on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await nativeFiles.openPdf(PDF_URL);

    expect(openBrowserAsync).toHaveBeenCalledWith(PDF_URL);
  });

  it('lets a viewer read a private copy on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await nativeFiles.openPdf(PDF_URL);

    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: 'content://jangwa/id.pdf',
      type: 'application/pdf',
      flags: 1,
    });
  });

  it('deletes the previous copy on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await nativeFiles.openPdf(PDF_URL);

    expect(mockDeleteDirectory).toHaveBeenCalledWith('file:///cache/shared');
  });
});

describe('clearCache', () => {
  it('deletes the shared files', async () => {
    await nativeFiles.clearCache();

    expect(mockDeleteDirectory).toHaveBeenCalledWith('file:///cache/shared');
  });

  it('deletes the downloaded images', async () => {
    await nativeFiles.clearCache();

    expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
  });
});
