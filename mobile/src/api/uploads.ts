import type { TFunction } from 'i18next';

import { getAdapters } from '@/adapters/registry';
import { FORMAT_NAMES, KINDS_BY_PURPOSE, MAX_MEGABYTES } from '@/constants/media';
import { MINUTE_MS } from '@/utils/dates';
import type { LocalFile } from '@/utils/media';

import { type ErrorCode, translateErrorCode } from './errors';
import { type MediaPurpose, type MediaView, uploadMedia as postMedia } from './generated';

interface UploadOptions {
  signal?: AbortSignal;
  /** Receives the fraction of the file that has been sent, from 0 to 1. */
  onProgress?: (progress: number) => void;
}

// Enough for the largest video at 1 Mbit/s, and for its conversion.
const UPLOAD_TIMEOUT_MS = 20 * MINUTE_MS;

export async function uploadMedia(
  file: LocalFile,
  purpose: MediaPurpose,
  { signal, onProgress }: UploadOptions = {},
): Promise<MediaView> {
  const { mediaPicker, wakeLock } = getAdapters();
  const formData = await mediaPicker.buildFormData(file);
  // The system suspends the app, and with it the upload, when the screen locks.
  const releaseWakeLock = wakeLock.acquire();
  const response = await postMedia({
    query: { purpose },
    // The generated serializer would send a phone's file as JSON, so `formData` replaces `body`.
    body: { file: new Blob() },
    bodySerializer: () => formData,
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  }).finally(releaseWakeLock);
  return response.data;
}

/** Explains the refusal of `file`, with only the formats or the limit that apply to it. */
export function translateUploadRefusal(
  code: ErrorCode,
  file: LocalFile,
  purpose: MediaPurpose,
  t: TFunction,
): string {
  if (code === 'unsupported_file_type') {
    const formats = KINDS_BY_PURPOSE[purpose].flatMap((kind) => FORMAT_NAMES[kind]).join(', ');
    return t('media.errors.unsupported', { formats });
  }
  if (code === 'file_too_large') {
    return t('media.errors.overLimit', { limit: MAX_MEGABYTES[file.kind] });
  }
  return translateErrorCode(code, t);
}
