import { type Query, useQueryClient } from '@tanstack/react-query';
import { isAxiosError } from 'axios';

import { CHAT_KEYS } from '@/api/chatCache';
import { applyVersions, invalidateChangedQueries } from '@/api/dataVersions';
import { isClientError } from '@/api/errors';
import type { EventOfType } from '@/api/socket';

import { useSocketEvent } from './useSocketEvent';

/** Such a query may have failed to load a change, which no later version reports again. */
function hasServerFailure({ state: { error } }: Query): boolean {
  return isAxiosError(error) && !isClientError(error);
}

/** Refetches what has changed on the server, by the rules in `api/freshness`. */
export function useDataSync(): void {
  const queryClient = useQueryClient();

  function applyMissedVersions({ versions }: EventOfType<'auth.ok' | 'data.versions'>): void {
    const changedResources = applyVersions(queryClient, versions);
    // The events that update each thread were missed together with the version.
    if (changedResources.includes('messages')) {
      invalidateChangedQueries(queryClient, { queryKey: CHAT_KEYS.details });
      invalidateChangedQueries(queryClient, { queryKey: CHAT_KEYS.histories });
    }
    void queryClient.refetchQueries(
      { type: 'active', predicate: hasServerFailure },
      { cancelRefetch: false },
    );
  }

  useSocketEvent('data.changed', ({ versions }) => applyVersions(queryClient, versions));
  useSocketEvent('data.versions', applyMissedVersions);
  useSocketEvent('auth.ok', applyMissedVersions);
}
