import AsyncStorage from '@react-native-async-storage/async-storage';

import { activateAccountStorage } from './accountStorage';
import { useApplicationDraftStore } from './applicationDraft';

it('adds the age groups and the notice to a draft of version 1', async () => {
  const storedValue = { version: 1, state: { step: 'about', values: { bio: 'Drummer.' } } };
  await AsyncStorage.setItem('account:user-1:applicationDraft', JSON.stringify(storedValue));

  await activateAccountStorage('user-1');

  expect(useApplicationDraftStore.getState().values).toEqual({
    bio: 'Drummer.',
    ageGroups: [],
    minNoticeHours: 1,
  });
});
