import { BackHandler } from 'react-native';

export interface BackButtonAdapter {
  /** Calls `listener` instead of navigating back. Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}

export const nativeBackButton: BackButtonAdapter = {
  subscribe(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
