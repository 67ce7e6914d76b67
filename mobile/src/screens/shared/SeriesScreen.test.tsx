import { screen } from '@testing-library/react-native';

import { buildPaymentDue } from '@test/fixtures/payments';
import { buildSlotCalendar } from '@test/fixtures/request';
import {
  buildReschedulePreview,
  buildSeriesDetail,
  buildSeriesLesson,
} from '@test/fixtures/series';
import { buildTranslation } from '@test/fixtures/translations';
import { listRequests, mockApi, replyNever } from '@test/mockApi';
import { disconnectNetwork, getLastNavigation, renderScreen } from '@test/renderScreen';
import { fillField, pressButton, pressControl } from '@test/userActions';

import { SeriesScreen } from './SeriesScreen';

const PREVIEW = buildReschedulePreview([null, 'slot_taken', null]);

async function renderSeries(overrides) {
  mockApi.onGet('/bookings/booking-1/series').reply(200, buildSeriesDetail(overrides));
  await renderScreen(SeriesScreen, { params: { bookingId: 'booking-1' } });
  await screen.findByText('Piano with Ploy, for Mint');
}

describe('the dates', () => {
  it('show the translated note', async () => {
    const note = { noteText: 'สเกล', noteTranslation: buildTranslation('Scales') };

    await renderSeries({ lessons: [buildSeriesLesson(1, note)] });

    expect(screen.getByText('Scales')).toBeOnTheScreen();
  });

  it('open their lesson', async () => {
    await renderSeries({
      lessons: [buildSeriesLesson(2, { movedFromAt: '2027-03-08T02:00:00Z' })],
    });

    await pressButton(/Moved from 09:00/);

    expect(getLastNavigation()).toEqual({
      name: 'BookingDetail',
      params: { bookingId: 'booking-2' },
    });
  });
});

it('says what was paid and refunded', async () => {
  await renderSeries({ refundedSatang: 60_000 });

  expect(screen.getByText('฿1,800 paid')).toBeOnTheScreen();
  expect(screen.getByText('PromptPay · ฿600 refunded')).toBeOnTheScreen();
});

it('disables the changes while offline', async () => {
  await renderSeries();

  disconnectNetwork();

  expect(screen.getByRole('button', { name: 'Change the time' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Cancel lessons' })).toBeDisabled();
});

it('opens the next term', async () => {
  await renderSeries({ continuation: { startAt: '2027-03-22T03:00:00Z' } });

  await pressButton('Continue from 22 Mar');

  expect(getLastNavigation()).toEqual({
    name: 'ContinueLessons',
    params: { bookingId: 'booking-1' },
  });
});

describe('an unpaid series', () => {
  it('opens its QR', async () => {
    await renderSeries({ paymentDue: buildPaymentDue({ dueWithoutWalletSatang: 180_000 }) });

    await pressButton('Pay ฿1,800');

    expect(getLastNavigation().name).toBe('QrPayment');
  });

  it('states its deadline', async () => {
    await renderSeries({ paymentDue: buildPaymentDue() });

    expect(screen.getByText(/^Pay within .+ to keep this time$/)).toBeOnTheScreen();
  });

  it('marks a date that was taken', async () => {
    const takenStartTimes = ['2027-03-08T03:00:00Z'];

    await renderSeries({ paymentDue: buildPaymentDue({ takenStartTimes }) });

    expect(screen.getByRole('button', { name: /no longer free/ })).toHaveTextContent(/^Mar8/);
  });
});

describe('Change the time', () => {
  beforeEach(async () => {
    mockApi
      .onGet('/teachers/teacher-1/slots')
      .reply(200, buildSlotCalendar({ '2027-03-01': ['13:00'] }));
    mockApi.onGet('/bookings/booking-1/reschedule-preview').reply(200, PREVIEW);
    mockApi.onPost('/bookings/booking-1/reschedules').reply(201, {});
    await renderSeries();
    await pressButton('Change the time');
    await pressControl('radio', '13:00');
  });

  it('names the dates that move and the one that stays', async () => {
    expect(await screen.findByText('At the new time: 1 Mar, 15 Mar')).toBeOnTheScreen();
    expect(screen.getByText('Mon 8 Mar, 10:00 stays as it is (time taken)')).toBeOnTheScreen();
  });

  it('proposes the lessons that it showed as moving', async () => {
    await pressButton('Propose Mondays at 13:00');

    expect(listRequests('post', '/bookings/booking-1/reschedules')[0].body).toEqual({
      newStartAt: '2027-03-01T06:00:00Z',
      includeFollowing: true,
      expectedBookingIds: ['booking-1', 'booking-3'],
    });
  });
});

describe('a proposal for several lessons', () => {
  const booking = {
    allowedActions: ['accept_reschedule', 'decline_reschedule'],
    pendingReschedule: {
      id: 'reschedule-1',
      proposedBy: 'teacher',
      newStartAt: '2027-03-01T06:00:00Z',
      includeFollowing: true,
      lessonCount: 2,
    },
  };

  it('cannot be accepted before its dates have loaded', async () => {
    mockApi.onGet('/reschedules/reschedule-1/preview').reply(replyNever);

    await renderSeries({ lessons: [buildSeriesLesson(1, { booking })] });

    expect(screen.getByRole('button', { name: 'Accept change' })).toBeDisabled();
  });

  it('is accepted for the lessons that it showed as moving', async () => {
    mockApi.onGet('/reschedules/reschedule-1/preview').reply(200, PREVIEW);
    mockApi.onPost('/reschedules/reschedule-1/accept').reply(200, {});
    await renderSeries({ lessons: [buildSeriesLesson(1, { booking })] });

    await pressButton('Accept change');

    const [{ body }] = listRequests('post', '/reschedules/reschedule-1/accept');
    expect(body).toEqual({ expectedBookingIds: ['booking-1', 'booking-3'] });
  });
});

describe('Cancel lessons', () => {
  beforeEach(async () => {
    const lessons = [
      buildSeriesLesson(1, { booking: { cancellationRefundSatang: 30_000 } }),
      buildSeriesLesson(2),
      buildSeriesLesson(3, { isCancellable: false }),
    ];
    mockApi.onPost('/bookings/booking-1/cancel-series').reply(200, lessons[0].booking);
    await renderSeries({ lessons });
    await pressButton('Cancel lessons');
  });

  it('starts with nothing ticked', () => {
    expect(screen.getByRole('button', { name: 'Tick the lessons to cancel' })).toBeDisabled();
  });

  it('explains a refund of half', () => {
    expect(screen.getByText('฿300 refund: half, as it is within 24 hours')).toBeOnTheScreen();
  });

  it('sums the refunds of all remaining lessons', async () => {
    await pressControl('checkbox', /All remaining lessons/);

    expect(screen.getByText('฿900')).toBeOnTheScreen();
  });

  it('sends only the ticked lesson, with its refund and the reason', async () => {
    await pressControl('checkbox', /Mon 8 Mar/);
    await fillField('Reason (optional)', 'School trip');

    await pressButton('Cancel 1 lesson');

    expect(listRequests('post', '/bookings/booking-1/cancel-series')[0].body).toEqual({
      bookingIds: ['booking-2'],
      expectedRefundSatang: 60_000,
      reason: 'School trip',
    });
  });
});
