import { screen } from '@testing-library/react-native';

import { emitDataChange, openSocket } from '@test/FakeWebSocket';
import { buildBooking, buildJob, buildSeries } from '@test/fixtures/bookings';
import { buildSeriesDetail } from '@test/fixtures/series';
import { listRequests, mockApi, replyWithError } from '@test/mockApi';
import { chooseMenuItem, mockBooking, renderBookingDetail } from '@test/renderBookingDetail';
import { disconnectNetwork, getLastNavigation } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

const CANCEL_PATH = '/bookings/booking-1/cancel';
const CANCELLED_BOOKING = buildBooking({ status: 'cancelled', allowedActions: [] });

async function openCancellation(booking) {
  await renderBookingDetail(booking);
  await chooseMenuItem('Cancel this lesson');
}

it('shows the exact refund and its rule before sending anything', async () => {
  await openCancellation(
    buildBooking({ cancellationRule: 'late', cancellationRefundSatang: 25_002 }),
  );

  expect(screen.getByText('฿250.02')).toBeOnTheScreen();
  expect(screen.getByText(/you get back half/)).toBeOnTheScreen();
  expect(mockApi.history.post).toEqual([]);
});

it('disables the cancellation while offline', async () => {
  await openCancellation(buildBooking());

  disconnectNetwork();

  expect(screen.getByRole('button', { name: 'Cancel lesson' })).toBeDisabled();
});

it('says that there is no refund when nothing was paid', async () => {
  await openCancellation(buildBooking({ paymentMethod: 'cash', cancellationRefundSatang: 0 }));

  expect(screen.getByText(/no charge and no refund/)).toBeOnTheScreen();
});

it('tells a teacher who receives the refund', async () => {
  await openCancellation(buildJob());

  expect(screen.getByText('Refund to Hana')).toBeOnTheScreen();
});

it("keeps the time of a teacher's cancellation blocked by default", async () => {
  mockApi.onPost(CANCEL_PATH).reply(200, CANCELLED_BOOKING);
  await openCancellation(buildJob());

  await pressButton('Cancel lesson');

  expect(listRequests('post', CANCEL_PATH)[0].body.blockTime).toBe(true);
});

it('cancels with the refund that it showed', async () => {
  mockApi
    .onPost(CANCEL_PATH, { expectedRefundSatang: 60_000, reason: '' })
    .reply(200, CANCELLED_BOOKING);
  await openCancellation(buildBooking());

  await pressButton('Cancel lesson');

  expect(await screen.findByText('Lesson cancelled')).toBeOnTheScreen();
});

it('offers the wallet after a refund', async () => {
  mockApi.onPost(CANCEL_PATH).reply(200, CANCELLED_BOOKING);
  await openCancellation(buildBooking());
  await pressButton('Cancel lesson');

  await pressButton('Open wallet');

  expect(getLastNavigation().name).toBe('Wallet');
});

it('shows the new refund for confirmation after refund_changed', async () => {
  await openCancellation(buildBooking());
  mockApi.onPost(CANCEL_PATH).reply(replyWithError(409, 'refund_changed'));
  mockBooking(buildBooking({ cancellationRule: 'late', cancellationRefundSatang: 30_000 }));

  await pressButton('Cancel lesson');

  expect(await screen.findByText('฿300')).toBeOnTheScreen();
  expect(mockApi.history.post).toHaveLength(1);
});

it('ticks only the open lesson when several are to be cancelled', async () => {
  mockApi.onGet('/bookings/booking-1/series').reply(200, buildSeriesDetail());
  await renderBookingDetail(
    buildBooking({ allowedActions: ['cancel_series'], series: buildSeries() }),
  );

  await chooseMenuItem('Cancel several lessons');

  expect(await screen.findByRole('checkbox', { checked: true })).toHaveTextContent(/Mon 1 Mar/);
});

it('opens from the button below the price', async () => {
  await renderBookingDetail(buildBooking());

  await pressButton('Cancel booking');

  expect(screen.getByText('Cancel this lesson?')).toBeOnTheScreen();
});

it('closes when the other party cancels first', async () => {
  await openCancellation(buildBooking());
  await openSocket();
  mockBooking(CANCELLED_BOOKING);

  await emitDataChange('bookings');
  await screen.findByText('Lesson cancelled');

  expect(screen.queryByText('Cancel this lesson?')).not.toBeOnTheScreen();
});
