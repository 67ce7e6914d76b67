import { screen } from '@testing-library/react-native';

import { buildStaffBooking, buildStaffUser } from '@test/fixtures/admin';
import { buildAdminPayment } from '@test/fixtures/payments';
import { ADMIN } from '@test/fixtures/users';
import { buildStaffWithdrawal } from '@test/fixtures/wallet';
import { buildPage, listRequests, mockApi, replyWithError } from '@test/mockApi';
import { advanceTime, getLastNavigation, renderScreen } from '@test/renderScreen';
import { fillField, pressButton } from '@test/userActions';

import { AdminLookupScreen } from './AdminLookupScreen';

const ENTITY_ID = '18f2a9c4d07b3e51a6c8e0f2b4d69713';

async function searchFor(text, matches) {
  mockApi
    .onGet('/admin/references')
    .reply(200, { bookings: [], payments: [], withdrawals: [], ...matches });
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

  await searchFor(ENTITY_ID, { bookings: [buildStaffBooking().summary] });

  expect(await screen.findByText('Piano with Ploy')).toBeOnTheScreen();
});

it('opens a withdrawal found by its bank reference', async () => {
  mockApi.onGet('/admin/users').reply(200, buildPage([]));
  await searchFor('KB-001', { withdrawals: [buildStaffWithdrawal({ state: 'paid' })] });

  await pressButton(/Withdrawal/);

  expect(getLastNavigation()).toEqual({
    name: 'WithdrawalReview',
    params: { withdrawalId: 'withdrawal-1' },
  });
});

it('finds a user by an id that no booking has', async () => {
  mockApi.onGet('/admin/users').reply(200, buildPage([buildStaffUser()]));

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
  mockApi.onGet('/admin/references').replyOnce(replyWithError(429, 'rate_limited'));

  await searchFor(ENTITY_ID);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('does not rewrite a bank reference that looks like a phone number', async () => {
  mockApi.onGet('/admin/users').reply(200, buildPage([]));

  await searchFor('0812345678');

  expect(listRequests('get', '/admin/references').at(-1).query).toEqual({ query: '0812345678' });
});

it.each([
  ['Account', { name: 'AdminUser', params: { userId: 'learner-1' } }],
  ['1 Mar', { name: 'AdminBooking', params: { bookingId: 'booking-1' } }],
])('opens %j from a payment that it found', async (buttonName, expectedRoute) => {
  mockApi.onGet('/admin/users').reply(200, buildPage([]));
  await searchFor('KB-001', { payments: [buildAdminPayment()] });
  await pressButton(/JW7K2M9Q/);

  await pressButton(buttonName);

  expect(getLastNavigation()).toEqual(expectedRoute);
});
