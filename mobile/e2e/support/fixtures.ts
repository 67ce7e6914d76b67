import { test as base, expect } from '@playwright/test';

import { installClickTimes } from './clickTimes';
import { restartApp } from './pageActions';
import { TestServer } from './TestServer';

const BASE_PORT = Number(process.env.E2E_BASE_PORT ?? 8100);

// Chromium itself logs every refused or failed request, including those that a test provokes.
const NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

async function buildStorageState(server, user) {
  const account = await server.callApi('GET', '/me', { user });
  const localStorage = [
    { name: 'session', value: JSON.stringify({ token: user.token, user: account }) },
    { name: 'language', value: account.language },
  ];
  return { cookies: [], origins: [{ origin: server.url, localStorage }] };
}

/** An earlier event would be missed. */
function waitForSocket(page) {
  return new Promise((resolve) => {
    page.on('websocket', (webSocket) =>
      webSocket.on('framereceived', ({ payload }) => payload.includes('"auth.ok"') && resolve()),
    );
  });
}

function recordErrors(page, errors) {
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG.test(message.text())) {
      errors.push(message.text());
    }
  });
}

export const test = base.extend({
  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
    async ({}, provide, workerInfo) => {
      const server = new TestServer(BASE_PORT + workerInfo.parallelIndex);
      await server.startProcess();
      await provide(server);
      await server.stopProcess();
    },
    { scope: 'worker' },
  ],

  /** Starts each test with an empty database. */
  async server({ workerServer }, provide) {
    await workerServer.resetData({ seed: false });
    await provide(workerServer);
  },

  /** `openApp(user)` returns the page of a new phone. Any console error fails the test. */
  async openApp({ browser, server }, provide, testInfo) {
    const pages = [];
    const errors = [];

    await provide(async (user, contextOptions) => {
      const storageState = user ? await buildStorageState(server, user) : undefined;
      const context = await browser.newContext({
        baseURL: server.url,
        storageState,
        ...contextOptions,
      });
      const page = await context.newPage();
      pages.push(page);
      recordErrors(page, errors);
      await page.clock.setSystemTime(server.getTime());
      await page.addInitScript(installClickTimes);
      await Promise.all([user && waitForSocket(page), restartApp(page)]);
      return page;
    });

    for (const [index, page] of pages.entries()) {
      if (testInfo.status !== 'passed' && !page.isClosed()) {
        await page.screenshot({ path: testInfo.outputPath(`phone-${index}.png`) });
      }
      await page.context().close();
    }
    expect(errors).toEqual([]);
  },

  /** `setTime(time)` moves the clocks of the server and every phone, then runs the periodic jobs. */
  async setTime({ browser, server }, provide) {
    await provide(async (time) => {
      await server.setTime(time);
      await Promise.all(browser.contexts().map((context) => context.clock.setSystemTime(time)));
      await server.callApi('POST', '/testing/jobs');
    });
  },
});
