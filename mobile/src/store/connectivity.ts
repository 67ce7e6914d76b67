import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Queries pause while the app is offline, and refetch when it is online again. */
export function setOffline(isOffline: boolean): void {
  onlineManager.setOnline(!isOffline);
}

/** True when the phone has no network, or the last request got no response. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => !onlineManager.isOnline());
}
