import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Svg } from 'react-native-svg';

import { getAdapters } from '@/adapters/registry';
import { setOffline } from '@/store/connectivity';
import { buildBooking } from '@test/fixtures/bookings';
import { buildPayment } from '@test/fixtures/payments';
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
const EXPIRED = { state: 'expired', canRegenerate: true };
const QR_IMAGE = { name: 'jangwa-promptpay-JW7K2M9Q.png', base64: 'iVBORw0KGgo=' };

function mockPoll(overrides) {
  mockApi.onGet(POLL_ROUTE).reply(200, buildPayment(overrides));
}

async function pollPayment(overrides) {
  mockPoll(overrides);
  await advanceTime(3000);
  await advanceTime(1);
}

function renderPayment(overrides) {
  mockApi.onGet('/bookings/booking-1').reply(200, buildBooking());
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

  it('explains a transfer that was too small', async () => {
    await renderPayment({ walletCreditSatang: 10_000 });

    expect(await screen.findByText(/We received ฿100.00/)).toBeOnTheScreen();
  });

  it('disables saving when the deadline passes offline', async () => {
    await renderPayment({ remainingSeconds: 2 });
    disconnectNetwork();

    await advanceTime(2500);

    expect(screen.getByRole('button', { name: 'Save QR' })).toBeDisabled();
  });
});

describe('the image', () => {
  beforeEach(async () => {
    await renderPayment();
    // The native view that renders the PNG does not exist in Jest.
    screen.UNSAFE_getByType(Svg).instance.toDataURL = (callback) => callback(QR_IMAGE.base64);
  });

  it('is saved to photos', async () => {
    await pressButton('Save QR');

    expect(getAdapters().files.saveImage).toHaveBeenCalledWith(QR_IMAGE);
    expect(screen.getByText('QR saved. Now open your bank app.')).toBeOnTheScreen();
  });

  it('is shared', async () => {
    await pressButton('Share');

    expect(getAdapters().files.shareImage).toHaveBeenCalledWith(QR_IMAGE);
  });

  it('is not saved without permission', async () => {
    getAdapters().files.requestSavePermission.mockResolvedValue(false);

    await pressButton('Save QR');

    expect(getAdapters().files.saveImage).not.toHaveBeenCalled();
  });

  it('leads to Settings when the permission is refused', async () => {
    getAdapters().files.requestSavePermission.mockResolvedValue(false);
    Linking.openSettings.mockResolvedValue();
    await pressButton('Save QR');

    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('the outcome', () => {
  it.each([
    ['Payment received', 'View booking', { state: 'succeeded' }],
    ['Paid from your wallet', 'View booking', { state: 'succeeded', qrPayload: null }],
    ['This QR has expired', 'Regenerate QR', EXPIRED],
    ['The amount has changed', 'Regenerate QR', { state: 'failed', canRegenerate: true }],
    ['Your payment arrived late', 'Pay from wallet', { state: 'refunded', canRegenerate: true }],
    ['Nothing to pay', 'View booking', { state: 'failed' }],
    [
      'It is too late to pay',
      'Send a new request',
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
    await pollPayment(EXPIRED);

    await pollPayment({ state: 'refunded', canRegenerate: true, walletCreditSatang: 60_000 });

    expect(screen.getByText('฿600.00 was added to your wallet')).toBeOnTheScreen();
  });
});

describe('regeneration', () => {
  it('never follows from a refetch or a reconnection', async () => {
    const { queryClient } = await renderPayment();
    await pollPayment(EXPIRED);

    disconnectNetwork();
    act(() => setOffline(false));
    await act(() => queryClient.invalidateQueries());
    await advanceTime(3000);

    expect(listRequests('post', OPEN_ROUTE)).toHaveLength(1);
  });

  it('shows a new QR with a new countdown', async () => {
    await renderPayment({ remainingSeconds: 2 });
    await pollPayment(EXPIRED);
    mockApi.onPost(OPEN_ROUTE).reply(200, buildPayment({ id: 'payment-2', reference: 'JW2' }));

    await pressButton('Regenerate QR');

    expect(await screen.findByText('Ref. JW2')).toBeOnTheScreen();
    expect(screen.getByText('Expires in 15:00')).toBeOnTheScreen();
  });

  it.each([
    ['slot_taken', 'This time was just taken'],
    ['booking_expired', 'It is too late to pay'],
  ])('leads to a prefilled request after %s', async (code, expectedTitle) => {
    await renderPayment();
    await pollPayment(EXPIRED);
    mockApi.onPost(OPEN_ROUTE).reply(replyWithError(409, code));

    await pressButton('Regenerate QR');
    await pressButton('Send a new request');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(getLastNavigation()).toEqual({
      name: 'BookingRequest',
      params: { teacherId: 'teacher-1', sourceBookingId: 'booking-1' },
    });
  });
});
