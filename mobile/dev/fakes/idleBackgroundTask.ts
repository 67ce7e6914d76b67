import type { BackgroundTaskAdapter } from '@/adapters/backgroundTask';

/** Neither a browser nor Expo Go runs background tasks. */
export const idleBackgroundTask: BackgroundTaskAdapter = {
  defineTask: () => undefined,
  scheduleTask: () => Promise.resolve(),
  cancelTask: () => Promise.resolve(),
};
