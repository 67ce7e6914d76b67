// Hermes has no Intl.PluralRules, without which Arabic and Russian plurals are wrong.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/api/generated';
import { getLanguageDirection, LANGUAGES } from '@/constants/languages';

import { TRANSLATIONS } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof TRANSLATIONS.en };
  }
}

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

export const i18n = createInstance();

/** Returns the first of the phone's preferred languages that the app has. */
export function getDeviceLanguage(): Language {
  for (const locale of getLocales()) {
    const language = LANGUAGES.find((candidate) => candidate === locale.languageCode);
    if (language) return language;
  }
  return 'en';
}

/** Keeps the order of a name, amount, time or phone number inside right-to-left text. */
export function isolateText(text: string): string {
  if (getLanguageDirection(i18n.language) === 'ltr') return text;
  return `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

void i18n.use(initReactI18next).init({
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  resources: Object.fromEntries(
    Object.entries(TRANSLATIONS).map(([language, translation]) => [language, { translation }]),
  ),
  // React Native renders no HTML, so the escape hook isolates each interpolated value instead.
  interpolation: { escape: isolateText },
});
