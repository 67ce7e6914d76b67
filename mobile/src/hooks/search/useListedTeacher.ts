import { useQueryClient } from '@tanstack/react-query';

import type { TeacherListItem } from '@/api/generated';
import { listCachedResponses } from '@/api/queryClient';
import { flattenPages, type PagedData } from '@/hooks/data/usePagedQuery';

import { TEACHER_KEYS } from './useTeachers';

/** Returns what a cached search or the list of favourites already holds about a teacher. */
export function useListedTeacher(teacherId: string): TeacherListItem | undefined {
  const queryClient = useQueryClient();
  return [TEACHER_KEYS.searches, TEACHER_KEYS.favourites]
    .flatMap((queryKey) => listCachedResponses<PagedData<TeacherListItem>>(queryClient, queryKey))
    .flatMap(flattenPages)
    .find((teacher) => teacher.id === teacherId);
}
