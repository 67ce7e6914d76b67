import { AccessibilityInfo } from 'react-native';

export interface ScreenReaderAdapter {
  /** Reports the current state, and then each change. Returns the function that unsubscribes. */
  subscribe: (listener: (isEnabled: boolean) => void) => () => void;
}

export const nativeScreenReader: ScreenReaderAdapter = {
  subscribe(listener) {
    void AccessibilityInfo.isScreenReaderEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    return () => subscription.remove();
  },
};
