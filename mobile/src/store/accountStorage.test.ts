import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  activateAccountStorage,
  createAccountStorage,
  createAccountStore,
  eraseAccountStorage,
} from './accountStorage';

const noteStore = createAccountStore('note', { text: '' });

beforeEach(async () => {
  await activateAccountStorage('user-1');
  noteStore.setState({ text: 'Room 1204' });
});

it('restores a store after a restart', async () => {
  const restartedStore = createAccountStore('note', { text: '' });

  await activateAccountStorage('user-1');

  expect(restartedStore.getState()).toEqual({ text: 'Room 1204' });
});

it('gives another account the initial state', async () => {
  await activateAccountStorage('user-2');

  expect(noteStore.getState()).toEqual({ text: '' });
});

it('resets a store at sign-out', async () => {
  await eraseAccountStorage();

  expect(noteStore.getState()).toEqual({ text: '' });
});

it('leaves only the language on the phone after sign-out', async () => {
  await eraseAccountStorage();

  expect(await AsyncStorage.getAllKeys()).toEqual(['language']);
});

it('ignores a write that arrives after sign-out', async () => {
  const storage = createAccountStorage('user-1');
  await eraseAccountStorage();

  await storage.setItem('queryCache', '{}');

  expect(await storage.getItem('queryCache')).toBeNull();
});
