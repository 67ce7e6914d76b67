import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/generated';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/useFormatters';

import { BookingAddressRow } from './BookingAddressRow';
import { LessonTravelRow } from './LessonTravelRow';
import { PriceBreakdown } from './PriceBreakdown';

export function LessonDetails({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, joinDetails } = useFormatters();
  const isLearner = booking.viewerRole === 'learner';
  const mediaText = t(booking.mediaAllowed ? 'booking.media.allowed' : 'booking.media.forbidden');
  return (
    <>
      <BookingAddressRow booking={booking} />
      {booking.viewerRole === 'teacher' && <LessonTravelRow booking={booking} />}
      <ListRow
        icon="people-outline"
        title={joinDetails(
          t('booking.learnerCount', { count: booking.learnerCount }),
          t(`common.languages.${booking.language}`),
        )}
        subtitle={isLearner ? mediaText : undefined}
      />
      <PriceBreakdown booking={booking} />
      {isLearner && booking.freeCancellationUntil !== null && (
        <ListRow
          icon="shield-checkmark-outline"
          title={t('booking.detail.freeCancellation')}
          subtitle={t('booking.detail.freeCancellationUntil', {
            time: formatDateTime(booking.freeCancellationUntil),
          })}
        />
      )}
    </>
  );
}
