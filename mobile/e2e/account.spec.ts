import { expect } from '@playwright/test';

import { signIn, signOut, signUpAsLearner } from './support/auth';
import { requestBooking } from './support/bookings';
import { test } from './support/fixtures';
import { findText, holdRequest, openTab, pressButton, restartApp } from './support/pageActions';

function readStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

async function confirmDeletion(page) {
  await openTab(page, 'More');
  await pressButton(page, 'Privacy and account');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await pressButton(page, 'Delete for good');
}

test('a new user signs up by phone and is still signed in after a restart', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await signIn(page, server, '081-234-5678');
  await signUpAsLearner(page, 'Mali');
  await expect(page.getByRole('tab', { name: 'Search' })).toBeVisible();

  await restartApp(page);

  await openTab(page, 'More');
  await page.getByRole('button', { name: 'Mali' }).click();
  await expect(findText(page, '+66 81 234 5678')).toBeVisible();
});

test('choosing to teach opens the application until the user leaves it', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await signIn(page, server, 'tawan@example.com');
  await page.getByLabel('Your name').fill('Tawan');
  await page.getByRole('radio', { name: 'I want to teach' }).click();

  await pressButton(page, 'Start my application');
  await expect(findText(page, 'Become a teacher')).toBeVisible();

  await restartApp(page);
  await expect(findText(page, 'Become a teacher')).toBeVisible();

  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Search' })).toBeVisible();
  await restartApp(page);
  await openTab(page, 'More');
  await expect(findText(page, 'Teach on Jangwa')).toBeVisible();
});

test("an account never sees the previous account's cache", async ({ server, openApp }) => {
  const learner = await server.createUser();
  await requestBooking(server, { learner, teacher: await server.createTeacher() });
  const page = await openApp(learner);
  await openTab(page, 'Bookings');
  await expect.poll(() => readStorage(page)).toContain('Ploy S.');

  await signOut(page);
  // With no response, the list can show only cached rows.
  await page.route(/\/bookings\?/, holdRequest);
  await signIn(page, server, 'mali@example.com');
  expect(await readStorage(page)).not.toContain('Ploy S.');

  await signUpAsLearner(page, 'Mali');
  await openTab(page, 'Bookings');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(findText(page, 'Piano with Ploy')).toHaveCount(0);
});

test('an offline sign-out revokes the session when the network returns', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const page = await openApp(user);
  await page.context().setOffline(true);
  await signOut(page);
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();

  await page.context().setOffline(false);

  await expect(async () => {
    await expect(server.callApi('GET', '/me', { user })).rejects.toThrow('returned 401');
  }).toPass();
});

test('a refused deletion leads to the open booking', async ({ server, openApp }) => {
  const learner = await server.createUser();
  await requestBooking(server, { learner, teacher: await server.createTeacher() });
  const page = await openApp(learner);
  await confirmDeletion(page);

  await pressButton(page, 'See my bookings');

  await expect(findText(page, 'Piano with Ploy')).toBeVisible();
});

test('a test login signs in with one tap', async ({ server, openApp }) => {
  await server.resetData({ seed: true });
  const page = await openApp();

  await page.getByRole('button', { name: /^Teacher:/ }).click();

  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});

test('a test login that requires a code fills in its address', async ({ openApp }) => {
  const login = {
    identifier: 'admin@example.com',
    name: 'Nok',
    role: 'admin',
    avatarUrl: null,
    requiresCode: true,
  };
  const page = await openApp();
  await page.route('**/dev/logins', (route) => route.fulfill({ json: [login] }));
  await page.route('**/dev/last-code', (route) =>
    route.fulfill({ status: 403, json: { code: 'forbidden' } }),
  );
  await restartApp(page);

  await page.getByRole('button', { name: /^Staff:/ }).click();
  await pressButton(page, 'Send code');

  await expect(findText(page, 'We sent a 6-digit code to admin@example.com')).toBeVisible();
  await expect(findText(page, 'The code is in the terminal')).toBeVisible();
});
