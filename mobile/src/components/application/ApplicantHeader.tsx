import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApplicationReviewDetail } from '@/api/generated';
import { UserRow } from '@/components/admin/UserRow';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { formatIdentifier } from '@/utils/identifiers';

export function ApplicantHeader({
  application,
}: {
  application: ApplicationReviewDetail;
}): ReactElement {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { applicant, submissionCount, lastRejectReason } = application;
  const identifier = applicant.phone ?? applicant.email;
  const attempt =
    submissionCount === 1
      ? t('application.review.firstSubmission')
      : t('application.review.resubmission', { number: submissionCount });

  return (
    <Column gap="md">
      <UserRow
        user={applicant}
        subtitle={joinDetails(attempt, identifier && formatIdentifier(identifier))}
      />
      {application.isSuspended && application.status === 'pending' && (
        <Notice tone="error" icon="ban" message={t('errors.applicant_suspended')} />
      )}
      {lastRejectReason !== null && (
        <Notice
          tone="warning"
          icon="arrow-undo-outline"
          message={t('application.review.lastReason', { reason: lastRejectReason })}
        />
      )}
    </Column>
  );
}
