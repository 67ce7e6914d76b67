import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { LocalFile, PickRequest } from '@/adapters/mediaPicker';
import { getAdapters } from '@/adapters/registry';
import { i18n } from '@/locales/i18n';
import { offerPhoneSettings } from '@/store/phoneSettings';
import { findLimitError } from '@/utils/media';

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

async function prepareFile(file: LocalFile): Promise<{ file: LocalFile } | { error: string }> {
  if (file.kind === 'photo') {
    // Downsizing brings every photo within the limits.
    try {
      return { file: await getAdapters().mediaPicker.convertPhoto(file) };
    } catch {
      return { error: i18n.t('media.errors.unreadable', { name: file.name }) };
    }
  }
  const error = findLimitError(file);
  return error ? { error } : { file };
}

async function pickFiles(request: PickRequest): Promise<PickResult> {
  const result: PickResult = { files: [], errorMessages: [] };
  if (request.source === 'camera' && !(await requestCameraAccess())) return result;

  const pickedFiles = await getAdapters().mediaPicker.pickFiles(request);
  // The system's file picker cannot limit a selection.
  if (pickedFiles.length > request.maxCount) {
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
