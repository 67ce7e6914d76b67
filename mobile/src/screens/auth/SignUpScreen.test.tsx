import { screen } from '@testing-library/react-native';

import { getAdapters } from '@/adapters/registry';
import { TERMS_VERSION } from '@/constants/terms';
import { useOnboardingStore } from '@/store/onboarding';
import { getSessionToken, useSessionStore } from '@/store/session';
import { LEARNER } from '@test/fixtures/users';
import { listRequests, mockApi, replyWithError } from '@test/mockApi';
import { disconnectNetwork, getLastNavigation, renderScreen } from '@test/renderScreen';
import { fillField, pressButton, pressControl } from '@test/userActions';

import { SignUpScreen } from './SignUpScreen';

async function selectLanguage(name) {
  await pressButton('Language: English');
  await pressControl('radio', name);
}

beforeEach(async () => {
  mockApi.onGet('/config').reply(200, { termsUrl: null });
  mockApi.onPatch('/me').reply(({ data }) => [200, { ...LEARNER, ...JSON.parse(data) }]);
  await renderScreen(SignUpScreen, { user: { ...LEARNER, name: '' } });
});

it('saves the name and the language', async () => {
  await fillField('Your name', 'มะลิ');
  await selectLanguage('ไทย');

  await pressButton('ค้นหาครู');

  expect(listRequests('patch', '/me')).toMatchObject([{ body: { name: 'มะลิ', language: 'th' } }]);
});

it('selects learning by default', () => {
  expect(screen.getByRole('radio', { name: 'I want to learn' })).toBeChecked();
});

it.each([
  ['', 'Enter your name'],
  [' 🎹 ', 'Your name needs at least one letter'],
  ['\u3164', 'Your name needs at least one letter'],
  ['a'.repeat(81), 'Too long. The character limit is 80.'],
])('refuses the name %j', async (name, expectedMessage) => {
  await fillField('Your name', name);

  await pressButton('Find a teacher');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('saves the name and the role before Arabic restarts the app', async () => {
  const statesAtRestart = [];
  getAdapters().layoutDirection.setDirection.mockImplementation((direction) => {
    const { name } = useSessionStore.getState().session.user;
    statesAtRestart.push({ direction, name, ...useOnboardingStore.getState() });
  });
  await fillField('Your name', 'Layla');
  await pressControl('radio', 'I want to teach');
  await selectLanguage('العربية');

  await pressButton('Start my application');

  expect(statesAtRestart).toEqual([{ direction: 'rtl', name: 'Layla', opensApplication: true }]);
});

it('keeps the name when saving fails', async () => {
  mockApi.onPatch('/me').reply(replyWithError(500, 'internal_error'));
  await fillField('Your name', 'Mali');

  await pressButton('Find a teacher');

  expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Mali');
});

it('disables the submit button while offline', () => {
  disconnectNetwork();

  expect(screen.getByRole('button', { name: 'Find a teacher' })).toBeDisabled();
});

it('ends the session on going back', async () => {
  await pressButton('Back to sign-in');

  expect(getSessionToken()).toBeUndefined();
});

it('sends the version of the terms that it states', async () => {
  await fillField('Your name', 'Mali');

  await pressButton('Find a teacher');

  expect(listRequests('patch', '/me')).toMatchObject([
    { body: { acceptedTermsVersion: TERMS_VERSION } },
  ]);
});

it.each([
  ['Privacy notice', 'PrivacyNotice'],
  ['Terms of use', 'Help'],
])('opens %j in the app when the server names no terms', async (label, expectedRoute) => {
  await pressButton(label);

  expect(getLastNavigation().name).toBe(expectedRoute);
});
