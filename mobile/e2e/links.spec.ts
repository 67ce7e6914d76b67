import { expect } from '@playwright/test';

import { requestBooking } from './support/bookings';
import { test } from './support/fixtures';
import { findText, openTab, pressButton } from './support/pageActions';

test('the link of an e-mail starts the app on its booking', async ({ server, openApp }) => {
  const teacher = await server.createTeacher();
  const booking = await requestBooking(server, { learner: await server.createUser(), teacher });
  const page = await openApp(teacher);
  // A phone hands the link to the app, and never requests the server's fallback page.
  await page.route('**/open/**', async (route) =>
    route.fulfill({ response: await route.fetch({ url: server.url }) }),
  );

  await page.goto(`/open/booking/${booking.id}`);

  await expect(page).toHaveURL(`${server.url}/booking/${booking.id}`);
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});

test('a teacher publishes a page that opens without the app', async ({ server, openApp }) => {
  const teacher = await server.createTeacher();
  const page = await openApp(teacher);
  await openTab(page, 'More');
  await pressButton(page, 'Invite your students');
  await page.getByRole('switch', { name: 'Public page' }).click();
  await expect(findText(page, 'Works without the app too')).toBeVisible();

  await page.goto(`/t/${teacher.id}`);

  await expect(page.getByRole('heading', { name: 'Ploy S.' })).toBeVisible();
});

test('a teacher saves the QR of their profile', async ({ server, openApp }) => {
  const page = await openApp(await server.createTeacher());
  await openTab(page, 'More');
  await pressButton(page, 'Invite your students');
  const downloadPromise = page.waitForEvent('download');

  await pressButton(page, 'Save picture');

  expect((await downloadPromise).suggestedFilename()).toBe('jangwa-profile.png');
});
