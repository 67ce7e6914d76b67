import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { Direction } from '@/constants/languages';

export interface LayoutDirectionAdapter {
  setDirection: (direction: Direction) => Promise<void>;
}

export const nativeLayoutDirection: LayoutDirectionAdapter = {
  async setDirection(direction) {
    const isRightToLeft = direction === 'rtl';
    if (I18nManager.isRTL === isRightToLeft) return;
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    // React Native reads the direction only at start-up.
    await reloadAppAsync(`layout direction changed to ${direction}`);
  },
};
