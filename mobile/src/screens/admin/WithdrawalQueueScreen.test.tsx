import { screen } from '@testing-library/react-native';

import { ADMIN } from '@test/fixtures/users';
import { buildStaffWithdrawal } from '@test/fixtures/wallet';
import { buildPage, mockApi } from '@test/mockApi';
import { describeQueryStates } from '@test/queryStates';
import { getLastNavigation, renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { WithdrawalQueueScreen } from './WithdrawalQueueScreen';

const ROUTE = '/admin/withdrawals';

function renderQueue(withdrawals = [buildStaffWithdrawal()]) {
  mockApi.onGet(ROUTE).reply(200, buildPage(withdrawals));
  return renderScreen(WithdrawalQueueScreen, { user: ADMIN });
}

describeQueryStates({
  route: ROUTE,
  render: renderQueue,
  loadedText: '฿500.00 · Kasikornbank · Taken by Nok',
});

it('says so when no withdrawal is waiting', async () => {
  await renderQueue([]);

  expect(await screen.findByText('No withdrawals waiting')).toBeOnTheScreen();
});

it('marks an account in another name', async () => {
  await renderQueue([buildStaffWithdrawal({ accountName: 'Somchai Dee' })]);

  expect(await screen.findByText(/Names differ/)).toBeOnTheScreen();
});

it('names a debt first', async () => {
  await renderQueue([buildStaffWithdrawal({ userDebtSatang: 54_000 })]);

  expect(await screen.findByText(/^Owes ฿540.00/)).toBeOnTheScreen();
});

it('opens the review of a withdrawal', async () => {
  await renderQueue();

  await pressButton(/Ploy S./);

  expect(getLastNavigation()).toEqual({
    name: 'WithdrawalReview',
    params: { withdrawalId: 'withdrawal-1' },
  });
});
