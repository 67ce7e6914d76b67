import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { enqueueMessage, listNextMessages } from '@/store/outbox';
import { startSession } from '@/store/session';
import { MINUTE_MS } from '@/utils/dates';
import { setAppState } from '@test/appState';
import { LEARNER } from '@test/fixtures/users';
import { mockApi } from '@test/mockApi';
import { renderApp } from '@test/renderApp';
import { advanceTime } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '1.1.0',
    ios: { appStoreUrl: 'https://store.example.com/ios' },
    android: { playStoreUrl: 'https://store.example.com/android' },
  },
}));

/** The operator changes the setting while the app is in the background. */
async function setMinimumVersion(minimumAppVersion) {
  await setAppState('background');
  mockApi.onGet('/config').reply(200, { minimumAppVersion });
  await advanceTime(MINUTE_MS);
  await setAppState('active');
  await advanceTime(10);
}

beforeEach(async () => {
  mockApi.onGet('/config').reply(200, { minimumAppVersion: null });
  await startSession({ token: 'test-token', user: LEARNER });
  await renderApp();
});

it('stays hidden in the minimum version itself', async () => {
  await setMinimumVersion('1.1.0');

  expect(screen.queryByText('Time to update Jangwa')).not.toBeOnTheScreen();
});

it("leads an older app to its platform's store", async () => {
  Linking.openURL.mockResolvedValue();
  await setMinimumVersion('1.2.0');

  await pressButton('Update');

  expect(Linking.openURL).toHaveBeenCalledWith(`https://store.example.com/${Platform.OS}`);
});

it('keeps the unsent messages for the updated app', async () => {
  act(() => enqueueMessage('conversation-1', { text: 'See you at ten' }));

  await setMinimumVersion('1.2.0');

  expect(screen.getByText('Time to update Jangwa')).toBeOnTheScreen();
  expect(listNextMessages()).toMatchObject([{ text: 'See you at ten' }]);
});

it('returns to the app when the operator lowers the minimum', async () => {
  await setMinimumVersion('1.2.0');

  await setMinimumVersion('1.0.0');

  expect(await screen.findByRole('tab', { name: /Search/ })).toBeOnTheScreen();
});
