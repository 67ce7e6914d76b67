/** Headless Chromium otherwise always reports `denied`. */
export function grantNotificationPermission(page) {
  return page.evaluate(() => {
    Object.defineProperty(Notification, 'permission', { value: 'granted' });
  });
}
