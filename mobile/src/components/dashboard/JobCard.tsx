import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { showError } from '@/api/errors';
import type { ScheduledLesson } from '@/api/generated';
import { AdvanceButton } from '@/components/booking/AdvanceButton';
import { BookingStatusBadge } from '@/components/booking/BookingStatusBadge';
import { MediaPermissionNotice } from '@/components/booking/MediaPermissionNotice';
import { OpenChatButton } from '@/components/student/OpenChatButton';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Chevron } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { UserText } from '@/components/ui/UserText';
import { useBookingQuery } from '@/hooks/bookings/useBookings';
import { useLessonBriefQuery } from '@/hooks/teaching/useAgenda';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useIsWindowNarrow } from '@/hooks/ui/useIsWindowNarrow';
import { useNow } from '@/hooks/ui/useNow';
import { getLessonLocation } from '@/utils/bookings';
import { openInMapsApp } from '@/utils/maps';

import { AgendaLink } from './AgendaLink';
import { TravelLegText } from './TravelLegs';

function LastNote({ bookingId }: { bookingId: string }): ReactElement | null {
  const { t } = useTranslation();
  const note = useLessonBriefQuery(bookingId).data?.lastNote;
  const text = note?.practiceText || note?.coveredText;
  if (!text) return null;
  return (
    <Column>
      <Text variant="captionStrong" color="accentText">
        {t('dashboard.jobs.lastNote')}
      </Text>
      <UserText text={text} numberOfLines={2} />
    </Column>
  );
}

/** The current or next lesson, with its next step. */
export function JobCard({ job }: { job: ScheduledLesson }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsWindowNarrow();
  const {
    formatBaht,
    formatDistance,
    formatDuration,
    formatTeachingTitle,
    formatTimestamp,
    joinDetails,
  } = useFormatters();
  const now = useNow();
  const booking = useBookingQuery(job.id).data;
  const location = booking && getLessonLocation(booking);

  const title = joinDetails(formatTimestamp(job.startAt, now), formatTeachingTitle(job, now));
  const hasCashDue = job.paymentMethod === 'cash' && job.dueSatang > 0;
  const hasArrived = job.status === 'arrived' || job.status === 'teaching';
  const terms = joinDetails(
    !job.travel.fromPrevious && formatDistance(job.distanceKm),
    formatDuration(job.durationMin),
    job.learnerCount > 1 && t('booking.learnerCount', { count: job.learnerCount }),
    hasCashDue && t('dashboard.jobs.collectCash', { amount: formatBaht(job.dueSatang) }),
    job.dueSatang === 0 && t('booking.statuses.paid'),
  );

  function openMap(): void {
    if (location) openInMapsApp(location.point, location.address).catch(showError);
  }

  return (
    <Card>
      <AgendaLink
        booking={job}
        title={title}
        details={[location?.address, terms]}
        trailing={<Chevron />}
      />
      {job.pendingReschedule && (
        <Badge tone="warning" label={t('booking.badges.newTimeProposed')} />
      )}
      {!hasArrived && <TravelLegText leg={job.travel.fromPrevious} direction="fromPrevious" />}
      <MediaPermissionNotice isAllowed={job.mediaAllowed} />
      {job.nextStatus ? (
        <Row gap="sm" isWrapping={isNarrow}>
          <Column isFlexible style={isNarrow && styles.fullRow}>
            <AdvanceButton booking={job} isCompact />
          </Column>
          <OpenChatButton learner={job.learner} />
          <IconButton
            icon="navigate-outline"
            variant="outlined"
            label={t('dashboard.jobs.openMap')}
            disabled={!location}
            onPress={openMap}
          />
        </Row>
      ) : (
        <BookingStatusBadge booking={job} />
      )}
      <LastNote bookingId={job.id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fullRow: { minWidth: '100%' },
});
