import type {
  BookingDetail,
  BookingInput,
  BookingQuote,
  Language,
  PaymentMethod,
  QuoteInput,
  Subject,
  TeacherDetail,
} from '@/api/generated';

import type { LessonAddress } from './addresses';
import { getLessonLocation } from './bookings';

/** The values of the booking request form. */
export interface RequestDraft {
  teacherId: string;
  subjectId: string;
  startAt: string | null;
  durationMin: number;
  learnerCount: number;
  language: Language;
  mediaAllowed: boolean;
  address: LessonAddress | null;
  paymentMethod: PaymentMethod;
  applyWalletCredit: boolean;
  /** 1 for a single lesson. */
  weekCount: number;
  skippedStartTimes: string[];
}

export interface DraftPreferences {
  subject: Subject | undefined;
  startAt?: string;
  language: Language;
  address: LessonAddress | null;
}

export const DURATION_RANGE_MIN = { min: 60, max: 240, step: 30 };
export const LEARNER_COUNT_RANGE = { min: 1, max: 10 };
export const WEEK_COUNT_RANGE = { min: 2, max: 12 };
export const DEFAULT_WEEK_COUNT = 4;

export function buildDefaultDraft(
  teacher: TeacherDetail,
  { subject, startAt, language, address }: DraftPreferences,
): RequestDraft {
  const preferredOffer = teacher.subjects.find((offer) => offer.subject === subject);
  return {
    teacherId: teacher.id,
    subjectId: preferredOffer?.id ?? '',
    startAt: startAt ?? null,
    durationMin: DURATION_RANGE_MIN.min,
    learnerCount: LEARNER_COUNT_RANGE.min,
    language: teacher.languages.includes(language) ? language : 'en',
    mediaAllowed: false,
    address,
    paymentMethod: 'qr',
    applyWalletCredit: false,
    weekCount: 1,
    skippedStartTimes: [],
  };
}

function getBookingAddress(booking: BookingDetail): LessonAddress | null {
  const location = getLessonLocation(booking);
  if (!location) return null;
  return { name: booking.addressLabel ?? '', address: location.address, ...location.point };
}

export function copyBookingTerms(booking: BookingDetail): Partial<RequestDraft> {
  return {
    subjectId: booking.subjectId,
    durationMin: booking.durationMin,
    learnerCount: booking.learnerCount,
    language: booking.language,
    mediaAllowed: booking.mediaAllowed,
    address: getBookingAddress(booking),
    paymentMethod: booking.paymentMethod,
  };
}

function selectOfferedValue<Value>(preferredValue: Value, offeredValues: Value[]): Value {
  const [firstValue = preferredValue] = offeredValues;
  return offeredValues.includes(preferredValue) ? preferredValue : firstValue;
}

/** Replaces each choice that `teacher` does not offer with the first that they do. */
export function restrictToOffer(draft: RequestDraft, teacher: TeacherDetail): RequestDraft {
  const subjectIds = teacher.subjects.map((offer) => offer.id);
  return {
    ...draft,
    subjectId: selectOfferedValue(draft.subjectId, subjectIds),
    language: selectOfferedValue(draft.language, teacher.languages),
    paymentMethod: selectOfferedValue(draft.paymentMethod, teacher.paymentMethods),
  };
}

export function buildQuoteInput(draft: RequestDraft): QuoteInput {
  return {
    teacherId: draft.teacherId,
    subjectId: draft.subjectId,
    durationMin: draft.durationMin,
    learnerCount: draft.learnerCount,
    applyWalletCredit: draft.applyWalletCredit,
    // The price of a single lesson does not depend on its time.
    startAt: draft.weekCount > 1 ? draft.startAt : null,
    weekCount: draft.weekCount,
    skippedStartTimes: draft.skippedStartTimes,
  };
}

/** Returns null while the time or the address is missing. */
export function buildBookingInput(draft: RequestDraft, quote: BookingQuote): BookingInput | null {
  const { startAt, address } = draft;
  if (!startAt || !address) return null;
  // A date that was shown as taken stays out even if it has become free since.
  const excludedLessons = quote.lessons.filter((lesson) => !lesson.isIncluded);
  return {
    ...draft,
    startAt,
    address: address.address,
    addressLabel: address.name || null,
    lat: address.lat,
    lng: address.lng,
    skippedStartTimes: excludedLessons
      .map((lesson) => lesson.startAt)
      .filter((skippedStartAt) => skippedStartAt !== startAt),
    expectedTotalSatang: quote.totalSatang,
  };
}
