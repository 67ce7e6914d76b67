import { MIN_HISTORY_YEAR } from '@/constants/teacherProfile';

import { BUDDHIST_ERA_OFFSET } from './dates';
import { normalizeDigits } from './digits';

/** Reads a Gregorian or Buddhist year as a Gregorian one. Null if it is invalid or in the future. */
export function parseYear(
  input: string,
  currentYear: number,
  minYear = MIN_HISTORY_YEAR,
): number | null {
  const [, digits] = /^\D*(\d{4})\D*$/.exec(normalizeDigits(input)) ?? [];
  const candidates = [Number(digits), Number(digits) - BUDDHIST_ERA_OFFSET];
  return candidates.find((year) => year >= minYear && year <= currentYear) ?? null;
}
