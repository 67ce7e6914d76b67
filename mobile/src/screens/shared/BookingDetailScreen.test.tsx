import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import { emitDataChange, openSocket } from '@test/FakeWebSocket';
import { buildBooking, buildIncomingRequest, buildJob, buildSeries } from '@test/fixtures/bookings';
import { buildOverdueBooking, buildPaymentDue } from '@test/fixtures/payments';
import { mockApi } from '@test/mockApi';
import { chooseMenuItem, mockBooking, renderBookingDetail } from '@test/renderBookingDetail';
import { advanceTime, disconnectNetwork, getLastNavigation } from '@test/renderScreen';
import { pressButton, pressControl } from '@test/userActions';

const UNPAID_BOOKING = buildBooking({
  status: 'accepted',
  allowedActions: ['pay'],
  dueSatang: 60_000,
  expiresAt: '2027-02-26T02:00:20Z',
  paymentDue: buildPaymentDue(),
});

describe('states', () => {
  it('disables the primary action while offline', async () => {
    await renderBookingDetail(UNPAID_BOOKING);

    disconnectNetwork();

    expect(screen.getByRole('button', { name: 'Pay ฿600' })).toBeDisabled();
  });

  it('shows the new status after a booking.status event', async () => {
    await renderBookingDetail(buildBooking());
    await openSocket();
    mockBooking(buildBooking({ status: 'travelling' }));

    await emitDataChange('bookings');

    expect(await screen.findByText('Ploy is on the way')).toBeOnTheScreen();
  });

  it('says that the time is no longer held when the payment deadline passes without an event', async () => {
    await renderBookingDetail(UNPAID_BOOKING);
    mockBooking(buildOverdueBooking());

    await advanceTime(20_000);

    expect(await screen.findByText(/Still free, not held/)).toBeOnTheScreen();
  });
});

