import { isAxiosError } from 'axios';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { LocalFile } from '@/adapters/mediaPicker';
import type { MediaPurpose, MediaView } from '@/api/generated';
import { uploadMedia } from '@/api/uploads';

export interface Upload {
  id: string;
  file: LocalFile;
  /** From 0 to 1. */
  progress: number;
  /** Null unless the last attempt failed. */
  error: unknown;
  /** Set once the server has the file, so that a retry after `onUploaded` fails sends it no more. */
  media: MediaView | null;
  abortController: AbortController;
}

interface UploadsOptions {
  purpose: MediaPurpose;
  /** If it returns a promise that rejects, the upload counts as failed. */
  onUploaded: (media: MediaView) => unknown;
}

export interface UploadQueue {
  /** The uploads that are in progress or have failed. */
  uploads: Upload[];
  startUploads: (files: LocalFile[]) => void;
  retryUpload: (upload: Upload) => void;
  cancelUpload: (upload: Upload) => void;
}

/** Uploads files with progress, cancel and retry. Unmounting cancels the unfinished ones. */
export function useUploads({ purpose, onUploaded }: UploadsOptions): UploadQueue {
  const [uploads, setUploads] = useState<Upload[]>([]);

  // An upload outlasts the render that started it.
  const onUploadedRef = useRef(onUploaded);
  useEffect(() => {
    onUploadedRef.current = onUploaded;
  });

  const abortUploads = useEffectEvent(() => {
    for (const upload of uploads) upload.abortController.abort();
  });
  useEffect(() => () => abortUploads(), []);

  function updateUpload(id: string, changes: Partial<Upload>): void {
    setUploads((current) =>
      current.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
    );
  }

  function removeUpload(id: string): void {
    setUploads((current) => current.filter((upload) => upload.id !== id));
  }

  async function sendFile({ id, file, abortController }: Upload): Promise<MediaView> {
    const media = await uploadMedia(file, purpose, {
      signal: abortController.signal,
      onProgress: (progress) => updateUpload(id, { progress }),
    });
    updateUpload(id, { media });
    return media;
  }

  async function completeUpload(upload: Upload): Promise<void> {
    const media = upload.media ?? (await sendFile(upload));
    await onUploadedRef.current(media);
    removeUpload(upload.id);
  }

  function attemptUpload(upload: Upload): void {
    updateUpload(upload.id, { progress: 0, error: null });
    completeUpload(upload).catch((error: unknown) => {
      if (!isAxiosError(error)) console.warn(error);
      updateUpload(upload.id, { error });
    });
  }

  function startUploads(files: LocalFile[]): void {
    const newUploads = files.map((file) => ({
      id: randomUUID(),
      file,
      progress: 0,
      error: null,
      media: null,
      abortController: new AbortController(),
    }));
    setUploads((current) => [...current, ...newUploads]);
    newUploads.forEach(attemptUpload);
  }

  function cancelUpload(upload: Upload): void {
    upload.abortController.abort();
    removeUpload(upload.id);
  }

  return { uploads, startUploads, retryUpload: attemptUpload, cancelUpload };
}
