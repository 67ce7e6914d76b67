import type { ReactElement } from 'react';

import type { NotificationItem } from '@/api/generated';
import { UserText } from '@/components/ui/UserText';
import { useBookingQuery } from '@/hooks/bookings/useBookings';
import { useLiveTranslations } from '@/store/translations';

function ClosingReason({ bookingId }: { bookingId: string }): ReactElement | null {
  const booking = useBookingQuery(bookingId).data;
  const [translation] = useLiveTranslations(booking ? [booking.closingReasonTranslation] : []);
  if (!booking?.closingReason) return null;
  return <UserText text={translation?.text ?? booking.closingReason} numberOfLines={4} />;
}

/** The teacher's translated message. A notification holds no free text, so its lesson supplies it. */
export function TimeOffMessage({
  notification: { kind, target },
}: {
  notification: NotificationItem;
}): ReactElement | null {
  const isTimeOff = kind === 'time_off' || kind === 'time_off_refunded';
  return isTimeOff && target.id ? <ClosingReason bookingId={target.id} /> : null;
}
