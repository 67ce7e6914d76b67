import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type BookingNote,
  getBookingNote,
  type LessonNoteDetail,
  type LessonNoteInput,
  listLessonNotes,
  saveLessonNote,
} from '@/api/generated';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { invalidateBookings } from '@/hooks/bookings/useBookings';
import { addItemIds, type PagedQuery, usePagedQuery } from '@/hooks/data/usePagedQuery';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';

const NOTE_KEYS = {
  list: (profileId: string | undefined): unknown[] => ['lessonNotes', 'list', profileId],
  detail: (bookingId: string): unknown[] => ['lessonNotes', 'detail', bookingId],
};

export function buildNoteOptions(bookingId: string): UseQueryOptions<BookingNote> {
  return {
    ...PERSISTED_QUERY,
    queryKey: NOTE_KEYS.detail(bookingId),
    queryFn: async ({ signal }) => (await getBookingNote({ path: { bookingId }, signal })).data,
  };
}

export function useBookingNoteQuery(bookingId: string): UseQueryResult<BookingNote> {
  return useScreenQuery(buildNoteOptions(bookingId));
}

export function useLessonNotesQuery(
  learnerProfileId?: string,
): PagedQuery<LessonNoteDetail & { id: string }> {
  return usePagedQuery({
    ...PERSISTED_QUERY,
    queryKey: NOTE_KEYS.list(learnerProfileId),
    async fetchPage(cursor, signal) {
      const response = await listLessonNotes({ query: { learnerProfileId, cursor }, signal });
      return addItemIds(response, (note) => note.bookingId);
    },
  });
}

export function useSaveLessonNoteMutation(
  bookingId: string,
): UseMutationResult<BookingNote, Error, LessonNoteInput> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: async (body) => (await saveLessonNote({ path: { bookingId }, body })).data,
    onSuccess(bookingNote) {
      queryClient.setQueryData(NOTE_KEYS.detail(bookingId), bookingNote);
      void invalidateBookings(queryClient);
    },
  });
}
