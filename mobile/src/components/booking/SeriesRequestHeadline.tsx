import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail, BookingSeries } from '@/api/generated';
import { SeriesCard } from '@/components/series/SeriesCard';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import { getRemainingTimeMs } from '@/utils/bookings';

interface SeriesRequestHeadlineProps {
  booking: BookingDetail;
  series: BookingSeries;
}

/** The teacher answers a series as a whole, so this describes all of its requested lessons. */
export function SeriesRequestHeadline({
  booking,
  series,
}: SeriesRequestHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatLessonDateRange, formatTimeSpan, joinDetails } = useFormatters();
  const time = formatTimeSpan(getRemainingTimeMs(booking, useNow()));
  const lessons = series.lessons.filter(({ status }) => status === 'requested');
  return (
    <SeriesCard
      weeklyStartAt={booking.startAt}
      subject={booking.subject}
      description={joinDetails(
        formatLessonDateRange(lessons.map(({ startAt }) => startAt)),
        `${lessons.length} × ${formatDuration(booking.durationMin)}`,
      )}
      hint={t('booking.hints.teacher.requested', { time })}
    />
  );
}
