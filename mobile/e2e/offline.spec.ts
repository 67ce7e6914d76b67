import { expect } from '@playwright/test';

import { requestBooking } from './support/bookings';
import { openThread, sendMessage } from './support/chat';
import { test } from './support/fixtures';
import { restartOffline, waitForStoredCache } from './support/offline';
import { findText, openScreen, openTab, pressButton } from './support/pageActions';
import { fundWallet } from './support/wallet';

test('bookings, favourites and the wallet are readable offline without an earlier visit', async ({
  server,
  openApp,
}) => {
  const learner = await server.createUser();
  const teacher = await server.createTeacher();
  await fundWallet(server, learner, 45_000);
  await requestBooking(server, { learner, teacher });
  await server.callApi('PUT', `/favourites/${teacher.id}`, { user: learner });
  const page = await openApp(learner);
  for (const queryKeyPart of ['"upcoming"', '"favourites"', '"summary"', '"transactions"']) {
    await waitForStoredCache(page, queryKeyPart);
  }

  await restartOffline(page);

  await openTab(page, 'Bookings');
  await expect(findText(page, /^Offline · last updated/)).toBeVisible();
  await expect(findText(page, 'Piano with Ploy')).toBeVisible();
  await openTab(page, 'Favourites');
  await expect(page.getByRole('button', { name: 'Remove Ploy S. from favourites' })).toBeDisabled();
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Wallet/ }).click();
  await expect(findText(page, '+฿450.00')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Withdraw' })).toBeDisabled();
});

test('a visited profile and its chat are readable offline', async ({ server, openApp }) => {
  const learner = await server.createUser();
  const teacher = await server.createTeacher({ bio: 'I teach jazz.' });
  const page = await openApp(learner);
  await openScreen(page, 'TeacherProfile', { teacherId: teacher.id });
  await waitForStoredCache(page, 'I teach jazz.');
  await openThread(page, server, learner, teacher);
  await sendMessage(page, 'See you at ten');
  await waitForStoredCache(page, '"lastMessage"');

  await restartOffline(page);

  await page.getByTestId('teacher-row').click();
  await expect(findText(page, 'I teach jazz.').last()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Request lesson' })).toBeDisabled();
  await pressButton(page, 'Message Ploy');
  await expect(findText(page, 'See you at ten')).toBeVisible();
});

test('an open screen catches up by itself when the server returns', async ({ server, openApp }) => {
  const learner = await server.createUser();
  const page = await openApp(learner);
  const restoreNetwork = await restartOffline(page);
  await openScreen(page, 'Wallet');
  await expect(findText(page, /^Offline/)).toBeVisible();
  await fundWallet(server, learner, 45_000);

  await restoreNetwork();

  await expect(findText(page, '+฿450.00')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Withdraw' })).toBeEnabled();
  await expect(findText(page, /^Offline/)).toBeHidden();
});
