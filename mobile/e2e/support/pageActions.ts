import { expect } from '@playwright/test';

export function openScreen(page, name, params) {
  return page.evaluate((route) => window.jangwa.navigationRef.navigate(route.name, route.params), {
    name,
    params,
  });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** A button ignores a press while it shows its spinner. */
export function pressButton(page, name) {
  const button = page.getByRole('button', { name, exact: true });
  return button.and(page.locator(':not([aria-busy="true"])')).click();
}

/** Screens below the top one stay in the document, so text is matched only where it is visible. */
export function findText(page, text) {
  return page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export function setInterfaceLanguage(page, language) {
  return page.evaluate((code) => window.jangwa.setLanguage(code), language);
}

/** Passes each API request to `handleRoute`. The app's own files still load. */
export function interceptApi(page, handleRoute) {
  return page.route('**', (route) =>
    route.request().resourceType() === 'xhr' ? handleRoute(route) : route.fallback(),
  );
}

/** A route handler that never answers. */
export function holdRequest() {
  return new Promise(() => {});
}

/** Performs `action`, and waits until the server has answered the PUT request that it sends. */
export async function waitForSave(page, action) {
  const responsePromise = page.waitForResponse((response) => response.request().method() === 'PUT');
  await action();
  await responsePromise;
}

/** Waits until the images have loaded and two consecutive frames are identical. */
export async function waitForStableFrame(page) {
  await page.waitForFunction(() => {
    const images = [...document.images];
    // A lazy image outside the viewport would never complete.
    for (const image of images) image.loading = 'eager';
    return document.fonts.status === 'loaded' && images.every((image) => image.complete);
  });
  let previousFrame = Buffer.alloc(0);
  await expect(async () => {
    const frame = await page.screenshot({
      animations: 'disabled',
      mask: [page.locator('video'), page.locator('[role="progressbar"]')],
    });
    const isStable = frame.equals(previousFrame);
    previousFrame = frame;
    expect(isStable).toBe(true);
  }).toPass();
}

export function waitForRoute(page, routeName) {
  return page.waitForFunction(
    (expectedName) => window.jangwa.navigationRef.getCurrentRoute()?.name === expectedName,
    routeName,
  );
}

/** Waits until content has replaced every skeleton of the top screen. */
export function waitForSkeletons(page) {
  return expect(page.getByRole('progressbar').and(page.getByTestId('skeleton'))).toHaveCount(0);
}

export async function waitForContent(page) {
  await waitForSkeletons(page);
  await waitForStableFrame(page);
}

/** Also clears the notification banners that a test's arrangement caused. */
export async function restartApp(page) {
  await page.goto('/');
  await page.waitForFunction(() => window.jangwa?.navigationRef.isReady());
}

export async function restartWithoutCache(page) {
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) {
      if (key.endsWith(':queryCache')) localStorage.removeItem(key);
    }
  });
  await restartApp(page);
}
