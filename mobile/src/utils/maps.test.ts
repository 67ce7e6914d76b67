import { Linking, Platform } from 'react-native';

import { openInMapsApp } from './maps';

it.each([
  ['ios', 'https://maps.apple.com/?ll=13.75,100.5&q=A%26B%20%232'],
  ['android', 'geo:13.75,100.5?q=13.75,100.5(A%26B%20%232)'],
])('opens the maps app of %s with an escaped label', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await openInMapsApp({ lat: 13.75, lng: 100.5 }, 'A&B (#2)');

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});
