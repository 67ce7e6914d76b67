import { screen } from '@testing-library/react-native';

import { useSessionStore } from '@/store/session';
import { LEARNER } from '@test/fixtures/users';
import { mockApi, replyWithError } from '@test/mockApi';
import { disconnectNetwork, getLastNavigation, renderScreen } from '@test/renderScreen';
import { fillField, pressButton } from '@test/userActions';

import { EditProfileScreen } from './EditProfileScreen';

async function saveName(name) {
  await fillField('Your name', name);
  await pressButton('Save');
}

it('shows the phone number that signs in', async () => {
  const user = { ...LEARNER, phone: '+66812345678', email: null };

  await renderScreen(EditProfileScreen, { user });

  expect(screen.getByText('+66 81 234 5678')).toBeOnTheScreen();
});

it('keeps the phone number left to right in Arabic', async () => {
  const user = { ...LEARNER, phone: '+66812345678', email: null, language: 'ar' };

  await renderScreen(EditProfileScreen, { user });

  expect(screen.getByText('\u2068+66 81 234 5678\u2069')).toBeOnTheScreen();
});

it('stores the saved name and closes', async () => {
  mockApi.onPatch('/me', { name: 'Hana K.' }).reply(200, { ...LEARNER, name: 'Hana K.' });
  await renderScreen(EditProfileScreen);

  await saveName('Hana K.');

  expect(useSessionStore.getState().session.user.name).toBe('Hana K.');
  expect(getLastNavigation()).toBe('back');
});

it('keeps the typed name when saving fails', async () => {
  mockApi.onPatch('/me').reply(replyWithError(500, 'internal_error'));
  await renderScreen(EditProfileScreen);

  await saveName('Hana K.');

  expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Hana K.');
});

it('disables Save while offline', async () => {
  await renderScreen(EditProfileScreen);

  disconnectNetwork();

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
