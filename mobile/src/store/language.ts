import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { getAdapters } from '@/adapters/registry';
import type { Language } from '@/api/generated';
import { getLanguageDirection, LANGUAGES } from '@/constants/languages';
import { getDeviceLanguage, i18n } from '@/locales/i18n';

const STORAGE_KEY = 'language';

export const useLanguage = create<Language>(getDeviceLanguage);

async function applyLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  useLanguage.setState(language);
  await getAdapters().layoutDirection.setDirection(getLanguageDirection(language));
}

/** Changing to or from Arabic restarts the app, so save everything else first. */
export async function setLanguage(language: Language): Promise<void> {
  // The account's language may have been chosen in a newer release.
  if (!LANGUAGES.includes(language)) return;
  await AsyncStorage.setItem(STORAGE_KEY, language);
  await applyLanguage(language);
}

export async function restoreLanguage(): Promise<void> {
  const storedValue = await AsyncStorage.getItem(STORAGE_KEY);
  await applyLanguage(
    LANGUAGES.find((language) => language === storedValue) ?? getDeviceLanguage(),
  );
}
