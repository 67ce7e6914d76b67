import { screen } from '@testing-library/react-native';

import { BookingRequestScreen } from '@/screens/learner/BookingRequestScreen';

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
