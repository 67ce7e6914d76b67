import { screen } from '@testing-library/react-native';

import { ADMIN } from '@test/fixtures/users';
import { mockApi } from '@test/mockApi';
import { describeQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { LedgerScreen } from './LedgerScreen';

const ROUTE = '/admin/reconciliation';
const LEDGER = {
  qrReceivedSatang: 300_000,
  withdrawalsPaidSatang: 50_000,
  netReceivedSatang: 250_000,
  walletBalancesSatang: 146_000,
  walletTxnsSatang: 146_000,
  escrowSatang: 60_000,
  withdrawalsPendingSatang: 20_000,
  platformFeesSatang: 24_000,
  allocatedSatang: 250_000,
  isBalanced: true,
  checkedAt: '2027-02-26T08:57:00+07:00',
  months: [{ startDate: '2027-02-01', lessonCount: 4, salesSatang: 240_000, feeSatang: 24_000 }],
};

function renderLedger(overrides) {
  mockApi.onGet(ROUTE).reply(200, { ...LEDGER, ...overrides });
  return renderScreen(LedgerScreen, { user: ADMIN });
}

describeQueryStates({ route: ROUTE, render: renderLedger, loadedText: 'Balanced' });

it('shows every term of the equation', async () => {
  await renderLedger();

  for (const amount of ['฿3,000.00', '−฿500.00', '฿1,460.00', '฿600.00', '฿200.00', '฿240.00']) {
    expect(await screen.findByText(amount)).toBeOnTheScreen();
  }
});

it.each([
  [{ allocatedSatang: 250_001 }, /The two sides differ by ฿0.01/],
  [{ walletTxnsSatang: 140_000 }, /differ from their transactions by ฿60.00/],
])('names the difference for %j', async (overrides, expectedMessage) => {
  await renderLedger({ ...overrides, isBalanced: false });

  expect(await screen.findByText('Not balanced')).toBeOnTheScreen();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('gives the time of the server’s check', async () => {
  await renderLedger();

  expect(await screen.findByText('Checked Fri 26 Feb, 08:57')).toBeOnTheScreen();
});

it('lists the sales, lessons and fees of each month', async () => {
  await renderLedger();

  expect(await screen.findByText('฿2,400.00')).toBeOnTheScreen();
  expect(screen.getByText('4 lessons · ฿240.00 in fees')).toBeOnTheScreen();
});

it('reloads the totals on Check again', async () => {
  await renderLedger();
  mockApi.onPost(ROUTE).reply(200, { ...LEDGER, escrowSatang: 70_000 });

  await pressButton('Check again');

  expect(await screen.findByText('฿700.00')).toBeOnTheScreen();
});
