import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showError } from '@/api/errors';
import type { BookingListItem, UserSummary } from '@/api/generated';
import { AdvanceButton } from '@/components/booking/AdvanceButton';
import { BookingStatusBadge } from '@/components/booking/BookingStatusBadge';
import { MediaPermissionNotice } from '@/components/booking/MediaPermissionNotice';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { useBookingQuery } from '@/hooks/useBookings';
import { useOpenConversation } from '@/hooks/useConversations';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { getLessonLocation } from '@/utils/bookings';
import { openInMapsApp } from '@/utils/maps';

import { AgendaLink } from './AgendaLink';

function OpenChatButton({ learner }: { learner: UserSummary }): ReactElement {
  const { t } = useTranslation();
  const { getFirstName } = useFormatters();
  const { openConversation, isOpening } = useOpenConversation();

  return (
    <IconButton
      icon="chatbubble-outline"
      variant="outlined"
      label={t('booking.actions.message', { name: getFirstName(learner) })}
      disabled={isOpening}
      onPress={() => openConversation(learner.id)}
    />
  );
}

function OpenMapButton({ bookingId }: { bookingId: string }): ReactElement {
  const { t } = useTranslation();
  const booking = useBookingQuery(bookingId).data;
  const location = booking && getLessonLocation(booking);

  function handlePress(): void {
    if (location) openInMapsApp(location.point, location.address).catch(showError);
  }

  return (
    <IconButton
      icon="navigate-outline"
      variant="outlined"
      label={t('dashboard.jobs.openMap')}
      disabled={!location}
      onPress={handlePress}
    />
  );
}

export function JobCard({ job }: { job: BookingListItem }): ReactElement {
  const { t } = useTranslation();
  const {
    formatBaht,
    formatDistance,
    formatDuration,
    formatTimestamp,
    formatLessonTitle,
    joinDetails,
  } = useFormatters();
  const now = useNow();

  const title = joinDetails(
    formatTimestamp(job.startAt, now),
    formatLessonTitle(job.subject, job.learner),
  );
  const hasCashDue = job.paymentMethod === 'cash' && job.dueSatang > 0;
  const subtitle = joinDetails(
    formatDuration(job.durationMin),
    job.learnerCount > 1 && t('booking.learnerCount', { count: job.learnerCount }),
    formatDistance(job.distanceKm),
    hasCashDue && t('dashboard.jobs.collectCash', { amount: formatBaht(job.dueSatang) }),
    job.dueSatang === 0 && t('booking.statuses.paid'),
  );

  return (
    <Card>
      <AgendaLink booking={job} title={title} subtitle={subtitle}>
        {job.pendingReschedule && (
          <Badge tone="warning" label={t('booking.badges.newTimeProposed')} />
        )}
      </AgendaLink>
      <MediaPermissionNotice isAllowed={job.mediaAllowed} />
      {job.nextStatus ? (
        <Row gap="sm">
          <Column isFlexible>
            <AdvanceButton booking={job} isCompact />
          </Column>
          <OpenChatButton learner={job.learner} />
          <OpenMapButton bookingId={job.id} />
        </Row>
      ) : (
        <BookingStatusBadge booking={job} />
      )}
    </Card>
  );
}
