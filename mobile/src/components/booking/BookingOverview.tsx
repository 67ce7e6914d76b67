import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/generated';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { FAILED_STATUSES } from '@/utils/bookings';

import { BookingHeadline } from './BookingHeadline';
import { MediaPermissionNotice } from './MediaPermissionNotice';
import { ProposalCard } from './ProposalCard';

/** The booking's status, and whatever needs the viewer's attention first. */
export function BookingOverview({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <BookingHeadline booking={booking} />
      {booking.hasOpenReport && (
        <Notice tone="warning" icon="flag" message={t('booking.detail.openReport')} />
      )}
      {booking.viewerRole === 'teacher' && !FAILED_STATUSES.includes(booking.status) && (
        <MediaPermissionNotice isAllowed={booking.mediaAllowed} />
      )}
      {booking.pendingReschedule && (
        <ProposalCard booking={booking} proposal={booking.pendingReschedule} />
      )}
    </Column>
  );
}
