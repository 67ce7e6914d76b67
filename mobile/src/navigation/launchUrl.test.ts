import { Linking } from 'react-native';

import { LINKING_OPTIONS } from './linking';

jest.mock('expo-linking', () => ({ createURL: () => 'jangwa://' }));

it('reports the launch URL only once', async () => {
  Linking.getInitialURL.mockResolvedValue('jangwa://booking/b1');

  expect(await LINKING_OPTIONS.getInitialURL()).toBe('jangwa://booking/b1');
  expect(await LINKING_OPTIONS.getInitialURL()).toBeNull();
});
