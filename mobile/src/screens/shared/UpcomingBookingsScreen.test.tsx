import { screen } from '@testing-library/react-native';

import { buildBooking, buildJob } from '@test/fixtures/bookings';
import { buildPage, mockApi, replyWithError } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { UpcomingBookingsScreen } from './UpcomingBookingsScreen';

function mockBookings(repliesByRole) {
  mockApi.onGet('/bookings').reply(({ params }) => repliesByRole[params.role]());
}

function replyWithBookings(bookings) {
  return () => [200, buildPage(bookings)];
}

it('lists the lessons of both roles, earliest first', async () => {
  const bookedLesson = buildBooking({
    id: 'b1',
    subject: 'piano',
    startAt: '2027-03-02T03:00:00Z',
  });
  const taughtLesson = buildJob({ id: 'b2', subject: 'guitar', startAt: '2027-03-01T03:00:00Z' });
  mockBookings({
    learner: replyWithBookings([bookedLesson]),
    teacher: replyWithBookings([taughtLesson]),
  });

  await renderScreen(UpcomingBookingsScreen);

  const [firstRow, secondRow] = await screen.findAllByText(/Piano|Guitar/);
  expect(firstRow).toHaveTextContent(/Guitar/);
  expect(secondRow).toHaveTextContent(/Piano/);
});

it('says so when neither role has a lesson', async () => {
  mockBookings({ learner: replyWithBookings([]), teacher: replyWithBookings([]) });

  await renderScreen(UpcomingBookingsScreen);

  expect(await screen.findByText('No lessons coming up')).toBeOnTheScreen();
});

it('reports a failure of either list', async () => {
  mockBookings({ learner: replyWithError(403, 'forbidden'), teacher: replyWithBookings([]) });

  await renderScreen(UpcomingBookingsScreen);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
