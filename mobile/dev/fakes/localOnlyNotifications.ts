import { LogBox } from 'react-native';

import { nativeNotifications, type NotificationsAdapter } from '@/adapters/notifications';

// On import, the library warns that Expo Go cannot receive pushes.
LogBox.ignoreLogs([/expo-notifications.*Expo Go/]);

export const localOnlyNotifications: NotificationsAdapter = {
  ...nativeNotifications,
  getDeviceToken: () => Promise.reject(new Error('Expo Go has no device token')),
};
