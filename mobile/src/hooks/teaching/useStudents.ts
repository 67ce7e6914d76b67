import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  getStudent,
  type LessonNoteDetail,
  listStudentNotes,
  listStudents,
  type StudentDetail,
  type StudentGroup,
  type StudentListItem,
  suggestMoreLessons,
} from '@/api/generated';
import { PERSISTED_QUERY } from '@/api/queryClient';
import {
  addItemIds,
  type PagedQuery,
  type PagedQueryOptions,
  usePagedQuery,
} from '@/hooks/data/usePagedQuery';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';

// Under the key of the bookings, so that `invalidateBookings` includes them.
export const STUDENT_KEYS = {
  all: ['bookings', 'students'],
  list: (group: StudentGroup): unknown[] => ['bookings', 'students', 'list', group],
  details: ['bookings', 'students', 'detail'],
  detail: (studentId: string): unknown[] => ['bookings', 'students', 'detail', studentId],
  notes: (studentId: string): unknown[] => ['bookings', 'students', 'notes', studentId],
};

export function buildStudentsOptions(group: StudentGroup): PagedQueryOptions<StudentListItem> {
  return {
    ...PERSISTED_QUERY,
    queryKey: STUDENT_KEYS.list(group),
    fetchPage: (cursor, signal) => listStudents({ query: { group, cursor }, signal }),
  };
}

export function useStudentsQuery(group: StudentGroup): PagedQuery<StudentListItem> {
  return usePagedQuery(buildStudentsOptions(group));
}

export function buildStudentOptions(studentId: string): UseQueryOptions<StudentDetail> {
  return {
    ...PERSISTED_QUERY,
    queryKey: STUDENT_KEYS.detail(studentId),
    queryFn: async ({ signal }) => (await getStudent({ path: { studentId }, signal })).data,
  };
}

export function useStudentQuery(studentId: string): UseQueryResult<StudentDetail> {
  return useScreenQuery(buildStudentOptions(studentId));
}

export function useStudentNotesQuery(
  studentId: string,
): PagedQuery<LessonNoteDetail & { id: string }> {
  return usePagedQuery({
    queryKey: STUDENT_KEYS.notes(studentId),
    async fetchPage(cursor, signal) {
      const response = await listStudentNotes({
        path: { studentId },
        query: { cursor },
        signal,
      });
      return addItemIds(response, (note) => note.bookingId);
    },
  });
}

export function useSuggestLessonsMutation(
  studentId: string,
): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => suggestMoreLessons({ path: { studentId } }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: STUDENT_KEYS.all }),
  });
}
