import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';

import type { BookingListItem, BookingTab } from '@/api/generated';
import { BookingRow } from '@/components/booking/BookingRow';
import { BookingsEmptyState } from '@/components/booking/BookingsEmptyState';
import { BookingTabs } from '@/components/booking/BookingTabs';
import { PastLessonActions } from '@/components/booking/PastLessonActions';
import { ReviewSheet } from '@/components/review/ReviewSheet';
import { TabHeader } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useAppMode } from '@/hooks/useAppMode';
import { useBookingsQuery, usePreloadedBookings } from '@/hooks/useBookings';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { isActionAllowed } from '@/utils/bookings';
import { getBangkokDate } from '@/utils/dates';

export function BookingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDayHeading } = useFormatters();
  const navigation = useNavigation();
  const now = useNow();
  const role = useAppMode() === 'teaching' ? 'teacher' : 'learner';
  const [tab, setTab] = useState<BookingTab>('upcoming');
  const [bookingToReview, setBookingToReview] = useState<BookingListItem | null>(null);
  const bookingsQuery = useBookingsQuery({ role, tab });
  usePreloadedBookings(bookingsQuery.data ?? []);

  function renderBooking(booking: BookingListItem): ReactElement {
    const hasActions = booking.status === 'completed' && isActionAllowed(booking, 'book_again');
    const actions = (
      <PastLessonActions booking={booking} onReview={() => setBookingToReview(booking)} />
    );
    return (
      <BookingRow
        booking={booking}
        actions={hasActions ? actions : undefined}
        onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
      />
    );
  }

  return (
    <Screen>
      <TabHeader title={t('booking.list.title')} />
      <BookingTabs selectedTab={tab} onSelect={setTab} />
      <PagedList
        key={tab}
        query={bookingsQuery}
        getSectionTitle={({ startAt }) => formatDayHeading(getBangkokDate(startAt), now)}
        renderItem={renderBooking}
        emptyState={<BookingsEmptyState party={role} tab={tab} />}
      />
      {bookingToReview && (
        <Portal>
          <ReviewSheet booking={bookingToReview} onClose={() => setBookingToReview(null)} />
        </Portal>
      )}
    </Screen>
  );
}
