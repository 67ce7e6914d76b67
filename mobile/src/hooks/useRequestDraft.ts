import { useState } from 'react';

import type { BookingDetail, Subject, TeacherDetail } from '@/api/generated';
import {
  buildDefaultDraft,
  copyBookingTerms,
  type RequestDraft,
  restrictToOffer,
} from '@/utils/requestDraft';
import { findWeeklySlot } from '@/utils/slots';

import { useCurrentUser } from './useCurrentUser';
import { useSavedAddressesQuery } from './useSavedAddresses';
import { useSlotsQuery } from './useSlots';

export interface DraftSources {
  teacher: TeacherDetail;
  subject?: Subject;
  startAt?: string;
  /** The lesson that is being booked again. */
  sourceBooking?: BookingDetail;
}

interface DraftState {
  draft: RequestDraft;
  updateDraft: (changes: Partial<RequestDraft>) => void;
  hasUnsavedChanges: boolean;
}

// A learner who has only compared prices and free times has nothing to discard.
const BROWSING_FIELDS = ['subjectId', 'startAt', 'durationMin', 'skippedStartTimes'];

/** The learner's edits over the defaults, which may arrive after the first render. */
export function useRequestDraft({
  teacher,
  subject,
  startAt,
  sourceBooking,
}: DraftSources): DraftState {
  const { language } = useCurrentUser();
  const address = useSavedAddressesQuery().data?.[0] ?? null;
  const [edits, setEdits] = useState<Partial<RequestDraft>>({});
  const defaults = buildDefaultDraft(teacher, { subject, startAt, language, address });
  const sourceTerms = sourceBooking && copyBookingTerms(sourceBooking);
  const draft = restrictToOffer({ ...defaults, ...sourceTerms, ...edits }, teacher);

  function updateDraft(changes: Partial<RequestDraft>): void {
    setEdits((currentEdits) => ({ ...currentEdits, ...changes }));
  }

  // Stored once, so that a refreshed calendar cannot move the lesson to another week unnoticed.
  const { data: days, isFetchedAfterMount } = useSlotsQuery(draft);
  if (sourceBooking && days && isFetchedAfterMount && edits.startAt === undefined) {
    updateDraft({ startAt: findWeeklySlot(days, sourceBooking.startAt) ?? null });
  }

  const hasUnsavedChanges = Object.keys(edits).some((field) => !BROWSING_FIELDS.includes(field));
  return { draft, updateDraft, hasUnsavedChanges };
}
