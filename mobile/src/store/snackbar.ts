import { create } from 'zustand';

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

interface SnackbarMessage {
  id: number;
  text: string;
  action?: SnackbarAction;
}

export const useSnackbarStore = create<{ message: SnackbarMessage | null }>(() => ({
  message: null,
}));

export function showSnackbar(text: string, action?: SnackbarAction): void {
  useSnackbarStore.setState(({ message }) => ({
    message: { id: (message?.id ?? 0) + 1, text, action },
  }));
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ message: null });
}
