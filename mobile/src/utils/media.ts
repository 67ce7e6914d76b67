import type { MediaKind, MediaView, TextTranslation } from '@/api/generated';
import { BYTES_PER_MEGABYTE, MAX_MEGABYTES, MAX_VIDEO_SECONDS } from '@/constants/media';
import { i18n } from '@/locales/i18n';

/** A file on the phone. A size or duration that the system does not report is null. */
export interface LocalFile {
  /** Relative once the file is persisted: see `resolveFileUri`. */
  uri: string;
  name: string;
  mimeType: string;
  kind: MediaKind;
  sizeBytes: number | null;
  durationSeconds: number | null;
}

export interface GalleryItem {
  media: MediaView;
  caption?: string;
  captionTranslation?: TextTranslation;
  /** Keeps the file out of the disk cache. */
  isConfidential?: boolean;
  /** Lets the viewer report the item. */
  workSampleId?: string;
}

export function getAspectRatio({ width, height }: MediaView): number {
  return (width ?? 1) / (height ?? 1);
}

/** An unknown type counts as a photo, whose conversion then checks the content. */
export function getMediaKind(mimeType: string): MediaKind {
  if (mimeType === 'application/pdf') return 'pdf';
  return mimeType.startsWith('video/') ? 'video' : 'photo';
}

/** Returns the message for the limit that `file` exceeds, if any. */
export function findLimitError(file: LocalFile): string | undefined {
  const { name, kind, sizeBytes, durationSeconds } = file;
  if (sizeBytes === 0) return i18n.t('media.errors.empty', { name });
  if (durationSeconds !== null && Math.round(durationSeconds) > MAX_VIDEO_SECONDS) {
    return i18n.t('media.errors.tooLong', { name, limit: MAX_VIDEO_SECONDS });
  }
  if (sizeBytes !== null && sizeBytes > MAX_MEGABYTES[kind] * BYTES_PER_MEGABYTE) {
    const size = Math.ceil(sizeBytes / BYTES_PER_MEGABYTE);
    return i18n.t('media.errors.tooLarge', { name, size, limit: MAX_MEGABYTES[kind] });
  }
  return undefined;
}
