import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/utils/dates';

/** Returns the current time in milliseconds, and re-renders every `intervalMs`. */
export function useNow(intervalMs: number = MINUTE_MS): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  // Timers stop while the app is in the background.
  useEffect(() => focusManager.subscribe(() => setNow(Date.now())), []);
  return now;
}
