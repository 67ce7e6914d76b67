import { screen } from '@testing-library/react-native';

import { buildStaffAction } from '@test/fixtures/admin';
import { ADMIN } from '@test/fixtures/users';
import { buildPage, listRequests, mockApi } from '@test/mockApi';
import { getLastNavigation, renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { StaffLogScreen } from './StaffLogScreen';

async function renderLog(actions, params) {
  mockApi.onGet('/admin/actions').reply(200, buildPage(actions));
  await renderScreen(StaffLogScreen, { user: ADMIN, params });
}

it('says when the log is empty', async () => {
  await renderLog([]);

  expect(await screen.findByText('No actions yet')).toBeOnTheScreen();
});

it('shows who did what, and why', async () => {
  await renderLog([buildStaffAction()]);

  expect(
    await screen.findByRole('button', { name: 'Account suspended · Ploy S.' }),
  ).toHaveTextContent(/Three no-shows.*By Nok/);
});

it('filters by the user of its route', async () => {
  await renderLog([], { userId: 'teacher-1' });

  expect(listRequests('get', '/admin/actions')[0].query).toEqual({ userId: 'teacher-1' });
});

it.each([
  ['resolve_report', { name: 'ReportReview', params: { reportId: 'target-1' } }],
  ['pay_out_balance', { name: 'WithdrawalReview', params: { withdrawalId: 'target-1' } }],
  ['take_over_withdrawal', { name: 'WithdrawalReview', params: { withdrawalId: 'target-1' } }],
  ['confirm_payment', { name: 'PaymentLookup', params: { payerId: 'teacher-1' } }],
  ['hide_review', { name: 'AdminUser', params: { userId: 'teacher-1' } }],
])('opens the record behind a %s action', async (kind, expectedNavigation) => {
  await renderLog([buildStaffAction({ kind, targetId: 'target-1' })]);

  await pressButton(/By Nok/);

  expect(getLastNavigation()).toEqual(expectedNavigation);
});
