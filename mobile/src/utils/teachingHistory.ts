import type { TFunction } from 'i18next';

import type { TeachingHistoryEntry } from '@/api/generated';
import { MIN_HISTORY_YEAR } from '@/constants/teacherProfile';
import { i18n } from '@/locales/i18n';

import { normalizeDigits } from './digits';
import { joinDetails } from './text';

const BUDDHIST_ERA_OFFSET = 543;

/** Reads a Gregorian or Buddhist year as a Gregorian one. Null if it is invalid or in the future. */
export function parseYear(input: string, currentYear: number): number | null {
  const [, digits] = /^\D*(\d{4})\D*$/.exec(normalizeDigits(input)) ?? [];
  const candidates = [Number(digits), Number(digits) - BUDDHIST_ERA_OFFSET];
  return candidates.find((year) => year >= MIN_HISTORY_YEAR && year <= currentYear) ?? null;
}

export function formatYear(year: number): string {
  return String(i18n.language === 'th' ? year + BUDDHIST_ERA_OFFSET : year);
}

/** Returns "Siam Music School · 2018–2022". */
export function describeHistoryEntry(
  { organization, startYear, endYear }: TeachingHistoryEntry,
  t: TFunction,
): string {
  const start = formatYear(startYear);
  if (endYear === null) {
    return joinDetails(organization, t('application.history.since', { year: start }));
  }
  return joinDetails(
    organization,
    endYear === startYear ? start : `${start}–${formatYear(endYear)}`,
  );
}
