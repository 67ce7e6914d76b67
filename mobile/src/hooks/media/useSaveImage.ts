import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { PngImage } from '@/adapters/files';
import { getAdapters } from '@/adapters/registry';
import { offerPhoneSettings } from '@/store/phoneSettings';
import { showSnackbar } from '@/store/snackbar';

/** Adds the result of `captureImage` to the phone's photos. */
export function useSaveImageMutation(
  captureImage: () => Promise<PngImage>,
  savedMessage: string,
): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { files } = getAdapters();

  async function saveImage(): Promise<void> {
    if (await files.requestSavePermission()) {
      await files.saveImage(await captureImage());
      showSnackbar(savedMessage);
      return;
    }
    offerPhoneSettings(t('payment.permissionTitle'), t('payment.permissionMessage'));
  }

  return useMutation({ mutationFn: saveImage });
}
