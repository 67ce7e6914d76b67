import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { BookingListItem, BookingTab, Party } from '@/api/generated';
import { ReviewSheet } from '@/components/review/ReviewSheet';
import { PagedList } from '@/components/ui/PagedList';
import { useBookingsQuery } from '@/hooks/bookings/useBookings';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import { isActionAllowed } from '@/utils/bookings';
import { getBangkokDate } from '@/utils/dates';

import { BookingRow } from './BookingRow';
import { BookingsEmptyState } from './BookingsEmptyState';
import { BookingTabs } from './BookingTabs';
import { PastLessonActions } from './PastLessonActions';

export function BookingList({ role }: { role: Party }): ReactElement {
  const { formatDayHeading } = useFormatters();
  const navigation = useNavigation();
  const now = useNow();
  const [tab, setTab] = useState<BookingTab>('upcoming');
  const [bookingToReview, setBookingToReview] = useState<BookingListItem | null>(null);
  const bookingsQuery = useBookingsQuery({ role, tab });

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
    <>
      <BookingTabs selectedTab={tab} onSelect={setTab} />
      <PagedList
        key={tab}
        query={bookingsQuery}
        getSectionTitle={({ startAt }) => formatDayHeading(getBangkokDate(startAt), now)}
        renderItem={renderBooking}
        emptyState={<BookingsEmptyState party={role} tab={tab} />}
      />
      {bookingToReview && (
        <ReviewSheet booking={bookingToReview} onClose={() => setBookingToReview(null)} />
      )}
    </>
  );
}
