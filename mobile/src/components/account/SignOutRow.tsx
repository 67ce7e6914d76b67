import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useSignOutMutation } from '@/hooks/account/useAuth';
import { requestConfirmation } from '@/store/confirmation';
import { useUnsentMessageCount } from '@/store/outbox';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const unsentMessageCount = useUnsentMessageCount();
  const signOutMutation = useSignOutMutation();

  function handlePress(): void {
    requestConfirmation({
      title: t('account.signOut.title'),
      message:
        unsentMessageCount > 0
          ? t('account.signOut.unsentMessages', { count: unsentMessageCount })
          : t('account.signOut.message'),
      confirmLabel: t('account.signOut.action'),
      isDestructive: true,
      onConfirm: () => signOutMutation.mutate(),
    });
  }

  return (
    <ListRow
      icon="log-out-outline"
      title={t('account.signOut.action')}
      isDestructive
      onPress={handlePress}
    />
  );
}
