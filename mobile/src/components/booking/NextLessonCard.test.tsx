import { screen, userEvent } from '@testing-library/react-native';

import { buildBooking } from '@test/fixtures/bookings';
import { mockApi } from '@test/mockApi';
import { advanceTime, getLastNavigation, renderScreen } from '@test/renderScreen';

import { NextLessonCard } from './NextLessonCard';

async function renderNextLesson(booking) {
  mockApi.onGet('/me/next-lesson').reply(200, { booking });
  await renderScreen(NextLessonCard);
  await advanceTime(100);
}

it('renders nothing without a next lesson', async () => {
  await renderNextLesson(null);

  expect(screen.queryByRole('button')).toBeNull();
});

it('opens the next lesson', async () => {
  await renderNextLesson(buildBooking());

  await userEvent.press(screen.getByText('Next lesson · Mon 1 Mar, 10:00'));

  expect(getLastNavigation()).toEqual({
    name: 'BookingDetail',
    params: { bookingId: 'booking-1' },
  });
});

it('shows the status once the teacher is travelling', async () => {
  await renderNextLesson(buildBooking({ status: 'travelling' }));

  expect(screen.getByText('On the way · Mon 1 Mar, 10:00')).toBeOnTheScreen();
});
