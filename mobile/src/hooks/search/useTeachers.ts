import { useQueryClient, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  type GeoPoint,
  getTeacher,
  searchTeachers,
  type TeacherDetail,
  type TeacherListItem,
} from '@/api/generated';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { type PagedQuery, type PagedQueryOptions, usePagedQuery } from '@/hooks/data/usePagedQuery';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';
import { useIsOffline } from '@/store/connectivity';
import { getSearchOrigin, useSearchAreaStore } from '@/store/searchArea';
import type { SearchCriteria } from '@/utils/searchFilters';

// Only the search's key holds the origin: profiles and favourites stay readable offline anywhere.
export const TEACHER_KEYS = {
  all: ['teachers'],
  searches: ['teachers', 'search'],
  favourites: ['teachers', 'favourites'],
  details: ['teachers', 'detail'],
  detail: (teacherId: string): string[] => ['teachers', 'detail', teacherId],
};

export function buildTeacherOptions(teacherId: string): UseQueryOptions<TeacherDetail> {
  return {
    ...PERSISTED_QUERY,
    queryKey: TEACHER_KEYS.detail(teacherId),
    queryFn: async ({ signal }) =>
      (await getTeacher({ path: { teacherId }, query: { ...getSearchOrigin() }, signal })).data,
  };
}

export function useTeacherQuery(teacherId: string): UseQueryResult<TeacherDetail> {
  return useScreenQuery(buildTeacherOptions(teacherId));
}

function buildSearchOptions(
  origin: GeoPoint,
  criteria: SearchCriteria,
): PagedQueryOptions<TeacherListItem> {
  // The app starts without a subject or a query, so no other search is read from the offline cache.
  const isStartupSearch = !criteria.subject && !criteria.query;
  return {
    ...(isStartupSearch && PERSISTED_QUERY),
    queryKey: [...TEACHER_KEYS.searches, origin, criteria],
    fetchPage: (cursor, signal) =>
      searchTeachers({ query: { ...origin, ...criteria, cursor }, signal }),
  };
}

export function useTeacherSearchQuery(
  origin: GeoPoint,
  criteria: SearchCriteria,
): PagedQuery<TeacherListItem> {
  const isOffline = useIsOffline();

  return usePagedQuery({
    ...buildSearchOptions(origin, criteria),
    // Previous results stay while new ones load. An empty page would report no match too early.
    placeholderData(previousData) {
      const hasResults = previousData?.pages.some((page) => page.items.length > 0);
      return hasResults && !isOffline ? previousData : undefined;
    },
  });
}

/** True once `useTeacherSearchQuery` has returned no teacher. It sends no request of its own. */
export function useIsSearchEmpty(origin: GeoPoint, criteria: SearchCriteria): boolean {
  const { data: teachers } = usePagedQuery({
    ...buildSearchOptions(origin, criteria),
    enabled: false,
  });
  return teachers?.length === 0;
}

/** Refreshes cached distances when the search origin changes. */
export function useDistanceInvalidation(): void {
  const queryClient = useQueryClient();
  useEffect(
    () =>
      useSearchAreaStore.subscribe(() => {
        if (!getSearchOrigin()) return;
        queryClient.removeQueries({ queryKey: TEACHER_KEYS.searches, type: 'inactive' });
        void queryClient.invalidateQueries({ queryKey: TEACHER_KEYS.details });
        void queryClient.invalidateQueries({ queryKey: TEACHER_KEYS.favourites });
      }),
    [queryClient],
  );
}
