import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { payWithdrawal } from './support/admin';
import { test } from './support/fixtures';
import { findText, openScreen, openTab, pressButton } from './support/pageActions';
import {
  createCashDebt,
  fillBankAccount,
  fillWithdrawalForm,
  fundWallet,
  requestDeletion,
  requestWithdrawal,
} from './support/wallet';

async function openWithdrawalForm(server, openApp, balanceSatang) {
  const learner = await server.createUser();
  await fundWallet(server, learner, balanceSatang);
  const page = await openApp(learner);
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Wallet/ }).click();
  await pressButton(page, 'Withdraw');
  return page;
}

test('acceptance check 12: a withdrawal of ฿80 is refused as below the minimum', async ({
  server,
  openApp,
}) => {
  const page = await openWithdrawalForm(server, openApp, 8000);

  await fillWithdrawalForm(page, '80');
  await pressButton(page, 'Request withdrawal');

  await expect(findText(page, 'The minimum withdrawal is ฿100')).toBeVisible();
});

test('a withdrawal that staff reject returns to the wallet', async ({ server, openApp }) => {
  const page = await openWithdrawalForm(server, openApp, 115_000);
  await fillWithdrawalForm(page, '1,000');
  await pressButton(page, 'Request withdrawal');
  await pressButton(page, 'Withdraw');
  await expect(findText(page, '฿1,000.00 withdrawal in review')).toBeVisible();
  await expect(findText(page, /^฿150\.00$/)).toBeVisible();

  const staffPage = await openApp(await server.createAdmin());
  await openScreen(staffPage, 'WithdrawalQueue');
  await staffPage.getByRole('button', { name: /Hana/ }).click();
  await pressButton(staffPage, 'Take this withdrawal');
  await staffPage.getByLabel('Reason (needed to reject)').fill('The account is closed');
  await pressButton(staffPage, 'Reject');
  await pressButton(staffPage.getByRole('dialog'), 'Reject');

  await expect(findText(staffPage, 'No withdrawals waiting')).toBeVisible();
  // The first is the balance; a receipt below has the same amount.
  await expect(findText(page, /^฿[\d,]+\.00$/).first()).toHaveText('฿1,150.00');
  await page.getByRole('button', { name: /^Withdrawal returned \+/ }).click();
  await expect(page.getByRole('dialog').getByText('The account is closed')).toBeVisible();
});

test('a teacher shares a month as a spreadsheet and a PDF', async ({ server, openApp }) => {
  const teacher = await server.createTeacher();
  await createCashDebt(server, teacher);
  const page = await openApp(teacher);
  await openScreen(page, 'Earnings');
  await page.getByRole('button', { name: /^Statements/ }).click();
  await page.getByRole('button', { name: /^March 2027/ }).click();
  await expect(findText(page, /฿600 in cash/)).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Spreadsheet'),
  ]);
  const [document] = await Promise.all([page.waitForEvent('popup'), pressButton(page, 'PDF')]);

  expect(await readFile(await download.path(), 'utf8')).toContain('0.00,600.00,-60.00,540.00,0.00');
  await expect(document.getByRole('row', { name: 'Earned ฿540.00' })).toBeVisible();
});

test('a takeover removes the account number from the first admin’s screen', async ({
  server,
  openApp,
}) => {
  const learner = await server.createUser();
  await fundWallet(server, learner, 60_000);
  const { id: withdrawalId } = await requestWithdrawal(server, learner);
  const page = await openApp(await server.createAdmin());
  await openScreen(page, 'WithdrawalReview', { withdrawalId });
  await pressButton(page, 'Take this withdrawal');
  await expect(findText(page, '123-4-56789-0')).toBeVisible();

  const colleaguePage = await openApp(await server.createUser({ name: 'Som', role: 'admin' }));
  await openScreen(colleaguePage, 'WithdrawalReview', { withdrawalId });
  await pressButton(colleaguePage, 'Take over');
  await pressButton(colleaguePage.getByRole('dialog'), 'Take over');

  await expect(findText(colleaguePage, '123-4-56789-0')).toBeVisible();
  await expect(findText(page, /^Taken by Som/)).toBeVisible();
  await expect(findText(page, '123-4-56789-0')).toBeHidden();
});

test('an account with ฿80 is deleted after its closing payout', async ({ server, openApp }) => {
  const learner = await server.createUser();
  await fundWallet(server, learner, 8000);
  const page = await openApp(learner);
  await requestDeletion(page);
  await fillBankAccount(page);
  await pressButton(page, 'Pay out ฿80.00');
  await expect(findText(page, /^฿80.00 is in review/)).toBeVisible();

  const user = await server.createAdmin();
  const { items } = await server.callApi('GET', '/admin/withdrawals', { user });
  await payWithdrawal(server, user, items[0].id);
  await requestDeletion(page);

  await expect(findText(page, 'Your account has been deleted')).toBeVisible();
});
