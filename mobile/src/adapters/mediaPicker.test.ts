import { getDocumentAsync } from 'expo-document-picker';
import { copyAsync, deleteAsync } from 'expo-file-system/legacy';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { buildLocalFile } from '@test/fixtures/media';

import { nativeMediaPicker } from './mediaPicker';
import { convertPhoto } from './photoConversion';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system/legacy', () => ({
  cacheDirectory: 'file:///cache/',
  documentDirectory: 'file:///documents/',
  copyAsync: jest.fn(),
  deleteAsync: jest.fn(async () => {}),
}));
jest.mock('./photoConversion', () => ({ convertPhoto: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const REQUEST = { kinds: ['photo', 'video'], maxCount: 1, hasSquareCrop: false };
const CANCELLED_RESULT = { canceled: true, assets: null };
const URI_CASES = [
  ['file:///cache/a.jpg', 'file:///cache/a.jpg'],
  ['a.jpg', 'file:///documents/a.jpg'],
];

it('reports the duration of a video in seconds', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///cache/a.mp4', type: 'video', duration: 42_500 }],
  });

  const files = await nativeMediaPicker.pickFiles({ ...REQUEST, source: 'library' });

  expect(files).toMatchObject([{ kind: 'video', durationSeconds: 42.5 }]);
});

it('names a camera photo after its URI', async () => {
  launchCameraAsync.mockResolvedValue({
    assets: [{ uri: 'file:///cache/a.jpg', type: 'image', fileName: null }],
  });

  const files = await nativeMediaPicker.pickFiles({ ...REQUEST, source: 'camera' });

  expect(files).toMatchObject([{ kind: 'photo', name: 'a.jpg' }]);
});

it('reads the kind and size of a document', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///cache/a.pdf', name: 'a.pdf', mimeType: 'application/pdf', size: 900 }],
  });

  const files = await nativeMediaPicker.pickFiles({ ...REQUEST, source: 'files', kinds: ['pdf'] });

  expect(files).toMatchObject([{ kind: 'pdf', sizeBytes: 900 }]);
});

it('asks the library only for photos when a document may be a photo or a PDF', async () => {
  launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

  await nativeMediaPicker.pickFiles({ ...REQUEST, source: 'library', kinds: ['photo', 'pdf'] });

  expect(launchImageLibraryAsync.mock.lastCall[0].mediaTypes).toEqual(['images']);
});

it.each([
  ['camera', launchCameraAsync],
  ['library', launchImageLibraryAsync],
  ['files', getDocumentAsync],
])('returns no files when the %s picker is cancelled', async (source, launchPicker) => {
  launchPicker.mockResolvedValue(CANCELLED_RESULT);

  expect(await nativeMediaPicker.pickFiles({ ...REQUEST, source })).toEqual([]);
});

it.each([
  ['file:///cache/converted.jpg', 1],
  ['file:///cache/photo.jpg', 0],
])('deletes a picked photo only if %s is another file', async (uri, expectedDeletionCount) => {
  convertPhoto.mockResolvedValue(buildLocalFile({ uri }));

  await nativeMediaPicker.convertPhoto(buildLocalFile());

  expect(deleteAsync).toHaveBeenCalledTimes(expectedDeletionCount);
});

it('moves a persisted file out of the cache', async () => {
  await nativeMediaPicker.persistFile(buildLocalFile());

  expect(copyAsync).toHaveBeenCalledWith({
    from: 'file:///cache/photo.jpg',
    to: 'file:///documents/photo.jpg',
  });
  expect(deleteAsync).toHaveBeenCalledWith('file:///cache/photo.jpg', { idempotent: true });
});

it("omits the directory, which an app update moves, from a persisted file's URI", async () => {
  const file = await nativeMediaPicker.persistFile(buildLocalFile());

  expect(file.uri).toBe('photo.jpg');
});

it.each(URI_CASES)("deletes the app's copy of %s on release", (uri, expectedUri) => {
  nativeMediaPicker.releaseFile(uri);

  expect(deleteAsync).toHaveBeenCalledWith(expectedUri, { idempotent: true });
});

it("never deletes the user's original", () => {
  nativeMediaPicker.releaseFile('content://media/external/images/1');

  expect(deleteAsync).not.toHaveBeenCalled();
});

it.each(URI_CASES)('appends %s to the form by its absolute URI', async (uri, expectedUri) => {
  const append = jest.spyOn(FormData.prototype, 'append');

  await nativeMediaPicker.buildFormData(buildLocalFile({ uri }));

  expect(append).toHaveBeenCalledWith('file', {
    uri: expectedUri,
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
