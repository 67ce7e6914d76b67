import { partialMatchKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { DAY_MS } from '@/utils/dates';

import { getAccountChangedAt } from './dataVersions';
import { logUnexpectedError } from './errors';

/** One response that must be readable offline. */
export interface OfflineEntry {
  queryKey: QueryKey;
  fetchResponse: () => Promise<unknown>;
  /**
   * What a current list says about the response. One change invalidates all of a user's bookings,
   * and this tells which to refetch. Without it, every invalidation refetches the response.
   */
  expectedFields?: object;
}

const MAX_AGE_MS = DAY_MS;

function isCurrent(queryClient: QueryClient, { queryKey, expectedFields }: OfflineEntry): boolean {
  const state = queryClient.getQueryState(queryKey);
  if (state?.data === undefined || Date.now() - state.dataUpdatedAt > MAX_AGE_MS) return false;
  // No list shows that a message was erased, a chat was unblocked or the language was changed.
  if (state.isInvalidated && state.dataUpdatedAt <= getAccountChangedAt(queryClient)) return false;
  return expectedFields ? partialMatchKey([state.data], [expectedFields]) : !state.isInvalidated;
}

/** Fetches one entry at a time, which leaves the connection free for the screen. */
export async function updateOfflineCopy(
  queryClient: QueryClient,
  entries: OfflineEntry[],
  signal: AbortSignal,
): Promise<void> {
  for (const entry of entries) {
    if (signal.aborted) return;
    if (!isCurrent(queryClient, entry)) await entry.fetchResponse().catch(logUnexpectedError);
  }
}
