import type { Availability } from '@/api/generated';

import { addDays, type CalendarDate } from './dates';
import type { TimeWindow } from './timeWindows';

/** Monday first, as the server numbers them. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const REFERENCE_MONDAY = '2024-01-01';

/** Returns a date that falls on `weekday`, from which its name can be formatted. */
export function getWeekdayDate(weekday: number): CalendarDate {
  return addDays(REFERENCE_MONDAY, weekday);
}

export function listWindows({ rules }: Availability, weekday: number): TimeWindow[] {
  return rules
    .filter((rule) => rule.weekday === weekday)
    .map(({ startMin, endMin }) => ({ startMin, endMin }))
    .sort((first, second) => first.startMin - second.startMin);
}

export function replaceWindows(
  availability: Availability,
  weekdays: number[],
  windows: TimeWindow[],
): Availability {
  const otherRules = availability.rules.filter((rule) => !weekdays.includes(rule.weekday));
  const newRules = weekdays.flatMap((weekday) => windows.map((window) => ({ weekday, ...window })));
  return { ...availability, rules: [...otherRules, ...newRules] };
}
