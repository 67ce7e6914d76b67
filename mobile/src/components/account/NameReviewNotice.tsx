import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StaffReasonNotice } from '@/components/safety/StaffReasonNotice';
import { Notice } from '@/components/ui/Notice';
import { useTeacherApplicationQuery } from '@/hooks/teaching/useTeacherApplication';

/** Tells an approved teacher that staff check a new name, and how that check stands. */
export function NameReviewNotice(): ReactElement | null {
  const { t } = useTranslation();
  const application = useTeacherApplicationQuery().data;
  if (application?.status !== 'approved') return null;

  const { renamedAt, nameRejectReason: reason } = application;
  if (reason) {
    return (
      <StaffReasonNotice
        icon="arrow-undo-outline"
        messageKey="safety.name.rejected"
        reason={reason}
        translation={application.reasonTranslation}
      />
    );
  }
  if (renamedAt) {
    return <Notice tone="warning" icon="time-outline" message={t('safety.name.pending')} />;
  }
  return <Notice tone="neutral" icon="id-card-outline" message={t('safety.name.hint')} />;
}
