import { screen } from '@testing-library/react-native';

import { buildStaffAction, buildStaffUser } from '@test/fixtures/admin';
import { buildBooking } from '@test/fixtures/bookings';
import { ADMIN } from '@test/fixtures/users';
import { BANK_ACCOUNT, buildWallet } from '@test/fixtures/wallet';
import { buildPage, listRequests, mockApi, replyWithError } from '@test/mockApi';
import { getLastNavigation, renderScreen } from '@test/renderScreen';
import { fillField, pressButton, pressControl } from '@test/userActions';

import { AdminUserScreen } from './AdminUserScreen';

const USER_PATH = '/admin/users/teacher-1';
const SUSPENDED_AT = '2027-02-25T03:00:00Z';

async function renderAccount(overrides) {
  const account = buildStaffUser(overrides);
  mockApi.onGet(`/admin/users/${account.id}`).reply(200, account);
  mockApi
    .onGet(`/admin/users/${account.id}/bookings`)
    .reply(({ params }) => [200, buildPage(params.role === 'learner' ? [] : [buildBooking()])]);
  await renderScreen(AdminUserScreen, { user: ADMIN, params: { userId: account.id } });
  await screen.findByText('Piano with Ploy');
}

it('shows the wallet balance', async () => {
  await renderAccount();

  expect(screen.getByText('฿1,150.00')).toBeOnTheScreen();
});

it('records a repayment that arrived by bank transfer', async () => {
  await renderAccount({ wallet: buildWallet({ debtSatang: 6000 }) });
  await pressButton('Record a repayment');
  await fillField('Bank reference', 'KB001');
  await fillField('Amount received in baht', '60');

  await pressButton('Confirm transfer');
  await pressButton('Record');

  expect(listRequests('post', `${USER_PATH}/debt-transfers`)[0].body).toEqual({
    bankReference: 'KB001',
    amountSatang: 6000,
  });
});

it('shows the approved name of a teacher who has changed it', async () => {
  await renderAccount({ approvedName: 'Somchai P.' });

  expect(screen.getByText('Approved as Somchai P.')).toBeOnTheScreen();
});

it('lists separately the lessons that a teacher booked as a learner', async () => {
  await renderAccount();

  await pressControl('radio', 'As a learner');

  expect(await screen.findByText('No bookings yet')).toBeOnTheScreen();
});

it('opens the log of the actions about the user', async () => {
  await renderAccount({ recentActions: [buildStaffAction()] });

  await pressButton('See all');

  expect(getLastNavigation()).toEqual({ name: 'StaffLog', params: { userId: 'teacher-1' } });
});

it('requires a reason to suspend', async () => {
  await renderAccount();
  await pressButton('Suspend account');

  await pressButton('Suspend');

  expect(screen.getByText('Tell them why')).toBeOnTheScreen();
});

it('suspends with the reason', async () => {
  mockApi.onPost(`${USER_PATH}/suspend`, { reason: 'Three no-shows' }).reply(200);
  await renderAccount();
  await pressButton('Suspend account');
  await fillField('Reason', 'Three no-shows');

  await pressButton('Suspend');

  expect(await screen.findByText('Ploy S. is suspended')).toBeOnTheScreen();
});

it('keeps the reason after a refused suspension', async () => {
  mockApi.onPost(`${USER_PATH}/suspend`).reply(replyWithError(403, 'self_decision'));
  await renderAccount();
  await pressButton('Suspend account');
  await fillField('Reason', 'Three no-shows');

  await pressButton('Suspend');

  expect(await screen.findByText(/a colleague must decide/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Three no-shows')).toBeOnTheScreen();
});

it('restores a suspended account', async () => {
  mockApi.onPost(`${USER_PATH}/restore`, { reason: 'Appeal accepted' }).reply(200);
  await renderAccount({ suspendedAt: SUSPENDED_AT });
  await pressButton('Restore account');
  await fillField('Reason', 'Appeal accepted');

  await pressButton('Restore');

  expect(await screen.findByText('Ploy S. can sign in again')).toBeOnTheScreen();
});

it('pays out the spendable balance to the last bank account', async () => {
  mockApi.onPost(`${USER_PATH}/withdrawals`).reply(201);
  const wallet = buildWallet({ spendableSatang: 4550, lastBankAccount: BANK_ACCOUNT });
  await renderAccount({ suspendedAt: SUSPENDED_AT, wallet });
  await pressButton('Pay out balance');

  await pressButton('Add to withdrawals');

  expect(listRequests('post', `${USER_PATH}/withdrawals`)[0].body).toEqual({
    ...BANK_ACCOUNT,
    amountSatang: 4550,
  });
});

it('offers a payout of money that reached a deleted account', async () => {
  const wallet = buildWallet({ spendableSatang: 60_000 });

  await renderAccount({ deletedAt: '2027-02-20T03:00:00Z', wallet });

  expect(screen.getByRole('button', { name: 'Pay out balance' })).toBeOnTheScreen();
});

it('offers no payout without a spendable balance', async () => {
  await renderAccount({ suspendedAt: SUSPENDED_AT, wallet: buildWallet({ spendableSatang: 0 }) });

  expect(screen.queryByRole('button', { name: 'Pay out balance' })).not.toBeOnTheScreen();
});

it.each([
  ['the viewer’s own account', { id: ADMIN.id }],
  ['a deleted account', { deletedAt: '2027-02-20T03:00:00Z' }],
])('offers no suspension of %s', async (_description, overrides) => {
  await renderAccount(overrides);

  expect(screen.queryByRole('button', { name: 'Suspend account' })).not.toBeOnTheScreen();
});

it('replaces the phone number with a reason', async () => {
  mockApi.onPost(`${USER_PATH}/identifiers`).reply(204);
  await renderAccount({ phone: '+66812345678' });
  await pressButton(/^Phone number/);
  await fillField('Phone number', '089-876-5432');
  await fillField(/^Reason/, 'Lost SIM');

  await pressButton('Save and sign them out');

  expect(listRequests('post', `${USER_PATH}/identifiers`)).toMatchObject([
    { body: { identifier: '+66898765432', reason: 'Lost SIM' } },
  ]);
});

it("offers no change of an admin's identifiers", async () => {
  await renderAccount({ role: 'admin' });

  expect(
    screen.queryByRole('button', { name: /e-mail address|phone number/i }),
  ).not.toBeOnTheScreen();
});
