import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { startSession } from '@/store/session';
import { LEARNER } from '@test/fixtures/users';
import { buildPage, mockApi } from '@test/mockApi';
import { listOpenRoutes, openScreen, renderApp } from '@test/renderApp';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { AppErrorBoundary } from './ErrorBoundary';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => console.error.mockRestore());

describe('a screen that throws on a malformed response', () => {
  beforeEach(async () => {
    mockApi.onGet('/blocks').replyOnce(200, buildPage([null]));
    mockApi.onGet('/blocks').replyOnce(200, buildPage([]));
    await startSession({ token: 'test-token', user: LEARNER });
    await renderApp();
    await openScreen('BlockedUsers');
    await screen.findByText('Something went wrong');
  });

  it('leads back to the previous screen', async () => {
    await pressButton('Back');

    expect(listOpenRoutes()).toMatchObject([{ name: 'Tabs' }]);
  });

  it('loads its data again on Retry', async () => {
    await pressButton('Retry');

    expect(await screen.findByText('You have not blocked anyone')).toBeOnTheScreen();
  });
});

it('hides the splash screen to show an error outside the screens', async () => {
  function FailingContent() {
    throw new Error('FailingContent cannot render');
  }

  await renderScreen(() => (
    <AppErrorBoundary>
      <FailingContent />
    </AppErrorBoundary>
  ));

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});
