import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingRow } from '@/components/booking/BookingRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useUpcomingBookingsQuery } from '@/hooks/bookings/useBookings';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import type { ScreenProps } from '@/navigation/types';
import { getBangkokDate } from '@/utils/dates';

/** The bookings that prevent an account's deletion. Unlike the Bookings tab, it needs no consent. */
export function UpcomingBookingsScreen({
  navigation,
}: ScreenProps<'UpcomingBookings'>): ReactElement {
  const { t } = useTranslation();
  const { formatDayHeading } = useFormatters();
  const now = useNow();
  const bookingsQuery = useUpcomingBookingsQuery();
  return (
    <Screen>
      <Header title={t('booking.list.title')} />
      <PagedList
        query={bookingsQuery}
        getSectionTitle={({ startAt }) => formatDayHeading(getBangkokDate(startAt), now)}
        renderItem={(booking) => (
          <BookingRow
            booking={booking}
            onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
          />
        )}
        emptyState={
          <EmptyState artwork="calendar" title={t('booking.list.emptyTitles.upcoming')} />
        }
      />
    </Screen>
  );
}
