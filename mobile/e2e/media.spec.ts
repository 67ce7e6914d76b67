import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import {
  chooseFile,
  PHOTO_FILE,
  startRecording,
  TRANSPARENT_FILE,
  VIDEO_FILE,
} from './support/media';
import { findText, openScreen, pressButton, waitForStableFrame } from './support/pageActions';
import { findTeacherRows } from './support/search';

const SCREEN_WIDTH = 390;
const ZOOMED_PHOTO_WIDTH = 2.5 * SCREEN_WIDTH;
const TOUCH_Y = 400;

async function addWorkSamples(page, files) {
  await openScreen(page, 'PortfolioEditor');
  await pressButton(page, 'Add photos or videos');
  await chooseFile(page, 'Choose from library', files);
  await expect(findText(page, 'Add a caption')).toHaveCount(files.length);
}

/** Returns a touch screen that shows the first of two photos. */
async function openPhotoViewer(server, openApp) {
  const page = await openApp(await server.createTeacher(), { hasTouch: true });
  await addWorkSamples(page, [PHOTO_FILE, PHOTO_FILE]);
  await page.getByRole('button', { name: 'Photo', exact: true }).first().click();
  await expect(findText(page, '1 of 2')).toBeVisible();
  await waitForStableFrame(page);
  return page;
}

function getPhotoBounds(page) {
  return page.getByRole('img', { name: 'Photo' }).boundingBox();
}

/** Moves one finger along each of `paths`, across the middle of the screen. */
async function dragTouchPoints(page, paths) {
  const session = await page.context().newCDPSession(page);
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step++) {
    const touchPoints = paths.map(({ startX, endX }, id) => ({
      id,
      x: startX + ((endX - startX) * step) / stepCount,
      y: TOUCH_Y,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a learner plays the video that a teacher added', async ({ server, openApp }) => {
  const teacherPage = await openApp(await server.createTeacher());
  await addWorkSamples(teacherPage, [VIDEO_FILE]);

  const learnerPage = await openApp(await server.createUser());
  await findTeacherRows(learnerPage).click();
  await pressButton(learnerPage, 'Video');

  const video = learnerPage.locator('video');
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(1);
});

test('a teacher records a work sample in the app', async ({ server, openApp }) => {
  const page = await openApp(await server.createTeacher());
  await openScreen(page, 'PortfolioEditor');
  await pressButton(page, 'Add photos or videos');
  await startRecording(page);
  await pressButton(page, 'Stop recording');
  await pressButton(page, 'Use video');

  await pressButton(page, 'Video');

  const video = page.locator('video');
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0.5);
});

test('a transparent PNG arrives on a white background', async ({ server, openApp }) => {
  const page = await openApp(await server.createTeacher());

  await addWorkSamples(page, [TRANSPARENT_FILE]);

  const image = page.getByRole('button', { name: 'Photo', exact: true }).locator('img');
  const cornerColor = await image.evaluate(async (element) => {
    await element.decode();
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context.drawImage(element, 0, 0);
    return [...context.getImageData(0, 0, 1, 1).data];
  });
  expect(cornerColor).toEqual([255, 255, 255, 255]);
});

test.describe('the viewer', () => {
  test('opens the next photo on a swipe', async ({ server, openApp }) => {
    const page = await openPhotoViewer(server, openApp);

    await dragTouchPoints(page, [{ startX: 350, endX: 50 }]);

    await expect(findText(page, '2 of 2')).toBeVisible();
  });

  test('zooms on a pinch', async ({ server, openApp }) => {
    const page = await openPhotoViewer(server, openApp);

    await dragTouchPoints(page, [
      { startX: 170, endX: 20 },
      { startX: 220, endX: 370 },
    ]);

    await expect
      .poll(async () => (await getPhotoBounds(page)).width)
      .toBeGreaterThan(2 * SCREEN_WIDTH);
  });

  test('zooms on a double tap', async ({ server, openApp }) => {
    const page = await openPhotoViewer(server, openApp);

    await page.mouse.dblclick(SCREEN_WIDTH / 2, TOUCH_Y);

    await expect.poll(() => getPhotoBounds(page)).toMatchObject({ width: ZOOMED_PHOTO_WIDTH });
  });

  test('pans to the edge of a zoomed photo instead of opening the next', async ({
    server,
    openApp,
  }) => {
    const page = await openPhotoViewer(server, openApp);
    await pressButton(page, 'Zoom in');
    await expect.poll(() => getPhotoBounds(page)).toMatchObject({ width: ZOOMED_PHOTO_WIDTH });
    await waitForStableFrame(page);

    await dragTouchPoints(page, [{ startX: 385, endX: 5 }]);

    await expect
      .poll(() => getPhotoBounds(page))
      .toMatchObject({ x: SCREEN_WIDTH - ZOOMED_PHOTO_WIDTH });
  });
});
