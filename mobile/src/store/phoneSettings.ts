import { getAdapters } from '@/adapters/registry';
import { showError } from '@/api/errors';
import { i18n } from '@/locales/i18n';

import { requestConfirmation } from './confirmation';

export function openPhoneSettings(): void {
  getAdapters().phoneSettings.openSettings().catch(showError);
}

/** Explains a refused permission, and offers the phone's Settings. */
export function offerPhoneSettings(title: string, message: string): void {
  const confirmLabel = i18n.t('common.actions.openSettings');
  requestConfirmation({ title, message, confirmLabel, onConfirm: openPhoneSettings });
}
