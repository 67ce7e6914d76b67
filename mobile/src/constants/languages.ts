import type { Language } from '@/api/generated';

/** In display order. */
export const LANGUAGES: Language[] = ['th', 'en', 'zh', 'ja', 'fr', 'es', 'ar', 'ru', 'de', 'pt'];

export const NATIVE_LANGUAGE_NAMES = {
  th: 'ไทย',
  en: 'English',
  zh: '中文',
  ja: '日本語',
  fr: 'Français',
  es: 'Español',
  ar: 'العربية',
  ru: 'Русский',
  de: 'Deutsch',
  pt: 'Português',
} satisfies Record<Language, string>;

export type Direction = 'ltr' | 'rtl';

export function getLanguageDirection(language: string): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}
