import { screen } from '@testing-library/react-native';

import { getSessionToken } from '@/store/session';
import { LEARNER } from '@test/fixtures/users';
import { listRequests, mockApi, replyWithError } from '@test/mockApi';
import { advanceTime, renderScreen } from '@test/renderScreen';
import { fillField, pressButton } from '@test/userActions';

import { VerifyCodeScreen } from './VerifyCodeScreen';

function renderVerifyCode() {
  const params = { identifier: '+66812345678', resendAt: Date.now() + 30_000 };
  return renderScreen(VerifyCodeScreen, { user: null, params });
}

async function pressResend() {
  await advanceTime(30_000);
  await pressButton('Send a new code');
}

beforeEach(() => {
  mockApi.onPost('/auth/verify').reply(200, { token: 'new-token', user: LEARNER });
});

it('names the destination of the code', async () => {
  await renderVerifyCode();

  expect(screen.getByText(/We sent a 6-digit code to \+66 81 234 5678/)).toBeOnTheScreen();
});

it('submits a pasted code without a press', async () => {
  await renderVerifyCode();

  await fillField('6-digit code', '012 345');

  expect(listRequests('post', '/auth/verify')).toMatchObject([
    { body: { identifier: '+66812345678', code: '012345' } },
  ]);
});

it('does not submit five digits', async () => {
  await renderVerifyCode();

  await fillField('6-digit code', '01234');

  expect(listRequests('post', '/auth/verify')).toEqual([]);
});

it('starts the session with the right code', async () => {
  await renderVerifyCode();

  await fillField('6-digit code', '012345');

  expect(getSessionToken()).toBe('new-token');
});

it('tells a suspended user why', async () => {
  mockApi
    .onPost('/auth/verify')
    .reply(403, { code: 'account_suspended', reason: 'Three no-shows' });
  await renderVerifyCode();

  await fillField('6-digit code', '012345');

  expect(await screen.findByText(/From our team: Three no-shows/)).toBeOnTheScreen();
});

describe('after a wrong code', () => {
  beforeEach(async () => {
    mockApi.onPost('/auth/verify').reply(replyWithError(401, 'code_incorrect'));
    await renderVerifyCode();
    await fillField('6-digit code', '999999');
  });

  it('explains the error', async () => {
    expect(await screen.findByText(/That code is not right/)).toBeOnTheScreen();
  });

  it('empties the boxes', () => {
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });
});

it('keeps the code for Retry after a network error', async () => {
  mockApi.onPost('/auth/verify').networkError();
  await renderVerifyCode();
  await fillField('6-digit code', '012345');
  mockApi.onPost('/auth/verify').reply(200, { token: 'new-token', user: LEARNER });

  await pressButton('Retry');

  expect(getSessionToken()).toBe('new-token');
});

it('counts down to the next code', async () => {
  await renderVerifyCode();

  await advanceTime(5000);

  expect(screen.getByText('You can ask for a new code in 0:25')).toBeOnTheScreen();
});

it('restarts the countdown after sending a new code', async () => {
  mockApi.onPost('/auth/request-code').reply(200, { resendAfterSeconds: 30 });
  await renderVerifyCode();

  await pressResend();

  expect(await screen.findByText('You can ask for a new code in 0:30')).toBeOnTheScreen();
});

it('takes the countdown from Retry-After when rate limited', async () => {
  mockApi
    .onPost('/auth/request-code')
    .reply(429, { code: 'code_rate_limited' }, { 'retry-after': '1800' });
  await renderVerifyCode();

  await pressResend();

  expect(await screen.findByText('You can ask for a new code in 30:00')).toBeOnTheScreen();
});

it('tells a number from an unlisted country to join by e-mail', async () => {
  mockApi.onGet('/config').reply(200, { phonePrefixes: ['+66'] });
  const params = { identifier: '+819012345678', resendAt: 0 };

  await renderScreen(VerifyCodeScreen, { user: null, params });

  expect(await screen.findByText(/join with your e-mail address/)).toBeOnTheScreen();
});
