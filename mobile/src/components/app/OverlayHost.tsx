import type { PropsWithChildren, ReactElement } from 'react';
import { Portal } from 'react-native-paper';

import { CallOverlay } from '@/components/call/CallOverlay';
import { Column } from '@/components/ui/Stack';
import { useCurrentCallStore } from '@/store/calls/currentCall';
import { useConfirmationStore } from '@/store/confirmation';
import { useOpenModalCount } from '@/store/modals';

import { ConfirmationHost } from './ConfirmationHost';
import { SnackbarHost } from './SnackbarHost';

/** Stacks screens, sheets, the call and the snackbar. Screen readers skip covered layers. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const hasOpenModal = useOpenModalCount((count) => count > 0);
  const hasConfirmation = useConfirmationStore((state) => state.confirmation !== null);
  const hasCall = useCurrentCallStore((state) => state.isScreenOpen);
  return (
    <>
      <Column isFlexible collapsable={false} aria-hidden={hasConfirmation || hasCall}>
        <Portal.Host>
          <Column isFlexible collapsable={false} aria-hidden={hasOpenModal}>
            {children}
          </Column>
        </Portal.Host>
      </Column>
      {!hasCall && <ConfirmationHost />}
      <CallOverlay />
      <SnackbarHost />
    </>
  );
}
