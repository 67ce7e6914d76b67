import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeMediaAdapters } from './fakeMediaAdapters';

/** New for each test. A test reaches them through `getAdapters()`. */
export function createFakeAdapters() {
  return {
    ...createFakeMediaAdapters(),
    backButton: { subscribe: jest.fn(() => jest.fn()) },
    calendar: { requestPermission: jest.fn(async () => true), openEventEditor: jest.fn() },
    layoutDirection: { setDirection: jest.fn() },
    secureStorage: AsyncStorage,
  };
}
