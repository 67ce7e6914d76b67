import { payWithdrawal, searchAsStaff } from '../support/admin';
import { findText, openScreen, openTab, pressButton } from '../support/pageActions';
import type { ScreenCase } from '../support/screenCases';
import { createCashDebt } from '../support/wallet';

async function getOldestWithdrawalId({ server, user }) {
  const { items } = await server.callApi('GET', '/admin/withdrawals', { user });
  return items[0].id;
}

export const screenCases: ScreenCase[] = [
  {
    name: 'withdrawal-queue',
    account: 'admin',
    hasQueryStates: true,
    open: (page) => openScreen(page, 'WithdrawalQueue'),
  },
  {
    name: 'withdrawal-review',
    account: 'admin',
    hasQueryStates: true,
    hasVariants: true,
    async open(page, context) {
      const withdrawalId = await getOldestWithdrawalId(context);
      await openScreen(page, 'WithdrawalReview', { withdrawalId });
    },
  },
  {
    name: 'withdrawal-decision',
    account: 'admin',
    async open(page, context) {
      const withdrawalId = await getOldestWithdrawalId(context);
      await openScreen(page, 'WithdrawalReview', { withdrawalId });
      await pressButton(page, 'Take this withdrawal');
      await page.getByLabel('Copy account number').waitFor();
    },
  },
  {
    name: 'withdrawal-taken',
    account: 'admin',
    async open(page, { server }) {
      const user = await server.createUser({ name: 'Som', role: 'admin' });
      const withdrawalId = await getOldestWithdrawalId({ server, user });
      await server.callApi('POST', `/admin/withdrawals/${withdrawalId}/take`, { user, body: {} });
      await openScreen(page, 'WithdrawalReview', { withdrawalId });
    },
  },
  {
    name: 'withdrawal-held',
    account: 'admin',
    async open(page, { server, user }) {
      const { items } = await server.callApi('GET', '/admin/withdrawals', { user });
      const body = { identifier: 'new@example.com', reason: 'Lost phone' };
      await server.callApi('POST', `/admin/users/${items[0].user.id}/identifiers`, { user, body });
      await openScreen(page, 'WithdrawalReview', { withdrawalId: items[0].id });
    },
  },
  {
    name: 'debt-transfer',
    account: 'admin',
    async open(page, { server }) {
      const teacher = await server.createTeacher();
      await createCashDebt(server, teacher);
      await openScreen(page, 'AdminUser', { userId: teacher.id });
      await pressButton(page, 'Record a repayment');
    },
  },
  {
    name: 'withdrawal-paid',
    account: 'admin',
    async open(page, { server, user }) {
      const withdrawalId = await getOldestWithdrawalId({ server, user });
      await payWithdrawal(server, user, withdrawalId);
      await openScreen(page, 'WithdrawalReview', { withdrawalId });
    },
  },
  {
    name: 'withdrawal-found',
    account: 'admin',
    async open(page, { server, user }) {
      await payWithdrawal(server, user, await getOldestWithdrawalId({ server, user }));
      await searchAsStaff(page, 'KB-20270226-001');
      await findText(page, /^Withdrawal · /).waitFor();
    },
  },
  {
    name: 'payments',
    account: 'admin',
    hasQueryStates: true,
    open: (page) => openScreen(page, 'PaymentLookup'),
  },
  {
    name: 'payments-no-match',
    account: 'admin',
    async open(page) {
      await openScreen(page, 'PaymentLookup');
      await page.getByLabel('QR or bank reference').fill('KB-404');
      await findText(page, 'No payment has this reference').waitFor();
    },
  },
  {
    name: 'transfer',
    account: 'admin',
    async open(page) {
      await openScreen(page, 'PaymentLookup');
      await page.getByRole('button', { name: /Paid$/ }).first().click();
    },
  },
  {
    name: 'ledger',
    account: 'admin',
    hasQueryStates: true,
    hasVariants: true,
    open: (page) => openTab(page, 'Ledger'),
  },
];
