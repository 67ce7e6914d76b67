import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingListItem, BookingStatus, BookingSummary } from '@/api/generated';
import { Badge } from '@/components/ui/Badge';
import { createEnumTable } from '@/constants/enumTable';
import type { Tone } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import { getRemainingTimeMs, isActionAllowed } from '@/utils/bookings';

const STATUS_TONES = createEnumTable<BookingStatus, Tone>({
  unknown: 'neutral',
  requested: 'neutral',
  accepted: 'success',
  paid: 'success',
  travelling: 'accent',
  arrived: 'accent',
  teaching: 'accent',
  completed: 'success',
  declined: 'error',
  cancelled: 'error',
  expired: 'neutral',
});

const PENDING_STATUSES: BookingStatus[] = ['requested', 'accepted', 'expired'];

/** Says which party has to act before the booking's deadline. */
function DeadlineBadge({ booking }: { booking: BookingListItem }): ReactElement {
  const { t } = useTranslation();
  const { formatTimeSpan } = useFormatters();
  const time = formatTimeSpan(getRemainingTimeMs(booking, useNow()));

  if (isActionAllowed(booking, 'pay')) {
    return <Badge tone="warning" label={t('booking.badges.payWithin', { time })} />;
  }
  if (isActionAllowed(booking, 'decline')) {
    return <Badge tone="warning" label={t('booking.badges.replyWithin', { time })} />;
  }
  if (isActionAllowed(booking, 'regenerate')) {
    return <Badge tone="warning" label={t('booking.badges.unpaid')} />;
  }
  if (booking.status === 'requested') {
    return <Badge tone="neutral" label={t('booking.badges.awaitingReply')} />;
  }
  return <Badge tone="neutral" label={t('booking.badges.awaitingPayment')} />;
}

export function BookingStatusBadge({
  booking,
}: {
  booking: Pick<BookingSummary, 'status'> | BookingListItem;
}): ReactElement {
  const { t } = useTranslation();
  if ('expiresAt' in booking && booking.expiresAt && PENDING_STATUSES.includes(booking.status)) {
    return <DeadlineBadge booking={booking} />;
  }
  return (
    <Badge tone={STATUS_TONES[booking.status]} label={t(`booking.statuses.${booking.status}`)} />
  );
}
