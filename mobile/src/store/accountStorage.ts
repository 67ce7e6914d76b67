import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';

interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

const KEY_PREFIX = 'account:';

let activeUserId: string | null = null;
const storeRehydrators: (() => Promise<void> | void)[] = [];

/** Storage that only `userId` reads, and that sign-out erases. */
export function createAccountStorage(userId: string | null): KeyValueStorage {
  const buildKey = (key: string): string => `${KEY_PREFIX}${userId}:${key}`;
  return {
    getItem: (key) => AsyncStorage.getItem(buildKey(key)),
    removeItem: (key) => AsyncStorage.removeItem(buildKey(key)),
    async setItem(key, value) {
      // A throttled write can arrive after sign-out, and must not restore erased data.
      if (userId !== null && userId === activeUserId) {
        await AsyncStorage.setItem(buildKey(key), value);
      }
    },
  };
}

const activeAccountStorage: KeyValueStorage = {
  getItem: (key) => createAccountStorage(activeUserId).getItem(key),
  setItem: (key, value) => createAccountStorage(activeUserId).setItem(key, value),
  removeItem: (key) => createAccountStorage(activeUserId).removeItem(key),
};

/** Creates a store that survives restarts, and returns to `initialState` at sign-out. */
export function createAccountStore<State extends object>(
  name: string,
  initialState: State,
  versioning?: Pick<PersistOptions<State>, 'version' | 'migrate'>,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      name,
      version: 1,
      ...versioning,
      storage: createJSONStorage(() => activeAccountStorage),
      // The default merge would keep the previous account's in-memory state.
      merge: (storedState) => Object.assign({}, initialState, storedState),
    }),
  );
  storeRehydrators.push(store.persist.rehydrate);
  return store;
}

export async function activateAccountStorage(userId: string | null): Promise<void> {
  activeUserId = userId;
  await Promise.all(storeRehydrators.map((rehydrateStore) => rehydrateStore()));
}

export async function eraseAccountStorage(): Promise<void> {
  await activateAccountStorage(null);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}
