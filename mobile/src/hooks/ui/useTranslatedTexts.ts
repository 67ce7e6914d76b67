import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { retryTranslation, type TextTranslation } from '@/api/generated';
import { useSocketEvent } from '@/hooks/data/useSocketEvent';
import { showSnackbar } from '@/store/snackbar';
import { storeTranslationUpdate, useLiveTranslations } from '@/store/translations';
import { SECOND_MS } from '@/utils/dates';

/** Texts that share one badge, and switch to their originals together. */
export interface TranslatedTexts {
  translations: TextTranslation[];
  isOriginalShown: boolean;
  toggleOriginal: () => void;
  getShownText: (original: string, translation: TextTranslation) => string;
}

// The server waits up to 20 s for the translator.
const RETRY_TIMEOUT_MS = 30 * SECOND_MS;

/** Searches a response of any shape for a `TextTranslation` that an event would replace. */
function hasUnfinishedTranslation(data: unknown): boolean {
  if (typeof data !== 'object' || data === null) return false;
  if ('sourceLanguage' in data && 'state' in data && 'id' in data) {
    return data.id !== null && (data.state === 'pending' || data.state === 'unavailable');
  }
  return Object.values(data).some(hasUnfinishedTranslation);
}

export function useTranslationEvents(): void {
  const queryClient = useQueryClient();
  useSocketEvent('translation.updated', ({ translation }) => storeTranslationUpdate(translation));
  // A result that was sent while there was no socket is lost.
  useSocketEvent('auth.ok', () => {
    void queryClient.invalidateQueries({
      predicate: (query) => hasUnfinishedTranslation(query.state.data),
    });
  });
}

export function useTranslatedTexts(fetchedTranslations: TextTranslation[]): TranslatedTexts {
  const translations = useLiveTranslations(fetchedTranslations);
  const [isOriginalShown, setIsOriginalShown] = useState(false);

  return {
    translations,
    isOriginalShown,
    toggleOriginal: () => setIsOriginalShown(!isOriginalShown),
    getShownText(original, translation) {
      if (isOriginalShown) return original;
      return translations[fetchedTranslations.indexOf(translation)]?.text ?? original;
    },
  };
}

export function useRetryTranslationsMutation(): UseMutationResult<void, Error, string[]> {
  const { t } = useTranslation();
  return useMutation({
    async mutationFn(translationIds) {
      const responses = await Promise.all(
        translationIds.map((translationId) =>
          retryTranslation({ path: { translationId }, timeout: RETRY_TIMEOUT_MS }),
        ),
      );
      for (const { data } of responses) storeTranslationUpdate(data);
      if (responses.some(({ data }) => data.state === 'unavailable')) {
        showSnackbar(t('chat.translation.retryFailed'));
      }
    },
  });
}
