import type { ErrorCode } from '@/api/errors';
import type { PaymentDetail, PaymentState } from '@/api/generated';
import type { ArtworkName } from '@/constants/artwork';

/** Each way in which a payment ends, and what the payer can do next. */
export const PAYMENT_OUTCOMES = {
  paid: { artwork: 'celebration', action: 'exit' },
  paidFromWallet: { artwork: 'celebration', action: 'exit' },
  cancelledAfterPayment: { artwork: 'calendar', action: 'exit' },
  debtSettled: { artwork: 'checkMark', action: 'exit' },
  nothingDue: { artwork: 'purse', action: 'exit' },
  expired: { artwork: 'hourglass', action: 'regenerate' },
  expiredUnpaid: { artwork: 'hourglass', action: 'regenerate' },
  amountChanged: { artwork: 'scroll', action: 'regenerate' },
  paidLate: { artwork: 'purse', action: 'payFromWallet' },
  slotTaken: { artwork: 'calendar', action: 'rebook' },
  bookingExpired: { artwork: 'hourglass', action: 'rebook' },
  unknownState: { artwork: 'scroll', action: 'exit' },
} as const satisfies Record<string, { artwork: ArtworkName; action: string }>;

export type PaymentOutcome = keyof typeof PAYMENT_OUTCOMES;

const UNSUCCESSFUL_STATES: PaymentState[] = ['expired', 'failed', 'refunded'];

const OUTCOMES_BY_ERROR_CODE: Partial<Record<ErrorCode, PaymentOutcome>> = {
  booking_expired: 'bookingExpired',
  nothing_due: 'nothingDue',
  slot_outside_hours: 'slotTaken',
  slot_taken: 'slotTaken',
};

/** Returns undefined unless `errorCode` is the server's refusal to open a payment. */
export function getRefusalOutcome(errorCode: ErrorCode | undefined): PaymentOutcome | undefined {
  return errorCode && OUTCOMES_BY_ERROR_CODE[errorCode];
}

/** Returns undefined while the payment is pending. */
export function getPaymentOutcome(payment: PaymentDetail): PaymentOutcome | undefined {
  if (payment.state === 'pending') return undefined;
  if (payment.state === 'succeeded') {
    if (payment.purpose === 'debt_settlement') return 'debtSettled';
    const isCancelled = payment.bookings.every(({ status }) => status === 'cancelled');
    if (isCancelled) return 'cancelledAfterPayment';
    return payment.qrPayload === null ? 'paidFromWallet' : 'paid';
  }
  // A newer server's state must not read as expired, which invites a second transfer.
  if (!UNSUCCESSFUL_STATES.includes(payment.state)) return 'unknownState';
  if (!payment.canRegenerate) {
    const lesson = payment.bookings.find(({ status }) => status === 'expired');
    if (!lesson) return 'nothingDue';
    return payment.takenStartTimes.includes(lesson.startAt) ? 'slotTaken' : 'bookingExpired';
  }
  if (payment.state === 'refunded') return 'paidLate';
  if (payment.state === 'failed') return 'amountChanged';
  return payment.claim?.state === 'not_found' ? 'expiredUnpaid' : 'expired';
}

/** A saved QR never expires at the bank, so money can still arrive for an expired payment. */
export function isAwaitingTransfer(payment: PaymentDetail | undefined): boolean {
  return payment?.state !== 'succeeded' && payment?.state !== 'refunded';
}
