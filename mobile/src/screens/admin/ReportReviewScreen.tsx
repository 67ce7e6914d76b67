import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffReportDetail } from '@/api/generated';
import { DecisionLog } from '@/components/admin/DecisionLog';
import { ReportDetails } from '@/components/admin/ReportDetails';
import { ResolutionForm } from '@/components/admin/ResolutionForm';
import { WaitingBadge } from '@/components/admin/WaitingBadge';
import { Badge } from '@/components/ui/Badge';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Column } from '@/components/ui/Stack';
import { AmountCardSkeleton } from '@/components/wallet/AmountCard';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useStaffReportQuery } from '@/hooks/admin/useAdmin';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { ScreenProps } from '@/navigation/types';

interface ReportProps {
  report: StaffReportDetail;
}

function StatusBadge({ report }: ReportProps): ReactElement {
  const { t } = useTranslation();
  if (report.state === 'open') return <WaitingBadge since={report.createdAt} />;
  return <Badge tone="success" label={t('admin.report.resolved')} />;
}

function ReviewContent({ report }: ReportProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const viewerId = useCurrentUser().id;
  const { resolution, resolvedAt } = report;
  const isParty = viewerId === report.reporter?.id || viewerId === report.reportedUser.id;

  if (report.state === 'open' && !isParty) return <ResolutionForm report={report} />;
  return (
    <ScrollContent gap="md">
      <Column>
        <ReportDetails report={report} />
      </Column>
      {resolution && resolvedAt ? (
        <DecisionLog
          userId={report.reportedUser.id}
          targetId={report.id}
          emptyState={
            <ListRow
              icon="checkmark-circle-outline"
              title={t(`safety.decision.titles.${resolution}`)}
              subtitle={formatDateTime(resolvedAt)}
            />
          }
        />
      ) : (
        <Notice tone="neutral" icon="information-circle" message={t('errors.self_decision')} />
      )}
    </ScrollContent>
  );
}

export function ReportReviewScreen({ route }: ScreenProps<'ReportReview'>): ReactElement {
  const { t } = useTranslation();
  const reportQuery = useStaffReportQuery(route.params.reportId);
  return (
    <Screen>
      <Header
        title={t('admin.report.title')}
        trailing={reportQuery.data && <StatusBadge report={reportQuery.data} />}
      />
      <QueryContent query={reportQuery} skeleton={<AmountCardSkeleton />}>
        {(report) => <ReviewContent report={report} />}
      </QueryContent>
    </Screen>
  );
}
