import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/generated';
import { BookingPaymentRows } from '@/components/payment/BookingPaymentRows';
import { PaymentDueSection } from '@/components/payment/PaymentDueSection';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { BookingAddressRow } from './BookingAddressRow';
import { BookingSeriesRow } from './BookingSeriesRow';
import { LearnersRow } from './LearnersRow';
import { LessonTravelRow } from './LessonTravelRow';
import { OtherPartyRow } from './OtherPartyRow';
import { PartyMessage } from './PartyMessage';
import { PriceBreakdown } from './PriceBreakdown';

/** Who, where and how much. */
export function LessonDetails({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation();
  const { getFirstName } = useFormatters();
  const isTeacher = booking.viewerRole === 'teacher';
  const message = (
    <PartyMessage
      label={t(isTeacher ? 'booking.detail.messageFrom' : 'booking.detail.ownMessage', {
        name: getFirstName(booking.learner),
      })}
      text={booking.message}
      translation={booking.messageTranslation}
    />
  );
  return (
    <>
      <OtherPartyRow booking={booking} />
      {isTeacher ? message : <LearnersRow booking={booking} />}
      <BookingAddressRow booking={booking} />
      {isTeacher && <LessonTravelRow booking={booking} />}
      {booking.paymentDue?.lessonCount ? (
        <PaymentDueSection booking={booking} paymentDue={booking.paymentDue} />
      ) : (
        <PriceBreakdown booking={booking} />
      )}
      {!isTeacher && <BookingPaymentRows bookingId={booking.id} />}
      {booking.series && <BookingSeriesRow bookingId={booking.id} series={booking.series} />}
      {!isTeacher && message}
    </>
  );
}
