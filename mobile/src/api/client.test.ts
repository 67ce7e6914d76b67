import { onlineManager } from '@tanstack/react-query';

import { setOffline } from '@/store/connectivity';
import { getSessionToken, startSession } from '@/store/session';
import { LEARNER, TEACHER } from '@test/fixtures/users';
import { listRequests, mockApi, replyWithError } from '@test/mockApi';

import { getErrorCode, getErrorMessage } from './errors';
import { getMe, updateMe } from './generated';

beforeEach(() => startSession({ token: 'test-token', user: LEARNER }));

it("sends the session's token", async () => {
  mockApi.onGet('/me').reply(200, LEARNER);

  await getMe();

  expect(listRequests('get', '/me')[0].headers.Authorization).toBe('Bearer test-token');
});

it('ends the session on a 401', async () => {
  mockApi.onGet('/me').reply(replyWithError(401, 'unauthenticated'));

  await expect(getMe()).rejects.toThrow('401');

  expect(getSessionToken()).toBeUndefined();
});

it('keeps the session on a late 401 for an earlier one', async () => {
  mockApi.onGet('/me').reply(async () => {
    await startSession({ token: 'next-token', user: TEACHER });
    return [401];
  });

  await expect(getMe()).rejects.toThrow('401');

  expect(getSessionToken()).toBe('next-token');
});

it.each([403, 500, 502])('keeps the session on a %i', async (status) => {
  mockApi.onGet('/me').reply(status);

  await expect(getMe()).rejects.toThrow(String(status));

  expect(getSessionToken()).toBe('test-token');
});

it.each(['networkError', 'timeout'])(
  'goes offline and stays signed in on a %s',
  async (failure) => {
    mockApi.onGet('/me')[failure]();

    await expect(getMe()).rejects.toThrow();

    expect(onlineManager.isOnline()).toBe(false);
    expect(getSessionToken()).toBe('test-token');
  },
);

it('stays online when a request is cancelled', async () => {
  const abortController = new AbortController();
  abortController.abort();

  await expect(getMe({ signal: abortController.signal })).rejects.toThrow();

  expect(onlineManager.isOnline()).toBe(true);
});

it('goes online when a request succeeds', async () => {
  setOffline(true);
  mockApi.onGet('/me').reply(200, LEARNER);

  await getMe();

  expect(onlineManager.isOnline()).toBe(true);
});

it("recognises a proxy's plain-text 413", async () => {
  mockApi.onGet('/me').reply(413, 'Request Entity Too Large');

  expect(await getMe().catch(getErrorCode)).toBe('payload_too_large');
});

it('shows a general message for an unknown error code', async () => {
  mockApi.onGet('/me').reply(replyWithError(409, 'future_code'));

  expect(await getMe().catch(getErrorMessage)).toBe('Something went wrong. Please try again.');
});

describe('while the server is overloaded', () => {
  const REFUSAL = [503, { code: 'service_unavailable' }, { 'retry-after': '2' }];

  it('sends nothing before Retry-After has passed', async () => {
    mockApi
      .onGet('/me')
      .replyOnce(...REFUSAL)
      .onGet('/me')
      .reply(200, LEARNER);

    void getMe();
    await jest.advanceTimersByTimeAsync(1999);

    expect(listRequests('get', '/me')).toHaveLength(1);
  });

  it('repeats a write with the same body', async () => {
    mockApi
      .onPatch('/me')
      .replyOnce(...REFUSAL)
      .onPatch('/me', { name: 'Hana K.' })
      .reply(200, LEARNER);

    const response = updateMe({ body: { name: 'Hana K.' } });
    await jest.advanceTimersByTimeAsync(4000);

    expect((await response).status).toBe(200);
  });

  it('says that the server is busy after three attempts', async () => {
    mockApi.onGet('/me').reply(...REFUSAL);

    const message = getMe().catch(getErrorMessage);
    await jest.advanceTimersByTimeAsync(12_000);

    expect(await message).toBe('Jangwa is busy right now. Try again in a moment.');
    expect(listRequests('get', '/me')).toHaveLength(3);
  });

  it('counts the refusal as being online', async () => {
    setOffline(true);
    mockApi
      .onGet('/me')
      .replyOnce(...REFUSAL)
      .onGet('/me')
      .reply(200, LEARNER);

    void getMe();
    await jest.advanceTimersByTimeAsync(0);

    expect(onlineManager.isOnline()).toBe(true);
  });
});
