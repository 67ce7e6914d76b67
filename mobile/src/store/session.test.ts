import { getAdapters } from '@/adapters/registry';
import { LEARNER, TEACHER } from '@test/fixtures/users';

import {
  endSession,
  getSessionToken,
  restoreSession,
  startSession,
  updateSessionUser,
  useSessionStore,
} from './session';

beforeEach(() => startSession({ token: 'test-token', user: LEARNER }));

it('restores the session after a restart', async () => {
  useSessionStore.setState({ session: null });

  await restoreSession();

  expect(getSessionToken()).toBe('test-token');
});

it('restores no session after sign-out', async () => {
  await endSession();

  await restoreSession();

  expect(getSessionToken()).toBeUndefined();
});

it('clears the cached files at sign-out', async () => {
  await endSession();

  expect(getAdapters().files.clearCache).toHaveBeenCalledTimes(1);
});

it('ignores a late response for another account', async () => {
  await updateSessionUser(TEACHER);

  expect(useSessionStore.getState().session.user).toEqual(LEARNER);
});
