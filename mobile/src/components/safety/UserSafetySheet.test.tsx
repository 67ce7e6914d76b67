import { screen } from '@testing-library/react-native';

import { buildBooking } from '@test/fixtures/bookings';
import { TEACHER } from '@test/fixtures/users';
import { buildPage, listRequests, mockApi } from '@test/mockApi';
import { getLastNavigation, renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { UserSafetySheet } from './UserSafetySheet';

const BLOCK_PATH = '/blocks/teacher-1';

function renderSheet({ isBlocked }) {
  return renderScreen(() => (
    <UserSafetySheet user={TEACHER} isBlocked={isBlocked} onClose={jest.fn()} />
  ));
}

it('does not block when the confirmation is cancelled', async () => {
  await renderSheet({ isBlocked: false });
  await pressButton('Block Ploy');

  await pressButton('Cancel');

  expect(listRequests('put', BLOCK_PATH)).toEqual([]);
});

it.each(['learner', 'teacher'])(
  'offers lessons still booked as a %s after a block',
  async (role) => {
    mockApi.onPut(BLOCK_PATH).reply(204);
    mockApi
      .onGet('/bookings')
      .reply(({ params }) => [200, buildPage(params.role === role ? [buildBooking()] : [])]);
    await renderSheet({ isBlocked: false });
    await pressButton('Block Ploy');
    await pressButton('Block');

    await pressButton(/Piano/);

    expect(getLastNavigation()).toEqual({
      name: 'BookingDetail',
      params: { bookingId: 'booking-1' },
    });
  },
);

it('omits the lesson list when none is booked', async () => {
  mockApi.onGet('/bookings').reply(200, buildPage([]));

  await renderSheet({ isBlocked: true });

  expect(screen.queryByText(/Still booked/i)).not.toBeOnTheScreen();
});

it('unblocks a blocked user', async () => {
  mockApi.onGet('/bookings').reply(200, buildPage([]));
  mockApi.onDelete(BLOCK_PATH).reply(204);
  await renderSheet({ isBlocked: true });

  await pressButton('Unblock Ploy');

  expect(await screen.findByText('Ploy is unblocked')).toBeOnTheScreen();
});

it('opens the report form', async () => {
  await renderSheet({ isBlocked: false });

  await pressButton('Report Ploy');

  expect(screen.getByText('Report this person')).toBeOnTheScreen();
});
