import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';

import { CHAT_KEYS } from '@/api/chatCache';
import type {
  BookingDetail,
  BookingListItem,
  ConversationSummary,
  LessonNoteDetail,
  Party,
  RegularTeacher,
  UserSummary,
} from '@/api/generated';
import type { OfflineEntry } from '@/api/offlineCopy';
import { FAILED_STATUSES } from '@/utils/bookings';
import { DAY_MS, getTimestamp } from '@/utils/dates';

import { BOOKING_KEYS, buildBookingOptions } from './useBookings';
import { buildConversationOptions } from './useConversations';
import { buildNoteOptions } from './useLessonNotes';
import { buildMessagesOptions } from './useMessages';
import { buildInfiniteOptions } from './usePagedQuery';
import { buildBookingPaymentsOptions } from './useReceipts';
import { buildSeriesOptions } from './useSeries';
import { buildTeacherOptions } from './useTeachers';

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

/** A learner's booking shows its receipts, which change together with it. */
function includePayments(
  queryClient: QueryClient,
  bookingEntry: OfflineEntry,
  bookingId: string,
): OfflineEntry {
  const paymentsEntry = buildEntry(queryClient, buildBookingPaymentsOptions(bookingId));
  return {
    ...bookingEntry,
    fetchResponse: () => Promise.all([bookingEntry.fetchResponse(), paymentsEntry.fetchResponse()]),
  };
}

/** The next bookings, every other one whose copy could show an old time or status, and teachers. */
export function listBookingEntries(
  queryClient: QueryClient,
  upcomingBookings: BookingListItem[],
  role: Party,
): OfflineEntry[] {
  const nextBookings = upcomingBookings.filter(isWithinHorizon);
  const cachedBookings = queryClient
    .getQueriesData<BookingDetail>({ queryKey: BOOKING_KEYS.details })
    .flatMap(([, booking]) => (booking?.viewerRole === role && !isClosed(booking) ? booking : []));
  const bookingIds = new Set([...cachedBookings, ...nextBookings].map(({ id }) => id));
  const bookingEntries = [...bookingIds].map((bookingId) => {
    const listItem = upcomingBookings.find(({ id }) => id === bookingId);
    const entry = buildEntry(queryClient, buildBookingOptions(bookingId), listItem);
    return role === 'learner' ? includePayments(queryClient, entry, bookingId) : entry;
  });
  const teachers = role === 'learner' ? nextBookings.map(({ teacher }) => teacher) : [];
  return [...bookingEntries, ...listTeacherEntries(queryClient, teachers)];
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

function buildHistoryEntry(
  queryClient: QueryClient,
  { id, lastMessage, otherUser }: ConversationSummary,
): OfflineEntry {
  // The deletion of an account erases its messages, of which the last may not be one.
  const isDeleted = otherUser.name === '';
  return {
    queryKey: CHAT_KEYS.messages(id),
    fetchResponse: () => queryClient.infiniteQuery(buildInfiniteOptions(buildMessagesOptions(id))),
    expectedFields: isDeleted ? undefined : { pages: [{ items: [{ id: lastMessage.id }] }] },
  };
}

/** Every chat opens and takes a queued message. Recent and visited ones have their history. */
export function listChatEntries(
  queryClient: QueryClient,
  conversations: ConversationSummary[],
): OfflineEntry[] {
  return conversations.flatMap((conversation, index) => {
    const { id, otherUser } = conversation;
    const detailEntry = buildEntry(queryClient, buildConversationOptions(id), { otherUser });
    const isVisited = queryClient.getQueryData(CHAT_KEYS.messages(id)) !== undefined;
    const needsHistory = index < RECENT_THREAD_COUNT || isVisited;
    return needsHistory ? [detailEntry, buildHistoryEntry(queryClient, conversation)] : detailEntry;
  });
}
