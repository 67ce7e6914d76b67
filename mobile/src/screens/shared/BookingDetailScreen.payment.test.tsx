import { screen } from '@testing-library/react-native';

import { buildBooking } from '@test/fixtures/bookings';
import { buildOverdueBooking, buildPaymentDue, buildReceipt } from '@test/fixtures/payments';
import { mockApi } from '@test/mockApi';
import { renderBookingDetail } from '@test/renderBookingDetail';
import { getLastNavigation } from '@test/renderScreen';
import { pressButton, setSwitch } from '@test/userActions';

const SLOT_TAKEN_FIELDS = { lessonCount: 0, takenStartTimes: ['2027-03-01T03:00:00Z'] };

it('says that an overdue booking can still be paid, and until when', async () => {
  await renderBookingDetail(buildOverdueBooking());

  expect(screen.getByRole('heading', { name: 'Ploy said yes' })).toBeOnTheScreen();
  expect(screen.getByText('Still free, not held. Pay today by 18:40.')).toBeOnTheScreen();
});

it('pays with wallet credit that the request left off', async () => {
  await renderBookingDetail(
    buildOverdueBooking({ walletAvailableSatang: 20_000, dueWithWalletSatang: 40_000 }),
  );

  setSwitch('Use wallet', true);
  await pressButton('Pay ฿400');

  expect(getLastNavigation()).toEqual({
    name: 'QrPayment',
    params: { bookingId: 'booking-1', applyWalletCredit: true },
  });
});

it('offers another time when the time was taken', async () => {
  await renderBookingDetail(
    buildOverdueBooking(SLOT_TAKEN_FIELDS, { allowedActions: ['book_again'] }),
  );

  expect(screen.getByRole('heading', { name: 'This time is no longer free' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose another time' })).toBeOnTheScreen();
});

it('shows the payment as the next step of an overdue booking', async () => {
  await renderBookingDetail(buildOverdueBooking({}, { remainingStatuses: ['paid'] }));

  expect(screen.getByText('Next: payment')).toBeOnTheScreen();
});

it('shows no next step when the time was taken', async () => {
  await renderBookingDetail(
    buildOverdueBooking(SLOT_TAKEN_FIELDS, { remainingStatuses: ['paid'] }),
  );

  expect(screen.getByText('Expired')).toBeOnTheScreen();
  expect(screen.queryByText('Next: payment')).toBeNull();
});

it('says where a transfer went that came too late', async () => {
  await renderBookingDetail(buildBooking({ status: 'expired', transferCreditSatang: 60_000 }));

  expect(screen.getByText('฿600 that you transferred went to your wallet')).toBeOnTheScreen();
});

it('offers to pay the rest of a series from its cancelled lesson', async () => {
  const paymentDue = buildPaymentDue({ bookingId: 'booking-2' });

  await renderBookingDetail(
    buildBooking({ status: 'cancelled', allowedActions: ['pay'], paymentDue }),
  );

  expect(
    screen.getByText('The other weekly lessons cost ฿600 and are not paid yet'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay ฿600' })).toBeOnTheScreen();
});

it('names the deadline of the series on its cancelled lesson', async () => {
  const paymentDue = buildPaymentDue({ bookingId: 'booking-2' });

  await renderBookingDetail(buildBooking({ status: 'cancelled', paymentDue }));

  expect(screen.getByText(/^Pay within .+ to keep the other lessons$/)).toBeOnTheScreen();
});

it('leads to the payment that staff are checking, not to a new QR', async () => {
  await renderBookingDetail(buildOverdueBooking({ claimedPaymentId: 'payment-1' }));

  await pressButton('View payment');

  expect(getLastNavigation()).toEqual({ name: 'Payment', params: { paymentId: 'payment-1' } });
});

it('leads to the receipt of a paid lesson', async () => {
  const payments = { receipts: [buildReceipt()], unconfirmedPayment: null };
  mockApi.onGet('/bookings/booking-1/payments').reply(200, payments);
  await renderBookingDetail(buildBooking());

  await pressButton(/฿1,000 paid on 26 Feb/);

  expect(getLastNavigation()).toEqual({ name: 'Receipt', params: { receiptId: 'receipt-1' } });
});
