import { useState } from 'react';

import type { BookingDetail, Continuation, Subject, TeacherDetail } from '@/api/generated';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useSavedAddressesQuery } from '@/hooks/learners/useSavedAddresses';
import { buildDefaultDraft, copyBookingTerms, type RequestDraft } from '@/utils/requestDraft';
import { findWeeklySlot, omitSlot } from '@/utils/slots';

import { useSlotsQuery } from './useSlots';

export interface DraftSources {
  teacher: TeacherDetail;
  subject?: Subject;
  startAt?: string;
  /** The lesson that is being booked again. */
  sourceBooking?: BookingDetail;
  /** The term that follows the series of `sourceBooking`. */
  continuation?: Continuation;
}

interface DraftState {
  draft: RequestDraft;
  updateDraft: (changes: Partial<RequestDraft>) => void;
  hasUnsavedChanges: boolean;
}

// A learner who has only compared prices and free times has nothing to discard.
const BROWSING_FIELDS = ['subjectId', 'startAt', 'durationMin'];

/** The learner's edits over the defaults. Only the default address can arrive later. */
export function useRequestDraft(sources: DraftSources): DraftState {
  // Stored once, so that a refetch cannot replace a value that the learner has seen.
  const [{ teacher, subject, startAt, sourceBooking, continuation }] = useState(sources);
  const { language } = useCurrentUser();
  const address = useSavedAddressesQuery().data?.[0] ?? null;
  const [edits, setEdits] = useState<Partial<RequestDraft>>({});
  const draft = {
    ...buildDefaultDraft(teacher, { subject, startAt, language, address }),
    ...(sourceBooking && copyBookingTerms(sourceBooking, teacher)),
    ...(continuation && { startAt: continuation.startAt, weekCount: continuation.weekCount }),
    ...edits,
  };

  function updateDraft(changes: Partial<RequestDraft>): void {
    setEdits((currentEdits) => ({ ...currentEdits, ...changes }));
  }

  const { data: days, isFetchedAfterMount } = useSlotsQuery(draft);
  const needsStart = !draft.startAt && edits.startAt === undefined;
  // Set during the render, so that no frame shows the free times without the suggested one.
  if (sourceBooking && needsStart && days && isFetchedAfterMount) {
    // The time of a cancelled or declined lesson is free again, but did not suit.
    const suitableDays =
      sourceBooking.status === 'expired' ? days : omitSlot(days, sourceBooking.startAt);
    updateDraft({ startAt: findWeeklySlot(suitableDays, sourceBooking.startAt) ?? null });
  }

  const hasUnsavedChanges = Object.keys(edits).some((field) => !BROWSING_FIELDS.includes(field));
  return { draft, updateDraft, hasUnsavedChanges };
}
