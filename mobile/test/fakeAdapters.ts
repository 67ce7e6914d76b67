import AsyncStorage from '@react-native-async-storage/async-storage';

import { nativePhoneSettings } from '@/adapters/phoneSettings';

import { createFakeCalls } from './fakeCalls';
import { createFakeDateTimePicker } from './fakeDateTimePicker';
import { FakeMapView } from './FakeMapView';
import { createFakeMediaAdapters } from './fakeMediaAdapters';
import { createFakeNotifications } from './fakeNotifications';

/** New for each test. A test reaches them through `getAdapters()`. */
export function createFakeAdapters() {
  return {
    ...createFakeMediaAdapters(),
    backButton: { subscribe: jest.fn(() => jest.fn()) },
    backgroundTask: {
      defineTask: jest.fn(),
      scheduleTask: jest.fn(async () => {}),
      cancelTask: jest.fn(async () => {}),
    },
    calendar: { requestPermission: jest.fn(async () => true), openEventEditor: jest.fn() },
    calls: createFakeCalls(),
    dateTimePicker: createFakeDateTimePicker(),
    files: {
      requestSavePermission: jest.fn(async () => true),
      saveImage: jest.fn(),
      saveVideo: jest.fn(),
      shareImage: jest.fn(),
      shareTextFile: jest.fn(),
      openPdf: jest.fn(async () => {}),
      clearCache: jest.fn(async () => {}),
    },
    layoutDirection: { setDirection: jest.fn() },
    location: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      getPosition: jest.fn(async () => ({ lat: 13.7563, lng: 100.535 })),
    },
    map: { isAvailable: jest.fn(() => true), MapView: FakeMapView },
    notifications: createFakeNotifications(),
    phoneSettings: nativePhoneSettings,
    print: { sharePdf: jest.fn(async () => {}) },
    screenReader: { subscribe: jest.fn(() => jest.fn()) },
    secureStorage: AsyncStorage,
  };
}
