import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';

import { CHAT_KEYS } from '@/api/chatCache';
import type {
  BookingDetail,
  BookingListItem,
  ConversationDetail,
  ConversationSummary,
  LessonNoteDetail,
  Party,
  RegularTeacher,
  SeriesDetail,
  StudentDetail,
  UserSummary,
} from '@/api/generated';
import type { OfflineEntry } from '@/api/offlineCopy';
import { listCachedResponses } from '@/api/queryClient';
import { BOOKING_KEYS, buildBookingOptions } from '@/hooks/bookings/useBookings';
import { buildSeriesOptions, SERIES_KEYS } from '@/hooks/bookings/useSeries';
import { buildConversationOptions } from '@/hooks/chat/useConversations';
import { buildMessagesOptions } from '@/hooks/chat/useMessages';
import { buildNoteOptions } from '@/hooks/feedback/useLessonNotes';
import { buildBookingPaymentsOptions } from '@/hooks/money/useReceipts';
import { buildTeacherOptions } from '@/hooks/search/useTeachers';
import { buildLessonBriefOptions } from '@/hooks/teaching/useAgenda';
import {
  buildStudentOptions,
  buildStudentsOptions,
  STUDENT_KEYS,
} from '@/hooks/teaching/useStudents';
import { FAILED_STATUSES } from '@/utils/bookings';
import { DAY_MS, getTimestamp } from '@/utils/dates';

import { buildInfiniteOptions, type PagedQueryOptions } from './usePagedQuery';

export const RECENT_THREAD_COUNT = 5;
const BOOKING_HORIZON_MS = 14 * DAY_MS;

function buildEntry<Data>(
  queryClient: QueryClient,
  options: UseQueryOptions<Data>,
  expectedFields?: object,
): OfflineEntry {
  return {
    queryKey: options.queryKey,
    fetchResponse: () => queryClient.query({ ...options, staleTime: 0 }),
    expectedFields,
  };
}

function buildPagedEntry<Item>(
  queryClient: QueryClient,
  options: PagedQueryOptions<Item>,
  expectedFields?: object,
): OfflineEntry {
  return {
    queryKey: options.queryKey,
    fetchResponse: () =>
      queryClient.infiniteQuery({ ...buildInfiniteOptions(options), staleTime: 0 }),
    expectedFields,
  };
}

export function isWithinHorizon(booking: BookingListItem): boolean {
  return getTimestamp(booking.startAt) < Date.now() + BOOKING_HORIZON_MS;
}

function isClosed({ status, isPaymentOverdue, hasOpenReport }: BookingDetail): boolean {
  if (isPaymentOverdue || hasOpenReport) return false;
  return status === 'completed' || FAILED_STATUSES.includes(status);
}

export function listTeacherEntries(
  queryClient: QueryClient,
  teachers: UserSummary[],
): OfflineEntry[] {
  return teachers.map(({ id, name, avatarUrl }) =>
    buildEntry(queryClient, buildTeacherOptions(id), { name, avatarUrl }),
  );
}

export function listSeriesEntries(
  queryClient: QueryClient,
  items: RegularTeacher[],
): OfflineEntry[] {
  return items
    .filter(({ booking }) => booking.seriesLength > 1)
    .map(({ booking }) => buildEntry(queryClient, buildSeriesOptions(booking.id)));
}

/** A booking's screen also shows a learner the receipts, and a teacher the lesson's brief. */
function buildBookingEntry(
  queryClient: QueryClient,
  bookingId: string,
  role: Party,
  listItem: BookingListItem | undefined,
): OfflineEntry {
  const options = buildBookingOptions(bookingId);
  // The list does not show `paymentDue`, which changes with a claim or with wallet credit.
  const paymentDue = queryClient.getQueryData<BookingDetail>(options.queryKey)?.paymentDue;
  const entry = buildEntry(queryClient, options, paymentDue ? undefined : listItem);
  const roleEntry =
    role === 'learner'
      ? buildEntry(queryClient, buildBookingPaymentsOptions(bookingId))
      : buildEntry(queryClient, buildLessonBriefOptions(bookingId));
  return {
    ...entry,
    fetchResponse: () => Promise.all([entry.fetchResponse(), roleEntry.fetchResponse()]),
  };
}

