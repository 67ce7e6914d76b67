import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { InlineQueryState } from '@/components/ui/InlineQueryState';
import { ListRow } from '@/components/ui/ListRow';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useOtherSessionsQuery, useRevokeOtherSessionsMutation } from '@/hooks/account/useRecovery';
import { requestConfirmation } from '@/store/confirmation';
import { showSnackbar } from '@/store/snackbar';

export function OtherDevices(): ReactElement {
  const { t } = useTranslation();
  const sessionsQuery = useOtherSessionsQuery();
  const revokeMutation = useRevokeOtherSessionsMutation();

  function revokeSessions(): void {
    revokeMutation.mutate(undefined, { onSuccess: () => showSnackbar(t('account.devices.done')) });
  }

  function handleSignOut(): void {
    requestConfirmation({
      title: t('account.devices.signOut'),
      message: t('account.devices.signOutMessage'),
      confirmLabel: t('account.signOut.action'),
      isDestructive: true,
      onConfirm: revokeSessions,
    });
  }

  if (!sessionsQuery.data) {
    return <InlineQueryState query={sessionsQuery} skeleton={<SkeletonRows rowCount={1} />} />;
  }
  const { sessionCount } = sessionsQuery.data;
  if (sessionCount === 0) {
    return <ListRow icon="phone-portrait-outline" title={t('account.devices.none')} />;
  }
  return (
    <>
      <ListRow
        icon="phone-portrait-outline"
        title={t('account.devices.others')}
        value={String(sessionCount)}
      />
      <ListRow
        icon="log-out-outline"
        title={t('account.devices.signOut')}
        trailing={
          revokeMutation.isPending && (
            <ActivityIndicator size={18} aria-label={t('common.loading')} />
          )
        }
        isDestructive
        requiresNetwork
        onPress={handleSignOut}
      />
    </>
  );
}
