import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueueRow } from '@/components/admin/QueueRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useReportQueueQuery } from '@/hooks/admin/useAdmin';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { ScreenProps } from '@/navigation/types';

export function ReportQueueScreen({ navigation }: ScreenProps<'ReportQueue'>): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, joinDetails } = useFormatters();
  const queueQuery = useReportQueueQuery();
  return (
    <Screen>
      <Header title={t('admin.reports.title')} />
      <PagedList
        query={queueQuery}
        renderItem={(report) => (
          <QueueRow
            user={report.reportedUser}
            details={joinDetails(
              report.lessonStartAt
                ? formatDateTime(report.lessonStartAt)
                : t(`admin.report.targets.${report.targetKind}`),
              t(`safety.categories.${report.category}`),
            )}
            waitingSince={report.createdAt}
            onPress={() => navigation.navigate('ReportReview', { reportId: report.id })}
          />
        )}
        emptyState={
          <EmptyState
            artwork="emptyMailbox"
            title={t('admin.reports.emptyTitle')}
            message={t('admin.reports.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
