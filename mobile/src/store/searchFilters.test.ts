import AsyncStorage from '@react-native-async-storage/async-storage';

import { activateAccountStorage } from './accountStorage';
import { useSearchFilters } from './searchFilters';

it('reads the single language that version 1 stored', async () => {
  const storedValue = { version: 1, state: { radiusKm: 25, language: 'ja' } };
  await AsyncStorage.setItem('account:user-1:searchFilters', JSON.stringify(storedValue));

  await activateAccountStorage('user-1');

  expect(useSearchFilters.getState()).toEqual({ radiusKm: 25, language: ['ja'] });
});
