import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { PickRequest } from '@/adapters/mediaPicker';
import { getAdapters } from '@/adapters/registry';
import { i18n } from '@/locales/i18n';
import { offerPhoneSettings } from '@/store/phoneSettings';
import { findLimitError, type LocalFile } from '@/utils/media';

export interface PickResult {
  /** Ready to upload. */
  files: LocalFile[];
  /** Why the other picked files were refused. */
  errorMessages: string[];
}

/** Resolves to whether the camera may be used. After a refusal it offers to open Settings. */
export async function requestCameraAccess(): Promise<boolean> {
  const isGranted = await getAdapters().camera.requestPermission();
  if (!isGranted) {
    offerPhoneSettings(i18n.t('media.camera.deniedTitle'), i18n.t('media.camera.deniedMessage'));
  }
  return isGranted;
}

/** As `requestCameraAccess`, for the camera and the microphone. */
export async function requestRecordingAccess(): Promise<boolean> {
  if (!(await requestCameraAccess())) return false;
  const isGranted = await getAdapters().camera.requestMicrophonePermission();
  if (!isGranted) {
    offerPhoneSettings(
      i18n.t('media.recorder.deniedTitle'),
      i18n.t('media.recorder.deniedMessage'),
    );
  }
  return isGranted;
}

/** Copies a recording to the phone's photos, so that a failed upload cannot lose it. */
export function useSaveRecordingMutation(): UseMutationResult<void, Error, LocalFile> {
  return useMutation({
    async mutationFn({ uri }) {
      const { files } = getAdapters();
      if (await files.requestSavePermission()) await files.saveVideo(uri);
    },
  });
}

async function prepareFile(file: LocalFile): Promise<{ file: LocalFile } | { error: string }> {
  const { mediaPicker } = getAdapters();
  if (file.kind === 'photo') {
    // Downsizing brings every photo within the limits.
    try {
      return { file: await mediaPicker.convertPhoto(file) };
    } catch {
      return { error: i18n.t('media.errors.unreadable', { name: file.name }) };
    }
  }
  const error = findLimitError(file);
  if (!error) return { file };
  mediaPicker.releaseFile(file.uri);
  return { error };
}

async function pickFiles(request: PickRequest): Promise<PickResult> {
  const result: PickResult = { files: [], errorMessages: [] };
  if (request.source === 'camera' && !(await requestCameraAccess())) return result;

  const { mediaPicker } = getAdapters();
  const pickedFiles = await mediaPicker.pickFiles(request);
  // The system's file picker cannot limit a selection.
  const excessFiles = pickedFiles.slice(request.maxCount);
  if (excessFiles.length > 0) {
    for (const { uri } of excessFiles) mediaPicker.releaseFile(uri);
    result.errorMessages.push(i18n.t('media.errors.tooMany', { count: request.maxCount }));
  }
  // Sequential, because each photo is decoded in memory.
  for (const pickedFile of pickedFiles.slice(0, request.maxCount)) {
    const outcome = await prepareFile(pickedFile);
    if ('file' in outcome) result.files.push(outcome.file);
    else result.errorMessages.push(outcome.error);
  }
  return result;
}

export function usePickFilesMutation(): UseMutationResult<PickResult, Error, PickRequest> {
  return useMutation({ mutationFn: pickFiles });
}
