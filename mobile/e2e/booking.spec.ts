import { expect } from '@playwright/test';

import { chooseBookingMenuItem, createPaidBooking } from './support/bookings';
import { test } from './support/fixtures';
import { findText, openTab, pressButton } from './support/pageActions';
import { openRequestForm, saveAddress } from './support/requestForm';

/** Hana has paid ฿600 for piano with Ploy on Monday at 10:00, three days ahead. */
async function arrangePaidLesson(server) {
  const learner = await server.createUser();
  const teacher = await server.createTeacher({ language: 'en' });
  await createPaidBooking(server, { learner, teacher });
  return { learner, teacher };
}

async function openListedBooking(page, name) {
  await openTab(page, 'Bookings');
  await page.getByRole('button', { name }).filter({ hasText: 'PromptPay' }).click();
}

async function openSeriesLesson(page, date) {
  await page.getByRole('button', { name: '4 weekly lessons' }).click();
  await page.getByRole('button', { name: `${date} 10:00` }).click();
}

async function proposeTime(page, date, time) {
  await chooseBookingMenuItem(page, 'Propose a new time');
  await page.getByRole('radio', { name: date }).click();
  await page.getByRole('radio', { name: time }).click();
  await page.getByRole('button', { name: /^Propose Mon/ }).click();
}

test('acceptance check 7: a cancellation three days ahead refunds ฿600 to the wallet', async ({
  server,
  openApp,
}) => {
  const { learner } = await arrangePaidLesson(server);
  const page = await openApp(learner);
  await openListedBooking(page, 'Piano with Ploy');

  await chooseBookingMenuItem(page, 'Cancel this lesson');
  await expect(page.getByRole('dialog', { name: 'Cancel this lesson?' })).toContainText('฿600');
  await pressButton(page, 'Cancel lesson');

  await expect(findText(page, '฿600 is back in your wallet')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Wallet/ }).click();
  await expect(page.getByRole('button', { name: 'Refund' })).toContainText('+฿600.00');
});

test('typing inside the reason of a cancellation keeps the cursor position', async ({
  server,
  openApp,
}) => {
  const { learner } = await arrangePaidLesson(server);
  const page = await openApp(learner);
  await openListedBooking(page, 'Piano with Ploy');
  await chooseBookingMenuItem(page, 'Cancel this lesson');
  const field = page.getByRole('dialog').getByRole('textbox');
  await field.fill('is ill');
  await field.press('Home');

  await field.pressSequentially('Mia ');

  await expect(field).toHaveValue('Mia is ill');
});

test('acceptance check 9: an accepted proposal moves the lesson and frees its old time', async ({
  server,
  openApp,
}) => {
  const { learner, teacher } = await arrangePaidLesson(server);
  const learnerPage = await openApp(learner);
  const teacherPage = await openApp(teacher);
  await openListedBooking(learnerPage, 'Piano with Ploy');

  await proposeTime(learnerPage, 'Monday 1 March', '13:00');
  await openListedBooking(teacherPage, 'New time proposed');
  await pressButton(teacherPage, 'Accept change');

  await expect(findText(teacherPage, 'Mon 1 Mar, 13:00–14:00')).toBeVisible();
  await expect(findText(learnerPage, 'Mon 1 Mar, 13:00–14:00')).toBeVisible();
  const slotsQuery = 'fromDate=2027-03-01&toDate=2027-03-01&durationMin=60';
  const { days } = await server.callApi('GET', `/teachers/${teacher.id}/slots?${slotsQuery}`, {
    user: learner,
  });
  expect(days[0].startTimes).toContain('2027-03-01T03:00:00Z');
});

