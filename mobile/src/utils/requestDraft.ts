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
import type { CalendarDate } from './dates';
import { LEARNER_COUNT_RANGE, type LearnerSelection } from './learnerSelection';
import { getWeekStart, listWeeklyStartTimes } from './series';

/** The values of the booking request form. */
export interface RequestDraft extends LearnerSelection {
  teacherId: string;
  subjectId: string;
  startAt: string | null;
  durationMin: number;
  language: Language;
  mediaAllowed: boolean;
  address: LessonAddress | null;
  message: string;
  paymentMethod: PaymentMethod;
  applyWalletCredit: boolean;
  /** 1 for a single lesson. */
  weekCount: number;
  /** The Monday of each skipped week, so that it stays skipped when `startAt` changes. */
  skippedWeeks: CalendarDate[];
}

export interface DraftPreferences {
  subject: Subject | undefined;
  startAt?: string;
  language: Language;
  address: LessonAddress | null;
}

export const DURATION_MINUTES_RANGE = { min: 60, max: 240, step: 30 };
export const WEEK_COUNT_OPTIONS = [1, 4, 8, 12];
export const MAX_REQUEST_MESSAGE_LENGTH = 500;

function selectOfferedValue<Value>(preferredValue: Value, offeredValues: Value[]): Value {
  const [firstValue = preferredValue] = offeredValues;
  return offeredValues.includes(preferredValue) ? preferredValue : firstValue;
}

function findSubjectId(teacher: TeacherDetail, subject: Subject | undefined): string | undefined {
  return teacher.subjects.find((offer) => offer.subject === subject)?.id;
}

export function buildDefaultDraft(
  teacher: TeacherDetail,
  { subject, startAt, language, address }: DraftPreferences,
): RequestDraft {
  const { languages } = teacher;
  return {
    teacherId: teacher.id,
    subjectId: findSubjectId(teacher, subject) ?? teacher.subjects[0]?.id ?? '',
    startAt: startAt ?? null,
    durationMin: DURATION_MINUTES_RANGE.min,
    includesSelf: true,
    learnerProfileIds: [],
    learnerCount: LEARNER_COUNT_RANGE.min,
    language: languages.includes(language) ? language : selectOfferedValue('en', languages),
    mediaAllowed: false,
    address,
    message: '',
    paymentMethod: selectOfferedValue('qr', teacher.paymentMethods),
    applyWalletCredit: false,
    weekCount: 1,
    skippedWeeks: [],
  };
}

function getBookingAddress(booking: BookingDetail): LessonAddress | null {
  const location = getLessonLocation(booking);
  if (!location) return null;
  return { name: booking.addressLabel ?? '', address: location.address, ...location.point };
}

/** A term that `teacher` no longer offers is copied too, so that the form can point it out. */
export function copyBookingTerms(
  booking: BookingDetail,
  teacher: TeacherDetail,
): Partial<RequestDraft> {
  return {
    subjectId: findSubjectId(teacher, booking.subject) ?? booking.subjectId,
    durationMin: booking.durationMin,
    includesSelf: booking.learnerProfiles.length === 0,
    learnerProfileIds: booking.learnerProfiles.map(({ id }) => id),
    learnerCount: booking.learnerCount,
    language: booking.language,
    mediaAllowed: booking.mediaAllowed,
    address: getBookingAddress(booking),
    paymentMethod: booking.paymentMethod,
  };
}

/** The first lesson is the chosen start, which is never skipped. */
export function isWeekSkipped(draft: RequestDraft, startAt: string): boolean {
  return startAt !== draft.startAt && draft.skippedWeeks.includes(getWeekStart(startAt));
}

export function buildQuoteInput(draft: RequestDraft): QuoteInput {
  const startTimes = draft.startAt ? listWeeklyStartTimes(draft.startAt, draft.weekCount) : [];
  return {
    teacherId: draft.teacherId,
    subjectId: draft.subjectId,
    durationMin: draft.durationMin,
    learnerCount: draft.learnerCount,
    applyWalletCredit: draft.applyWalletCredit,
    startAt: draft.startAt,
    weekCount: draft.weekCount,
    skippedStartTimes: startTimes.filter((startAt) => isWeekSkipped(draft, startAt)),
  };
}

/** Returns null while the time or the address is missing. */
export function buildBookingInput(draft: RequestDraft, quote: BookingQuote): BookingInput | null {
  const { startAt, address } = draft;
  if (!startAt || !address) return null;
  // A date that was shown as taken stays out even if it has become free since.
  const excludedLessons = quote.lessons.filter((lesson) => !lesson.isIncluded);
  return {
    ...buildQuoteInput(draft),
    startAt,
    skippedStartTimes: excludedLessons
      .map((lesson) => lesson.startAt)
      .filter((skippedStartAt) => skippedStartAt !== startAt),
    learnerProfileIds: draft.learnerProfileIds,
    language: draft.language,
    mediaAllowed: draft.mediaAllowed,
    address: address.address,
    addressLabel: address.name || null,
    lat: address.lat,
    lng: address.lng,
    message: draft.message.trim(),
    paymentMethod: draft.paymentMethod,
    expectedTotalSatang: quote.totalSatang,
    expectedDueSatang: quote.dueSatang,
  };
}

/** Returns the starts that `previousQuote` included and that are no longer free. */
export function listLostStartTimes(previousQuote: BookingQuote, quote: BookingQuote): string[] {
  const takenLessons = quote.lessons.filter((lesson) => !lesson.isFree);
  return previousQuote.lessons
    .filter((lesson) => lesson.isIncluded)
    .map((lesson) => lesson.startAt)
    .filter((startAt) => takenLessons.some((lesson) => lesson.startAt === startAt));
}
