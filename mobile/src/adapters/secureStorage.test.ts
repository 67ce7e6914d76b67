import AsyncStorage from '@react-native-async-storage/async-storage';

import { nativeSecureStorage } from './secureStorage';

beforeEach(() => nativeSecureStorage.setItem('session', 'test-token'));

it('reads a stored value', async () => {
  expect(await nativeSecureStorage.getItem('session')).toBe('test-token');
});

it('removes a value', async () => {
  await nativeSecureStorage.removeItem('session');

  expect(await nativeSecureStorage.getItem('session')).toBeNull();
});

it('ignores a value that the keychain kept through a reinstall', async () => {
  await AsyncStorage.clear();

  expect(await nativeSecureStorage.getItem('session')).toBeNull();
});

it('keeps the value out of unencrypted storage', async () => {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(entries)).not.toContain('test-token');
});
