/** Minutes after midnight in Bangkok. */
export interface TimeWindow {
  startMin: number;
  endMin: number;
}

export const GRID_STEP_MIN = 30;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export const DEFAULT_WINDOW: TimeWindow = {
  startMin: 9 * MINUTES_PER_HOUR,
  endMin: 17 * MINUTES_PER_HOUR,
};

const SHORTEST_LESSON_MIN = MINUTES_PER_HOUR;
const SUGGESTED_BREAK_MIN = MINUTES_PER_HOUR;
const SUGGESTED_DURATION_MIN = 2 * MINUTES_PER_HOUR;

/** "09:30", or "24:00" for the end of the day. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  const parts = [Math.floor(minuteOfDay / MINUTES_PER_HOUR), minuteOfDay % MINUTES_PER_HOUR];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

export function isValidWindow({ startMin, endMin }: TimeWindow): boolean {
  return startMin < endMin;
}

/** Appends a window that follows the others after a break, as far as the day has room. */
export function appendWindow(windows: TimeWindow[]): TimeWindow[] {
  if (windows.length === 0) return [DEFAULT_WINDOW];
  const lastEndMin = Math.max(...windows.map((window) => window.endMin));
  const latestStartMin = MINUTES_PER_DAY - SUGGESTED_DURATION_MIN;
  const startMin = Math.min(lastEndMin + SUGGESTED_BREAK_MIN, latestStartMin);
  return [...windows, { startMin, endMin: startMin + SUGGESTED_DURATION_MIN }];
}

export function areOverlapping(first: TimeWindow, second: TimeWindow): boolean {
  return first.startMin < second.endMin && second.startMin < first.endMin;
}

/** Returns `windows` in order, with the overlapping and adjacent ones joined. */
export function mergeWindows(windows: TimeWindow[]): TimeWindow[] {
  const sortedWindows = [...windows].sort((first, second) => first.startMin - second.startMin);
  const mergedWindows: TimeWindow[] = [];
  for (const { startMin, endMin } of sortedWindows) {
    const previous = mergedWindows.at(-1);
    if (previous && startMin <= previous.endMin) {
      previous.endMin = Math.max(previous.endMin, endMin);
    } else {
      mergedWindows.push({ startMin, endMin });
    }
  }
  return mergedWindows;
}

function subtractWindow(windows: TimeWindow[], removed: TimeWindow): TimeWindow[] {
  return windows
    .flatMap(({ startMin, endMin }) => [
      { startMin, endMin: Math.min(endMin, removed.startMin) },
      { startMin: Math.max(startMin, removed.endMin), endMin },
    ])
    .filter(isValidWindow);
}

export function subtractWindows(windows: TimeWindow[], removedWindows: TimeWindow[]): TimeWindow[] {
  return removedWindows.reduce(subtractWindow, windows);
}

/** Returns a window in which no lesson fits. One at midnight may continue on the adjoining day. */
export function findShortWindow(windows: TimeWindow[]): TimeWindow | undefined {
  return mergeWindows(windows.filter(isValidWindow)).find(
    ({ startMin, endMin }) =>
      endMin - startMin < SHORTEST_LESSON_MIN && startMin > 0 && endMin < MINUTES_PER_DAY,
  );
}
