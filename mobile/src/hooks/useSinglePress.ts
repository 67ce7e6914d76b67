import { notifyManager } from '@tanstack/react-query';
import { useRef } from 'react';

/**
 * Ignores further presses until React Query has reported any mutation that `onPress` starts.
 * It reports through a timer, which the second tap of a double tap can precede on a busy thread.
 */
export function useSinglePress(onPress: () => void): () => void {
  const isLockedRef = useRef(false);

  function releaseLock(): void {
    isLockedRef.current = false;
  }

  return function handlePress() {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    // A form starts its mutation after asynchronous validation, which ends before this timer fires.
    setTimeout(() => notifyManager.schedule(releaseLock));
    onPress();
  };
}
