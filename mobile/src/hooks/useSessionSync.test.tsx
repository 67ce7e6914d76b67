import { screen } from '@testing-library/react-native';

import { FakeWebSocket, openSocket } from '@test/FakeWebSocket';
import { LEARNER } from '@test/fixtures/users';
import { mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { useSessionSync } from './useSessionSync';

function SessionScreen() {
  useSessionSync('test-token');
  return null;
}

function renderSession() {
  mockApi.onGet('/me').reply(200, LEARNER);
  return renderScreen(SessionScreen);
}

it('closes the socket when the session ends', async () => {
  await renderSession();

  await screen.unmountAsync();

  expect(FakeWebSocket.instances).toMatchObject([{ isClosed: true }]);
});

it('invalidates cached data when the socket connects, since events may have been missed', async () => {
  const { queryClient } = await renderSession();
  queryClient.setQueryData(['wallet'], { balanceSatang: 60_000 });

  await openSocket();

  expect(queryClient.getQueryState(['wallet']).isInvalidated).toBe(true);
});
