import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirmDiscard } from '@/store/confirmation';

/** Asks before the screen closes with unsaved edits. Call `disableGuard` before leaving after a save. */
export function useDiscardGuard(hasUnsavedChanges: boolean): { disableGuard: () => void } {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isDisabledRef.current) leaveScreen();
    else confirmDiscard(leaveScreen);
  });

  function disableGuard(): void {
    isDisabledRef.current = true;
  }

  return { disableGuard };
}
