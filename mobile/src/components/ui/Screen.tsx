import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactElement, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useTheme';
import { useIsOffline } from '@/store/connectivity';

import { OfflineBanner } from './OfflineBanner';
import { Column } from './Stack';

interface ScreenProps extends PropsWithChildren {
  statusBarColor?: ColorName;
}

/** The root of every screen: the background, the safe area and the offline banner. */
export function Screen({ statusBarColor = 'background', children }: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <Column
      isFlexible
      style={{ backgroundColor: colors.background, paddingBottom: hasTabBar ? 0 : insets.bottom }}
    >
      <View style={{ height: insets.top, backgroundColor: colors[statusBarColor] }} />
      {isOffline && <OfflineBanner />}
      {children}
    </Column>
  );
}
