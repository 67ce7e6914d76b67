// Hermes has no Intl.PluralRules, without which Arabic and Russian plurals are wrong.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/api/generated';
import { LANGUAGES } from '@/constants/languages';

import { isolateText } from './textDirection';
import { TRANSLATIONS } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof TRANSLATIONS.en };
  }
}

export const i18n = createInstance();

/** Returns the first of the phone's preferred languages that the app has. */
export function getDeviceLanguage(): Language {
  for (const locale of getLocales()) {
    const language = LANGUAGES.find((candidate) => candidate === locale.languageCode);
    if (language) return language;
  }
  return 'en';
}

/**
 * Keys are type-checked, so a missing one holds an enum value from a newer server. Its text is the
 * nearest `unknown` key above it, such as `booking.statuses.unknown`.
 */
function translateMissingKey(key: string): string {
  const segments = key.split('.');
  const fallbackKeys = segments
    .map((_, index) => [...segments.slice(0, index), 'unknown'].join('.'))
    .reverse();
  return i18n.t([...fallbackKeys, 'common.unknown'] as ParseKeys[]);
}

void i18n.use(initReactI18next).init({
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  parseMissingKeyHandler: (key, defaultValue) => defaultValue ?? translateMissingKey(key),
  resources: Object.fromEntries(
    Object.entries(TRANSLATIONS).map(([language, translation]) => [language, { translation }]),
  ),
  // React Native renders no HTML, so the escape hook isolates each interpolated value instead.
  interpolation: { escape: (value) => isolateText(value, i18n.language) },
});
