import { HOUR_MS, SECOND_MS } from './dates';

// The lower bound limits polling while the phone's clock is ahead of the server's.
const MIN_REFETCH_DELAY_MS = 3 * SECOND_MS;
// Timers overflow at 25 days, and a lesson can be months ahead.
const MAX_REFETCH_DELAY_MS = HOUR_MS;

/** Returns the `refetchInterval` of data that changes at the earliest of `deadlines`. */
export function calculateDeadlineDelayMs(deadlines: number[], now: number): number {
  const delaysMs = deadlines.map((deadline) => Math.max(deadline - now, MIN_REFETCH_DELAY_MS));
  return Math.min(MAX_REFETCH_DELAY_MS, ...delaysMs);
}
