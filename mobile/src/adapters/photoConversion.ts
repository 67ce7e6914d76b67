import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { LocalFile } from './mediaPicker';

// The small print of an A4 certificate is still legible at this size.
const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.85;

/** Re-encodes any photo that the system decodes, HEIC included, as a downsized JPEG. */
export async function convertPhoto({
  uri,
  name,
}: Pick<LocalFile, 'uri' | 'name'>): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  const originalImage = await context.renderAsync();
  const { width, height } = originalImage;
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const savedImage = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded photo holds up to 200 MB until it is released.
  for (const nativeObject of [originalImage, image, context]) nativeObject.release();

  return {
    uri: savedImage.uri,
    name: `${name.replace(/\.\w+$/, '')}.jpg`,
    mimeType: 'image/jpeg',
    kind: 'photo',
    sizeBytes: null,
    durationSeconds: null,
  };
}
