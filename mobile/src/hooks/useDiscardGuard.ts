import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { i18n } from '@/locales/i18n';
import { requestConfirmation } from '@/store/confirmation';

export function confirmDiscard(onConfirm: () => void): void {
  requestConfirmation({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.cancel'),
    isDestructive: true,
    onConfirm,
  });
}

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
