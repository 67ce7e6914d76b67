import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { setOffline } from '@/store/connectivity';
import { buildBooking } from '@test/fixtures/bookings';
import { buildPayment, buildPaymentDue } from '@test/fixtures/payments';
import { listRequests, mockApi, replyNever, replyWithError } from '@test/mockApi';
import {
  advanceTime,
  disconnectNetwork,
  getLastNavigation,
  renderScreen,
} from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { QrPaymentScreen } from './QrPaymentScreen';

const OPEN_ROUTE = '/bookings/booking-1/payments';
const POLL_ROUTE = '/payments/payment-1';
const EXPIRED_PAYMENT = { state: 'expired', canRegenerate: true };

function mockPoll(overrides) {
  mockApi.onGet(POLL_ROUTE).reply(200, buildPayment(overrides));
}

async function pollPayment(overrides) {
  mockPoll(overrides);
  await advanceTime(3000);
  await advanceTime(1);
}

function renderPayment(overrides, booking = buildBooking()) {
  mockApi.onGet('/bookings/booking-1').reply(200, booking);
  mockApi.onPost(OPEN_ROUTE).replyOnce(200, buildPayment(overrides));
  mockPoll(overrides);
  return renderScreen(QrPaymentScreen, { params: { bookingId: 'booking-1' } });
}

