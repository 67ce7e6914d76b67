import type { ScheduledLesson, WeekDay } from '@/api/generated';

import { getBangkokDate, getBangkokWallTime, type Instant } from './dates';
import {
  DEFAULT_WINDOW,
  GRID_STEP_MIN,
  mergeWindows,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  subtractWindows,
  type TimeWindow,
} from './timeWindows';

/** Lessons that overlap, such as two requests for one time, share the width of their day. */
export interface PositionedLesson {
  lesson: ScheduledLesson;
  columnIndex: number;
  columnCount: number;
}

export function getMinuteOfDay(instant: Instant): number {
  const time = getBangkokWallTime(instant);
  return time.hour() * MINUTES_PER_HOUR + time.minute();
}

/** A lesson that runs past midnight is cut off there. */
export function getLessonWindow({ startAt, durationMin }: ScheduledLesson): TimeWindow {
  const startMin = getMinuteOfDay(startAt);
  return { startMin, endMin: Math.min(startMin + durationMin, MINUTES_PER_DAY) };
}

export function isDayOff({ blockedWindows }: WeekDay): boolean {
  return blockedWindows.some(({ startMin, endMin }) => endMin - startMin === MINUTES_PER_DAY);
}

export function isDayEmpty({ workingWindows, blockedWindows, lessons }: WeekDay): boolean {
  return workingWindows.length + blockedWindows.length + lessons.length === 0;
}

/** Returns the whole hours that contain everything on `days`. */
export function getVisibleWindow(days: WeekDay[]): TimeWindow {
  const windows = days.flatMap((day) => [
    DEFAULT_WINDOW,
    ...day.workingWindows,
    ...(isDayOff(day) ? [] : day.blockedWindows),
    ...day.lessons.map(getLessonWindow),
  ]);
  const startMin = Math.min(...windows.map((window) => window.startMin));
  const endMin = Math.max(...windows.map((window) => window.endMin));
  return {
    startMin: Math.floor(startMin / MINUTES_PER_HOUR) * MINUTES_PER_HOUR,
    endMin: Math.ceil(endMin / MINUTES_PER_HOUR) * MINUTES_PER_HOUR,
  };
}

/** Returns the working hours that have no lesson and have not passed. */
export function listFreeWindows(day: WeekDay, now: number): TimeWindow[] {
  const today = getBangkokDate(now);
  if (day.date < today) return [];
  const elapsedMin = day.date === today ? getMinuteOfDay(now) : 0;
  const pastWindow = { startMin: 0, endMin: elapsedMin - (elapsedMin % GRID_STEP_MIN) };
  return subtractWindows(day.workingWindows, [pastWindow, ...day.lessons.map(getLessonWindow)]);
}

/** A remainder of half an hour joins the last part, so that each is large enough to tap. */
export function splitIntoHours({ startMin, endMin }: TimeWindow): TimeWindow[] {
  const partCount = Math.floor((endMin - startMin) / MINUTES_PER_HOUR);
  return Array.from({ length: partCount }, (_, index) => {
    const partStartMin = startMin + index * MINUTES_PER_HOUR;
    const isLast = index === partCount - 1;
    return { startMin: partStartMin, endMin: isLast ? endMin : partStartMin + MINUTES_PER_HOUR };
  });
}

export function positionLessons(lessons: ScheduledLesson[]): PositionedLesson[] {
  // Without its last minute, a lesson is not merged with one that starts when it ends.
  const windows = lessons
    .map(getLessonWindow)
    .map(({ startMin, endMin }) => ({ startMin, endMin: endMin - 1 }));
  return mergeWindows(windows).flatMap(({ startMin, endMin }) => {
    const group = lessons.filter(({ startAt }) => {
      const lessonStartMin = getMinuteOfDay(startAt);
      return startMin <= lessonStartMin && lessonStartMin < endMin;
    });
    return group.map((lesson, columnIndex) => ({ lesson, columnIndex, columnCount: group.length }));
  });
}
