import type {
  BookingAction,
  BookingDetail,
  BookingListItem,
  BookingStatus,
  GeoPoint,
  UserSummary,
} from '@/api/generated';

import { getTimestamp, MINUTE_MS, SECOND_MS } from './dates';
import { calculateDeadlineDelayMs } from './deadlines';

/** What a status means to the parties: `accepted` and `expired` each have two meanings. */
export type BookingStage =
  Exclude<BookingStatus, 'accepted' | 'paid'> | 'awaitingPayment' | 'confirmed' | 'paymentOverdue';

type PrimaryAction = 'reply' | 'advance' | (typeof RANKED_ACTIONS)[number];

export const FAILED_STATUSES: BookingStatus[] = ['declined', 'cancelled', 'expired'];

export const MAX_CLOSING_REASON_LENGTH = 500;

/** Most urgent first. */
const RANKED_ACTIONS = ['pay', 'regenerate', 'review', 'book_again', 'chat'] as const;

// No event reports that a stranger has taken the time of an overdue booking.
const OVERDUE_POLL_INTERVAL_MS = 30 * SECOND_MS;

// This long after the start, the learner of a teacher who has not arrived can cancel at no cost.
const ARRIVAL_TIMEOUT_MS = 30 * MINUTE_MS;

export function getBookingStage(booking: BookingListItem): BookingStage {
  switch (booking.status) {
    case 'accepted':
      return booking.paymentMethod === 'qr' ? 'awaitingPayment' : 'confirmed';
    case 'paid':
      return 'confirmed';
    case 'expired':
      return booking.isPaymentOverdue ? 'paymentOverdue' : 'expired';
    default:
      return booking.status;
  }
}

/** Whether the lesson can no longer be confirmed, because its time is not free. */
export function isLessonTimeTaken(booking: BookingDetail): boolean {
  const takenStartTimes = booking.paymentDue?.takenStartTimes ?? [];
  return (
    booking.isSlotLost || (booking.isPaymentOverdue && takenStartTimes.includes(booking.startAt))
  );
}

/** Whether the learner is looking at a request that the teacher answered with another time. */
export function hasCounterProposal(booking: BookingListItem): boolean {
  const { viewerRole, status, pendingReschedule } = booking;
  return (
    viewerRole === 'learner' &&
    status === 'requested' &&
    pendingReschedule?.proposedBy === 'teacher'
  );
}

export function getOtherParty(booking: BookingListItem): UserSummary {
  return booking.viewerRole === 'learner' ? booking.teacher : booking.learner;
}

export function isActionAllowed(booking: BookingListItem, action: BookingAction): boolean {
  return booking.allowedActions.includes(action);
}

export function getPrimaryAction(booking: BookingListItem): PrimaryAction | undefined {
  if (isActionAllowed(booking, 'decline')) return 'reply';
  // Before the step is allowed, its button says when it unlocks.
  if (booking.viewerRole === 'teacher' && booking.nextStatus) return 'advance';
  return RANKED_ACTIONS.find((action) => isActionAllowed(booking, action));
}

/** Also true for a lesson that was cancelled afterwards. */
export function hasTeachingStarted(booking: BookingDetail): boolean {
  return [booking, ...booking.timeline].some(
    ({ status }) => status === 'teaching' || status === 'completed',
  );
}

/** A learner's cancellation counts as the teacher's when the teacher did not arrive. */
export function wasTeacherAbsent({ cancelledBy, timeline }: BookingDetail): boolean {
  return cancelledBy === 'teacher' && timeline.at(-1)?.actorRole === 'learner';
}

/** Returns null while the server withholds the address from the teacher. */
export function getLessonLocation({
  address,
  lat,
  lng,
}: BookingDetail): { address: string; point: GeoPoint } | null {
  if (address === null || lat === null || lng === null) return null;
  return { address, point: { lat, lng } };
}

/** Returns the time left to reply, pay or regenerate, or 0 when there is no such deadline. */
export function getRemainingTimeMs(booking: BookingListItem, now: number): number {
  return booking.expiresAt ? getTimestamp(booking.expiresAt) - now : 0;
}

function listDeadlines(booking: BookingListItem | BookingDetail, now: number): number[] {
  const startMs = getTimestamp(booking.startAt);
  const deadlines = [
    booking.expiresAt,
    booking.nextStatusUnlocksAt,
    booking.isPaymentOverdue ? now + OVERDUE_POLL_INTERVAL_MS : null,
    'freeCancellationUntil' in booking ? booking.freeCancellationUntil : null,
    ...[startMs, startMs + ARRIVAL_TIMEOUT_MS].filter((timestamp) => timestamp > now),
  ];
  return deadlines.filter((deadline) => deadline !== null).map(getTimestamp);
}

/** Returns the delay until time alone changes the status, actions or refund of a booking. */
export function calculateRefetchDelayMs(bookings: BookingListItem[], now: number): number {
  const deadlines = bookings.flatMap((booking) => listDeadlines(booking, now));
  return calculateDeadlineDelayMs(deadlines, now);
}

export function isInProgress(
  status: BookingStatus,
): status is 'travelling' | 'arrived' | 'teaching' {
  return status === 'travelling' || status === 'arrived' || status === 'teaching';
}

/** Returns the booking's series while it awaits its answer or its payment. */
export function getUnconfirmedSeries(booking: BookingDetail): BookingDetail['series'] {
  return booking.expiresAt === null ? null : booking.series;
}