describe('opening', () => {
  it('shows a skeleton until the payment is created', async () => {
    mockApi.onPost(OPEN_ROUTE).replyOnce(replyNever);
    await renderPayment();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('opens the payment on Retry after a server error', async () => {
    mockApi.onPost(OPEN_ROUTE).replyOnce(replyWithError(500, 'internal_error'));
    await renderPayment();

    await pressButton('Retry');

    expect(await screen.findByLabelText('PromptPay QR code')).toBeOnTheScreen();
  });

  it('opens the payment when the connection returns', async () => {
    mockApi.onPost(OPEN_ROUTE).networkErrorOnce();
    await renderPayment();
    disconnectNetwork();
    expect(screen.getByText('No connection')).toBeOnTheScreen();

    await act(async () => setOffline(false));

    expect(await screen.findByLabelText('PromptPay QR code')).toBeOnTheScreen();
  });

  it('shows the lesson and the amount', async () => {
    await renderPayment();

    expect(await screen.findByText('Piano with Ploy · Mon 1 Mar, 10:00')).toBeOnTheScreen();
    expect(screen.getByText('฿600.00')).toBeOnTheScreen();
  });

  it('counts the lessons of a series', async () => {
    await renderPayment({ bookings: [buildBooking(), buildBooking({ id: 'booking-2' })] });

    expect(await screen.findByText(/2 weekly lessons from Mon 1 Mar, 10:00/)).toBeOnTheScreen();
  });
});

describe('while pending', () => {
  it('counts down from remainingSeconds, whatever the phone’s clock says', async () => {
    await renderPayment({ remainingSeconds: 600 });

    await advanceTime(28_500);

    expect(screen.getByText('Expires in 9:32')).toBeOnTheScreen();
  });

  it('polls every 3 seconds', async () => {
    await renderPayment();

    await advanceTime(9500);

    expect(listRequests('get', POLL_ROUTE)).toHaveLength(3);
  });

  it('polls at once on return from the bank app', async () => {
    await renderPayment();

    act(() => focusManager.setFocused(false));
    act(() => focusManager.setFocused(true));
    await advanceTime(1);

    expect(listRequests('get', POLL_ROUTE)).toHaveLength(1);
  });

  it('asks for the rest after a part has arrived', async () => {
    await renderPayment();

    await pollPayment({ receivedSatang: 50_000, amountSatang: 10_000 });

    expect(screen.getByText('We received ฿500.00. This QR is for the rest.')).toBeOnTheScreen();
    expect(screen.getByText('฿100.00')).toBeOnTheScreen();
  });

  it.each([
    [true, /We confirm in a few seconds/],
    [false, /tap “I have paid”/],
  ])(
    'describes the confirmation when isConfirmationAutomatic is %s',
    async (isConfirmationAutomatic, expectedText) => {
      await renderPayment({ isConfirmationAutomatic });

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('spends wallet credit on the open QR', async () => {
    const paymentDue = buildPaymentDue({
      walletAvailableSatang: 20_000,
      dueWithWalletSatang: 40_000,
    });
    await renderPayment({}, buildBooking({ paymentDue }));
    mockApi.onPost(OPEN_ROUTE).reply(200, buildPayment({ amountSatang: 40_000 }));

    await pressButton('Use ฿200 from your wallet');
    await pressButton('Pay ฿200');

    expect(await screen.findByText('฿400.00')).toBeOnTheScreen();
  });

  it('disables saving when the deadline passes offline', async () => {
    await renderPayment({ remainingSeconds: 2 });
    disconnectNetwork();

    await advanceTime(2500);

    expect(screen.getByRole('button', { name: 'Save QR' })).toBeDisabled();
  });
});

describe('the outcome', () => {
  it.each([
    ['Payment received', 'View booking', { state: 'succeeded' }],
    ['Paid from your wallet', 'View booking', { state: 'succeeded', qrPayload: null }],
    ['This QR has expired', 'Regenerate QR', EXPIRED_PAYMENT],
    ['The amount has changed', 'Regenerate QR', { state: 'failed', canRegenerate: true }],
    ['Your payment arrived late', 'Pay from wallet', { state: 'refunded', canRegenerate: true }],
    [
      'This booking was cancelled',
      'View booking',
      { state: 'succeeded', bookings: [buildBooking({ status: 'cancelled' })] },
    ],
    [
      'This time is no longer free',
      'Choose another time',
      {
        state: 'expired',
        bookings: [buildBooking({ status: 'expired' })],
        takenStartTimes: ['2027-03-01T03:00:00Z'],
      },
    ],
    ['Nothing to pay', 'View booking', { state: 'failed' }],
    [
      'It is too late to pay',
      'Choose another time',
      { state: 'expired', bookings: [buildBooking({ status: 'expired' })] },
    ],
  ])('%j offers %j', async (expectedTitle, expectedAction, overrides) => {
    await renderPayment();

    await pollPayment(overrides);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: expectedAction })).toBeOnTheScreen();
  });

  it('stops the polling after success', async () => {
    await renderPayment();
    await pollPayment({ state: 'succeeded' });

    await advanceTime(9000);

    expect(listRequests('get', POLL_ROUTE)).toHaveLength(1);
  });

  it('reports money that arrives after expiry', async () => {
    await renderPayment();
    await pollPayment(EXPIRED_PAYMENT);

    await pollPayment({ state: 'refunded', canRegenerate: true, walletCreditSatang: 60_000 });

    expect(screen.getByText('฿600.00 was added to your wallet')).toBeOnTheScreen();
  });
});

describe('a series that lost its first date', () => {
  const SERIES = {
    takenStartTimes: ['2027-03-01T03:00:00Z'],
    bookings: [buildBooking({ id: 'booking-2' })],
  };

  it('names the date above the QR', async () => {
    await renderPayment(SERIES);

    expect(await screen.findByText('No longer free, so left out: Mon 1 Mar')).toBeOnTheScreen();
  });

  it('leads to a paid lesson', async () => {
    await renderPayment({ ...SERIES, state: 'succeeded' });

    await pressButton('View booking');

    expect(getLastNavigation()).toMatchObject({
      name: 'BookingDetail',
      params: { bookingId: 'booking-2' },
    });
  });
});

describe('regeneration', () => {
  it('never follows from a refetch or a reconnection', async () => {
    const { queryClient } = await renderPayment();
    await pollPayment(EXPIRED_PAYMENT);

    disconnectNetwork();
    act(() => setOffline(false));
    await act(() => queryClient.invalidateQueries());
    await advanceTime(3000);

    expect(listRequests('post', OPEN_ROUTE)).toHaveLength(1);
  });

  it('shows a new QR with a new countdown', async () => {
    await renderPayment({ remainingSeconds: 2 });
    await pollPayment(EXPIRED_PAYMENT);
    mockApi.onPost(OPEN_ROUTE).reply(200, buildPayment({ id: 'payment-2', reference: 'JW2' }));

    await pressButton('Regenerate QR');

    expect(await screen.findByText('Ref. JW2')).toBeOnTheScreen();
    expect(screen.getByText('Expires in 15:00')).toBeOnTheScreen();
  });

  it.each([
    ['slot_taken', 'This time is no longer free'],
    ['booking_expired', 'It is too late to pay'],
  ])('leads to a prefilled request after %s', async (code, expectedTitle) => {
    await renderPayment();
    await pollPayment(EXPIRED_PAYMENT);
    mockApi.onPost(OPEN_ROUTE).reply(replyWithError(409, code));

    await pressButton('Regenerate QR');
    await pressButton('Choose another time');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(getLastNavigation()).toEqual({
      name: 'BookingRequest',
      params: { teacherId: 'teacher-1', sourceBookingId: 'booking-1' },
    });
  });
});
