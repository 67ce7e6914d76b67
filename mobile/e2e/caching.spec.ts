import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { prepareMainScreens, returnToSearch } from './support/mainScreens';
import {
  holdRequest,
  interceptApi,
  openScreen,
  waitForContent,
  waitForRoute,
  waitForSkeletons,
  waitForStableFrame,
} from './support/pageActions';

async function showScreen(page, { name, params }) {
  await returnToSearch(page);
  await waitForRoute(page, 'Search');
  await openScreen(page, name, params);
  await waitForStableFrame(page);
}

/** A failed query or a crash shows Retry, and a paused query shows "No connection". */
async function expectContent(page, { name, params }) {
  await waitForRoute(page, params?.screen ?? name);
  await waitForSkeletons(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toHaveCount(0);
  await expect(page.getByText('No connection')).toHaveCount(0);
}

test('each main screen shows its content after one round of requests', async ({
  server,
  openApp,
}) => {
  const { user, screens } = await prepareMainScreens(server);
  const page = await openApp(user);
  await waitForContent(page);
  const heldRoutes = [];
  await interceptApi(page, (route) => heldRoutes.push(route));

  for (const screen of screens) {
    await showScreen(page, screen);

    await Promise.all(heldRoutes.splice(0).map((route) => route.fallback()));

    await expectContent(page, screen);
  }
});

test('each main screen reopens from the cache, with no skeleton', async ({ server, openApp }) => {
  const { user, screens } = await prepareMainScreens(server);
  const page = await openApp(user);
  for (const screen of screens) {
    await showScreen(page, screen);
    await expectContent(page, screen);
  }
  await interceptApi(page, holdRequest);

  for (const screen of screens) {
    await showScreen(page, screen);

    await expectContent(page, screen);
  }
});
