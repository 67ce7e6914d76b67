import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getAdapters } from '@/adapters/registry';
import { type AccountInput, deleteMe, exportMyData, updateMe } from '@/api/generated';
import { setLanguage } from '@/store/language';
import { endSession } from '@/store/session';
import { showSnackbar } from '@/store/snackbar';
import { getBangkokDate } from '@/utils/dates';

import { cacheCurrentUser } from './useSessionSync';

export function useUpdateAccountMutation(): UseMutationResult<void, Error, AccountInput> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { hasInlineError: true },
    async mutationFn(changes) {
      const { data: user } = await updateMe({ body: changes });
      await cacheCurrentUser(queryClient, user);
      if (changes.language) await setLanguage(changes.language);
    },
    // Responses embed the user's name, and translations into the user's language.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}

/** Offers the account's data to the system's share sheet, as a JSON file. */
export function useExportDataMutation(): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      const { data } = await exportMyData();
      await getAdapters().files.shareTextFile({
        name: `jangwa-data-${getBangkokDate(Date.now())}.json`,
        mimeType: 'application/json',
        text: JSON.stringify(data, null, 2),
      });
    },
  });
}

export function useDeleteAccountMutation(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  return useMutation({
    meta: { hasInlineError: true },
    async mutationFn() {
      await deleteMe();
      await endSession();
    },
    // Here, because ending the session unmounts the caller.
    onSuccess: () => showSnackbar(t('account.deletion.done')),
  });
}
