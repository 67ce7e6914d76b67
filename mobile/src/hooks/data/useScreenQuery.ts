import { NavigationRouteContext } from '@react-navigation/native';
import {
  type Query,
  type QueryMeta,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { use } from 'react';

/** Undefined outside a screen. */
export function useRouteKey(): string | undefined {
  return use(NavigationRouteContext)?.key;
}

/** Adds the key of the caller's screen to `meta`. */
export function useScreenMeta(meta: QueryMeta | undefined): QueryMeta {
  return { ...meta, routeKey: useRouteKey() };
}

export function isOnScreen(query: Query, routeKey: string | undefined): boolean {
  if (routeKey === undefined) return false;
  return query.observers.some(({ options }) => options.meta?.routeKey === routeKey);
}

/**
 * `useQuery` for server data. It records which screen shows the data, so that `useScreenRefresh`
 * refetches only what the user sees, and the offline banner can give its age.
 */
export function useScreenQuery<Response, Data = Response>(
  options: UseQueryOptions<Response, Error, Data>,
): UseQueryResult<Data> {
  return useQuery({ ...options, meta: useScreenMeta(options.meta) });
}
