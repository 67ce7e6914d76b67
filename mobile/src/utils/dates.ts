import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** An ISO 8601 timestamp, or milliseconds since the epoch. */
export type Instant = string | number;

/** A Bangkok calendar date in the form YYYY-MM-DD. */
export type CalendarDate = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;
export const BUDDHIST_ERA_OFFSET = 543;

export const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';
// Thailand has no daylight saving time.
const BANGKOK_OFFSET_HOURS = 7;

/** Returns a value whose fields read as a Bangkok clock does, whatever the phone's time zone. */
export function getBangkokWallTime(instant: Instant): Dayjs {
  return dayjs.utc(instant).add(BANGKOK_OFFSET_HOURS, 'hour');
}

export function isDeviceOnBangkokTime(now: Instant): boolean {
  return dayjs(now).utcOffset() * MINUTE_MS === BANGKOK_OFFSET_HOURS * HOUR_MS;
}

export function getBangkokDate(instant: Instant): CalendarDate {
  return getBangkokWallTime(instant).format(CALENDAR_DATE_FORMAT);
}

export function parseCalendarDate(date: CalendarDate): Dayjs {
  return dayjs.utc(date);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return parseCalendarDate(date).add(dayCount, 'day').format(CALENDAR_DATE_FORMAT);
}

export function getTimestamp(instant: Instant): number {
  return dayjs.utc(instant).valueOf();
}

/** Monday is 0, as the server numbers weekdays. */
export function getWeekday(date: CalendarDate): number {
  return (parseCalendarDate(date).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
}

export function getWeekStart(date: CalendarDate): CalendarDate {
  return addDays(date, -getWeekday(date));
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return parseCalendarDate(date).startOf('month').format(CALENDAR_DATE_FORMAT);
}
