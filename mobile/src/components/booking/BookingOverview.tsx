import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/generated';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { useFormatters } from '@/hooks/ui/useFormatters';
import {
  FAILED_STATUSES,
  getOtherParty,
  isActionAllowed,
  wasTeacherAbsent,
} from '@/utils/bookings';

import { BookingHeadline } from './BookingHeadline';
import { MediaPermissionNotice } from './MediaPermissionNotice';
import { PartyMessage } from './PartyMessage';
import { ProposalCard } from './ProposalCard';
import { RequestNotices } from './RequestNotices';
import { SeriesRequestHeadline } from './SeriesRequestHeadline';

/** The booking's status, and whatever needs the viewer's attention first. */
export function BookingOverview({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation();
  const { getFirstName } = useFormatters();
  const name = getFirstName(getOtherParty(booking));
  return (
    <Column gap="sm">
      {booking.series && isActionAllowed(booking, 'decline') ? (
        <SeriesRequestHeadline booking={booking} series={booking.series} />
      ) : (
        <BookingHeadline booking={booking} />
      )}
      {isActionAllowed(booking, 'decline') && <RequestNotices booking={booking} />}
      {wasTeacherAbsent(booking) && (
        <Notice
          tone="warning"
          icon="time"
          message={t(`booking.detail.teacherAbsent.${booking.viewerRole}`, { name })}
        />
      )}
      <PartyMessage
        label={t('booking.reason.title')}
        text={booking.closingReason}
        translation={booking.closingReasonTranslation}
      />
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
