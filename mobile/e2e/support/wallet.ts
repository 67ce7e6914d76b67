import path from 'node:path';

import { createAcceptedBooking, createPaidBooking, finishLesson } from './bookings';
import { openScreen, pressButton } from './pageActions';

const SLIP_PATH = path.resolve(__dirname, '../../../server/dev/assets/documents/transfer-slip.jpg');

/** Credits the wallet with the refund of a paid lesson that its teacher cancels. */
export async function fundWallet(server, learner, amountSatang) {
  const teacher = await server.createTeacher({ prices: { piano: amountSatang } });
  const booking = await createPaidBooking(server, { learner, teacher });
  await server.callApi('POST', `/bookings/${booking.id}/cancel`, {
    user: teacher,
    body: { expectedRefundSatang: amountSatang },
  });
}

/** Leaves the teacher owing the fee of a cash lesson, by default ฿60. */
export async function createCashDebt(server, teacher) {
  const learner = await server.createUser();
  const booking = await createAcceptedBooking(server, { learner, teacher, paymentMethod: 'cash' });
  await finishLesson(server, booking, teacher);
}

export function requestWithdrawal(server, user) {
  const body = {
    bankCode: '004',
    accountName: 'Hana Sato',
    accountNumber: '1234567890',
    amountSatang: 50_000,
  };
  return server.callApi('POST', '/withdrawals', { user, body });
}

export function findQr(page) {
  return page.getByRole('img', { name: 'PromptPay QR code' });
}

/** Opens "I have paid" and uploads a slip. */
export async function addSlip(page) {
  await pressButton(page, 'I have paid');
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Add the slip (optional)');
  await (await chooserPromise).setFiles(SLIP_PATH);
  await page.getByText('Uploaded').waitFor();
}

export async function fillWithdrawalForm(page, amount) {
  await page.getByLabel('Amount in baht').fill(amount);
  await fillBankAccount(page);
}

export async function requestDeletion(page) {
  await openScreen(page, 'Privacy');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await pressButton(page, 'Delete for good');
}

export async function fillBankAccount(page) {
  await pressButton(page, 'Choose a bank');
  await page.getByRole('radio', { name: 'Kasikornbank' }).click();
  await page.getByLabel('Account number').fill('123-4-56789-0');
  await page.getByLabel('Account name').fill('Hana Sato');
}
