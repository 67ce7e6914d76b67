import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode, getErrorMessage } from '@/api/errors';
import {
  type Availability,
  type BookingListItem,
  getAvailability,
  previewAvailability,
  previewTimeOff,
  replaceAvailability,
  takeTimeOff,
  type TimeOffInput,
} from '@/api/generated';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { invalidateBookings } from '@/hooks/bookings/useBookings';
import { invalidateSlots } from '@/hooks/bookings/useSlots';
import { useScreenQuery } from '@/hooks/data/useScreenQuery';
import { TEACHER_KEYS } from '@/hooks/search/useTeachers';
import { showSnackbar } from '@/store/snackbar';
import type { TimeOffPeriod } from '@/utils/dateOverrides';

/** Must be idempotent: for one render it may be applied to data that already includes it. */
type AvailabilityEdit = (availability: Availability) => Availability;

export type HoursChange = { edit: AvailabilityEdit } | { timeOff: TimeOffPeriod };

type LessonDecisions = Pick<TimeOffInput, 'cancelBookingIds' | 'keepBookingIds' | 'message'>;

interface DecidedChange {
  change: HoursChange;
  decisions: LessonDecisions;
}

export interface AvailabilityEditor {
  /** Includes the edits that are still being saved. */
  availability: Availability;
  saveEdit: (edit: AvailabilityEdit, callbacks?: { onSuccess: () => void }) => void;
}

/** With these, the server refuses a change that covers any lesson. */
export const NO_DECISIONS: LessonDecisions = { keepBookingIds: [] };

const AVAILABILITY_KEY = ['availability'];
const SAVE_OPTIONS = { scope: { id: 'availability' }, meta: { hasInlineError: true } };

export function useAvailabilityQuery(): UseQueryResult<Availability> {
  return useScreenQuery({
    ...PERSISTED_QUERY,
    queryKey: AVAILABILITY_KEY,
    queryFn: async ({ signal }) => (await getAvailability({ signal })).data,
  });
}

export function hasUnreviewedLessons(error: unknown): boolean {
  return getErrorCode(error) === 'unreviewed_lessons';
}

async function applyToSavedHours(edit: AvailabilityEdit): Promise<Availability> {
  // The request replaces everything, so a cached copy would undo edits made on another phone.
  return edit((await getAvailability()).data);
}

async function fetchCoveredLessons(change: HoursChange): Promise<BookingListItem[]> {
  if ('timeOff' in change) return (await previewTimeOff({ query: change.timeOff })).data.items;
  return (await previewAvailability({ body: await applyToSavedHours(change.edit) })).data.items;
}

async function sendChange({ change, decisions }: DecidedChange): Promise<Availability> {
  if ('timeOff' in change) {
    return (await takeTimeOff({ body: { ...change.timeOff, ...decisions } })).data.availability;
  }
  const availability = await applyToSavedHours(change.edit);
  return (await replaceAvailability({ body: { ...availability, ...decisions } })).data;
}

async function cacheAvailability(
  queryClient: QueryClient,
  availability: Availability,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey: AVAILABILITY_KEY });
  queryClient.setQueryData(AVAILABILITY_KEY, availability);
  void invalidateSlots(queryClient);
  void invalidateBookings(queryClient);
  void queryClient.invalidateQueries({ queryKey: TEACHER_KEYS.all });
}

export function useCoveredLessonsQuery(change: HoursChange): UseQueryResult<BookingListItem[]> {
  return useQuery({
    queryKey: ['bookings', 'covered', useId()],
    queryFn: () => fetchCoveredLessons(change),
    gcTime: 0,
  });
}

export function useSaveHoursMutation(): UseMutationResult<Availability, Error, DecidedChange> {
  const queryClient = useQueryClient();
  return useMutation({
    ...SAVE_OPTIONS,
    mutationFn: sendChange,
    onSuccess: (availability) => cacheAvailability(queryClient, availability),
  });
}

/**
 * Shows each edit at once and saves them in order. A failure rolls back that edit alone, and one
 * that covers lessons goes to `onReview`.
 */
export function useAvailabilityEditor(
  savedAvailability: Availability,
  onReview: (change: HoursChange) => void,
): AvailabilityEditor {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [pendingEdits, setPendingEdits] = useState<AvailabilityEdit[]>([]);

  const { mutate: saveEdit } = useMutation({
    ...SAVE_OPTIONS,
    mutationFn: (edit: AvailabilityEdit) =>
      sendChange({ change: { edit }, decisions: NO_DECISIONS }),
    onMutate: (edit) => setPendingEdits((edits) => [...edits, edit]),
    onSuccess: (availability) => cacheAvailability(queryClient, availability),
    onError(error, edit): void {
      if (hasUnreviewedLessons(error)) {
        onReview({ edit });
        return;
      }
      showSnackbar(t('availability.saveFailed', { reason: getErrorMessage(error) }), {
        label: t('common.actions.retry'),
        onPress: () => saveEdit(edit),
      });
    },
    onSettled: () => setPendingEdits((edits) => edits.slice(1)),
  });

  const availability = pendingEdits.reduce((result, edit) => edit(result), savedAvailability);
  return { availability, saveEdit };
}
