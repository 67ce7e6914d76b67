import { screen, userEvent } from '@testing-library/react-native';

import { buildSavedAddress } from '@test/fixtures/request';
import { buildPage, mockApi, replyNever, replyWithError } from '@test/mockApi';
import { disconnectNetwork, getLastNavigation, renderScreen } from '@test/renderScreen';

import { SavedAddressesScreen } from './SavedAddressesScreen';

it('shows a skeleton while the list loads', async () => {
  mockApi.onGet('/me/addresses').reply(replyNever);

  await renderScreen(SavedAddressesScreen);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('offers Retry after a server error', async () => {
  mockApi.onGet('/me/addresses').reply(replyWithError(500, 'internal_error'));

  await renderScreen(SavedAddressesScreen);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('leads from the empty state to a new address', async () => {
  mockApi.onGet('/me/addresses').reply(200, buildPage([]));
  await renderScreen(SavedAddressesScreen);

  await userEvent.press(await screen.findByRole('button', { name: 'Add an address' }));

  expect(getLastNavigation()).toEqual({ name: 'AddressEditor', params: {} });
});

it('opens an address in the editor', async () => {
  mockApi.onGet('/me/addresses').reply(200, buildPage([buildSavedAddress()]));
  await renderScreen(SavedAddressesScreen);

  await userEvent.press(await screen.findByRole('button', { name: /Home/ }));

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
