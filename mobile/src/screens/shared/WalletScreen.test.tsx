import { screen } from '@testing-library/react-native';

import { emitDataChange, openSocket } from '@test/FakeWebSocket';
import { buildTransaction, buildWallet, buildWithdrawal } from '@test/fixtures/wallet';
import { buildPage, mockApi } from '@test/mockApi';
import { describeQueryStates } from '@test/queryStates';
import {
  advanceTime,
  disconnectNetwork,
  getLastNavigation,
  renderScreen,
} from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { WalletScreen } from './WalletScreen';

const DEBT = { balanceSatang: -6000, spendableSatang: 0, debtSatang: 6000 };
const PENDING_EARNING = {
  bookingId: 'booking-7',
  amountSatang: 54_000,
  availableAt: '2027-02-27T04:00:00Z',
};

function renderWallet({ wallet, transactions = [], paymentMethods = ['qr', 'cash'] } = {}) {
  mockApi.onGet('/config').reply(200, { paymentMethods });
  mockApi.onGet('/wallet').reply(200, buildWallet(wallet));
  mockApi.onGet('/wallet/transactions').reply(200, buildPage(transactions));
  return renderScreen(WalletScreen);
}

describeQueryStates({ route: '/wallet', render: renderWallet, loadedText: '฿1,150.00' });

it('says so when there are no transactions', async () => {
  await renderWallet();

  expect(await screen.findByText('No transactions yet')).toBeOnTheScreen();
});

it('disables Withdraw while offline', async () => {
  await renderWallet();

  disconnectNetwork();

  expect(await screen.findByRole('button', { name: 'Withdraw' })).toBeDisabled();
});

it('shows the withdrawals in review', async () => {
  await renderWallet({ wallet: { withdrawalsInReviewSatang: 50_000 } });

  expect(await screen.findByText('฿500.00 withdrawal in review')).toBeOnTheScreen();
});

it('updates the balance when the wallet changes', async () => {
  await renderWallet();
  await openSocket();
  mockApi.onGet('/wallet').reply(200, buildWallet({ balanceSatang: 175_000 }));

  await emitDataChange('wallet');

  expect(await screen.findByText('฿1,750.00')).toBeOnTheScreen();
});

it('groups transactions by their month in Bangkok', async () => {
  await renderWallet({ transactions: [buildTransaction({ createdAt: '2027-01-31T17:30:00Z' })] });

  expect(await screen.findByRole('heading', { name: 'February 2027' })).toBeOnTheScreen();
});

it('says what a transaction was for', async () => {
  await renderWallet({ transactions: [buildTransaction()] });

  expect(await screen.findByText('Piano with Ploy · 20 Feb')).toBeOnTheScreen();
  expect(screen.getByText('For the lesson on 1 Mar')).toBeOnTheScreen();
  expect(screen.getByText('+฿600.00')).toBeOnTheScreen();
});

it('opens the booking of a transaction', async () => {
  await renderWallet({ transactions: [buildTransaction()] });

  await pressButton(/Refund/);

  expect(getLastNavigation()).toEqual({
    name: 'BookingDetail',
    params: { bookingId: 'booking-1' },
  });
});

it('shows why a withdrawal was rejected', async () => {
  const withdrawal = buildWithdrawal({ state: 'rejected', rejectReason: 'The account is closed' });
  await renderWallet({
    transactions: [buildTransaction({ reason: 'withdrawal_return', booking: null, withdrawal })],
  });

  await pressButton(/Kasikornbank ••7890/);

  expect(screen.getByText('From our team: The account is closed')).toBeOnTheScreen();
});

it.each([
  ['2027-02-28T04:00:00Z', 'All available by Sun 28 Feb, 11:00'],
  [null, 'An earning is on hold while we review a report'],
])(
  'summarises pending earnings when the last has availableAt=%s',
  async (availableAt, expectedText) => {
    const pendingEarnings = [
      PENDING_EARNING,
      { ...PENDING_EARNING, bookingId: 'booking-8', availableAt },
    ];
    await renderWallet({ wallet: { pendingSatang: 108_000, pendingEarnings } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('opens the booking of a pending earning', async () => {
  await renderWallet({ wallet: { pendingSatang: 54_000, pendingEarnings: [PENDING_EARNING] } });

  await pressButton(/฿540.00 pending/);
  await pressButton(/Available Sat 27 Feb, 11:00/);

  expect(getLastNavigation().params).toEqual({ bookingId: 'booking-7' });
});

it('offers to settle a debt by QR', async () => {
  await renderWallet({ wallet: DEBT });

  await pressButton('Pay what you owe');

  expect(getLastNavigation().name).toBe('DebtPayment');
});

it('offers no QR when the server takes only cash', async () => {
  await renderWallet({ wallet: DEBT, paymentMethods: ['cash'] });

  expect(await screen.findByText('−฿60.00')).toBeOnTheScreen();
  expect(screen.queryByText('Pay what you owe')).not.toBeOnTheScreen();
});

it('warns when the debt blocks cash bookings', async () => {
  await renderWallet({ wallet: { ...DEBT, isCashBlocked: true } });

  expect(await screen.findByText(/You owe more than ฿2,000/)).toBeOnTheScreen();
});

it('tells a learner in debt that a refund was reversed', async () => {
  await renderWallet({ wallet: DEBT });

  expect(await screen.findByText(/A refund was reversed/)).toBeOnTheScreen();
});

it.each([
  ['Cash lesson fee', '−฿60.00', 'lesson_earning', 54_000, 60_000],
  ['Lesson earning', '+฿140.00', 'lesson_earning', 54_000, 40_000],
  ['Cash lesson fee returned', '+฿60.00', 'earning_reversal', -54_000, -60_000],
])(
  'shows one row, %j %s, for a cash lesson',
  async (title, amount, reason, amountSatang, cashSatang) => {
    await renderWallet({
      transactions: [
        buildTransaction({ id: 'cash', type: 'payout', amountSatang: -cashSatang }),
        buildTransaction({ type: 'earning', reason, amountSatang, cashSatang }),
      ],
    });

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByText(/^[+−]฿/)).toHaveTextContent(amount);
  },
);

it('offers Withdraw when a hold ends while the screen is open', async () => {
  const withdrawalsHeldUntil = new Date(Date.now() + 60_000).toISOString();
  await renderWallet({ wallet: { withdrawalsHeldUntil } });
  await screen.findByText(/Withdrawals are paused/);
  mockApi.onGet('/wallet').reply(200, buildWallet());

  await advanceTime(60_000);

  expect(await screen.findByRole('button', { name: 'Withdraw' })).toBeOnTheScreen();
});

it('replaces Withdraw with the end of a hold', async () => {
  await renderWallet({ wallet: { withdrawalsHeldUntil: '2027-03-01T02:00:00Z' } });

  expect(await screen.findByText(/Withdrawals are paused until Mon.1.Mar/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Withdraw' })).not.toBeOnTheScreen();
});
