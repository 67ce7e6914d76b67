import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export interface WakeLockAdapter {
  /** Keeps the screen on until the returned function is called. Locks are independent. */
  acquire: () => () => void;
}

export const nativeWakeLock: WakeLockAdapter = {
  acquire() {
    const tag = randomUUID();
    // Android rejects both calls while the app has no activity, and so no screen to keep on.
    activateKeepAwakeAsync(tag).catch(console.warn);
    return () => void deactivateKeepAwake(tag).catch(console.warn);
  },
};
