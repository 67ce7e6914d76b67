import NetInfo from '@react-native-community/netinfo';
import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { checkHealth } from '@/api/generated';
import { socket } from '@/api/socket';
import { setOffline, useIsOffline } from '@/store/connectivity';

import { useSocketEvent } from './useSocketEvent';

const HEALTH_POLL_INTERVAL_MS = 2000;
const HEALTH_TIMEOUT_MS = 5000;

/** Detects the loss and the return of the server. The API client records each request's outcome. */
export function useConnectivityMonitor(): void {
  const isOffline = useIsOffline();
  const healthQuery = useQuery({
    queryKey: ['health'],
    queryFn: async () => (await checkHealth({ timeout: HEALTH_TIMEOUT_MS })).data,
    enabled: isOffline,
    networkMode: 'always',
    refetchInterval: HEALTH_POLL_INTERVAL_MS,
    retry: false,
  });

  useSocketEvent('socket.closed', () => void healthQuery.refetch());
  useSocketEvent('auth.ok', () => setOffline(false));

  useEffect(() => {
    if (!isOffline) socket.ensureConnection();
  }, [isOffline]);

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === false) setOffline(true);
        else socket.verifyConnection();
      }),
    [],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') socket.verifyConnection();
    });
    return () => subscription.remove();
  }, []);
}
