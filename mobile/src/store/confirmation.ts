import { create } from 'zustand';

import { i18n } from '@/locales/i18n';

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

export const useConfirmationStore = create<{ confirmation: ConfirmationOptions | null }>(() => ({
  confirmation: null,
}));

export function requestConfirmation(confirmation: ConfirmationOptions): void {
  useConfirmationStore.setState({ confirmation });
}

export function dismissConfirmation(): void {
  useConfirmationStore.setState({ confirmation: null });
}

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
