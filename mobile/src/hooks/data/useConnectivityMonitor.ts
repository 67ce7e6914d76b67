import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { calculateBackoffDelayMs } from '@/api/backoff';
import { logUnexpectedError } from '@/api/errors';
import { getServerConfig } from '@/api/generated';
import { socket } from '@/api/socket';
import { setOffline, useIsOffline } from '@/store/connectivity';

import { useSocketEvent } from './useSocketEvent';

// Slower than the socket's attempts, so that most apps return from an outage without a request.
const BASE_PROBE_DELAY_MS = 4000;
const MAX_PROBE_DELAY_MS = 30_000;
const PROBE_TIMEOUT_MS = 10_000;

/**
 * The API client records the outcome, as it does for every request. This route needs no database,
 * so the probes of all open apps do not queue ahead of their sockets after a restart.
 */
async function probeServer(): Promise<void> {
  await getServerConfig({ timeout: PROBE_TIMEOUT_MS }).catch(logUnexpectedError);
}

/** Returns the function that stops the probes. */
function startProbes(): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleProbe(failureCount: number): void {
    const delayMs = calculateBackoffDelayMs(failureCount, BASE_PROBE_DELAY_MS, MAX_PROBE_DELAY_MS);
    timer = setTimeout(() => {
      void probeServer();
      scheduleProbe(failureCount + 1);
    }, delayMs);
  }

  scheduleProbe(0);
  return () => clearTimeout(timer);
}

/** Skips the backoff, after a change of network or a return to the foreground. */
function verifyConnectivity(): void {
  socket.verifyConnection();
  if (!onlineManager.isOnline()) void probeServer();
}

/** Detects the loss and the return of the server. */
export function useConnectivityMonitor(): void {
  const isOffline = useIsOffline();

  useSocketEvent('socket.closed', ({ isServerBusy }) => {
    if (!isOffline && !isServerBusy) void probeServer();
  });
  useSocketEvent('auth.ok', () => setOffline(false));

  useEffect(() => {
    if (isOffline) return startProbes();
    socket.ensureConnection();
    return undefined;
  }, [isOffline]);

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === false) setOffline(true);
        else verifyConnectivity();
      }),
    [],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') verifyConnectivity();
    });
    return () => subscription.remove();
  }, []);
}
