import { findText, openScreen, pressButton, restartApp } from '../support/pageActions';
import type { ScreenCase } from '../support/screenCases';
import {
  createCashDebt,
  fillWithdrawalForm,
  fundWallet,
  requestDeletion,
  requestWithdrawal,
} from '../support/wallet';

const MONDAY_HOURS = { weekday: 0, startMin: 600, endMin: 840 };

function openWallet(page) {
  return openScreen(page, 'Wallet');
}

async function openWalletWithDebt(page, { server, user }) {
  await server.callApi('PUT', '/me/availability', {
    user,
    body: { rules: [MONDAY_HOURS], exceptions: [] },
  });
  await createCashDebt(server, user);
  await restartApp(page);
  await openWallet(page);
}

async function openWithdrawalForm(page, { server, user }) {
  await fundWallet(server, user, 115_000);
  await restartApp(page);
  await openScreen(page, 'Withdraw');
}

export const screenCases: ScreenCase[] = [
  { name: 'learner', account: 'learner', hasQueryStates: true, open: openWallet },
  { name: 'teacher', account: 'teacher', hasVariants: true, open: openWallet },
  { name: 'empty', account: 'newLearner', open: openWallet },
  {
    name: 'pending-earnings',
    account: 'teacher',
    async open(page) {
      await openWallet(page);
      await findText(page, /^฿.+ pending$/).click();
    },
  },
  {
    name: 'statements',
    account: 'teacher',
    hasQueryStates: true,
    hasVariants: true,
    open: (page) => openScreen(page, 'Statements'),
  },
  {
    name: 'statements-empty',
    account: 'newTeacher',
    open: (page) => openScreen(page, 'Statements'),
  },
  {
    name: 'statement-month',
    account: 'teacher',
    hasQueryStates: true,
    hasVariants: true,
    open: (page) => openScreen(page, 'MonthStatement', { startDate: '2027-02-01' }),
  },
  { name: 'debt', account: 'newTeacher', open: openWalletWithDebt },
  {
    name: 'debt-payment',
    account: 'newTeacher',
    async open(page, context) {
      await openWalletWithDebt(page, context);
      await pressButton(page, 'Pay what you owe');
    },
  },
  {
    name: 'withdrawal',
    account: 'newLearner',
    async open(page, { server, user }) {
      await fundWallet(server, user, 115_000);
      await restartApp(page);
      await requestWithdrawal(server, user);
      await openWallet(page);
      await findText(page, /••7890/).click();
    },
  },
  {
    name: 'withdraw',
    account: 'newLearner',
    hasVariants: true,
    async open(page, context) {
      await openWithdrawalForm(page, context);
      await fillWithdrawalForm(page, '500');
    },
  },
  {
    name: 'withdraw-unconfirmed',
    account: 'newLearner',
    async open(page, context) {
      await openWithdrawalForm(page, context);
      await page.route('**/withdrawals', (route) => route.fulfill({ status: 504 }));
      await fillWithdrawalForm(page, '500');
      await pressButton(page, 'Request withdrawal');
      await pressButton(page, 'Withdraw');
      await findText(page, 'Retry').last().waitFor();
    },
  },
  {
    name: 'closing-payout',
    account: 'newLearner',
    async open(page, { server, user }) {
      await fundWallet(server, user, 8000);
      await restartApp(page);
      await requestDeletion(page);
      await findText(page, 'Choose a bank').waitFor();
    },
  },
  {
    name: 'withdraw-banks',
    account: 'newLearner',
    async open(page, context) {
      await openWithdrawalForm(page, context);
      await pressButton(page, 'Choose a bank');
    },
  },
  {
    name: 'withdraw-errors',
    account: 'newLearner',
    async open(page, context) {
      await openWithdrawalForm(page, context);
      await page.getByLabel('Amount in baht').fill('80');
      await pressButton(page, 'Request withdrawal');
    },
  },
  {
    name: 'withdraw-confirmation',
    account: 'newLearner',
    async open(page, context) {
      await openWithdrawalForm(page, context);
      await fillWithdrawalForm(page, '500');
      await pressButton(page, 'Request withdrawal');
    },
  },
];
