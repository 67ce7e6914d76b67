import path from 'node:path';

import { expect } from '@playwright/test';

import { listSeriousViolations } from './support/accessibility';
import { test } from './support/fixtures';
import { listSplitWords, listUnreachableControls, setFontScale } from './support/largeText';
import {
  findText,
  holdRequest,
  interceptApi,
  restartWithoutCache,
  setInterfaceLanguage,
  waitForContent,
  waitForStableFrame,
} from './support/pageActions';
import { prepareCaseUser, SCREEN_CASES } from './support/screenCases';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

const VARIANTS = [
  { suffix: 'dark', language: 'en', colorScheme: 'dark', width: 390, height: 844 },
  { suffix: 'th', language: 'th', colorScheme: 'light', width: 390, height: 844 },
  { suffix: 'de-320', language: 'de', colorScheme: 'light', width: 320, height: 640 },
  { suffix: 'ar', language: 'ar', colorScheme: 'light', width: 390, height: 844 },
];

const QUERY_STATES = [
  {
    suffix: 'loading',
    handleRoute: holdRequest,
    findIndicator: (page) => page.getByRole('progressbar', { name: 'Loading' }),
  },
  {
    suffix: 'error',
    handleRoute: (route) => route.fulfill({ status: 500, json: { code: 'internal_error' } }),
    findIndicator: (page) => page.getByRole('button', { name: 'Retry' }),
  },
  {
    suffix: 'offline',
    handleRoute: (route) => route.abort(),
    findIndicator: (page) => findText(page, /^Offline/),
  },
];

function saveScreenshot(page, name) {
  return page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
    animations: 'disabled',
  });
}

for (const screenCase of SCREEN_CASES) {
  test(screenCase.name, async ({ server, openApp }) => {
    const user = await prepareCaseUser(server, screenCase);
    const page = await openApp(user);
    await screenCase.open(page, { server, user, openApp });
    await waitForContent(page);
    await saveScreenshot(page, screenCase.name);
    expect.soft(await listSeriousViolations(page)).toEqual([]);

    if (!screenCase.hasVariants) return;
    for (const { suffix, language, colorScheme, width, height } of VARIANTS) {
      await page.setViewportSize({ width, height });
      await page.emulateMedia({ colorScheme });
      await setInterfaceLanguage(page, language);
      await waitForContent(page);
      await saveScreenshot(page, `${screenCase.name}.${suffix}`);
    }
  });
}

for (const screenCase of SCREEN_CASES.filter(({ hasVariants }) => hasVariants)) {
  test(`${screenCase.name} with large text`, async ({ server, openApp }) => {
    const user = await prepareCaseUser(server, screenCase);
    const page = await openApp(user);
    await screenCase.open(page, { server, user, openApp });

    await page.setViewportSize({ width: 320, height: 640 });
    await setInterfaceLanguage(page, 'de');
    await setFontScale(page, 2);
    await waitForContent(page);
    await saveScreenshot(page, `${screenCase.name}.de-320-large`);

    expect.soft(await listSplitWords(page), 'split words').toEqual([]);
    expect.soft(await listUnreachableControls(page), 'unreachable controls').toEqual([]);
  });
}

for (const screenCase of SCREEN_CASES.filter(({ hasQueryStates }) => hasQueryStates)) {
  test(`${screenCase.name} without data`, async ({ server, openApp }) => {
    const user = await prepareCaseUser(server, screenCase);
    const page = await openApp(user);

    for (const { suffix, handleRoute, findIndicator } of QUERY_STATES) {
      await interceptApi(page, handleRoute);
      await restartWithoutCache(page);
      await screenCase.open(page, { server, user, openApp });
      await expect(findIndicator(page).first()).toBeVisible();
      await waitForStableFrame(page);
      await saveScreenshot(page, `${screenCase.name}.${suffix}`);
    }
  });
}
