import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativeNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'native-token' })),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const LINK = { id: 'notification-1', target: { type: 'booking', id: 'booking-1' } };
const NOTIFICATION = { tag: 'booking-1', title: 'Title', body: 'Body', link: LINK };

it('creates a channel on Android only', async () => {
  const expectedCalls = Platform.select({
    android: [['default', { name: 'Lessons, messages and calls', importance: 6 }]],
    ios: [],
  });

  await nativeNotifications.presentNotification(NOTIFICATION);

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
});

it('reports and clears the tap that launched the app', async () => {
  const listener = jest.fn();
  await nativeNotifications.presentNotification(NOTIFICATION);
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });

  nativeNotifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ tag: 'booking-1', link: LINK }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it('reports a tapped push without a link', () => {
  const listener = jest.fn();
  nativeNotifications.subscribeToTaps(listener);
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  handleResponse({ notification: { request: { identifier: 'push-1', content: { data: null } } } });

  expect(listener.mock.calls).toEqual([[{ tag: 'push-1', link: null }]]);
});

it('returns the native token with its platform', async () => {
  expect(await nativeNotifications.getDeviceToken()).toEqual({
    token: 'native-token',
    platform: Platform.OS,
  });
});
