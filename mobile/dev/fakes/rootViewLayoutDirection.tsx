import type { PropsWithChildren, ReactElement } from 'react';
import { I18nManager, View } from 'react-native';
import { create } from 'zustand';

import type { LayoutDirectionAdapter } from '@/adapters/layoutDirection';
import type { Direction } from '@/constants/languages';

const useRootDirection = create<Direction>(() => 'ltr');

/** A browser has no I18nManager, and Expo Go resets it at every reload. */
export const rootViewLayoutDirection: LayoutDirectionAdapter = {
  async setDirection(direction) {
    // The slider library reads this flag instead of the direction of the layout around it.
    I18nManager.isRTL = direction === 'rtl';
    useRootDirection.setState(direction);
  },
};

export function DirectionRoot({ children }: PropsWithChildren): ReactElement {
  const direction = useRootDirection();
  // react-native-web reads the `dir` prop, which React Native's types do not declare.
  const browserProps = { dir: direction };
  return (
    <View {...browserProps} style={{ flex: 1, direction }}>
      {children}
    </View>
  );
}
