import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useServerConfigQuery } from '@/hooks/data/useServerConfig';
import { showSnackbar } from '@/store/snackbar';

interface SupportContact {
  address: string;
  composeEmail: () => void;
}

/** Null until the server's configuration has loaded, and when it names no support address. */
export function useSupportContact(): SupportContact | null {
  const { t } = useTranslation();
  const address = useServerConfigQuery().data?.supportEmail;
  if (!address) return null;
  return {
    address,
    composeEmail() {
      // The promise rejects on a phone without an e-mail app.
      Linking.openURL(`mailto:${address}`).catch(() =>
        showSnackbar(t('account.help.noEmailApp', { address })),
      );
    },
  };
}
