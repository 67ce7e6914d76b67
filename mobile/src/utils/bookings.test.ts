import { buildBooking, buildIncomingRequest, buildJob } from '@test/fixtures/bookings';

import { calculateRefetchDelayMs, getBookingStage, getPrimaryAction } from './bookings';

const NOW = Date.parse('2027-02-26T02:00:00Z');

describe('getBookingStage', () => {
  it.each([
    [{ status: 'accepted', paymentMethod: 'qr' }, 'awaitingPayment'],
    [{ status: 'accepted', paymentMethod: 'cash' }, 'confirmed'],
    [{ status: 'paid' }, 'confirmed'],
    [{ status: 'expired', isPaymentOverdue: true }, 'paymentOverdue'],
    [{ status: 'expired' }, 'expired'],
  ])('maps %j to %s', (overrides, expectedStage) => {
    expect(getBookingStage(buildBooking(overrides))).toBe(expectedStage);
  });
});

describe('getPrimaryAction', () => {
  it.each([
    [['chat', 'cancel', 'pay'], 'pay'],
    [['chat', 'book_again', 'regenerate'], 'regenerate'],
    [['chat', 'book_again', 'review'], 'review'],
    [['chat', 'book_again', 'edit_review'], 'book_again'],
    [['cancel', 'chat'], 'chat'],
    [['cancel'], undefined],
  ])('chooses from %j the action %s for a learner', (allowedActions, expectedAction) => {
    expect(getPrimaryAction(buildBooking({ allowedActions }))).toBe(expectedAction);
  });

  it('chooses the next step for a teacher before it unlocks', () => {
    expect(getPrimaryAction(buildJob({ allowedActions: ['chat'] }))).toBe('advance');
  });

  it('chooses the reply for a request that can only be declined', () => {
    expect(getPrimaryAction(buildIncomingRequest({ allowedActions: ['decline'] }))).toBe('reply');
  });
});

describe('calculateRefetchDelayMs', () => {
  it.each(['expiresAt', 'nextStatusUnlocksAt', 'freeCancellationUntil', 'startAt'])(
    'returns the time until the nearest %s',
    (fieldName) => {
      const bookings = [buildBooking(), buildBooking({ [fieldName]: '2027-02-26T02:01:00Z' })];

      expect(calculateRefetchDelayMs(bookings, NOW)).toBe(60_000);
    },
  );

  it('polls every 3 seconds while a deadline is overdue', () => {
    const booking = buildBooking({ expiresAt: '2027-02-26T01:59:00Z' });

    expect(calculateRefetchDelayMs([booking], NOW)).toBe(3000);
  });

  it('returns the maximum of one hour for a lesson that has started', () => {
    const booking = buildJob({ startAt: '2027-02-26T01:00:00Z' });

    expect(calculateRefetchDelayMs([booking], NOW)).toBe(3_600_000);
  });
});
