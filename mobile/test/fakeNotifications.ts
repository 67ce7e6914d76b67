export function createFakeNotifications() {
  return {
    getPermission: jest.fn(async () => ({ granted: true, canAskAgain: true })),
    requestPermission: jest.fn(async () => ({ granted: true, canAskAgain: true })),
    getDeviceToken: jest.fn(async () => ({ token: 'device-token', platform: 'ios' })),
    presentNotification: jest.fn(async () => {}),
    dismissNotification: jest.fn(async () => {}),
    dismissAllNotifications: jest.fn(async () => {}),
    subscribeToTaps: jest.fn(() => jest.fn()),
  };
}
