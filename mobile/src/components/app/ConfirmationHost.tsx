import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { InlineSheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { dismissConfirmation, useConfirmationStore } from '@/store/confirmation';

/** Renders the question passed to `requestConfirmation`. */
export function ConfirmationHost(): ReactElement | null {
  const { t } = useTranslation();
  const { confirmation } = useConfirmationStore();
  if (!confirmation) return null;
  const { title, message, confirmLabel, cancelLabel, isDestructive, onConfirm } = confirmation;

  function handleConfirm(): void {
    dismissConfirmation();
    onConfirm();
  }

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.actions.cancel')}
        onPress={dismissConfirmation}
      />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={handleConfirm}
      />
    </ButtonRow>
  );

  return (
    <InlineSheet key={title} title={title} footer={footer} onClose={dismissConfirmation}>
      <Text color="textSecondary">{message}</Text>
    </InlineSheet>
  );
}
