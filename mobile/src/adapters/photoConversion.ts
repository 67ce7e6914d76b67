import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { BYTES_PER_MEGABYTE, MAX_MEGABYTES, MAX_NON_JPEG_PIXEL_COUNT } from '@/constants/media';
import type { LocalFile } from '@/utils/media';

export type Photo = Pick<LocalFile, 'uri' | 'name' | 'mimeType' | 'sizeBytes'>;

// Android's JPEG encoder draws transparent pixels black. The server draws them white.
const TRANSPARENT_MIME_TYPES = ['image/png', 'image/webp', 'image/gif', 'image/avif'];

// A bound on the pixel count, unlike one on the long edge, keeps a long screenshot legible.
const JPEG_OUTPUT = { format: SaveFormat.JPEG, extension: 'jpg', maxPixelCount: 2560 * 1920 };
// At 4 bytes per pixel, this PNG is within the size limit even if it does not compress.
const PNG_OUTPUT = { format: SaveFormat.PNG, extension: 'png', maxPixelCount: 1600 * 1600 };
const JPEG_QUALITY = 0.85;

function isWithinUploadLimits({ sizeBytes }: Photo, { width, height }: ImageRef): boolean {
  return (
    sizeBytes !== null &&
    sizeBytes <= MAX_MEGABYTES.photo * BYTES_PER_MEGABYTE &&
    width * height <= MAX_NON_JPEG_PIXEL_COUNT
  );
}

/**
 * Returns any photo that the system decodes, HEIC included, in a form that the server accepts.
 * The result has the URI of `photo` when that needs no conversion.
 */
export async function convertPhoto(photo: Photo): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(photo.uri);
  const originalImage = await context.renderAsync();
  try {
    const mayBeTransparent = TRANSPARENT_MIME_TYPES.includes(photo.mimeType);
    if (mayBeTransparent && isWithinUploadLimits(photo, originalImage)) {
      return { ...photo, kind: 'photo', durationSeconds: null };
    }

    const { format, extension, maxPixelCount } = mayBeTransparent ? PNG_OUTPUT : JPEG_OUTPUT;
    const scale = Math.sqrt(maxPixelCount / (originalImage.width * originalImage.height));
    if (scale < 1) context.resize({ width: Math.round(originalImage.width * scale) });
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY });
    image.release();
    return {
      uri,
      name: `${photo.name.replace(/\.\w+$/, '')}.${extension}`,
      mimeType: `image/${format}`,
      kind: 'photo',
      sizeBytes: null,
      durationSeconds: null,
    };
  } finally {
    // A decoded photo holds up to 200 MB until it is released.
    originalImage.release();
    context.release();
  }
}
