import { screen } from '@testing-library/react-native';

import { buildSavedAddress } from '@test/fixtures/request';
import { buildPage, mockApi } from '@test/mockApi';
import { disconnectNetwork, getLastNavigation, renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { SavedAddressesScreen } from './SavedAddressesScreen';

it('leads from the empty state to a new address', async () => {
  mockApi.onGet('/me/addresses').reply(200, buildPage([]));
  await renderScreen(SavedAddressesScreen);

  await pressButton('Add an address');

  expect(getLastNavigation()).toEqual({ name: 'AddressEditor', params: {} });
});

it('opens an address in the editor', async () => {
  mockApi.onGet('/me/addresses').reply(200, buildPage([buildSavedAddress()]));
  await renderScreen(SavedAddressesScreen);

  await pressButton(/Home/);

  expect(getLastNavigation()).toEqual({
    name: 'AddressEditor',
    params: { addressId: 'address-1' },
  });
});

it('disables adding while offline', async () => {
  mockApi.onGet('/me/addresses').reply(200, buildPage([buildSavedAddress()]));
  await renderScreen(SavedAddressesScreen);
  const addButton = await screen.findByRole('button', { name: 'Add an address' });

  disconnectNetwork();

  expect(addButton).toBeDisabled();
});
