import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup } from '@testing-library/react-native';

import { registerAdapters } from '@/adapters/registry';
import { configureApiClient } from '@/api/client';
import { socket } from '@/api/socket';
import { discardCall } from '@/store/calls/currentCall';
import { dismissConfirmation } from '@/store/confirmation';
import { setOffline } from '@/store/connectivity';
import { setLanguage } from '@/store/language';
import { endSession } from '@/store/session';
import { hideSnackbar } from '@/store/snackbar';

import { createFakeAdapters } from './fakeAdapters';
import { FakeWebSocket } from './FakeWebSocket';
import { mockApi } from './mockApi';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});
// Testing Library gives every press the same position and time, as a double tap has.
jest.mock('@/store/taps');

globalThis.WebSocket = FakeWebSocket;
// React keeps this object when the timers are faked. With the preset's real clock, it would pause a
// render every 5 ms, so the order of events would depend on the machine's load.
performance.now = jest.now;
configureApiClient('https://api.example.com');

beforeAll(() => {
  // React records a stack for each element, which is slow at Jest's limit of 100 frames.
  Error.stackTraceLimit = 10;
});

beforeEach(async () => {
  // A Friday, 09:00 in Bangkok.
  jest.useFakeTimers({ now: Date.parse('2027-02-26T09:00:00+07:00') });
  registerAdapters(createFakeAdapters());
  await setLanguage('en');
});

afterEach(async () => {
  cleanup();
  discardCall();
  socket.disconnect();
  FakeWebSocket.instances = [];
  mockApi.reset();
  setOffline(false);
  hideSnackbar();
  dismissConfirmation();
  await endSession();
  await AsyncStorage.clear();
  jest.clearAllTimers();
});
