import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { getAdapters } from '@/adapters/registry';
import { logUnexpectedError } from '@/api/errors';
import type { MediaPurpose, MediaView } from '@/api/generated';
import { uploadMedia } from '@/api/uploads';
import type { LocalFile } from '@/utils/media';

export interface Upload {
  id: string;
  file: LocalFile;
  purpose: MediaPurpose;
  /** From 0 to 1. */
  progress: number;
  /** Null unless the last attempt failed. */
  error: unknown;
  /** Set once the server has the file, so that a retry repeats only `onUploaded`. */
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

function disposeUpload({ abortController, file }: Upload): void {
  abortController.abort();
  getAdapters().mediaPicker.releaseFile(file.uri);
}

/** Uploads files with progress, cancel and retry. Unmounting cancels the unfinished ones. */
export function useUploads({ purpose, onUploaded }: UploadsOptions): UploadQueue {
  const [uploads, setUploads] = useState<Upload[]>([]);
  // Attempts run in sequence. In parallel they would take every connection from the other requests.
  const lastAttemptRef = useRef(Promise.resolve());

  // An upload outlasts the render that started it.
  const onUploadedRef = useRef(onUploaded);
  useEffect(() => {
    onUploadedRef.current = onUploaded;
  });

  const disposeUploads = useEffectEvent(() => uploads.forEach(disposeUpload));
  useEffect(() => {
    return () => disposeUploads();
  }, []);

  function updateUpload(id: string, changes: Partial<Upload>): void {
    setUploads((current) =>
      current.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
    );
  }

  function removeUpload(upload: Upload): void {
    disposeUpload(upload);
    setUploads((current) => current.filter(({ id }) => id !== upload.id));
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
    if (upload.abortController.signal.aborted) return;
    const media = upload.media ?? (await sendFile(upload));
    await onUploadedRef.current(media);
    removeUpload(upload);
  }

  function attemptUpload(upload: Upload): void {
    updateUpload(upload.id, { progress: 0, error: null });
    lastAttemptRef.current = lastAttemptRef.current
      .then(() => completeUpload(upload))
      .catch((error: unknown) => {
        logUnexpectedError(error);
        updateUpload(upload.id, { error });
      });
  }

  function startUploads(files: LocalFile[]): void {
    const newUploads = files.map((file) => ({
      id: randomUUID(),
      file,
      purpose,
      progress: 0,
      error: null,
      media: null,
      abortController: new AbortController(),
    }));
    setUploads((current) => [...current, ...newUploads]);
    newUploads.forEach(attemptUpload);
  }

  return { uploads, startUploads, retryUpload: attemptUpload, cancelUpload: removeUpload };
}
