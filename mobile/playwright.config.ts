import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const STEP_TIMEOUT_MS = 15_000;
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];
// A page is open for a few seconds, so optimising its code and collecting its garbage do not pay.
const V8_FLAGS = [
  '--no-opt',
  '--no-maglev',
  '--min-semi-space-size=64',
  '--max-semi-space-size=128',
  '--initial-old-space-size=256',
];

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)))
    .find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

function buildLaunchOptions(...extraArguments) {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args: [
      '--disable-gpu',
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      ...extraArguments,
    ],
  };
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // CI runs other checks on the same cores. A test that needs the retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: 4,
  timeout: 180_000,
  expect: { timeout: STEP_TIMEOUT_MS, toPass: { timeout: STEP_TIMEOUT_MS, intervals: [150] } },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Far from Bangkok, so that any use of the phone's zone fails a test.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: STEP_TIMEOUT_MS,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: buildLaunchOptions(),
  },
  projects: [
    {
      name: 'e2e',
      testMatch: '*.spec.ts',
      use: { launchOptions: buildLaunchOptions(`--js-flags=${V8_FLAGS.join(' ')}`) },
    },
    {
      name: 'screenshots',
      testMatch: 'screenshots.ts',
      // A partial repaint can alter a curve's antialiasing in every other frame.
      use: { launchOptions: buildLaunchOptions('--disable-partial-raster') },
    },
    { name: 'benchmark', testMatch: 'benchmark.ts', workers: 1 },
  ],
});
