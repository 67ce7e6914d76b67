import type { BackButtonAdapter } from '@/adapters/backButton';

let listeners: (() => void)[] = [];

document.addEventListener('keyup', (event) => {
  if (event.key === 'Escape') listeners.at(-1)?.();
});

/** The Escape key acts as Android's back button: it reaches the newest listener only. */
export const browserBackButton: BackButtonAdapter = {
  subscribe(listener) {
    listeners.push(listener);
    return () => {
      listeners = listeners.filter((other) => other !== listener);
    };
  },
};
