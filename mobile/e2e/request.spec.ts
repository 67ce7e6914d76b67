import { expect } from '@playwright/test';

import {
  createAcceptedBooking,
  createCompletedBooking,
  createPaidBooking,
} from './support/bookings';
import { test } from './support/fixtures';
import { findText, openScreen, openTab, pressButton } from './support/pageActions';
import {
  enterLessonAddress,
  findRadio,
  findStartTimes,
  openRequestForm,
  saveAddress,
} from './support/requestForm';

async function sendRequest(page) {
  const responsePromise = page.waitForResponse(
    (response) => response.url().endsWith('/bookings') && response.status() === 201,
  );
  await pressButton(page, 'Send request');
  await expect(findText(page, 'Request sent to Ploy')).toBeVisible();
  return (await responsePromise).json();
}

test('acceptance check 2: a booked slot disappears', async ({ server, openApp }) => {
  const teacher = await server.createTeacher();
  const page = await openApp(await server.createUser());
  await openRequestForm(page, teacher);
  await findRadio(page, '10:00').click();
  await enterLessonAddress(page);
  const booking = await sendRequest(page);
  await server.callApi('POST', `/bookings/${booking.id}/accept`, { user: teacher });

  const otherPage = await openApp(await server.createUser({ name: 'Leo' }));
  await openRequestForm(otherPage, teacher);

  await expect(findRadio(otherPage, 'Monday 1 March')).toBeChecked();
  await expect(findStartTimes(otherPage)).toHaveText(['11:30', '12:00', '12:30', '13:00']);
});

test('acceptance check 8: wallet credit applies to a new booking', async ({ server, openApp }) => {
  const learner = await server.createUser();
  const teacher = await server.createTeacher({ prices: { piano: 60_000, guitar: 50_000 } });
  const subjectId = teacher.subjectIds.piano;
  const paidBooking = await createPaidBooking(server, { learner, teacher, subjectId });
  await server.callApi('POST', `/bookings/${paidBooking.id}/cancel`, {
    user: learner,
    body: { expectedRefundSatang: 60_000 },
  });
  await saveAddress(server, learner);
  const page = await openApp(learner);
  await openRequestForm(page, teacher);

  await findRadio(page, 'Guitar ฿500').click();
  await findRadio(page, '10:00').click();
  await page.getByRole('switch', { name: 'Use wallet' }).click();
  await expect(findText(page, 'Nothing to pay')).toBeVisible();
  const booking = await sendRequest(page);

  expect(booking.dueSatang).toBe(0);
  await openScreen(page, 'Wallet');
  await expect(findText(page, '฿100.00')).toBeVisible();
});

test('a slot taken while the form is open leaves the grid', async ({ server, openApp }) => {
  const teacher = await server.createTeacher();
  const page = await openApp(await server.createUser());
  await openRequestForm(page, teacher);
  await findRadio(page, '10:00').click();
  await enterLessonAddress(page, 'Soi 5, the blue gate');
  await createAcceptedBooking(server, { learner: await server.createUser(), teacher });

  await pressButton(page, 'Send request');

  await expect(findText(page, 'This time was just taken')).toBeInViewport();
  await expect(findStartTimes(page)).toHaveText(['11:30', '12:00', '12:30', '13:00']);
  await findRadio(page, '11:30').click();
  expect(await sendRequest(page)).toMatchObject({
    startAt: '2027-03-01T04:30:00Z',
    address: 'Soi 5, the blue gate',
  });
});

test('a past lesson is booked again in three taps', async ({ server, openApp }) => {
  const learner = await server.createUser();
  const teacher = await server.createTeacher();
  const terms = { durationMin: 90, learnerCount: 2, mediaAllowed: true, address: 'Soi 5' };
  const startAt = '2027-03-01T11:00:00+07:00';
  await createCompletedBooking(server, { learner, teacher, startAt, ...terms });
  const page = await openApp(learner);
  await openTab(page, 'Bookings');

  await openTab(page, 'Past');
  await pressButton(page, 'Book again');
  await expect(findRadio(page, '11:00')).toBeChecked();
  const booking = await sendRequest(page);

  expect(booking).toMatchObject({ ...terms, startAt: '2027-03-08T04:00:00Z' });
});
