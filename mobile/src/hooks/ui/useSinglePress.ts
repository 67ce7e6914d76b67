import { useRef } from 'react';

/**
 * Counts the presses of one task as one: a busy thread receives both taps of a double tap together.
 * By the next task, a mutation that `onPress` started has rendered as pending.
 */
export function useSinglePress(onPress: () => void): () => void {
  const isLockedRef = useRef(false);

  function releaseLock(): void {
    isLockedRef.current = false;
  }

  return function handlePress() {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setTimeout(releaseLock);
    onPress();
  };
}
