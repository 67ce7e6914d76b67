import { screen } from '@testing-library/react-native';

import { mockApi } from '@test/mockApi';
import { getLastNavigation, renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { SecurityScreen } from './SecurityScreen';

async function renderSecurity({ signInMethods = ['email', 'phone'], sessionCount = 0 } = {}) {
  mockApi.onGet('/config').reply(200, { signInMethods });
  mockApi.onGet('/me/other-sessions').reply(200, { sessionCount });
  await renderScreen(SecurityScreen);
}

it('offers to add the identifier that the account lacks', async () => {
  await renderSecurity();

  await pressButton('Add a phone number');

  expect(getLastNavigation()).toEqual({ name: 'ChangeIdentifier', params: { kind: 'phone' } });
});

it('offers no phone number when the server sends no SMS', async () => {
  await renderSecurity({ signInMethods: ['email'] });

  await screen.findByText('Only this device is signed in');

  expect(screen.queryByText('Add a phone number')).not.toBeOnTheScreen();
});

it('counts the other devices', async () => {
  await renderSecurity({ sessionCount: 2 });

  expect(await screen.findByText('2')).toBeOnTheScreen();
});
