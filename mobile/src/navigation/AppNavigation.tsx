import { NavigationContainer } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import type { PropsWithChildren, ReactElement } from 'react';

import { OverlayHost } from '@/components/app/OverlayHost';
import { SessionEffects } from '@/components/app/SessionEffects';
import { NAVIGATION_THEMES } from '@/constants/theme';
import { useSessionRevocation } from '@/hooks/account/useAuth';
import { useConnectivityMonitor } from '@/hooks/data/useConnectivityMonitor';
import { useIsUpdateRequired } from '@/hooks/data/useServerConfig';
import { useDirection } from '@/hooks/ui/useDirection';
import { useThemeScheme } from '@/hooks/ui/useTheme';
import { UpdateRequiredScreen } from '@/screens/shared/UpdateRequiredScreen';
import type { Session } from '@/store/session';

import { LINKING_OPTIONS } from './linking';
import { RootNavigator } from './RootNavigator';

interface AppNavigationProps extends PropsWithChildren {
  session: Session | null;
}

export function AppNavigation({ session, children }: AppNavigationProps): ReactElement | null {
  const isUpdateRequired = useIsUpdateRequired();
  const scheme = useThemeScheme();
  const direction = useDirection();
  const isRestoringCache = useIsRestoring();
  useConnectivityMonitor();
  useSessionRevocation();

  // Waiting avoids a flash of skeletons before the cached data.
  if (isRestoringCache) return null;
  if (isUpdateRequired) return <UpdateRequiredScreen />;
  return (
    <NavigationContainer
      theme={NAVIGATION_THEMES[scheme]}
      direction={direction}
      linking={LINKING_OPTIONS}
      onReady={SplashScreen.hide}
    >
      <OverlayHost>
        <RootNavigator user={session?.user} />
        {session && <SessionEffects token={session.token} />}
        {children}
      </OverlayHost>
    </NavigationContainer>
  );
}
