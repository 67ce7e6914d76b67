import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { chooseFile, PHOTO_FILE, VIDEO_FILE } from './support/media';
import { findText, openScreen, pressButton, waitForStableFrame } from './support/pageActions';
import { findTeacherRows } from './support/search';

async function addWorkSamples(page, files) {
  await openScreen(page, 'PortfolioEditor');
  await pressButton(page, 'Add photos or videos');
  await chooseFile(page, 'Choose from library', files);
  await expect(findText(page, 'Add a caption')).toHaveCount(files.length);
}

async function openPhotoViewer(page) {
  await addWorkSamples(page, [PHOTO_FILE, PHOTO_FILE]);
  await page.getByRole('button', { name: 'Photo', exact: true }).first().click();
  await waitForStableFrame(page);
}

async function getPhotoWidth(page) {
  return (await page.getByRole('img', { name: 'Photo' }).boundingBox()).width;
}

/** Moves one finger for each `[startX, endX]` across the middle of the screen. */
async function dragTouchPoints(page, paths) {
  const session = await page.context().newCDPSession(page);
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step++) {
    const touchPoints = paths.map(([startX, endX], id) => ({
      id,
      x: startX + ((endX - startX) * step) / stepCount,
      y: 400,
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

test("a teacher's saved edits show in the preview", async ({ server, openApp }) => {
  const page = await openApp(await server.createTeacher());
  await openScreen(page, 'TeacherProfileEditor');
  await page.getByRole('textbox', { name: 'About you' }).fill('Jazz piano for adults.');
  await pressButton(page, 'Add a photo');
  await chooseFile(page, 'Choose from library', PHOTO_FILE);
  await expect(findText(page, 'Change photo')).toBeVisible();

  await pressButton(page, 'Save');
  await expect(findText(page, 'Your profile is saved')).toBeVisible();
  await pressButton(page, 'See it as learners do');

  await expect(findText(page, 'Jazz piano for adults.').last()).toBeVisible();
});

test.describe('the viewer', () => {
  let page;

  test.beforeEach(async ({ server, openApp }) => {
    page = await openApp(await server.createTeacher(), { hasTouch: true });
    await openPhotoViewer(page);
  });

  test('pages on a swipe', async () => {
    await dragTouchPoints(page, [[350, 50]]);

    await expect(findText(page, '2 of 2')).toBeVisible();
  });

  test('zooms on a pinch', async () => {
    await dragTouchPoints(page, [
      [170, 20],
      [220, 370],
    ]);

    await expect.poll(() => getPhotoWidth(page)).toBeGreaterThan(780);
  });

  test('zooms on a double tap', async () => {
    await page.mouse.dblclick(195, 400);

    await expect.poll(() => getPhotoWidth(page)).toBe(975);
  });

  test('pans instead of paging while zoomed', async () => {
    await pressButton(page, 'Zoom in');
    await waitForStableFrame(page);

    await dragTouchPoints(page, [[385, 5]]);

    // The photo is 975 wide, so its end meets the edge of the screen at this position.
    const photo = page.getByRole('img', { name: 'Photo' });
    await expect.poll(async () => (await photo.boundingBox()).x).toBe(-585);
  });
});
