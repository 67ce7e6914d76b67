import dayjs from 'dayjs';

import type { LessonMove } from '@/api/generated';

import {
  addDays,
  type CalendarDate,
  DAYS_PER_WEEK,
  getBangkokDate,
  getBangkokWallTime,
  type Instant,
} from './dates';

// The form in which the server writes a lesson's start.
const START_FORMAT = 'YYYY-MM-DD[T]HH:mm:ss[Z]';

/** Returns the Monday of the Bangkok week that holds `instant`. */
export function getWeekStart(instant: Instant): CalendarDate {
  const daysSinceMonday = (getBangkokWallTime(instant).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addDays(getBangkokDate(instant), -daysSinceMonday);
}

export function listWeeklyStartTimes(firstStartAt: string, weekCount: number): string[] {
  return Array.from({ length: weekCount }, (_, index) =>
    dayjs.utc(firstStartAt).add(index, 'week').format(START_FORMAT),
  );
}

export function listMovingBookingIds(moves: LessonMove[]): string[] {
  return moves.filter((move) => !move.obstacle).map((move) => move.bookingId);
}
