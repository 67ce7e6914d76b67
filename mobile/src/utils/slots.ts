import type { SlotDay } from '@/api/generated';

import { type CalendarDate, DAY_MS, DAYS_PER_WEEK, getTimestamp } from './dates';

const WEEK_MS = DAYS_PER_WEEK * DAY_MS;

export function isSlotFree(days: SlotDay[], startAt: string): boolean {
  return days.some((day) => day.startTimes.includes(startAt));
}

export function omitSlot(days: SlotDay[], startAt: string | undefined): SlotDay[] {
  return days.map((day) => ({
    ...day,
    startTimes: day.startTimes.filter((candidate) => candidate !== startAt),
  }));
}

export function listFreeDates(days: SlotDay[]): CalendarDate[] {
  return days.filter((day) => day.startTimes.length > 0).map((day) => day.date);
}

/** Returns the first free start, from `startAt` on, that has its weekday and time. */
export function findWeeklySlot(days: SlotDay[], startAt: string): string | undefined {
  return days
    .flatMap((day) => day.startTimes)
    .find((candidate) => {
      const offsetMs = getTimestamp(candidate) - getTimestamp(startAt);
      return offsetMs >= 0 && offsetMs % WEEK_MS === 0;
    });
}
