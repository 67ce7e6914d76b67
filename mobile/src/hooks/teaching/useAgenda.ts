import {
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type AgendaProposal,
  type AgendaRequest,
  type BookingDetail,
  type BookingListItem,
  getLessonBrief,
  getTeacherAgenda,
  getTeacherWeek,
  type LessonBrief,
  type ScheduledLesson,
  type TeacherAgenda,
  type TeacherWeek,
} from '@/api/generated';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';
import { useNow } from '@/hooks/ui/useNow';
import { calculateRefetchDelayMs, isActionAllowed } from '@/utils/bookings';
import {
  addDays,
  type CalendarDate,
  DAYS_PER_WEEK,
  getBangkokDate,
  getWeekStart,
} from '@/utils/dates';

// Under the key of the bookings, so that `invalidateBookings` includes them.
const AGENDA_KEYS = {
  agenda: ['bookings', 'agenda'],
  week: (weekStart: CalendarDate): unknown[] => ['bookings', 'week', weekStart],
  brief: (bookingId: string): unknown[] => ['bookings', 'brief', bookingId],
};

export function useAgendaQuery({ enabled = true } = {}): UseQueryResult<TeacherAgenda> {
  return useScreenQuery({
    ...PERSISTED_QUERY,
    queryKey: AGENDA_KEYS.agenda,
    queryFn: async ({ signal }) => (await getTeacherAgenda({ signal })).data,
    enabled,
    refetchInterval({ state }) {
      if (!state.data) return false;
      const { requests, proposals, jobs } = state.data;
      const bookings = [...requests, ...proposals].map(({ booking }) => booking);
      return calculateRefetchDelayMs([...bookings, ...jobs], Date.now());
    },
  });
}

/** Returns the request that `booking` is a lesson of, while it awaits the viewer's answer. */
export function useAgendaRequest(booking: BookingDetail): AgendaRequest | undefined {
  const isOpen = isActionAllowed(booking, 'decline');
  const agenda = useAgendaQuery({ enabled: isOpen }).data;
  if (!isOpen) return undefined;
  const lessonIds = (booking.series?.lessons ?? [booking]).map(({ id }) => id);
  return agenda?.requests.find((request) => lessonIds.includes(request.booking.id));
}

/** Returns the proposal to move `booking`, while it awaits the viewer's answer as its teacher. */
export function useAgendaProposal(booking: BookingListItem): AgendaProposal | undefined {
  const agenda = useAgendaQuery({ enabled: booking.viewerRole === 'teacher' }).data;
  return agenda?.proposals.find(
    (proposal) => proposal.booking.pendingReschedule?.id === booking.pendingReschedule?.id,
  );
}

export function buildWeekOptions(fromDate: CalendarDate): UseQueryOptions<TeacherWeek> {
  return {
    ...PERSISTED_QUERY,
    queryKey: AGENDA_KEYS.week(fromDate),
    queryFn: async ({ signal }) => (await getTeacherWeek({ query: { fromDate }, signal })).data,
  };
}

/** Also loads both neighbouring weeks, so that a swipe shows one at once. */
export function useWeekQuery(weekStart: CalendarDate): UseQueryResult<TeacherWeek> {
  const weekQuery = useScreenQuery(buildWeekOptions(weekStart));
  useQueries({
    queries: [-DAYS_PER_WEEK, DAYS_PER_WEEK].map((dayCount) =>
      buildWeekOptions(addDays(weekStart, dayCount)),
    ),
  });
  return weekQuery;
}

/** An agenda from before midnight lacks today's lessons, which the cached week then supplies. */
export function useDueJobs({
  data,
  dataUpdatedAt,
}: UseQueryResult<TeacherAgenda>): ScheduledLesson[] {
  const today = getBangkokDate(useNow());
  const week = useQuery({ ...buildWeekOptions(getWeekStart(today)), enabled: false }).data;
  const jobs = data?.jobs ?? [];
  const day = week?.days.find(({ date }) => date === today);
  if (!day || getBangkokDate(dataUpdatedAt) >= today) return jobs;
  return [
    ...jobs.filter(({ startAt }) => getBangkokDate(startAt) < today),
    ...day.lessons.filter(({ nextStatus }) => nextStatus !== null),
  ];
}

export function buildLessonBriefOptions(bookingId: string): UseQueryOptions<LessonBrief> {
  return {
    ...PERSISTED_QUERY,
    queryKey: AGENDA_KEYS.brief(bookingId),
    queryFn: async ({ signal }) => (await getLessonBrief({ path: { bookingId }, signal })).data,
  };
}

export function useLessonBriefQuery(bookingId: string): UseQueryResult<LessonBrief> {
  return useScreenQuery(buildLessonBriefOptions(bookingId));
}
