import { setStringAsync } from 'expo-clipboard';

import { showError } from '@/api/errors';

import { showSnackbar } from './snackbar';

export function copyToClipboard(text: string, successMessage: string): void {
  setStringAsync(text).then(() => showSnackbar(successMessage), showError);
}
