import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApplicationQueueItem } from '@/api/generated';
import { QueueRow } from '@/components/admin/QueueRow';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useApplicationQueueQuery } from '@/hooks/admin/useApplicationReview';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { ScreenProps } from '@/navigation/types';

export function ApplicationQueueScreen({
  navigation,
}: ScreenProps<'ApplicationQueue'>): ReactElement {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const queueQuery = useApplicationQueueQuery();

  function describeApplication({
    subjects,
    yearsTeaching,
    submissionCount,
  }: ApplicationQueueItem): string {
    return joinDetails(
      ...subjects.map((subject) => t(`common.subjects.${subject}`)),
      t('application.summary.years', { count: yearsTeaching }),
      submissionCount > 1 && t('application.review.resubmission', { number: submissionCount }),
    );
  }

  return (
    <Screen>
      <Header title={t('application.queue.title')} />
      <PagedList
        query={queueQuery}
        renderItem={(item) => (
          <QueueRow
            user={item.applicant}
            details={describeApplication(item)}
            waitingSince={item.submittedAt}
            badge={
              item.isSuspended ? (
                <Badge tone="error" icon="ban" label={t('admin.user.suspended')} />
              ) : null
            }
            onPress={() => navigation.navigate('ApplicationReview', { teacherId: item.id })}
          />
        )}
        emptyState={
          <EmptyState
            artwork="emptyMailbox"
            title={t('application.queue.emptyTitle')}
            message={t('application.queue.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
