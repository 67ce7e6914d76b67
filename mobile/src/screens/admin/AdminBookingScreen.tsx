import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import type { StaffBookingDetail } from '@/api/generated';
import { BookingMoneySection } from '@/components/admin/BookingMoneySection';
import { BookingReviewSection } from '@/components/admin/BookingReviewSection';
import { StaffLessonCard } from '@/components/admin/StaffLessonCard';
import { UserRow } from '@/components/admin/UserRow';
import { BookingReferenceRow } from '@/components/booking/BookingReferenceRow';
import { BookingStatusBadge } from '@/components/booking/BookingStatusBadge';
import { BookingTimeline } from '@/components/booking/BookingTimeline';
import { StaffPaymentList } from '@/components/finance/StaffPaymentList';
import { Header } from '@/components/ui/Header';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Column } from '@/components/ui/Stack';
import { AmountCardSkeleton } from '@/components/wallet/AmountCard';
import { useStaffBookingQuery } from '@/hooks/admin/useAdmin';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import type { ScreenProps } from '@/navigation/types';

function BookingContent({ booking }: { booking: StaffBookingDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { summary, openReportId } = booking;
  return (
    <>
      <Column gap="sm">
        <StaffLessonCard booking={summary} />
        {openReportId && (
          <ListRow
            leading={<IconCircle icon="flag" tone="warning" />}
            title={t('admin.booking.openReport')}
            onPress={() => navigation.navigate('ReportReview', { reportId: openReportId })}
          />
        )}
        <UserRow user={summary.teacher} subtitle={t('admin.roles.teacher')} />
      </Column>
      <UserRow user={summary.learner} subtitle={t('admin.roles.learner')} />
      {booking.address !== '' && <ListRow icon="location-outline" title={booking.address} />}
      <BookingReferenceRow bookingId={summary.id} />
      <SectionHeader title={t('admin.booking.timeline')} />
      <BookingTimeline timeline={booking.timeline} />
      <BookingMoneySection booking={booking} />
      {booking.payments.length > 0 && <SectionHeader title={t('finance.payments.title')} />}
      <StaffPaymentList payments={booking.payments} />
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
