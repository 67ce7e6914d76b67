import { type QueryClient, useQueries, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { Party } from '@/api/generated';
import { type OfflineEntry, updateOfflineCopy } from '@/api/offlineCopy';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useBookingsQuery } from '@/hooks/bookings/useBookings';
import { buildConversationOptions, useConversationsQuery } from '@/hooks/chat/useConversations';
import { useLessonNotesQuery } from '@/hooks/feedback/useLessonNotes';
import { useWalletQuery, useWalletTransactionsQuery } from '@/hooks/money/useWallet';
import { useNotificationsQuery } from '@/hooks/notifications/useNotifications';
import { useFavouritesQuery } from '@/hooks/search/useFavourites';
import { buildWeekOptions } from '@/hooks/teaching/useAgenda';
import { useNow } from '@/hooks/ui/useNow';
import { useIsOffline } from '@/store/connectivity';
import { addDays, DAYS_PER_WEEK, getBangkokDate, getWeekStart, HOUR_MS } from '@/utils/dates';

import {
  isWithinHorizon,
  listBookingEntries,
  listChatEntries,
  listEmbeddedLessonEntries,
  listNoteEntries,
  listStudentListEntries,
  listTeacherEntries,
  RECENT_THREAD_COUNT,
} from './offlineEntries';
import type { PagedQuery } from './usePagedQuery';

/**
 * Updates the entries after each response of `listQuery`, and when the connection returns. Each of
 * `entrySources` is called after the entries of the previous one have been updated.
 */
export function useOfflineEntries<Item>(
  listQuery: Pick<PagedQuery<Item>, 'data' | 'dataUpdatedAt'>,
  ...entrySources: ((queryClient: QueryClient, items: Item[]) => OfflineEntry[])[]
): void {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const { data: items, dataUpdatedAt } = listQuery;
  const updateEntries = useEffectEvent(async (signal: AbortSignal) => {
    if (!items) return;
    for (const listEntries of entrySources) {
      await updateOfflineCopy(queryClient, listEntries(queryClient, items), signal);
    }
  });

  useEffect(() => {
    const abortController = new AbortController();
    if (!isOffline) void updateEntries(abortController.signal);
    return () => abortController.abort();
  }, [dataUpdatedAt, isOffline]);
}

function useOfflineBookings(role: Party): void {
  const bookingsQuery = useBookingsQuery({ role, tab: 'upcoming' });
  const { data: bookings, hasNextPage, fetchNextPage, fetchStatus, isError } = bookingsQuery;
  const canFetchNextPage = hasNextPage && fetchStatus === 'idle' && !isError;

  useEffect(() => {
    if (canFetchNextPage && bookings?.every(isWithinHorizon)) void fetchNextPage();
  }, [canFetchNextPage, bookings, fetchNextPage]);

  useOfflineEntries(
    bookingsQuery,
    (queryClient, items) => listBookingEntries(queryClient, items, role),
    listEmbeddedLessonEntries,
    listStudentListEntries,
  );
}

/** For the week view, and the dashboard after midnight. Three weeks cover any 14 days. */
function useOfflineWeeks(): void {
  const weekOffsets = useCurrentUser().role === 'teacher' ? [0, 1, 2] : [];
  const weekStart = getWeekStart(getBangkokDate(useNow(HOUR_MS)));
  useQueries({
    queries: weekOffsets.map((offset) => ({
      ...buildWeekOptions(addDays(weekStart, offset * DAYS_PER_WEEK)),
      staleTime: Infinity,
    })),
  });
}

function useOfflineChats(): void {
  const conversationsQuery = useConversationsQuery();
  const recentConversations = conversationsQuery.data?.slice(0, RECENT_THREAD_COUNT) ?? [];
  useOfflineEntries(conversationsQuery, listChatEntries);
  // The list shows neither a chat's pinned lesson nor a block, so these follow each invalidation.
  useQueries({
    queries: recentConversations.map(({ id }) => ({
      ...buildConversationOptions(id),
      staleTime: Infinity,
    })),
  });
}

/** Keeps current what must be readable offline, even if its screen is never opened online. */
export function useOfflinePreload(): void {
  // A teacher can also take lessons. For other users, the two calls share their requests.
  useOfflineBookings(useCurrentUser().role === 'teacher' ? 'teacher' : 'learner');
  useOfflineBookings('learner');
  useOfflineWeeks();
  useOfflineChats();
  useOfflineEntries(useFavouritesQuery(), listTeacherEntries);
  useOfflineEntries(useLessonNotesQuery(), listNoteEntries);
  useNotificationsQuery();
  useWalletQuery();
  useWalletTransactionsQuery();
}
