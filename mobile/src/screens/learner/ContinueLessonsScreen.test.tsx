import { screen } from '@testing-library/react-native';

import { MINT } from '@test/fixtures/learnerProfiles';
import { buildQuote } from '@test/fixtures/request';
import { buildSeriesLesson } from '@test/fixtures/series';
import { buildPage, mockApi } from '@test/mockApi';
import { getLastNavigation, renderScreen } from '@test/renderScreen';
import { mockRequestApi, sendRequest } from '@test/requestForm';
import { pressButton } from '@test/userActions';

import { ContinueLessonsScreen } from './ContinueLessonsScreen';

const NEXT_TERM = { startAt: '2027-03-08T03:00:00Z', weekCount: 8, unavailableLessons: [] };

beforeEach(mockRequestApi);

async function renderContinuation(overrides) {
  mockApi.onGet('/me/learner-profiles').reply(200, buildPage([MINT]));
  mockApi.onGet('/bookings/booking-1').reply(200, buildSeriesLesson(1).booking);
  mockApi.onGet('/bookings/booking-1/continuation').reply(200, { ...NEXT_TERM, ...overrides });
  await renderScreen(ContinueLessonsScreen, { params: { bookingId: 'booking-1' } });
  await screen.findByText('From 8 Mar · 8 weeks');
}

it('sends the next term for the same learner without another tap', async () => {
  await renderContinuation();

  expect(await sendRequest()).toMatchObject({
    startAt: '2027-03-08T03:00:00Z',
    weekCount: 8,
    learnerProfileIds: ['profile-1'],
  });
});

it('points out a new price', async () => {
  mockApi.onPost('/bookings/quote').reply(200, buildQuote({ pricePerHourSatang: 70_000 }));

  await renderContinuation();

  expect(await screen.findByText(/changed from ฿600 to ฿700/)).toBeOnTheScreen();
});

it('points out a week that is taken', async () => {
  const unavailableLessons = [{ startAt: '2027-03-01T03:00:00Z', obstacle: 'slot_taken' }];

  await renderContinuation({ unavailableLessons });

  expect(screen.getByText('Left out: 1 Mar (time taken)')).toBeOnTheScreen();
});

it('leads to a next term that is already requested', async () => {
  const continuation = { ...NEXT_TERM, nextTermBookingId: 'booking-5' };
  mockApi.onGet('/bookings/booking-1').reply(200, buildSeriesLesson(1).booking);
  mockApi.onGet('/bookings/booking-1/continuation').reply(200, continuation);
  await renderScreen(ContinueLessonsScreen, { params: { bookingId: 'booking-1' } });

  await pressButton('View the lessons');

  expect(getLastNavigation()).toEqual({ name: 'Series', params: { bookingId: 'booking-5' } });
});
