import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApplicationReviewDetail } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { useFormatters } from '@/hooks/useFormatters';

export function ApplicantHeader({
  application,
}: {
  application: ApplicationReviewDetail;
}): ReactElement {
  const { t } = useTranslation();
  const { getDisplayName, joinDetails } = useFormatters();
  const navigation = useNavigation();
  const { applicant, submissionCount, lastRejectReason } = application;
  const attempt =
    submissionCount === 1
      ? t('application.review.firstSubmission')
      : t('application.review.resubmission', { number: submissionCount });

  return (
    <Column gap="md">
      <ListRow
        leading={<Avatar user={applicant} size={56} />}
        title={getDisplayName(applicant)}
        subtitle={joinDetails(attempt, applicant.phone ?? applicant.email)}
        onPress={() => navigation.navigate('AdminUser', { userId: applicant.id })}
      />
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
