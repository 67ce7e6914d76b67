import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FreeCancellationChange } from '@/api/generated';
import { Notice } from '@/components/ui/Notice';

export function FreeCancellationNotice({
  change,
}: {
  change: FreeCancellationChange;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone={change === 'ends' ? 'warning' : 'accent'}
      icon="information-circle"
      message={t(`booking.reschedule.freeCancellation.${change}`)}
    />
  );
}
