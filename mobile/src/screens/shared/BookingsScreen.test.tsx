import { screen, userEvent } from '@testing-library/react-native';

import { buildBooking, buildIncomingRequest } from '@test/fixtures/bookings';
import { LEARNER, TEACHER } from '@test/fixtures/users';
import { buildPage, listRequests, mockApi } from '@test/mockApi';
import {
  advanceTime,
  disconnectNetwork,
  getLastNavigation,
  renderScreen,
} from '@test/renderScreen';
import { pressButton, pressControl } from '@test/userActions';

import { BookingsScreen } from './BookingsScreen';

const FINISHED_LESSON = buildBooking({
  status: 'completed',
  allowedActions: ['review', 'book_again'],
});

async function renderBookings(bookings, user = LEARNER) {
  mockApi.onGet('/bookings').reply(200, buildPage(bookings));
  await renderScreen(BookingsScreen, { user });
  await advanceTime(100);
}

it.each([
  ['Find a teacher', 'Search', LEARNER],
  ['Check my hours', 'Availability', TEACHER],
])('leads from the empty state through "%s" to %s', async (label, expectedScreen, user) => {
  await renderBookings([], user);

  await pressButton(label);

  expect(getLastNavigation()).toEqual({ name: 'Tabs', params: { screen: expectedScreen } });
});

it('groups lessons by their Bangkok day', async () => {
  await renderBookings([
    buildBooking({ id: 'booking-1', startAt: '2027-02-28T17:30:00Z' }),
    buildBooking({ id: 'booking-2', startAt: '2027-03-01T16:00:00Z' }),
  ]);

  expect(screen.getAllByText(/February|March/)).toEqual([screen.getByText('Monday 1 March')]);
});

it('names the year of a lesson from another year', async () => {
  await renderBookings([{ ...FINISHED_LESSON, startAt: '2026-12-28T03:00:00Z' }]);

  expect(screen.getByText('Monday 28 December 2026')).toBeOnTheScreen();
});

it('counts down the time left to pay', async () => {
  await renderBookings([
    buildBooking({
      status: 'accepted',
      allowedActions: ['pay'],
      expiresAt: '2027-02-26T02:15:30Z',
    }),
  ]);

  await advanceTime(61_000);

  expect(screen.getByText('Pay within 14 min')).toBeOnTheScreen();
});

it('shows a teacher the learner and the time left to reply', async () => {
  await renderBookings([buildIncomingRequest()], TEACHER);

  expect(screen.getByRole('button', { name: /Piano with Hana/ })).toHaveTextContent(
    /Reply within 6 h/,
  );
});

it('requests the selected tab for the current mode', async () => {
  await renderBookings([], TEACHER);

  await pressControl('tab', 'Past');

  expect(await screen.findByText('No finished lessons yet')).toBeOnTheScreen();
  expect(listRequests('get', '/bookings').at(-1).query).toEqual({ role: 'teacher', tab: 'past' });
});

it('opens a booking while offline', async () => {
  await renderBookings([buildBooking()]);
  disconnectNetwork();

  await userEvent.press(screen.getByText('Piano with Ploy'));

  expect(getLastNavigation()).toEqual({
    name: 'BookingDetail',
    params: { bookingId: 'booking-1' },
  });
});

it('opens a prefilled request from a finished lesson', async () => {
  await renderBookings([FINISHED_LESSON]);

  await pressButton('Book again');

  expect(getLastNavigation()).toEqual({
    name: 'BookingRequest',
    params: { teacherId: 'teacher-1', sourceBookingId: 'booking-1' },
  });
});

it('opens the review form from a finished lesson', async () => {
  await renderBookings([FINISHED_LESSON]);

  await pressButton('Rate lesson');

  expect(await screen.findByRole('button', { name: 'Send review' })).toBeOnTheScreen();
});
