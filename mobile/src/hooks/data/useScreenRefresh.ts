import { NavigationContainerRefContext } from '@react-navigation/native';
import { focusManager, onlineManager, type Query, useQueryClient } from '@tanstack/react-query';
import { use, useEffect } from 'react';

import { shouldPoll } from '@/api/freshness';
import { MINUTE_MS } from '@/utils/dates';

import { isOnScreen } from './useScreenQuery';

const POLL_INTERVAL_MS = MINUTE_MS;
// The signed URL of a private file is valid for at least 30 minutes.
const URL_RENEWAL_INTERVAL_MS = 20 * MINUTE_MS;

/** Keeps the current screen true where no version reports a change: on return, and periodically. */
export function useScreenRefresh(): void {
  const queryClient = useQueryClient();
  const navigation = use(NavigationContainerRefContext);

  useEffect(() => {
    function refetchScreenQueries(shouldRefetch: (query: Query) => boolean): void {
      if (!onlineManager.isOnline() || !focusManager.isFocused()) return;
      const routeKey = navigation?.getCurrentRoute()?.key;
      void queryClient.refetchQueries(
        { predicate: (query) => isOnScreen(query, routeKey) && shouldRefetch(query) },
        { cancelRefetch: false },
      );
    }

    const removeListener = navigation?.addListener('state', () =>
      refetchScreenQueries((query) => query.isStale()),
    );
    const pollTimer = setInterval(
      () => refetchScreenQueries((query) => shouldPoll(query, Date.now())),
      POLL_INTERVAL_MS,
    );
    const renewalTimer = setInterval(
      () => refetchScreenQueries(() => true),
      URL_RENEWAL_INTERVAL_MS,
    );
    return () => {
      removeListener?.();
      clearInterval(pollTimer);
      clearInterval(renewalTimer);
    };
  }, [queryClient, navigation]);
}
