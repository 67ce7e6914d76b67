import type { Availability, DateExceptionOutput, PreviewTimeOffData } from '@/api/generated';

import { addDays, type CalendarDate, getBangkokDate, getWeekday, parseCalendarDate } from './dates';
import {
  areOverlapping,
  DEFAULT_WINDOW,
  isValidWindow,
  mergeWindows,
  MINUTES_PER_DAY,
  subtractWindows,
  type TimeWindow,
} from './timeWindows';
import { getMinuteOfDay } from './weekLayout';
import { listWindows } from './weeklyHours';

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

export type DateRange = Pick<DateOverride, 'firstDate' | 'lastDate'>;

export type TimeOffPeriod = PreviewTimeOffData['query'];

export const OVERRIDE_KINDS: OverrideKind[] = ['dayOff', 'blockedHours', 'extraHours'];

export function buildDayOff(date: CalendarDate): DateOverride {
  return { kind: 'dayOff', firstDate: date, lastDate: date, window: DEFAULT_WINDOW };
}

export function buildBlockedHours(date: CalendarDate, window: TimeWindow): DateOverride {
  return { kind: 'blockedHours', firstDate: date, lastDate: date, window };
}

export function getTimeOffPeriod({
  kind,
  firstDate,
  lastDate,
  window,
}: DateOverride): TimeOffPeriod {
  if (kind === 'dayOff') return { fromDate: firstDate, toDate: lastDate };
  return { fromDate: firstDate, toDate: firstDate, ...window };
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
    const previous = overrides.filter(({ kind }) => kind === 'dayOff').at(-1);
    const extendsDaysOff =
      override.kind === 'dayOff' &&
      previous !== undefined &&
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

function listExceptionWindows(
  { exceptions }: Availability,
  { date, blocked }: Pick<DateExceptionOutput, 'date' | 'blocked'>,
): TimeWindow[] {
  return exceptions
    .filter((exception) => exception.date === date && exception.blocked === blocked)
    .map(getWindow);
}

/** Returns the working hours of `date`: its weekly and extra hours, without the blocked ones. */
export function listDateWindows(availability: Availability, date: CalendarDate): TimeWindow[] {
  const windows = mergeWindows([
    ...listWindows(availability, getWeekday(date)),
    ...listExceptionWindows(availability, { date, blocked: false }),
  ]);
  return subtractWindows(windows, listExceptionWindows(availability, { date, blocked: true }));
}

/** Blocked time takes precedence, so extra hours inside it have no effect. */
export function isOverrideBlocked(availability: Availability, override: DateOverride): boolean {
  const { kind, firstDate: date, window } = override;
  if (kind !== 'extraHours' || !isValidWindow(window)) return false;
  const blockedWindows = listExceptionWindows(availability, { date, blocked: true });
  return subtractWindows([window], blockedWindows).length === 0;
}

/** Only hours can have passed, because the earliest date that can be chosen is today. */
export function hasOverridePassed({ kind, firstDate, window }: DateOverride, now: number): boolean {
  const isToday = firstDate === getBangkokDate(now);
  return kind !== 'dayOff' && isToday && window.endMin <= getMinuteOfDay(now);
}

export function coversExtraHours(availability: Availability, override: DateOverride): boolean {
  if (override.kind === 'extraHours') return false;
  return convertToExceptions(override).some((timeOff) =>
    listExceptionWindows(availability, { date: timeOff.date, blocked: false }).some((window) =>
      areOverlapping(window, getWindow(timeOff)),
    ),
  );
}

/** Returns the days off that contain `date`, or else its blocked hours that overlap `window`. */
export function findTimeOff(
  availability: Availability,
  date: CalendarDate,
  window: TimeWindow,
): DateOverride | undefined {
  const overrides = listOverrides(availability).filter(
    ({ firstDate, lastDate }) => firstDate <= date && date <= lastDate,
  );
  return (
    overrides.find(({ kind }) => kind === 'dayOff') ??
    overrides.find((other) => other.kind === 'blockedHours' && areOverlapping(other.window, window))
  );
}
