import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApplicationReviewDetail, TeacherStatus } from '@/api/generated';
import { WaitingBadge } from '@/components/admin/WaitingBadge';
import { ApplicantHeader } from '@/components/application/ApplicantHeader';
import { ApplicationDecisionForm } from '@/components/application/ApplicationDecisionForm';
import { DocumentGallery } from '@/components/application/DocumentGallery';
import { AboutSummary, LessonsSummary } from '@/components/application/ProfileSummary';
import { TeacherFormSkeleton } from '@/components/teacherForm/TeacherFormSkeleton';
import { Badge } from '@/components/ui/Badge';
import { Footer } from '@/components/ui/Footer';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { createEnumTable } from '@/constants/enumTable';
import type { Tone } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useApplicationReviewQuery } from '@/hooks/admin/useApplicationReview';
import type { ScreenProps } from '@/navigation/types';

interface ApplicationProps {
  application: ApplicationReviewDetail;
}

const STATUS_TONES = createEnumTable<Exclude<TeacherStatus, 'pending'>, Tone>({
  unknown: 'neutral',
  approved: 'success',
  rejected: 'error',
  withdrawn: 'neutral',
});

function StatusBadge({ application: { status, submittedAt } }: ApplicationProps): ReactElement {
  const { t } = useTranslation();
  if (status === 'pending') return <WaitingBadge since={submittedAt} />;

  return (
    <Badge tone={STATUS_TONES[status]} label={t(`admin.user.applicationStatuses.${status}`)} />
  );
}

function ReviewContent({ application }: ApplicationProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const details = (
    <>
      <ApplicantHeader application={application} />
      <DocumentGallery documents={application.documents} />
      <LessonsSummary profile={application} />
      <AboutSummary profile={application} bioTranslation={application.bioTranslation} />
    </>
  );

  if (application.status !== 'pending') return <ScrollContent>{details}</ScrollContent>;
  if (application.applicant.id === user.id) {
    return (
      <>
        <ScrollContent>{details}</ScrollContent>
        <Footer>
          <Notice
            tone="neutral"
            icon="information-circle"
            message={t('application.review.ownApplication')}
          />
        </Footer>
      </>
    );
  }
  return <ApplicationDecisionForm application={application}>{details}</ApplicationDecisionForm>;
}

export function ApplicationReviewScreen({ route }: ScreenProps<'ApplicationReview'>): ReactElement {
  const { t } = useTranslation();
  const reviewQuery = useApplicationReviewQuery(route.params.teacherId);

  return (
    <Screen>
      <Header
        title={t('application.review.title')}
        trailing={reviewQuery.data && <StatusBadge application={reviewQuery.data} />}
      />
      <QueryContent query={reviewQuery} skeleton={<TeacherFormSkeleton />}>
        {(application) => <ReviewContent application={application} />}
      </QueryContent>
    </Screen>
  );
}
