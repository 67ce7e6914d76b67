import Ionicons from '@expo/vector-icons/Ionicons';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderAsync } from '@testing-library/react-native';

import { createQueryClient } from '@/api/queryClient';
import { OverlayHost } from '@/components/app/OverlayHost';
import { UiProviders } from '@/components/app/UiProviders';
import { CurrentUserContext } from '@/hooks/account/useCurrentUser';
import { useDataSync } from '@/hooks/data/useDataSync';
import { setOffline } from '@/store/connectivity';
import { startSession, useSessionStore } from '@/store/session';

import { navigationRef } from '../dev/navigationRef';
import { LEARNER } from './fixtures/users';

const Stack = createNativeStackNavigator();

// The screen is alone in its navigator, so every action that leaves it arrives here.
const handleNavigation = jest.fn();

function DataSync() {
  useDataSync();
  return null;
}

function TestApp({ ScreenComponent, params, initialUser, queryClient }) {
  const user = useSessionStore((state) => state.session?.user ?? initialUser);
  return (
    <UiProviders>
      <QueryClientProvider client={queryClient}>
        <DataSync />
        <CurrentUserContext value={user}>
          <NavigationContainer ref={navigationRef} onUnhandledAction={handleNavigation}>
            <OverlayHost>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen
                  name="ScreenUnderTest"
                  component={ScreenComponent}
                  initialParams={params}
                />
              </Stack.Navigator>
            </OverlayHost>
          </NavigationContainer>
        </CurrentUserContext>
      </QueryClientProvider>
    </UiProviders>
  );
}

/** Renders one screen, signed in as `user`, or signed out when `user` is null. */
export async function renderScreen(ScreenComponent, { params, user = LEARNER } = {}) {
  if (user) await startSession({ token: 'test-token', user });
  // As `App` does. Otherwise the first icon of a test file renders again when its font has loaded.
  await Ionicons.loadFont();
  const queryClient = createQueryClient();
  await renderAsync(
    <TestApp
      ScreenComponent={ScreenComponent}
      params={params}
      initialUser={user}
      queryClient={queryClient}
    />,
  );
  await advanceTime(0);
  return { queryClient };
}

/** Returns `{ name, params }` of the last screen opened, or `'back'`. */
export function getLastNavigation() {
  const [action] = handleNavigation.mock.lastCall ?? [];
  if (action?.type === 'GO_BACK') return 'back';
  return action && { name: action.payload?.name, params: action.payload?.params };
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function disconnectNetwork() {
  act(() => setOffline(true));
}
