import { useEffect, useEffectEvent } from 'react';

import { getAdapters } from '@/adapters/registry';

/** While the component is mounted, Android's back button calls `onPress` and does nothing else. */
export function useBackButton(onPress: () => void): void {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => getAdapters().backButton.subscribe(() => handlePress()), []);
}
