import { create } from 'zustand';

/** While it is above zero, screen readers skip the screen behind the sheet or dialog. */
export const useOpenModalCount = create<number>(() => 0);

/** Returns the function that unregisters the modal. */
export function registerOpenModal(): () => void {
  useOpenModalCount.setState((count) => count + 1);
  return () => useOpenModalCount.setState((count) => count - 1);
}
