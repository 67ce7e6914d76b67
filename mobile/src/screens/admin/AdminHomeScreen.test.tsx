import { screen } from '@testing-library/react-native';

import { ADMIN } from '@test/fixtures/users';
import { mockApi } from '@test/mockApi';
import { advanceTime, getLastNavigation, renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { AdminHomeScreen } from './AdminHomeScreen';

function mockQueueSizes(overrides) {
  mockApi.onGet('/admin/queues').reply(200, {
    applicationCount: 3,
    withdrawalCount: 100,
    oldestWithdrawalAt: '2027-02-25T21:00:00Z',
    reportCount: 0,
    paymentClaimCount: 2,
    ...overrides,
  });
}

beforeEach(() => mockQueueSizes());

it.each([
  ['Teacher applications', 'ApplicationQueue'],
  ['Withdrawals', 'WithdrawalQueue'],
  ['Reports', 'ReportQueue'],
  ['Payments', 'PaymentLookup'],
  ['Action log', 'StaffLog'],
])('has a button %s that opens %s', async (buttonName, expectedRouteName) => {
  await renderScreen(AdminHomeScreen, { user: ADMIN });

  await pressButton(buttonName);

  expect(getLastNavigation().name).toBe(expectedRouteName);
});

it.each([
  ['Teacher applications', '3'],
  ['Withdrawals', '99+'],
  ['Reports', 'Nothing waiting'],
])('shows the size of the %s queue as "%s"', async (name, expectedText) => {
  await renderScreen(AdminHomeScreen, { user: ADMIN });

  expect(await screen.findByRole('button', { name })).toHaveTextContent(expectedText, {
    exact: false,
  });
});

it('says how long the oldest item has waited', async () => {
  await renderScreen(AdminHomeScreen, { user: ADMIN });

  expect(await screen.findByRole('button', { name: 'Withdrawals' })).toHaveTextContent(
    /Waiting 5 h/,
  );
});

it('updates the counts while it stays open', async () => {
  await renderScreen(AdminHomeScreen, { user: ADMIN });
  mockQueueSizes({ reportCount: 7 });

  await advanceTime(30_000);

  expect(await screen.findByText('7')).toBeOnTheScreen();
});
