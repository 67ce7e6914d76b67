import { MINUTES_PER_HOUR, type TimeWindow } from '@/utils/timeWindows';

export const HOUR_HEIGHT = 46;
const BLOCK_GAP = 2;

export function getOffset(minuteOfDay: number, visibleWindow: TimeWindow): number {
  return ((minuteOfDay - visibleWindow.startMin) / MINUTES_PER_HOUR) * HOUR_HEIGHT;
}

/** Returns the vertical position of `window` in a column that shows `visibleWindow`. */
export function getFrame(
  window: TimeWindow,
  visibleWindow: TimeWindow,
): { top: number; height: number } {
  const top = getOffset(Math.max(window.startMin, visibleWindow.startMin), visibleWindow);
  const bottom = getOffset(Math.min(window.endMin, visibleWindow.endMin), visibleWindow);
  return { top, height: bottom - top - BLOCK_GAP };
}
