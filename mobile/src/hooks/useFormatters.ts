import type { Language } from '@/api/generated';
import { useLanguage } from '@/store/language';
import { createDateFormatters, type DateFormatters } from '@/utils/dateFormatters';
import { createLessonFormatters, type LessonFormatters } from '@/utils/lessonFormatters';
import { createNumberFormatters, type NumberFormatters } from '@/utils/numberFormatters';

export type Formatters = DateFormatters & LessonFormatters & NumberFormatters;

// Constructing an Intl.NumberFormat is slow on Hermes, so each language's are built once.
const formattersByLanguage: Partial<Record<Language, Formatters>> = {};

function getFormatters(language: Language): Formatters {
  formattersByLanguage[language] ??= {
    ...createDateFormatters(language),
    ...createLessonFormatters(language),
    ...createNumberFormatters(language),
  };
  return formattersByLanguage[language];
}

export function useFormatters(): Formatters {
  return getFormatters(useLanguage());
}
