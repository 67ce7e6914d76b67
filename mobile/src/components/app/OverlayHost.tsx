import type { PropsWithChildren, ReactElement } from 'react';
import { Portal } from 'react-native-paper';

import { Column } from '@/components/ui/Stack';
import { useConfirmationStore } from '@/store/confirmation';
import { useOpenModalCount } from '@/store/modals';

import { ConfirmationHost } from './ConfirmationHost';
import { SnackbarHost } from './SnackbarHost';

/** Stacks screens, sheets, the confirmation and the snackbar. Screen readers skip covered layers. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const hasOpenModal = useOpenModalCount((count) => count > 0);
  const hasConfirmation = useConfirmationStore((state) => state.confirmation !== null);
  return (
    <>
      <Column isFlexible collapsable={false} aria-hidden={hasConfirmation}>
        <Portal.Host>
          <Column isFlexible collapsable={false} aria-hidden={hasOpenModal}>
            {children}
          </Column>
        </Portal.Host>
      </Column>
      <ConfirmationHost />
      <SnackbarHost />
    </>
  );
}
