import { screen, waitFor } from '@testing-library/react-native';

import { getSessionToken, useSessionStore } from '@/store/session';
import { LEARNER } from '@test/fixtures/users';
import { mockApi, replyWithError } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { fillField } from '@test/userActions';

import { VerifyIdentifierScreen } from './VerifyIdentifierScreen';

const PHONE = '+66812345678';

beforeEach(async () => {
  mockApi.onGet('/config').reply(200, { phonePrefixes: ['+66'] });
  await renderScreen(VerifyIdentifierScreen, { params: { identifier: PHONE, resendAt: 0 } });
});

it('stores the account with its new number', async () => {
  mockApi.onPost('/me/identifiers').reply(200, { ...LEARNER, phone: PHONE });

  await fillField('6-digit code', '123456');

  await waitFor(() => expect(useSessionStore.getState().session.user.phone).toBe(PHONE));
});

it.each([
  [422, 'code_incorrect', /That code is not right/],
  [409, 'identifier_in_use', /belongs to another account/],
])('explains %i %s and keeps the session', async (status, code, expectedMessage) => {
  mockApi.onPost('/me/identifiers').reply(replyWithError(status, code));

  await fillField('6-digit code', '123456');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(getSessionToken()).toBe('test-token');
});
