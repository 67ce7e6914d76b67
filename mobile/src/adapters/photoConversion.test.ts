import { ImageManipulator } from 'expo-image-manipulator';

import { convertPhoto } from './photoConversion';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const HEIC_FILE = { uri: 'file:///cache/a.heic', name: 'IMG_0001.HEIC', mimeType: 'image/heic' };
const PNG_FILE = {
  uri: 'file:///cache/a.png',
  name: 'score.png',
  mimeType: 'image/png',
  sizeBytes: 900_000,
};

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
  [8064, 6048, 2560],
  [3024, 4032, 1920],
  [1080, 9600, 744],
])('downsizes %i × %i to a width of %i', async (width, height, expectedWidth) => {
  const context = mockImage(width, height);

  await convertPhoto(HEIC_FILE);

  expect(context.resize).toHaveBeenCalledWith({ width: expectedWidth });
});

it('does not enlarge a small photo', async () => {
  const context = mockImage(800, 600);

  await convertPhoto(HEIC_FILE);

  expect(context.resize).not.toHaveBeenCalled();
});

it('leaves a PNG within the limits unchanged, so that it keeps its transparency', async () => {
  mockImage(1080, 9600);

  expect(await convertPhoto(PNG_FILE)).toMatchObject(PNG_FILE);
});

it.each([
  [8000, 6000, 900_000],
  [4000, 3000, 20_000_000],
])('downsizes a PNG of %i × %i and %i bytes as a PNG', async (width, height, sizeBytes) => {
  mockImage(width, height);

  expect(await convertPhoto({ ...PNG_FILE, sizeBytes })).toMatchObject({
    uri: 'file:///cache/b.png',
    mimeType: 'image/png',
  });
});
