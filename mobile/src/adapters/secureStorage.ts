import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

export interface SecureStorageAdapter {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

// Readable during a call on a locked phone, and never restored to another phone from a backup.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain outlives an uninstall. AsyncStorage does not, so it marks the current values. */
function getMarkerKey(key: string): string {
  return `secureStorage:${key}`;
}

export const nativeSecureStorage: SecureStorageAdapter = {
  async getItem(key) {
    const isFromThisInstallation = (await AsyncStorage.getItem(getMarkerKey(key))) !== null;
    return isFromThisInstallation ? SecureStore.getItemAsync(key) : null;
  },

  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS);
    await AsyncStorage.setItem(getMarkerKey(key), 'true');
  },

  removeItem: SecureStore.deleteItemAsync,
};
