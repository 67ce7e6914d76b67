import { screen } from '@testing-library/react-native';

import { useSessionStore } from '@/store/session';
import { LEARNER } from '@test/fixtures/users';
import { listRequests, mockApi } from '@test/mockApi';
import { getLastNavigation, renderScreen } from '@test/renderScreen';
import { fillField, pressButton } from '@test/userActions';

import { ChangeIdentifierScreen } from './ChangeIdentifierScreen';

const USER = { ...LEARNER, phone: '+66812345678' };

async function renderPhoneForm(user = USER) {
  mockApi
    .onGet('/config')
    .reply(200, { signInMethods: ['email', 'phone'], phonePrefixes: ['+66'] });
  mockApi.onPost('/auth/request-code').reply(200, { resendAfterSeconds: 30 });
  await renderScreen(ChangeIdentifierScreen, { user, params: { kind: 'phone' } });
}

async function submitPhone(typedText) {
  await fillField('Phone number', typedText);
  await pressButton('Send code');
}

it('opens the code screen for the new number', async () => {
  await renderPhoneForm();

  await submitPhone('๐๘๙-๘๗๖-๕๔๓๒');

  expect(getLastNavigation()).toMatchObject({
    name: 'VerifyIdentifier',
    params: { identifier: '+66898765432' },
  });
});

it.each([
  ['081 234 5678', /already on the account/],
  ['+81 90 1234 5678', /cannot add numbers from this country/],
  ['hana@example.com', /Enter a 10-digit Thai mobile number/],
])('sends no code to %j', async (typedText, expectedMessage) => {
  await renderPhoneForm();

  await submitPhone(typedText);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(listRequests('post', '/auth/request-code')).toEqual([]);
});

it('removes one of two identifiers after a confirmation', async () => {
  mockApi.onDelete('/me/identifiers/phone').reply(200, LEARNER);
  await renderPhoneForm();
  await pressButton('Remove from my account');

  await pressButton('Remove');

  expect(useSessionStore.getState().session.user.phone).toBeNull();
});

it('offers no removal of the only identifier', async () => {
  await renderPhoneForm({ ...USER, email: null });

  expect(screen.queryByText('Remove from my account')).not.toBeOnTheScreen();
});
