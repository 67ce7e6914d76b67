import type { Query, QueryClient, QueryFilters } from '@tanstack/react-query';

import { dependsOnResource } from './freshness';
import type { Resource } from './generated';
import { DATA_VERSIONS_KEY } from './queryClient';

type Versions = Partial<Record<Resource, string>>;

const ACCOUNT_CHANGED_AT_KEY = [...DATA_VERSIONS_KEY, 'accountChangedAt'];

/** Returns when the app last received a new version of `account`, or 0 if it never has. */
export function getAccountChangedAt(queryClient: QueryClient): number {
  return queryClient.getQueryData<number>(ACCOUNT_CHANGED_AT_KEY) ?? 0;
}

/** The response in flight may predate the change. A burst of changes shares the next request. */
async function invalidateAfterFetch(queryClient: QueryClient, query: Query): Promise<void> {
  await Promise.allSettled([query.promise]);
  await queryClient.invalidateQueries(
    { queryKey: query.queryKey, exact: true },
    { cancelRefetch: false },
  );
}

export function invalidateChangedQueries(queryClient: QueryClient, filters: QueryFilters): void {
  const fetchingQueries = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' });
  for (const query of fetchingQueries) void invalidateAfterFetch(queryClient, query);
  void queryClient.invalidateQueries(filters, { cancelRefetch: false });
}

/** A mutation keyed by a query's root updates it optimistically, and invalidates it afterwards. */
function hasOptimisticUpdate(queryClient: QueryClient, query: Query): boolean {
  return queryClient.isMutating({ mutationKey: query.queryKey.slice(0, 1) }) > 0;
}

/** Invalidates the queries of each resource whose version is new, and returns those resources. */
export function applyVersions(queryClient: QueryClient, versions: Versions): Resource[] {
  const knownVersions = queryClient.getQueryData<Versions>(DATA_VERSIONS_KEY) ?? {};
  const changedResources = (Object.keys(versions) as Resource[]).filter(
    (resource) => versions[resource] !== knownVersions[resource],
  );
  if (changedResources.length === 0) return [];

  invalidateChangedQueries(queryClient, {
    predicate: (query) =>
      changedResources.some((resource) => dependsOnResource(query, resource)) &&
      !hasOptimisticUpdate(queryClient, query),
  });
  queryClient.setQueryData(DATA_VERSIONS_KEY, { ...knownVersions, ...versions });
  if (changedResources.includes('account')) {
    queryClient.setQueryData(ACCOUNT_CHANGED_AT_KEY, Date.now());
  }
  return changedResources;
}
