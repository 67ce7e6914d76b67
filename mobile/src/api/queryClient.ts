import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { createAccountStorage } from '@/store/accountStorage';
import { DAY_MS, SECOND_MS } from '@/utils/dates';

import {
  getErrorCode,
  getOverloadDelayMs,
  isClientError,
  isNetworkError,
  showError,
} from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    /** `routeKey` names the screen of an observer: see `useScreenQuery`. */
    queryMeta: { isPersisted?: boolean; routeKey?: string };
    /** A failed mutation shows a snackbar unless its screen shows the error itself. */
    mutationMeta: { hasInlineError?: boolean };
  }
}

const STALE_TIME_MS = 10 * SECOND_MS;
const RETRY_DELAY_MS = 300;
const NETWORK_RETRY_COUNT = 3;
const OFFLINE_CACHE_LIFETIME_MS = 14 * DAY_MS;
// Android cannot read back a stored value over 2 MB, and a Thai character takes 3 bytes.
const MAX_OFFLINE_CACHE_CHARACTERS = 600_000;

/** Spread into the options of a query whose data must be readable after an offline start. */
export const PERSISTED_QUERY = { meta: { isPersisted: true }, gcTime: OFFLINE_CACHE_LIFETIME_MS };

/** The versions are stored with the responses that they describe. */
export const DATA_VERSIONS_KEY = ['dataVersions'];

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  // A network error sets the app offline, which pauses the retry until the server answers again.
  if (isNetworkError(error)) return failureCount < NETWORK_RETRY_COUNT;
  // The API client has already retried.
  if (getOverloadDelayMs(error)) return false;
  return failureCount === 0 && !isClientError(error);
}

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: shouldRetryQuery,
        retryDelay: RETRY_DELAY_MS,
        // Every app reconnects after a restart of the server. `auth.ok` reports what has changed.
        refetchOnReconnect: ({ state }) => state.isInvalidated,
      },
      // The default would hold a mutation while offline and send it later, unasked.
      mutations: { networkMode: 'always' },
      hydrate: { queries: { gcTime: OFFLINE_CACHE_LIFETIME_MS } },
    },
    queryCache: new QueryCache({
      // The default keeps showing a record that is gone, such as a suspended teacher's profile.
      onError(error, query) {
        if (getErrorCode(error) === 'not_found') query.setState({ data: undefined });
      },
    }),
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        if (!mutation.meta?.hasInlineError) showError(error);
      },
    }),
  });
  queryClient.setQueryDefaults(DATA_VERSIONS_KEY, PERSISTED_QUERY);
  return queryClient;
}

/** Returns the data of every cached query whose key starts with `queryKey`. */
export function listCachedResponses<Data>(queryClient: QueryClient, queryKey: QueryKey): Data[] {
  return queryClient
    .getQueriesData<Data>({ queryKey })
    .map(([, data]) => data)
    .filter((data) => data !== undefined);
}

/** Browsing many profiles must not push the user's own lessons and chats out of the cache. */
function getEvictionRank({ queryKey: [root] }: { queryKey: QueryKey }): number {
  return ['teachers', 'reviews'].findIndex((name) => name === root);
}

/** Keeps the queries that fit in MAX_OFFLINE_CACHE_CHARACTERS: by rank, then newest first. */
function serializeCache(cache: PersistedClient): string {
  const rankedQueries = [...cache.clientState.queries].sort(
    (first, second) =>
      getEvictionRank(first) - getEvictionRank(second) ||
      second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let remainingCharacters = MAX_OFFLINE_CACHE_CHARACTERS;
  for (const query of rankedQueries) {
    const characterCount = JSON.stringify(query).length;
    if (characterCount <= remainingCharacters) {
      queries.push(query);
      remainingCharacters -= characterCount;
    }
  }
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

export function createPersistOptions(
  userId: string | null,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      storage: createAccountStorage(userId),
      key: 'queryCache',
      serialize: serializeCache,
    }),
    maxAge: OFFLINE_CACHE_LIFETIME_MS,
    // Responses cached by another release may lack fields that this one reads.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      // The default drops a query whose last refetch failed, although it still has data.
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  };
}
