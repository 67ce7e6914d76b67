import { renderAsync, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { Text } from 'react-native';

import { pressButton } from '@test/userActions';

import { ErrorBoundary } from './ErrorBoundary';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

/** The content throws until the boundary resets the cache. */
function renderCrashingContent() {
  const cache = new Set(['corrupt entry']);

  function Content() {
    if (cache.size > 0) throw new Error('cache holds a corrupt entry');
    return <Text>Bookings</Text>;
  }

  return renderAsync(
    <ErrorBoundary onReset={() => cache.clear()}>
      <Content />
    </ErrorBoundary>,
  );
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => console.error.mockRestore());

it('replaces content that throws with a message', async () => {
  await renderCrashingContent();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('hides the splash screen', async () => {
  await renderCrashingContent();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

it('recovers on Retry', async () => {
  await renderCrashingContent();

  await pressButton('Retry');

  expect(screen.getByText('Bookings')).toBeOnTheScreen();
});
