import { startSession } from '@/store/session';
import { TEACHER } from '@test/fixtures/users';
import { listRequests, mockApi, replyWithError } from '@test/mockApi';

import { flushRevocations, queueRevocation } from './revocations';

function listSentAuthorizations() {
  return listRequests('post', '/auth/sign-out').map(({ headers }) => headers.Authorization);
}

it('revokes a queued token once', async () => {
  mockApi.onPost('/auth/sign-out').reply(204);
  await queueRevocation('old-token');

  await flushRevocations();
  await flushRevocations();

  expect(listSentAuthorizations()).toEqual(['Bearer old-token']);
});

it('revokes the queued token, not that of the account signed in since', async () => {
  mockApi.onPost('/auth/sign-out').reply(204);
  await queueRevocation('old-token');
  await startSession({ token: 'new-token', user: TEACHER });

  await flushRevocations();

  expect(listSentAuthorizations()).toEqual(['Bearer old-token']);
});

it('retries a token after a network error', async () => {
  mockApi.onPost('/auth/sign-out').networkError();
  await queueRevocation('old-token');

  await flushRevocations();
  await flushRevocations();

  expect(listSentAuthorizations()).toEqual(['Bearer old-token', 'Bearer old-token']);
});

it('drops a token that the server no longer accepts', async () => {
  mockApi.onPost('/auth/sign-out').reply(replyWithError(401, 'unauthenticated'));
  await queueRevocation('old-token');

  await flushRevocations();
  await flushRevocations();

  expect(listSentAuthorizations()).toEqual(['Bearer old-token']);
});
