import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserSummary } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useBlockedUsersQuery, useUnblockUserMutation } from '@/hooks/safety/useBlocks';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { showSnackbar } from '@/store/snackbar';

function BlockedUserRow({ user }: { user: UserSummary }): ReactElement {
  const { t } = useTranslation();
  const { getDisplayName } = useFormatters();
  const unblockMutation = useUnblockUserMutation();
  const name = getDisplayName(user);

  function handleUnblock(): void {
    unblockMutation.mutate(user.id, {
      onSuccess: () => showSnackbar(t('safety.blockedUsers.unblocked', { name })),
    });
  }

  return (
    <ListRow
      title={name}
      leading={<Avatar user={user} size={48} />}
      trailing={
        <Button
          variant="secondary"
          isCompact
          requiresNetwork
          label={t('safety.blockedUsers.unblock')}
          aria-label={t('safety.blockedUsers.unblockLabel', { name })}
          isLoading={unblockMutation.isPending}
          onPress={handleUnblock}
        />
      }
    />
  );
}

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  const blockedUsersQuery = useBlockedUsersQuery();
  return (
    <Screen>
      <Header title={t('safety.blockedUsers.title')} />
      <PagedList
        query={blockedUsersQuery}
        renderItem={(user) => <BlockedUserRow user={user} />}
        emptyState={
          <EmptyState
            artwork="shield"
            title={t('safety.blockedUsers.emptyTitle')}
            message={t('safety.blockedUsers.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
