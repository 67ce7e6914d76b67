import { screen } from '@testing-library/react-native';

import { BookingRequestScreen } from '@/screens/learner/BookingRequestScreen';
import { listWeeklyStartTimes } from '@/utils/series';

import { buildBooking } from './fixtures/bookings';
import { buildQuote, buildSavedAddress, buildSlotCalendar } from './fixtures/request';
import { buildTeacher } from './fixtures/teachers';
import { buildPage, listRequests, mockApi } from './mockApi';
import { advanceTime, renderScreen } from './renderScreen';
import { pressButton } from './userActions';

export function mockRequestApi() {
  mockApi.onGet('/teachers/teacher-1').reply(200, buildTeacher());
  mockApi.onGet('/teachers/teacher-1/slots').reply(200, buildSlotCalendar());
  mockApi.onGet('/me/addresses').reply(200, buildPage([buildSavedAddress()]));
  mockApi.onPost('/bookings/quote').reply(200, buildQuote());
  mockApi.onPost('/bookings').reply(201, buildBooking({ id: 'booking-2', status: 'requested' }));
}

/** Quotes the requested weeks. `obstacles` holds the obstacle of each week, if any. */
export function mockSeriesQuotes(obstacles = []) {
  mockApi.onPost('/bookings/quote').reply(({ data }) => {
    const { startAt: firstStartAt, weekCount, skippedStartTimes } = JSON.parse(data);
    const startTimes = weekCount > 1 ? listWeeklyStartTimes(firstStartAt, weekCount) : [];
    const lessons = startTimes.map((startAt, index) => ({
      startAt,
      obstacle: obstacles[index] ?? null,
      isFree: !obstacles[index],
      isIncluded: !obstacles[index] && !skippedStartTimes.includes(startAt),
    }));
    return [200, buildQuote({ lessons })];
  });
}

export async function renderRequestForm(params) {
  await renderScreen(BookingRequestScreen, { params: { teacherId: 'teacher-1', ...params } });
  await screen.findByRole('button', { name: 'Choose a date' });
  await advanceTime(0);
}

/** Returns the body that was sent, if any. */
export async function sendRequest() {
  await pressButton('Send request');
  return listRequests('post', '/bookings').at(-1)?.body;
}
