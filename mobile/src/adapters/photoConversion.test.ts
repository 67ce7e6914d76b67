import { ImageManipulator } from 'expo-image-manipulator';

import { convertPhoto } from './photoConversion';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const HEIC_FILE = { uri: 'file:///cache/a.heic', name: 'IMG_0001.HEIC' };

function mockImage(width, height) {
  const saveAsync = async ({ format }) => ({ uri: `file:///cache/b.${format}` });
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

it('converts HEIC to JPEG', async () => {
  mockImage(800, 600);

  expect(await convertPhoto(HEIC_FILE)).toMatchObject({
    uri: 'file:///cache/b.jpeg',
    name: 'IMG_0001.jpg',
    mimeType: 'image/jpeg',
  });
});

it.each([
  [8064, 6048, { width: 2048 }],
  [3024, 4032, { height: 2048 }],
])('downsizes the longer edge of %i × %i', async (width, height, expectedSize) => {
  const context = mockImage(width, height);

  await convertPhoto(HEIC_FILE);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it('does not enlarge a small photo', async () => {
  const context = mockImage(800, 600);

  await convertPhoto(HEIC_FILE);

  expect(context.resize).not.toHaveBeenCalled();
});
