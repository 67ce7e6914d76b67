import type { ErrorResponse, PaymentDetail } from '@/api/generated';
import type { ArtworkName } from '@/constants/artwork';

/** Each way in which a payment ends, and what the payer can do next. */
export const PAYMENT_OUTCOMES = {
  paid: { artwork: 'celebration', action: 'exit' },
  paidFromWallet: { artwork: 'celebration', action: 'exit' },
  debtSettled: { artwork: 'checkMark', action: 'exit' },
  nothingDue: { artwork: 'purse', action: 'exit' },
  expired: { artwork: 'hourglass', action: 'regenerate' },
  amountChanged: { artwork: 'scroll', action: 'regenerate' },
  paidLate: { artwork: 'purse', action: 'payFromWallet' },
  slotTaken: { artwork: 'calendar', action: 'rebook' },
  bookingExpired: { artwork: 'hourglass', action: 'rebook' },
} as const satisfies Record<string, { artwork: ArtworkName; action: string }>;

export type PaymentOutcome = keyof typeof PAYMENT_OUTCOMES;

const OUTCOMES_BY_ERROR_CODE: Partial<Record<ErrorResponse['code'], PaymentOutcome>> = {
  booking_expired: 'bookingExpired',
  nothing_due: 'nothingDue',
  slot_taken: 'slotTaken',
};

/** Returns undefined unless `errorCode` is the server's refusal to open a payment. */
export function getRefusalOutcome(
  errorCode: ErrorResponse['code'] | undefined,
): PaymentOutcome | undefined {
  return errorCode && OUTCOMES_BY_ERROR_CODE[errorCode];
}

/** Returns undefined while the payment is pending. */
export function getPaymentOutcome(payment: PaymentDetail): PaymentOutcome | undefined {
  if (payment.state === 'pending') return undefined;
  if (payment.state === 'succeeded') {
    if (payment.purpose === 'debt_settlement') return 'debtSettled';
    return payment.qrPayload === null ? 'paidFromWallet' : 'paid';
  }
  if (!payment.canRegenerate) {
    const hasExpiredLesson = payment.bookings.some(({ status }) => status === 'expired');
    return hasExpiredLesson ? 'bookingExpired' : 'nothingDue';
  }
  if (payment.state === 'refunded') return 'paidLate';
  return payment.state === 'failed' ? 'amountChanged' : 'expired';
}
