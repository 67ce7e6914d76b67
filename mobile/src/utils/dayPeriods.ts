import { getBangkokWallTime } from './dates';
import { MINUTES_PER_HOUR, type TimeWindow } from './timeWindows';

export type DayPeriod = 'night' | 'morning' | 'afternoon' | 'evening';

const MORNING_START_HOUR = 6;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;
const DAY_END_HOUR = 24;

function buildWindow(startHour: number, endHour: number): TimeWindow {
  return { startMin: startHour * MINUTES_PER_HOUR, endMin: endHour * MINUTES_PER_HOUR };
}

export const PERIOD_WINDOWS = {
  morning: buildWindow(MORNING_START_HOUR, AFTERNOON_START_HOUR),
  afternoon: buildWindow(AFTERNOON_START_HOUR, EVENING_START_HOUR),
  evening: buildWindow(EVENING_START_HOUR, DAY_END_HOUR),
};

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
