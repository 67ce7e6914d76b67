import type { Availability, DateExceptionOutput } from '@/api/generated';

import { addDays, type CalendarDate, parseCalendarDate } from './dates';
import { DEFAULT_WINDOW, MINUTES_PER_DAY, type TimeWindow } from './timeWindows';

export type OverrideKind = 'dayOff' | 'blockedHours' | 'extraHours';

/** One exception, or consecutive days off, as the teacher edits it. */
export interface DateOverride {
  kind: OverrideKind;
  firstDate: CalendarDate;
  /** Applies to days off only. */
  lastDate: CalendarDate;
  /** Does not apply to days off. */
  window: TimeWindow;
}

export const OVERRIDE_KINDS: OverrideKind[] = ['dayOff', 'blockedHours', 'extraHours'];

export function buildDayOff(date: CalendarDate): DateOverride {
  return { kind: 'dayOff', firstDate: date, lastDate: date, window: DEFAULT_WINDOW };
}

export function countDays({ firstDate, lastDate }: DateOverride): number {
  return parseCalendarDate(lastDate).diff(parseCalendarDate(firstDate), 'day') + 1;
}

function getWindow({ startMin, endMin }: DateExceptionOutput): TimeWindow {
  return { startMin: startMin ?? 0, endMin: endMin ?? MINUTES_PER_DAY };
}

function convertToOverride(exception: DateExceptionOutput): DateOverride {
  const { date, blocked } = exception;
  const window = getWindow(exception);
  if (blocked && window.endMin - window.startMin === MINUTES_PER_DAY) return buildDayOff(date);
  return { kind: blocked ? 'blockedHours' : 'extraHours', firstDate: date, lastDate: date, window };
}

function convertToExceptions(override: DateOverride): DateExceptionOutput[] {
  const { kind, firstDate, window } = override;
  if (kind !== 'dayOff') return [{ date: firstDate, blocked: kind === 'blockedHours', ...window }];
  return Array.from({ length: countDays(override) }, (_, index) => ({
    date: addDays(firstDate, index),
    blocked: true,
    startMin: null,
    endMin: null,
  }));
}

/** In date order, with consecutive days off joined into one. */
export function listOverrides({ exceptions }: Availability): DateOverride[] {
  const sortedExceptions = [...exceptions].sort((first, second) =>
    first.date.localeCompare(second.date),
  );
  const overrides: DateOverride[] = [];
  for (const override of sortedExceptions.map(convertToOverride)) {
    const previous = overrides.at(-1);
    const extendsDaysOff =
      override.kind === 'dayOff' &&
      previous?.kind === 'dayOff' &&
      override.firstDate === addDays(previous.lastDate, 1);
    if (extendsDaysOff) previous.lastDate = override.lastDate;
    else overrides.push(override);
  }
  return overrides;
}

function getExceptionKey(exception: DateExceptionOutput): string {
  return JSON.stringify([exception.date, exception.blocked, getWindow(exception)]);
}

export function removeOverride(availability: Availability, override: DateOverride): Availability {
  const removedKeys = new Set(convertToExceptions(override).map(getExceptionKey));
  const exceptions = availability.exceptions.filter(
    (exception) => !removedKeys.has(getExceptionKey(exception)),
  );
  return { ...availability, exceptions };
}

/** An exception that already exists is not duplicated. */
export function addOverride(availability: Availability, override: DateOverride): Availability {
  const { exceptions } = removeOverride(availability, override);
  return { ...availability, exceptions: [...exceptions, ...convertToExceptions(override)] };
}

/** Blocked time takes precedence, so extra hours inside it would have no effect. */
export function isOverrideBlocked({ exceptions }: Availability, override: DateOverride): boolean {
  const { kind, firstDate, window } = override;
  if (kind !== 'extraHours') return false;
  return exceptions
    .filter((exception) => exception.blocked && exception.date === firstDate)
    .map(getWindow)
    .some(({ startMin, endMin }) => startMin <= window.startMin && window.endMin <= endMin);
}
