import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { retryTranslation, type TextTranslation } from '@/api/generated';
import { showSnackbar } from '@/store/snackbar';
import { storeTranslationUpdate, useLiveTranslations } from '@/store/translations';
import { SECOND_MS } from '@/utils/dates';

import { useSocketEvent } from './useSocketEvent';

/** Texts that share one badge, and switch to their originals together. */
export interface TranslatedTexts {
  translations: TextTranslation[];
  isOriginalShown: boolean;
  toggleOriginal: () => void;
  getShownText: (original: string, translation: TextTranslation) => string;
}

// The server waits up to 20 s for the translator.
const RETRY_TIMEOUT_MS = 30 * SECOND_MS;

export function useTranslationEvents(): void {
  useSocketEvent('translation.updated', ({ translation }) => storeTranslationUpdate(translation));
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
