/** Restarts the app and returns once it receives events: it asks for the current call after `auth.ok`. */
export async function restartAndWaitForSocket(page) {
  await page.goto('about:blank');
  await Promise.all([page.waitForResponse('**/calls/current'), page.goto('/')]);
}

/** Headless Chromium otherwise always reports `denied`. */
export function grantNotificationPermission(page) {
  return page.evaluate(() => {
    Object.defineProperty(Notification, 'permission', { value: 'granted' });
  });
}
