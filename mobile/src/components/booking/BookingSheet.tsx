import type { ReactElement } from 'react';

import type { BookingDetail } from '@/api/generated';
import { ReviewSheet } from '@/components/review/ReviewSheet';
import { PartySafetySheet } from '@/components/safety/PartySafetySheet';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { CancelLessonsSheet } from '@/components/series/CancelLessonsSheet';
import { getUnconfirmedSeries, getOtherParty } from '@/utils/bookings';

import { type BookingMenuItem, BookingMenuSheet } from './BookingMenuSheet';
import { CancellationSheet } from './CancellationSheet';
import { RescheduleSheet } from './RescheduleSheet';

export type BookingSheetName = 'menu' | 'review' | BookingMenuItem;

interface BookingSheetProps {
  name: BookingSheetName;
  booking: BookingDetail;
  onOpen: (name: BookingSheetName) => void;
  onClose: () => void;
}

/** The one sheet that is open over a booking's detail. */
export function BookingSheet({ name, booking, onOpen, onClose }: BookingSheetProps): ReactElement {
  // Until a series is confirmed, its lessons are one request.
  const requestedSeries = getUnconfirmedSeries(booking);
  const cancelledIds = requestedSeries?.lessons.map(({ id }) => id) ?? [booking.id];
  switch (name) {
    case 'menu':
      return <BookingMenuSheet booking={booking} onSelect={onOpen} onClose={onClose} />;
    case 'review':
      return <ReviewSheet booking={booking} onClose={onClose} />;
    case 'reschedule':
      return <RescheduleSheet booking={booking} initialScope="lesson" onClose={onClose} />;
    case 'report':
      return <ReportSheet targetKind="booking" targetId={booking.id} onClose={onClose} />;
    case 'safety':
      return <PartySafetySheet user={getOtherParty(booking)} onClose={onClose} />;
    case 'cancelLesson':
      return <CancellationSheet booking={booking} onClose={onClose} />;
    case 'cancelSeries':
      return (
        <CancelLessonsSheet booking={booking} initialBookingIds={cancelledIds} onClose={onClose} />
      );
  }
}