/** The next bookings, every other one whose copy could show an old time or status, and teachers. */
export function listBookingEntries(
  queryClient: QueryClient,
  upcomingBookings: BookingListItem[],
  role: Party,
): OfflineEntry[] {
  const nextBookings = upcomingBookings.filter(isWithinHorizon);
  const cachedBookings = listCachedResponses<BookingDetail>(
    queryClient,
    BOOKING_KEYS.details,
  ).filter((booking) => booking.viewerRole === role && !isClosed(booking));
  const bookingIds = new Set([...cachedBookings, ...nextBookings].map(({ id }) => id));
  const bookingEntries = [...bookingIds].map((bookingId) => {
    const listItem = upcomingBookings.find(({ id }) => id === bookingId);
    return buildBookingEntry(queryClient, bookingId, role, listItem);
  });
  const teachers = role === 'learner' ? nextBookings.map(({ teacher }) => teacher) : [];
  return [...bookingEntries, ...listTeacherEntries(queryClient, teachers)];
}

/** The cached series, students and chats that show a lesson differently from its cached booking. */
export function listEmbeddedLessonEntries(queryClient: QueryClient): OfflineEntry[] {
  function isOutdated(lesson: Pick<BookingListItem, 'id' | 'status' | 'startAt'>): boolean {
    const booking = queryClient.getQueryData<BookingDetail>(BOOKING_KEYS.detail(lesson.id));
    if (!booking) return false;
    return booking.status !== lesson.status || booking.startAt !== lesson.startAt;
  }

  // A series is cached once for each lesson from which it was opened.
  const seriesEntries = listCachedResponses<SeriesDetail>(queryClient, SERIES_KEYS.details)
    .map(({ lessons }) => lessons.map(({ booking }) => booking))
    .filter((lessons) => lessons.some(isOutdated))
    .flat()
    .filter(({ id }) => queryClient.getQueryData(SERIES_KEYS.detail(id)))
    .map(({ id }) => buildEntry(queryClient, buildSeriesOptions(id)));
  const studentEntries = listCachedResponses<StudentDetail>(queryClient, STUDENT_KEYS.details)
    .filter(({ upcomingLessons }) => upcomingLessons.some(isOutdated))
    .map(({ id }) => buildEntry(queryClient, buildStudentOptions(id)));
  const chatEntries = listCachedResponses<ConversationDetail>(queryClient, CHAT_KEYS.details)
    .filter(({ nextLesson }) => nextLesson && isOutdated(nextLesson))
    .map(({ id }) => buildEntry(queryClient, buildConversationOptions(id)));
  return [...seriesEntries, ...studentEntries, ...chatEntries];
}

/** The list of students, once visited. It gives the time of each one's next lesson. */
export function listStudentListEntries(queryClient: QueryClient): OfflineEntry[] {
  const options = buildStudentsOptions('current');
  return queryClient.getQueryData(options.queryKey) ? [buildPagedEntry(queryClient, options)] : [];
}

/** The list holds every note. A cached booking shows its own note through a separate query. */
export function listNoteEntries(
  queryClient: QueryClient,
  notes: LessonNoteDetail[],
): OfflineEntry[] {
  return notes
    .filter(({ bookingId }) => queryClient.getQueryData(BOOKING_KEYS.detail(bookingId)))
    .map(({ bookingId, revision }) =>
      buildEntry(queryClient, buildNoteOptions(bookingId), { note: { revision } }),
    );
}

/** Every chat opens and takes a queued message. Recent and visited ones have their history. */
export function listChatEntries(
  queryClient: QueryClient,
  conversations: ConversationSummary[],
): OfflineEntry[] {
  return conversations.flatMap((conversation, index) => {
    const { id, otherUser, lastMessage } = conversation;
    const detailEntry = buildEntry(queryClient, buildConversationOptions(id), { otherUser });
    const historyEntry = buildPagedEntry(queryClient, buildMessagesOptions(id), {
      pages: [{ items: [{ id: lastMessage.id }] }],
    });
    const isVisited = queryClient.getQueryData(CHAT_KEYS.messages(id)) !== undefined;
    const needsHistory = index < RECENT_THREAD_COUNT || isVisited;
    return needsHistory ? [detailEntry, historyEntry] : detailEntry;
  });
}
