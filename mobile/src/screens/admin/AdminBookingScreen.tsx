import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { type BookingSummary, type StaffBookingDetail } from '@/api/generated';
import { BookingMoneySection } from '@/components/admin/BookingMoneySection';
import { BookingReviewSection } from '@/components/admin/BookingReviewSection';
import { UserRow } from '@/components/admin/UserRow';
import { BookingReferenceRow } from '@/components/booking/BookingReferenceRow';
import { BookingStatusBadge } from '@/components/booking/BookingStatusBadge';
import { BookingTimeline } from '@/components/booking/BookingTimeline';
import { Artwork } from '@/components/ui/Artwork';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { AmountCardSkeleton } from '@/components/wallet/AmountCard';
import { SUBJECT_ARTWORK } from '@/constants/subjects';
import { useStaffBookingQuery } from '@/hooks/useAdmin';
import { useFormatters } from '@/hooks/useFormatters';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { type ScreenProps } from '@/navigation/types';
import { getBangkokDate } from '@/utils/dates';

function LessonCard({ booking }: { booking: BookingSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange, joinDetails } = useFormatters();
  return (
    <Card variant="tinted">
      <Row gap="md">
        <Column isFlexible>
          <Text variant="heading">
            {joinDetails(
              t(`common.subjects.${booking.subject}`),
              formatTimeRange(booking.startAt, booking.durationMin),
            )}
          </Text>
          <Text color="textSecondary">{formatDate(getBangkokDate(booking.startAt), 'full')}</Text>
        </Column>
        <Artwork name={SUBJECT_ARTWORK[booking.subject]} size={52} />
      </Row>
    </Card>
  );
}

function BookingContent({ booking }: { booking: StaffBookingDetail }): ReactElement {
  const { t } = useTranslation();
  const { summary } = booking;
  return (
    <>
      <Column gap="sm">
        <LessonCard booking={summary} />
        {booking.hasOpenReport && (
          <Notice tone="warning" icon="flag" message={t('admin.booking.openReport')} />
        )}
        <UserRow user={summary.teacher} subtitle={t('admin.roles.teacher')} />
      </Column>
      <UserRow user={summary.learner} subtitle={t('admin.roles.learner')} />
      {booking.address !== '' && <ListRow icon="location-outline" title={booking.address} />}
      <BookingReferenceRow bookingId={summary.id} />
      <SectionHeader title={t('admin.booking.timeline')} />
      <BookingTimeline timeline={booking.timeline} />
      <BookingMoneySection booking={booking} />
      {booking.review && <BookingReviewSection review={booking.review} />}
    </>
  );
}

export function AdminBookingScreen({ route }: ScreenProps<'AdminBooking'>): ReactElement {
  const { t } = useTranslation();
  const bookingQuery = useStaffBookingQuery(route.params.bookingId);
  const refreshProps = usePullToRefresh(bookingQuery.refetch);
  return (
    <Screen>
      <Header
        title={t('admin.booking.title')}
        trailing={bookingQuery.data && <BookingStatusBadge booking={bookingQuery.data.summary} />}
      />
      <QueryContent query={bookingQuery} skeleton={<AmountCardSkeleton />}>
        {(booking) => (
          <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
            <BookingContent booking={booking} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
