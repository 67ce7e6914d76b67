import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import { parse } from 'promptparse';

import { createAcceptedBooking, createPaidBooking } from './support/bookings';
import { test } from './support/fixtures';
import { findText, openScreen, openTab, pressButton } from './support/pageActions';
import { addSlip, findQr } from './support/wallet';

/** Opens the QR of an accepted ฿600 lesson from My bookings. */
async function openQr(server, openApp) {
  const learner = await server.createUser();
  const teacher = await server.createTeacher();
  const booking = await createAcceptedBooking(server, { learner, teacher });
  const page = await openApp(learner);
  await openTab(page, 'Bookings');
  await page.getByRole('button', { name: /Piano with Ploy/ }).click();
  const responsePromise = page.waitForResponse(
    (response) => response.url().endsWith('/payments') && response.request().method() === 'POST',
  );
  await pressButton(page, 'Pay ฿600');
  const payment = await (await responsePromise).json();
  await expect(findQr(page)).toBeVisible();

  async function getBookingStatus() {
    return (await server.callApi('GET', `/bookings/${booking.id}`, { user: learner })).status;
  }

  return { page, learner, teacher, payment, getBookingStatus };
}

test('the QR holds the amount and the reference', async ({ server, openApp }) => {
  const { page, payment } = await openQr(server, openApp);

  const isChecksumRequired = true;
  const qr = parse(payment.qrPayload, isChecksumRequired);
  expect(qr.getTagValue('54')).toBe('600.00');
  await expect(findText(page, `Ref. ${qr.getTagValue('30', '02')}`)).toBeVisible();
});

test('acceptance check 5: a QR payment succeeds', async ({ server, openApp }) => {
  const { page, learner, getBookingStatus } = await openQr(server, openApp);

  await server.payLatestQr(learner);

  await expect(page.getByRole('heading', { name: 'Payment received' })).toBeVisible({
    timeout: 10_000,
  });
  expect(await getBookingStatus()).toBe('paid');
  await pressButton(page, 'View booking');
  await expect(page.getByRole('heading', { name: 'Piano lesson' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pay ฿600' })).toBeHidden();
});

test('acceptance check 6: a QR payment expires', async ({ server, openApp, setTime }) => {
  const { page, payment } = await openQr(server, openApp);

  await setTime(payment.expiresAt);

  await expect(page.getByRole('heading', { name: 'This QR has expired' })).toBeVisible();
  await pressButton(page, 'Regenerate QR');
  await expect(findText(page, /Expires in (15:00|14:\d\d)/)).toBeVisible();
  await expect(findText(page, payment.reference)).toBeHidden();
});

test('the QR is saved as a PNG', async ({ server, openApp }) => {
  const { page } = await openQr(server, openApp);
  const downloadPromise = page.waitForEvent('download');

  await pressButton(page, 'Save QR');

  const image = await readFile(await (await downloadPromise).path());
  expect(image.toString('latin1', 1, 4)).toBe('PNG');
});

test('a learner pays from Home two hours late, and staff confirm the slip', async ({
  server,
  openApp,
}) => {
  const learner = await server.createUser();
  await createAcceptedBooking(server, { learner, teacher: await server.createTeacher() });
  await server.setTime('2027-02-26T11:00:00+07:00');
  const page = await openApp(learner);
  await pressButton(page, 'Pay ฿600');
  await addSlip(page);
  await pressButton(page, 'Check my payment');
  await expect(page.getByRole('heading', { name: 'We are checking your payment' })).toBeVisible();

  const staffPage = await openApp(await server.createAdmin());
  await staffPage.getByRole('button', { name: /Payments to check/ }).click();
  await staffPage.getByRole('button', { name: /Hana/ }).click();
  await staffPage.getByLabel('Bank reference', { exact: true }).fill('KB-20270226-001');
  await staffPage.getByLabel('Amount received in baht').fill('600');
  await pressButton(staffPage, 'Confirm');
  await pressButton(staffPage, 'Record');

  await expect(page.getByRole('heading', { name: 'Payment received' })).toBeVisible();
});

test('the wallet leads to a receipt that can be printed', async ({ server, openApp }) => {
  const learner = await server.createUser();
  await createPaidBooking(server, { learner, teacher: await server.createTeacher(), weekCount: 4 });
  const page = await openApp(learner);
  await openScreen(page, 'Wallet');
  await page.getByRole('button', { name: /4 weekly lessons/ }).click();

  const popupPromise = page.waitForEvent('popup');
  await pressButton(page, 'Share PDF');

  const documentPage = await popupPromise;
  await expect(documentPage.getByRole('row', { name: 'Total paid ฿2,400.00' })).toBeVisible();
});
