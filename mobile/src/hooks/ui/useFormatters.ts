import type { Language } from '@/api/generated';
import { useLanguage } from '@/store/language';
import { createDateFormatters, type DateFormatters } from '@/utils/dateFormatters';
import { createLessonFormatters, type LessonFormatters } from '@/utils/lessonFormatters';
import { createNumberFormatters, type NumberFormatters } from '@/utils/numberFormatters';
import { createTextFormatters, type TextFormatters } from '@/utils/textFormatters';

export type Formatters = DateFormatters & LessonFormatters & NumberFormatters & TextFormatters;

// Constructing an Intl.NumberFormat is slow on Hermes, so each language's are built once.
const formattersByLanguage: Partial<Record<Language, Formatters>> = {};

function getFormatters(language: Language): Formatters {
  formattersByLanguage[language] ??= {
    ...createDateFormatters(language),
    ...createLessonFormatters(language),
    ...createNumberFormatters(language),
    ...createTextFormatters(language),
  };
  return formattersByLanguage[language];
}

/** React Compiler caches a call by its inputs, so text that depends on the language comes from here. */
export function useFormatters(): Formatters {
  return getFormatters(useLanguage());
}
