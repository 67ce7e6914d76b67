import { useShallow } from 'zustand/react/shallow';

import type { TextTranslation } from '@/api/generated';

import { createAccountStore } from './accountStorage';

const MAX_UPDATE_COUNT = 100;

/** The translations that arrived after the response with their text, newest first. */
const useTranslationStore = createAccountStore<{ updates: TextTranslation[] }>('translations', {
  updates: [],
});

export function storeTranslationUpdate(translation: TextTranslation): void {
  useTranslationStore.setState(({ updates }) => {
    const otherUpdates = updates.filter(({ id }) => id !== translation.id);
    return { updates: [translation, ...otherUpdates].slice(0, MAX_UPDATE_COUNT) };
  });
}

function applyUpdate(translation: TextTranslation, updates: TextTranslation[]): TextTranslation {
  const update = translation.id && updates.find(({ id }) => id === translation.id);
  if (!update) return translation;
  // A failure is never newer than a result.
  return update.state === 'unavailable' && translation.state !== 'pending' ? translation : update;
}

export function useLiveTranslation(translation: TextTranslation): TextTranslation {
  return useTranslationStore(({ updates }) => applyUpdate(translation, updates));
}

export function useLiveTranslations(translations: TextTranslation[]): TextTranslation[] {
  return useTranslationStore(
    useShallow(({ updates }) => translations.map((item) => applyUpdate(item, updates))),
  );
}
