import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/generated';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { FAILED_STATUSES } from '@/utils/bookings';

import { BookingChangeButtons } from './BookingChangeButtons';
import { BookingHeadline } from './BookingHeadline';
import type { BookingSheetName } from './BookingSheet';
import { MediaPermissionNotice } from './MediaPermissionNotice';
import { ProposalCard } from './ProposalCard';

interface BookingOverviewProps {
  booking: BookingDetail;
  onOpenSheet: (name: BookingSheetName) => void;
}

/** The booking's status, and whatever needs the viewer's attention first. */
export function BookingOverview({ booking, onOpenSheet }: BookingOverviewProps): ReactElement {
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
      <BookingChangeButtons booking={booking} onSelect={onOpenSheet} />
    </Column>
  );
}
