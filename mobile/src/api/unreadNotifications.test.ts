import { getAdapters } from '@/adapters/registry';
import { activateAccountStorage } from '@/store/accountStorage';
import { startSession, useSessionStore } from '@/store/session';
import { buildNotification } from '@test/fixtures/notifications';
import { LEARNER } from '@test/fixtures/users';
import { buildPage, listRequests, mockApi } from '@test/mockApi';

import { presentUnreadNotifications } from './unreadNotifications';

function runTask(...notifications) {
  mockApi.onGet('/notifications').reply(200, buildPage(notifications.map(buildNotification)));
  return presentUnreadNotifications();
}

function listPresentedIds() {
  const { calls } = getAdapters().notifications.presentNotification.mock;
  return calls.map(([{ link }]) => link.id);
}

/** Leaves only what is stored on the phone. */
async function endProcess() {
  useSessionStore.setState({ session: null });
  await activateAccountStorage(null);
}

it('sends no request while signed out', async () => {
  await runTask({});

  expect(listRequests('get', '/notifications')).toEqual([]);
});

describe('signed in', () => {
  beforeEach(() => startSession({ token: 'test-token', user: LEARNER }));

  it('presents the unread notifications, oldest first', async () => {
    await runTask({ id: 'newest' }, { id: 'read', isRead: true }, { id: 'oldest' });

    expect(listPresentedIds()).toEqual(['oldest', 'newest']);
  });

  it('presents each notification once, also after a restart', async () => {
    await runTask({ id: 'first' });
    await endProcess();

    await runTask({ id: 'second' }, { id: 'first' });

    expect(listPresentedIds()).toEqual(['first', 'second']);
  });

  it('presents a conversation again after a new message', async () => {
    await runTask({ id: 'chat', createdAt: '2027-02-26T08:30:00+07:00' });

    await runTask({ id: 'chat', createdAt: '2027-02-26T08:45:00+07:00' });

    expect(listPresentedIds()).toEqual(['chat', 'chat']);
  });

  it('skips a notification from last week', async () => {
    await runTask({ createdAt: '2027-02-19T08:30:00+07:00' });

    expect(listPresentedIds()).toEqual([]);
  });
});