test('acceptance check 10: the learner follows each step live, gets 4 pushes and reviews', async ({
  server,
  openApp,
}) => {
  const { learner, teacher } = await arrangePaidLesson(server);
  await server.setTime('2027-03-01T09:30:00+07:00');
  await server.callApi('PUT', '/me/device-token', {
    user: learner,
    body: { token: 'learner-device', platform: 'ios' },
  });
  const learnerPage = await openApp(learner);
  const teacherPage = await openApp(teacher);
  await openListedBooking(learnerPage, 'Piano with Ploy');
  const findHeadline = (name) => learnerPage.getByRole('heading', { name });

  await pressButton(teacherPage, 'I am on my way');
  await expect(findHeadline('Ploy is on the way')).toBeVisible();
  await pressButton(teacherPage, 'I have arrived');
  await expect(findHeadline('Ploy has arrived')).toBeVisible();
  await pressButton(teacherPage, 'Start the lesson');
  await expect(findHeadline('Enjoy your lesson')).toBeVisible();
  await pressButton(teacherPage, 'Finish the lesson');
  await pressButton(teacherPage, 'Yes, finish');
  await expect(findHeadline('Lesson finished')).toBeVisible();

  await expect.poll(() => server.callApi('GET', '/testing/pushes')).toHaveLength(4);
  await expect(findText(teacherPage, /^Today ฿540/)).toBeVisible();

  await pressButton(learnerPage, 'Rate lesson');
  await learnerPage.getByRole('radio', { name: '5 stars' }).click();
  await learnerPage.getByRole('textbox', { name: 'Your review' }).fill('Patient and clear');
  await pressButton(learnerPage, 'Send review');
  await expect(findHeadline('Your review')).toBeVisible();
  const reviews = await server.callApi('GET', `/teachers/${teacher.id}/reviews`, { user: learner });
  expect(reviews.items).toMatchObject([{ stars: 5, text: 'Patient and clear' }]);
});

test('four weekly lessons are paid by one QR, then one moves and one is refunded', async ({
  server,
  openApp,
}) => {
  const learner = await server.createUser();
  const teacher = await server.createTeacher({ language: 'en' });
  await saveAddress(server, learner);
  const learnerPage = await openApp(learner);
  const teacherPage = await openApp(teacher);

  await test.step('request and accept the series', async () => {
    await openRequestForm(learnerPage, teacher);
    await learnerPage.getByRole('radio', { name: '10:00' }).click();
    await learnerPage.getByRole('radio', { name: '4 weeks' }).click();
    await expect(findText(learnerPage, '฿2,400 to pay')).toBeVisible();
    await pressButton(learnerPage, 'Send request');
    await pressButton(teacherPage, 'Accept all 4');
  });

  await test.step('pay one QR', async () => {
    await pressButton(learnerPage, 'Pay ฿2,400');
    await expect(findText(learnerPage, '฿2,400.00')).toBeVisible();
    await server.payLatestQr(learner);
    await pressButton(learnerPage, 'View booking');
    await expect(findText(learnerPage, 'Your lesson is booked')).toBeVisible();
  });

  await test.step('move the second lesson', async () => {
    await openSeriesLesson(learnerPage, 'Mar 8');
    await proposeTime(learnerPage, 'Monday 8 March', '12:00');
    await openListedBooking(teacherPage, 'New time proposed');
    await pressButton(teacherPage, 'Accept change');
    await expect(findText(learnerPage, 'Mon 8 Mar, 12:00–13:00')).toBeVisible();
  });

  await test.step('cancel the third lesson', async () => {
    await openSeriesLesson(learnerPage, 'Mar 15');
    await chooseBookingMenuItem(learnerPage, 'Cancel this lesson');
    await pressButton(learnerPage, 'Cancel lesson');
    await expect(findText(learnerPage, '฿600 is back in your wallet')).toBeVisible();
  });

  const wallet = await server.callApi('GET', '/wallet', { user: learner });
  const bookings = await server.callApi('GET', '/bookings?tab=upcoming', { user: learner });
  expect(wallet.balanceSatang).toBe(60_000);
  expect(bookings.items).toMatchObject([
    { startAt: '2027-03-01T03:00:00Z', status: 'paid' },
    { startAt: '2027-03-08T05:00:00Z', status: 'paid' },
    { startAt: '2027-03-22T03:00:00Z', status: 'paid' },
  ]);
});
