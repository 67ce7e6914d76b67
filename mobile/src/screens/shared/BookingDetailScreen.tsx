import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';

import { BookingChangeButtons } from '@/components/booking/BookingChangeButtons';
import { BookingFooter } from '@/components/booking/BookingFooter';
import { BookingOverview } from '@/components/booking/BookingOverview';
import { BookingProgress } from '@/components/booking/BookingProgress';
import { BookingSheet, type BookingSheetName } from '@/components/booking/BookingSheet';
import { BookingSkeleton } from '@/components/booking/BookingSkeleton';
import { LessonDetails } from '@/components/booking/LessonDetails';
import { OwnReviewSection } from '@/components/booking/OwnReviewSection';
import { LessonNoteSection } from '@/components/notes/LessonNoteSection';
import { StudentSection } from '@/components/student/StudentSection';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SPACING } from '@/constants/theme';
import { useBookingQuery } from '@/hooks/bookings/useBookings';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import type { ScreenProps } from '@/navigation/types';
import { hasTeachingStarted } from '@/utils/bookings';

export function BookingDetailScreen({ route }: ScreenProps<'BookingDetail'>): ReactElement {
  const { t } = useTranslation();
  const bookingQuery = useBookingQuery(route.params.bookingId);
  const refreshProps = usePullToRefresh(bookingQuery.refetch);
  const [sheetName, setSheetName] = useState<BookingSheetName | null>(null);

  const subject = bookingQuery.data?.subject;
  const title = subject
    ? t('booking.detail.title', { subject: t(`common.subjects.${subject}`) })
    : t('booking.detail.defaultTitle');

  function openSheet(name: BookingSheetName): void {
    // The refund changes without an event when the teacher is late.
    void bookingQuery.refetch();
    setSheetName(name);
  }

  return (
    <Screen>
      <Header
        title={title}
        action={
          bookingQuery.data && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('booking.menu.open')}
              onPress={() => openSheet('menu')}
              style={styles.menuButton}
            />
          )
        }
      />
      <QueryContent query={bookingQuery} skeleton={<BookingSkeleton />}>
        {(booking) => (
          <Fragment key={booking.id}>
            <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
              <BookingOverview booking={booking} />
              {booking.viewerRole === 'learner' ? (
                <>
                  {hasTeachingStarted(booking) && <LessonNoteSection bookingId={booking.id} />}
                  <BookingProgress booking={booking} />
                  <LessonDetails booking={booking} />
                  {booking.status === 'completed' && (
                    <OwnReviewSection booking={booking} onEdit={() => setSheetName('review')} />
                  )}
                  <BookingChangeButtons booking={booking} onSelect={openSheet} />
                </>
              ) : (
                <>
                  <LessonDetails booking={booking} />
                  <BookingProgress booking={booking} />
                  {hasTeachingStarted(booking) && <LessonNoteSection bookingId={booking.id} />}
                  <StudentSection booking={booking} />
                </>
              )}
            </ScrollContent>
            <BookingFooter booking={booking} onReview={() => setSheetName('review')} />
            {sheetName && (
              <BookingSheet
                name={sheetName}
                booking={booking}
                onOpen={setSheetName}
                onClose={() => setSheetName(null)}
              />
            )}
          </Fragment>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  menuButton: { marginEnd: -SPACING.sm },
});
