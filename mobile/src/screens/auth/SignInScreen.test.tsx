import { screen } from '@testing-library/react-native';

import { listRequests, mockApi, replyNever } from '@test/mockApi';
import { getLastNavigation, renderScreen } from '@test/renderScreen';
import { fillField, pressButton, pressControl } from '@test/userActions';

import { SignInScreen } from './SignInScreen';

const RATE_LIMIT_REPLY = [429, { code: 'code_rate_limited' }, { 'retry-after': '600' }];

function renderSignIn(signInMethods = ['email', 'phone']) {
  mockApi.onGet('/config').reply(200, { signInMethods });
  return renderScreen(SignInScreen, { user: null });
}

async function submitIdentifier(typedText) {
  await fillField('Phone number or e-mail', typedText);
  await pressButton('Send code');
}

beforeEach(() => {
  mockApi.onPost('/auth/request-code').reply(200, { resendAfterSeconds: 30 });
});

it('requests a code for the E.164 number, in the current language', async () => {
  await renderSignIn();

  await submitIdentifier('081-234-5678');

  expect(listRequests('post', '/auth/request-code')).toMatchObject([
    { body: { identifier: '+66812345678', language: 'en' } },
  ]);
});

it('opens the code screen once the code is sent', async () => {
  await renderSignIn();

  await submitIdentifier('Hana@example.com');

  expect(getLastNavigation()).toMatchObject({
    name: 'VerifyCode',
    params: { identifier: 'hana@example.com' },
  });
});

it('explains an incomplete number without sending it', async () => {
  await renderSignIn();

  await submitIdentifier('081 234');

  expect(screen.getByText(/Enter a 10-digit Thai mobile number/)).toBeOnTheScreen();
  expect(listRequests('post', '/auth/request-code')).toEqual([]);
});

it('asks for an e-mail address when the server sends no SMS', async () => {
  await renderSignIn(['email']);

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

it('sends one request for two presses', async () => {
  mockApi.onPost('/auth/request-code').reply(replyNever);
  await renderSignIn();
  await submitIdentifier('hana@example.com');

  await pressButton('Send code');

  expect(listRequests('post', '/auth/request-code')).toHaveLength(1);
});

it('retries on demand after showing Offline', async () => {
  mockApi.onPost('/auth/request-code').networkError();
  await renderSignIn();
  await submitIdentifier('hana@example.com');
  await screen.findByText('Offline. Check your connection and try again.');
  mockApi.onPost('/auth/request-code').reply(200, { resendAfterSeconds: 30 });

  await pressButton('Retry');

  expect(getLastNavigation().name).toBe('VerifyCode');
});

it('shows the wait that a rate limit imposes', async () => {
  mockApi.onPost('/auth/request-code').reply(...RATE_LIMIT_REPLY);
  await renderSignIn();

  await submitIdentifier('hana@example.com');

  expect(await screen.findByText(/You can ask for another in 10:00/)).toBeOnTheScreen();
});

it('lets a rate-limited user enter the code already sent', async () => {
  mockApi.onPost('/auth/request-code').reply(...RATE_LIMIT_REPLY);
  await renderSignIn();
  await submitIdentifier('hana@example.com');

  await pressButton('I already have a code');

  expect(getLastNavigation().name).toBe('VerifyCode');
});

it('changes the language before sign-in', async () => {
  await renderSignIn();

  await pressButton('Language: English');
  await pressControl('radio', 'ไทย');

  expect(await screen.findByRole('button', { name: 'ส่งรหัส' })).toBeOnTheScreen();
});
