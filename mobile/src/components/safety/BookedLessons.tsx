import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Artwork } from '@/components/ui/Artwork';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { SUBJECT_ARTWORK } from '@/constants/subjects';
import { useUpcomingBookingsQuery } from '@/hooks/bookings/useBookings';
import { useFormatters } from '@/hooks/ui/useFormatters';

/** The upcoming lessons with a blocked user, which the block does not cancel. */
export function BookedLessons({ otherUserId }: { otherUserId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { data: bookings = [], error } = useUpcomingBookingsQuery(otherUserId);

  if (bookings.length === 0) return <ErrorNotice error={error} />;
  return (
    <>
      <SectionHeader title={t('safety.user.bookedLessons')} />
      <Notice tone="warning" icon="calendar-outline" message={t('safety.user.bookedLessonsHint')} />
      {bookings.map((booking) => (
        <ListRow
          key={booking.id}
          leading={<Artwork name={SUBJECT_ARTWORK[booking.subject]} size={28} />}
          title={t(`common.subjects.${booking.subject}`)}
          subtitle={formatDateTime(booking.startAt)}
          onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
        />
      ))}
    </>
  );
}
