import { expect } from '@playwright/test';

import { fillReason, searchAsStaff } from './support/admin';
import { chooseBookingMenuItem, createPaidBooking } from './support/bookings';
import { test } from './support/fixtures';
import { findText, openScreen, pressButton } from './support/pageActions';
import { openWorkSample } from './support/safety';

test('a reported no-show is resolved by staff and refunded to the wallet', async ({
  server,
  openApp,
}) => {
  const learner = await server.createUser();
  const teacher = await server.createTeacher();
  const booking = await createPaidBooking(server, { learner, teacher });
  await server.setTime('2027-03-01T10:40:00+07:00');
  const learnerPage = await openApp(learner);
  await openScreen(learnerPage, 'BookingDetail', { bookingId: booking.id });
  await chooseBookingMenuItem(learnerPage, 'Report a problem');
  await learnerPage.getByRole('radio', { name: 'The other person did not show up' }).click();
  await pressButton(learnerPage, 'Send report');
  await expect(findText(learnerPage, /^Our team is looking into a problem/)).toBeVisible();

  const staffPage = await openApp(await server.createAdmin());
  await staffPage.getByRole('button', { name: /^Reports/ }).click();
  await staffPage.getByRole('button', { name: /did not show up/ }).click();
  await staffPage.getByRole('radio', { name: /cancelled by the teacher/ }).click();
  await fillReason(staffPage, 'The teacher never set off.');
  await pressButton(staffPage, 'Resolve report');
  await pressButton(staffPage, 'Confirm');
  await expect(findText(staffPage, 'No reports waiting')).toBeVisible();

  await openScreen(learnerPage, 'Wallet');
  await expect(findText(learnerPage, '+฿600.00')).toBeVisible();
});

test('a reported work sample is removed, and its owner reads why', async ({ server, openApp }) => {
  await server.resetData({ seed: true });
  const learnerPage = await openApp(await server.createUser());
  await openWorkSample(learnerPage, server);
  await pressButton(learnerPage, 'Report this work sample');
  await learnerPage.getByRole('radio', { name: 'Inappropriate content' }).click();
  await pressButton(learnerPage, 'Send report');
  await expect(findText(learnerPage, /^Report sent/)).toBeVisible();

  const staffPage = await openApp(await server.getSeededUser('admin@example.com'));
  await openScreen(staffPage, 'ReportQueue');
  await staffPage.getByRole('button', { name: /Inappropriate content/ }).click();
  await staffPage.getByRole('radio', { name: /Remove work sample/ }).click();
  await fillReason(staffPage, 'It shows a child without consent.');
  await pressButton(staffPage, 'Resolve report');
  await pressButton(staffPage, 'Confirm');
  await expect(findText(staffPage, 'Report resolved')).toBeVisible();

  const teacherPage = await openApp(await server.getSeededUser('teacher@example.com'));
  await openScreen(teacherPage, 'Notifications');
  await teacherPage.getByRole('button', { name: /We removed something you shared/ }).click();
  await expect(findText(teacherPage, /It shows a child without consent/)).toBeVisible();
});

test('staff find a booking by the reference that its learner copied', async ({
  server,
  openApp,
}) => {
  const learner = await server.createUser();
  const teacher = await server.createTeacher();
  const booking = await createPaidBooking(server, { learner, teacher });
  const learnerPage = await openApp(learner, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await openScreen(learnerPage, 'BookingDetail', { bookingId: booking.id });
  await chooseBookingMenuItem(learnerPage, /Copy booking reference/);
  await expect(findText(learnerPage, 'Booking reference copied')).toBeVisible();
  const reference = await learnerPage.evaluate(() => navigator.clipboard.readText());

  const staffPage = await openApp(await server.createAdmin());
  await searchAsStaff(staffPage, reference);
  await staffPage.getByRole('button', { name: /Piano with Ploy/ }).click();

  await expect(findText(staffPage, 'Tower B, floor 12, room 1204')).toBeVisible();
});
