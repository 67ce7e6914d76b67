import { interceptApi, restartApp } from './pageActions';

/** Restarts the app without the API and the socket. Returns the function that restores both. */
export async function restartOffline(page) {
  let isOnline = false;
  await interceptApi(page, (route) => (isOnline ? route.fallback() : route.abort()));
  await page.routeWebSocket('**/ws', (route) =>
    isOnline ? route.connectToServer() : route.close(),
  );
  await restartApp(page);
  return async () => {
    isOnline = true;
    // A return to the foreground skips the app's backoff.
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  };
}

/** The query cache is stored a moment after it changes. */
export function waitForStoredCache(page, text) {
  return page.waitForFunction(
    (expectedText) =>
      Object.entries(localStorage).some(
        ([key, value]) => key.endsWith(':queryCache') && value.includes(expectedText),
      ),
    text,
  );
}
