import { getBangkokWallTime } from './dates';

export type DayPeriod = 'night' | 'morning' | 'afternoon' | 'evening';

const MORNING_START_HOUR = 6;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

export function getDayPeriod(startAt: string): DayPeriod {
  const hour = getBangkokWallTime(startAt).hour();
  if (hour < MORNING_START_HOUR) return 'night';
  if (hour < AFTERNOON_START_HOUR) return 'morning';
  return hour < EVENING_START_HOUR ? 'afternoon' : 'evening';
}

/** Returns the periods that hold one of `startTimes`, in the same order. */
export function listDayPeriods(startTimes: string[]): DayPeriod[] {
  return [...new Set(startTimes.map(getDayPeriod))];
}
