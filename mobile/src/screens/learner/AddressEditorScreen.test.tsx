import { screen, userEvent } from '@testing-library/react-native';

import { buildSavedAddress } from '@test/fixtures/request';
import { buildPage, listRequests, mockApi, replyWithError } from '@test/mockApi';
import { getLastNavigation, renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { AddressEditorScreen } from './AddressEditorScreen';

async function renderEditor(params) {
  mockApi.onGet('/me/addresses').reply(200, buildPage([buildSavedAddress()]));
  await renderScreen(AddressEditorScreen, { params });
  await screen.findByLabelText('Name');
}

it('names each missing field', async () => {
  await renderEditor({});

  await pressButton('Save address');

  expect(screen.getByText('Set the pin on the map, or use your location')).toBeOnTheScreen();
  expect(screen.getByText('Add details so that the teacher can find you')).toBeOnTheScreen();
  expect(screen.getByText('Give this address a name')).toBeOnTheScreen();
});

it("creates an address at the phone's position", async () => {
  mockApi.onPost('/me/addresses').reply(201, buildSavedAddress({ id: 'address-2' }));
  await renderEditor({});
  await pressButton('Use my location');
  await userEvent.paste(screen.getByLabelText('Address details'), 'Soi 5');
  await userEvent.paste(screen.getByLabelText('Name'), 'School');

  await pressButton('Save address');

  const [{ body }] = listRequests('post', '/me/addresses');
  expect(body).toEqual({ name: 'School', address: 'Soi 5', lat: 13.7563, lng: 100.535 });
});

it('closes after saving an edit', async () => {
  mockApi.onPut('/me/addresses/address-1').reply(200, buildSavedAddress({ name: 'Condo' }));
  await renderEditor({ addressId: 'address-1' });
  await userEvent.paste(screen.getByLabelText('Name'), 'Condo');

  await pressButton('Save address');

  expect(getLastNavigation()).toBe('back');
});

it('keeps the typed text when saving fails', async () => {
  mockApi.onPut('/me/addresses/address-1').reply(replyWithError(500, 'internal_error'));
  await renderEditor({ addressId: 'address-1' });
  await userEvent.paste(screen.getByLabelText('Name'), 'Condo');

  await pressButton('Save address');

  expect(screen.getByText(/went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Condo');
});

it('deletes an address after confirmation', async () => {
  mockApi.onDelete('/me/addresses/address-1').reply(204);
  await renderEditor({ addressId: 'address-1' });

  await pressButton('Delete address');
  await pressButton('Delete');

  expect(screen.getByText('Address deleted')).toBeOnTheScreen();
});
