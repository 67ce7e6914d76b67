import type { PhoneSettingsAdapter } from '@/adapters/phoneSettings';
import { showSnackbar } from '@/store/snackbar';

/** A page cannot open the browser's permission settings. */
export const snackbarPhoneSettings: PhoneSettingsAdapter = {
  openSettings: async () => showSnackbar('On a phone, this opens Jangwa in Settings'),
};
