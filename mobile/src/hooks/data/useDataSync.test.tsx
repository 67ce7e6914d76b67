import { act } from '@testing-library/react-native';

import { getWallet } from '@/api/generated';
import { setOffline } from '@/store/connectivity';
import { emitDataChange, emitSocketEvent, openSocket } from '@test/FakeWebSocket';
import { mockApi } from '@test/mockApi';
import { advanceTime, disconnectNetwork, renderScreen } from '@test/renderScreen';

import { useScreenQuery } from './useScreenQuery';

/** Returns the query function, without its first call. */
async function renderQuery(queryKey, queryFn = jest.fn(async () => 'data')) {
  await renderScreen(function QueryScreen() {
    useScreenQuery({ queryKey, queryFn });
    return null;
  });
  await openSocket();
  queryFn.mockClear();
  return queryFn;
}

it.each([
  ['wallet', ['wallet', 'summary']],
  ['teachers', ['ownTeacherProfile']],
  ['bookings', ['payments', 'payment-1']],
  ['account', ['chat', 'messages', 'conversation-1']],
])('refetches after a change of %s: %j', async (resource, queryKey) => {
  const queryFn = await renderQuery(queryKey);

  await emitDataChange(resource);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it.each([[['bookings', 'agenda']], [['chat', 'messages', 'conversation-1']]])(
  'does not refetch %j for a message that arrives live',
  async (queryKey) => {
    const queryFn = await renderQuery(queryKey);

    await emitDataChange('messages', 'notifications');

    expect(queryFn).not.toHaveBeenCalled();
  },
);

it.each(['auth.ok', 'data.versions'])(
  'refetches a thread when %s shows a missed message',
  async (type) => {
    const queryFn = await renderQuery(['chat', 'messages', 'conversation-1']);

    await emitSocketEvent({ type, versions: { messages: 'missed' } });

    expect(queryFn).toHaveBeenCalledTimes(1);
  },
);

it('sends no request after an outage in which nothing changed', async () => {
  const queryFn = await renderQuery(['wallet']);
  await emitSocketEvent({ type: 'data.changed', versions: { wallet: 'known' } });
  queryFn.mockClear();
  disconnectNetwork();
  await advanceTime(12_000);

  await act(async () => setOffline(false));
  await emitSocketEvent({ type: 'auth.ok', versions: { wallet: 'known' } });

  expect(queryFn).not.toHaveBeenCalled();
});

it('repeats once a request that was in flight during several changes', async () => {
  const queryFn = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100, 'data')));
  await renderQuery(['wallet'], queryFn);

  await emitDataChange('wallet');
  await emitDataChange('wallet');
  await advanceTime(1000);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('retries a query that the server failed when the versions next arrive', async () => {
  mockApi.onGet('/wallet').reply(502);
  const queryFn = await renderQuery(
    ['wallet'],
    jest.fn(() => getWallet()),
  );
  await advanceTime(1000);
  queryFn.mockClear();

  await emitSocketEvent({ type: 'data.versions', versions: {} });

  expect(queryFn).toHaveBeenCalledTimes(1);
});
