import { screen } from '@testing-library/react-native';

import { useLanguage } from '@/store/language';
import { FakeWebSocket } from '@test/FakeWebSocket';
import { LEARNER } from '@test/fixtures/users';
import { mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { useSessionSync } from './useSessionSync';

function SessionScreen() {
  useSessionSync('test-token');
  return null;
}

function renderSession(account = LEARNER) {
  mockApi.onGet('/me').reply(200, account);
  return renderScreen(SessionScreen);
}

it('closes the socket when the session ends', async () => {
  await renderSession();

  await screen.unmountAsync();

  expect(FakeWebSocket.instances).toMatchObject([{ isClosed: true }]);
});

it('applies the language that was chosen on another phone', async () => {
  await renderSession({ ...LEARNER, language: 'th' });

  expect(useLanguage.getState()).toBe('th');
});