describe('for the learner', () => {
  it('lists the past steps with their times, then the remaining steps', async () => {
    await renderBookingDetail(buildBooking());
    await pressButton(/Next: On the way/);

    const steps = screen.getAllByRole('listitem');

    expect(steps).toHaveLength(7);
    expect(steps[0]).toHaveTextContent(/Requested25 Feb, 18:02/);
    expect(steps[3]).toHaveAccessibleName('On the way: not yet');
  });

  it('shows the wallet credit and the remainder', async () => {
    await renderBookingDetail({
      ...UNPAID_BOOKING,
      paymentDue: buildPaymentDue({ walletAppliedSatang: 20_000, dueWithoutWalletSatang: 40_000 }),
    });

    expect(screen.getByText('−฿200')).toBeOnTheScreen();
    expect(screen.getByText('฿400')).toBeOnTheScreen();
  });

  it('opens one QR for the amount of a whole series', async () => {
    const paymentDue = buildPaymentDue({ lessonCount: 2, dueWithoutWalletSatang: 120_000 });
    await renderBookingDetail({ ...UNPAID_BOOKING, series: buildSeries(), paymentDue });

    await pressButton('Pay ฿1,200');

    expect(getLastNavigation()).toMatchObject({
      name: 'QrPayment',
      params: { bookingId: 'booking-1' },
    });
  });

  it('shows the amount of a whole series while it is requested', async () => {
    const amounts = { unconfirmedCount: 4, unconfirmedTotalSatang: 240_000, dueSatang: 150_000 };

    await renderBookingDetail(buildBooking({ status: 'requested', series: buildSeries(amounts) }));

    expect(screen.getByText('4 lessons × ฿600')).toBeOnTheScreen();
    expect(screen.getByText('−฿900')).toBeOnTheScreen();
    expect(screen.getByText('฿1,500')).toBeOnTheScreen();
  });

  it('asks for an answer when the teacher answers a request with another time', async () => {
    const pendingReschedule = {
      id: 'reschedule-1',
      proposedBy: 'teacher',
      newStartAt: '2027-03-01T06:00:00Z',
    };

    await renderBookingDetail(buildBooking({ status: 'requested', pendingReschedule }));

    expect(screen.getByRole('heading', { name: 'Ploy needs your answer' })).toBeOnTheScreen();
  });

  it('offers a free cancellation once the teacher is 30 minutes late', async () => {
    const startAt = '2027-02-26T01:30:20Z';
    const booking = buildBooking({ startAt, allowedActions: ['cancel'], cancellationRule: 'late' });
    await renderBookingDetail(booking);
    mockBooking({ ...booking, cancellationRule: 'teacher_absent' });

    await advanceTime(20_000);

    expect(await screen.findByText('If not, you can cancel at no cost')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeEnabled();
  });

  it('opens its series', async () => {
    await renderBookingDetail(buildBooking({ series: buildSeries() }));

    await pressButton(/2 weekly lessons/);

    expect(getLastNavigation()).toEqual({
      name: 'Series',
      params: { bookingId: 'booking-1' },
    });
  });

  it('states the refund of a cancelled lesson', async () => {
    await renderBookingDetail(buildBooking({ status: 'cancelled', refundedSatang: 25_002 }));

    expect(screen.getByText('฿250.02 is back in your wallet')).toBeOnTheScreen();
  });

  it('says that a declined request costs nothing', async () => {
    await renderBookingDetail(buildBooking({ status: 'declined', allowedActions: [] }));

    expect(screen.getByText('There is nothing to pay')).toBeOnTheScreen();
  });

  it('names the steps of a regenerated QR', async () => {
    const timeline = ['requested', 'accepted', 'expired', 'accepted'].map((status) => ({
      status,
      createdAt: '2027-02-26T02:00:00Z',
    }));

    await renderBookingDetail({ ...UNPAID_BOOKING, timeline });
    await pressButton(/Next: /);

    const steps = screen.getAllByRole('listitem');
    expect(steps[2]).toHaveTextContent(/QR expired/);
    expect(steps[3]).toHaveTextContent(/New QR/);
  });

  it('shows the review without Edit after the editing period', async () => {
    mockApi.onGet('/bookings/booking-1/review').reply(200, { stars: 4, text: 'Very patient' });

    await renderBookingDetail(
      buildBooking({ status: 'completed', allowedActions: ['book_again'] }),
    );

    expect(await screen.findByText('Very patient')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit your review' })).toBeNull();
  });

  it('shows that a reported problem is being looked into', async () => {
    await renderBookingDetail(buildBooking({ allowedActions: ['report_problem'] }));
    await chooseMenuItem('Report a problem');
    await userEvent.press(screen.getByText('The other person did not show up'));
    mockApi.onPost('/reports').reply(201, {});
    mockBooking(buildBooking({ hasOpenReport: true }));

    await pressButton('Send report');

    expect(await screen.findByText(/Our team is looking into a problem/)).toBeOnTheScreen();
  });
});

describe('for the teacher', () => {
  it('shows the distance instead of the address before confirmation', async () => {
    await renderBookingDetail(buildIncomingRequest());

    expect(screen.getByText('About 3 km away')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  });

  it('opens the address in the maps app', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderBookingDetail(buildJob());

    await pressControl('link', 'Open in Maps: Tower B, floor 12');

    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('13.7563,100.5018'));
  });

  it('shows the accepted booking after Accept', async () => {
    await renderBookingDetail(buildIncomingRequest());
    mockApi
      .onPost('/bookings/booking-1/accept')
      .reply(200, buildIncomingRequest({ status: 'accepted', allowedActions: [] }));

    await pressButton('Accept');

    expect(await screen.findByText('Waiting for Hana to pay')).toBeOnTheScreen();
  });

  it('says when the first step unlocks', async () => {
    await renderBookingDetail(
      buildJob({ allowedActions: [], nextStatusUnlocksAt: '2027-02-28T17:00:00Z' }),
    );

    expect(screen.getByText('Available from Mon 1 Mar, 00:00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'I am on my way' })).toBeDisabled();
  });
});

describe('Add to calendar', () => {
  it('passes the lesson to the event editor', async () => {
    await renderBookingDetail(buildBooking());

    await chooseMenuItem('Add to calendar');

    expect(getAdapters().calendar.openEventEditor).toHaveBeenCalledWith({
      title: 'Piano with Ploy',
      startDate: new Date('2027-03-01T03:00:00Z'),
      endDate: new Date('2027-03-01T04:00:00Z'),
      location: 'Tower B, floor 12',
    });
  });

  it('omits the address from the event of a teacher', async () => {
    await renderBookingDetail(buildJob());

    await chooseMenuItem('Add to calendar');

    expect(getAdapters().calendar.openEventEditor.mock.lastCall[0].location).toBeUndefined();
  });

  it('offers Settings when the permission is refused', async () => {
    getAdapters().calendar.requestPermission.mockResolvedValue(false);
    await renderBookingDetail(buildBooking());

    await chooseMenuItem('Add to calendar');

    expect(await screen.findByText('Open Settings')).toBeOnTheScreen();
  });
});

it.each([
  [true, 'Photos and video allowed'],
  [false, 'No photos or video'],
])('shows the teacher mediaAllowed=%s as "%s"', async (mediaAllowed, expectedText) => {
  await renderBookingDetail(buildJob({ mediaAllowed }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
