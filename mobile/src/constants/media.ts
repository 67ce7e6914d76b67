import type { MediaKind, MediaPurpose } from '@/api/generated';

export const KINDS_BY_PURPOSE: Record<MediaPurpose, MediaKind[]> = {
  avatar: ['photo'],
  portfolio: ['photo', 'video'],
  document: ['photo', 'pdf'],
  payment_slip: ['photo'],
  chat: ['photo', 'video'],
  lesson_note: ['photo', 'video', 'pdf'],
};

export const MAX_MEGABYTES = { photo: 10, video: 100, pdf: 10 } satisfies Record<MediaKind, number>;
export const MAX_VIDEO_SECONDS = 60;
export const MAX_NON_JPEG_PIXEL_COUNT = 16_000_000;
export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** The best-known of the formats that the server accepts. */
export const FORMAT_NAMES = {
  photo: ['JPEG', 'PNG', 'WebP'],
  video: ['MP4', 'MOV', 'WebM'],
  pdf: ['PDF'],
} satisfies Record<MediaKind, string[]>;

export const MIME_TYPE_FILTERS = {
  photo: 'image/*',
  video: 'video/*',
  pdf: 'application/pdf',
} satisfies Record<MediaKind, string>;
