import { expect } from '@playwright/test';

import { CHANGES } from './support/changes';
import { sendMessageAs } from './support/chat';
import { test } from './support/fixtures';
import { findText, openScreen, restartWithoutCache } from './support/pageActions';

/** Omits the banners, which a fresh start does not show. */
function readScreenText(page) {
  return page.evaluate(() => {
    function isInScrollView(element) {
      if (element.id === 'root') return false;
      const isScrollView = getComputedStyle(element).overflowY === 'auto';
      return isScrollView || isInScrollView(element.parentElement);
    }

    // A list recycles its rows, so the order in the document is not the order on the screen.
    function listTexts(elements) {
      return elements
        .map((element) => ({ text: element.textContent, box: element.getBoundingClientRect() }))
        .sort(({ box }, other) => Math.round(box.top - other.box.top) || box.left - other.box.left)
        .map(({ text }) => text);
    }

    const textElements = [...document.querySelectorAll('#root [dir]')]
      .filter((element) => !element.querySelector('[dir]') && element.checkVisibility())
      .filter((element) => !element.closest('[aria-hidden="true"], [data-testid$="-banner"]'));
    // A banner shifts the scrolling content relative to a fixed footer, so each is sorted apart.
    return [
      ...listTexts(textElements.filter((element) => !isInScrollView(element))),
      ...listTexts(textElements.filter(isInScrollView)),
    ];
  });
}

async function showRoute(page, [name, params]) {
  await page.evaluate(() =>
    window.jangwa.navigationRef.navigate('Tabs', { screen: 'More' }, { pop: true }),
  );
  await openScreen(page, name, params);
}

/** Returns a function that waits until none of `pages` has sent a request between two polls. */
function trackRequests(pages) {
  const pendingRequests = new Set();
  let isIdle = false;
  for (const page of pages) {
    page.on('request', (request) => {
      if (request.resourceType() === 'xhr') pendingRequests.add(request);
      isIdle = false;
    });
    page.on('requestfinished', (request) => pendingRequests.delete(request));
    page.on('requestfailed', (request) => pendingRequests.delete(request));
  }
  function checkIdle() {
    const wasIdle = isIdle;
    isIdle = pendingRequests.size === 0;
    return wasIdle;
  }
  return () => {
    isIdle = false;
    return expect.poll(checkIdle, { intervals: [150] }).toBe(true);
  };
}

for (const role of ['learner', 'teacher']) {
  test(`every change leaves a ${role}'s phones equal to a fresh start`, async ({
    server,
    openApp,
  }) => {
    test.slow();
    const users = {
      learner: await server.createUser(),
      teacher: await server.createTeacher({ language: 'en' }),
      admin: await server.createAdmin(),
    };
    // One shows the screen, one is on another tab and then offline, and one restarts uncached.
    const pages = await Promise.all([1, 2, 3].map(() => openApp(users[role])));
    const [openPage, awayPage, freshPage] = pages;
    const waitForRequests = trackRequests(pages);
    const story = {
      ...users,
      server,
      viewer: users[role],
      sendMessage: (...parameters) => sendMessageAs(openPage, ...parameters),
      async advanceClock(time) {
        const durationMs = new Date(time) - server.getTime();
        await server.setTime(time);
        await Promise.all(pages.map((page) => page.clock.fastForward(durationMs)));
      },
    };

    async function expectFreshText(page, initialText) {
      await expect(async () => {
        const [text, freshText] = await Promise.all([page, freshPage].map(readScreenText));
        expect(freshText).not.toEqual(initialText);
        expect(text).toEqual(freshText);
      }).toPass();
    }

    async function verifyChange(change, route) {
      await Promise.all([showRoute(openPage, route), showRoute(awayPage, ['Help'])]);
      await waitForRequests();
      const initialText = await readScreenText(openPage);

      Object.assign(story, await change.apply(story));

      await waitForRequests();
      await restartWithoutCache(freshPage);
      await openScreen(freshPage, ...route);
      await waitForRequests();
      await expectFreshText(openPage, initialText);
      if (change.needsConnection) return;
      await awayPage.context().setOffline(true);
      await showRoute(awayPage, route);
      await expect(findText(awayPage, /^Offline/)).toBeVisible();
      await expectFreshText(awayPage, initialText);
      await awayPage.context().setOffline(false);
    }

    for (const change of CHANGES) {
      await test.step(change.name, async () => {
        if (change[role]) await verifyChange(change, change[role](story));
        else Object.assign(story, await change.apply(story));
      });
    }
  });
}
