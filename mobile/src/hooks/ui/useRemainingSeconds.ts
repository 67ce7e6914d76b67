import { SECOND_MS } from '@/utils/dates';

import { useNow } from './useNow';

/** Counts down to `deadline`, in milliseconds since the epoch, and stops at 0. */
export function useRemainingSeconds(deadline: number): number {
  return Math.max(0, Math.ceil((deadline - useNow(SECOND_MS)) / SECOND_MS));
}
