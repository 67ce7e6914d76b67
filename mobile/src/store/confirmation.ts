import { create } from 'zustand';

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
