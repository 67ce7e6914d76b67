import { act, renderAsync, waitFor } from '@testing-library/react-native';

import { App } from '@/App';

import { mockApi, replyNever } from './mockApi';
import { advanceTime } from './renderScreen';
import { navigationRef, NavigationRefBinding } from '../dev/navigationRef';

jest.mock('expo-linking', () => ({ createURL: () => 'jangwa://' }));

/** Renders the whole app. A request without a handler stays pending. */
export async function renderApp() {
  mockApi.onAny().reply(replyNever);
  await renderAsync(
    <App>
      <NavigationRefBinding />
    </App>,
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await advanceTime(0);
}

export async function openScreen(name, params) {
  await act(async () => navigationRef.navigate(name, params));
  await advanceTime(0);
}

export function listOpenRoutes() {
  return navigationRef.getRootState().routes;
}
