import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueueRow } from '@/components/admin/QueueRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useNameChangeQueueQuery } from '@/hooks/admin/useNameChanges';
import type { ScreenProps } from '@/navigation/types';

export function NameChangeQueueScreen({
  navigation,
}: ScreenProps<'NameChangeQueue'>): ReactElement {
  const { t } = useTranslation();
  const queueQuery = useNameChangeQueueQuery();
  return (
    <Screen>
      <Header title={t('admin.home.names.title')} />
      <PagedList
        query={queueQuery}
        renderItem={({ teacher, approvedName, renamedAt }) => (
          <QueueRow
            user={teacher}
            details={t('admin.user.approvedName', { name: approvedName })}
            waitingSince={renamedAt}
            onPress={() => navigation.navigate('NameChangeReview', { teacherId: teacher.id })}
          />
        )}
        emptyState={
          <EmptyState
            artwork="emptyMailbox"
            title={t('admin.home.emptyQueue')}
            message={t('admin.name.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
