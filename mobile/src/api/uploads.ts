import type { LocalFile } from '@/adapters/mediaPicker';
import { getAdapters } from '@/adapters/registry';
import { MINUTE_MS } from '@/utils/dates';

import { type MediaPurpose, type MediaView, uploadMedia as postMedia } from './generated';

interface UploadOptions {
  signal?: AbortSignal;
  /** Receives the fraction of the file that has been sent, from 0 to 1. */
  onProgress?: (progress: number) => void;
}

// Enough for the largest video at 1 Mbit/s.
const UPLOAD_TIMEOUT_MS = 15 * MINUTE_MS;

export async function uploadMedia(
  file: LocalFile,
  purpose: MediaPurpose,
  { signal, onProgress }: UploadOptions = {},
): Promise<MediaView> {
  const formData = await getAdapters().mediaPicker.buildFormData(file);
  const response = await postMedia({
    query: { purpose },
    // The generated serializer would send a phone's file as JSON, so `formData` replaces `body`.
    body: { file: new Blob() },
    bodySerializer: () => formData,
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
  return response.data;
}
