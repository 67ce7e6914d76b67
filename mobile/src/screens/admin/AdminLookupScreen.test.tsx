import { screen } from '@testing-library/react-native';

import { buildStaffBooking, buildStaffUser } from '@test/fixtures/admin';
import { ADMIN } from '@test/fixtures/users';
import { buildPage, listRequests, mockApi, replyWithError } from '@test/mockApi';
import { advanceTime, getLastNavigation, renderScreen } from '@test/renderScreen';
import { fillField, pressButton } from '@test/userActions';

import { AdminLookupScreen } from './AdminLookupScreen';

const ENTITY_ID = '18f2a9c4d07b3e51a6c8e0f2b4d69713';

async function searchFor(text) {
  await renderScreen(AdminLookupScreen, { user: ADMIN });
  await fillField('Name, e-mail, phone or reference', text);
  await advanceTime(500);
}

it('sends no request for blank text', async () => {
  await searchFor('  ');

  expect(listRequests('get', '/admin/users')).toEqual([]);
});

it('opens a user found by name', async () => {
  mockApi.onGet('/admin/users').reply(200, buildPage([buildStaffUser()]));
  await searchFor('ploy');

  await pressButton(/Ploy S\./);

  expect(getLastNavigation()).toEqual({ name: 'AdminUser', params: { userId: 'teacher-1' } });
});

it('finds a booking by its id', async () => {
  mockApi.onGet('/admin/users').reply(200, buildPage([]));
  mockApi.onGet(`/admin/bookings/${ENTITY_ID}`).reply(200, buildStaffBooking());

  await searchFor(ENTITY_ID);

  expect(await screen.findByText('Piano with Ploy')).toBeOnTheScreen();
});

it('finds a user by an id that no booking has', async () => {
  mockApi.onGet('/admin/users').reply(200, buildPage([buildStaffUser()]));
  mockApi.onGet(`/admin/bookings/${ENTITY_ID}`).reply(replyWithError(404, 'not_found'));

  await searchFor(ENTITY_ID);

  expect(await screen.findByText('Ploy S.')).toBeOnTheScreen();
});

it('says when nothing matches', async () => {
  mockApi.onGet('/admin/users').reply(200, buildPage([]));

  await searchFor('Zed');

  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});

it('shows a failed booking search as an error, not as no match', async () => {
  mockApi.onGet('/admin/users').reply(200, buildPage([]));
  mockApi.onGet(`/admin/bookings/${ENTITY_ID}`).reply(replyWithError(500, 'internal_error'));

  await searchFor(ENTITY_ID);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
