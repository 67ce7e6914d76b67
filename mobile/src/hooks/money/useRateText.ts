import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/generated';
import { useFormatters } from '@/hooks/ui/useFormatters';

/** "1 h × ฿600 · plus 1 extra learner", or "4 lessons × ฿900" for several lessons. */
export function useRateText(booking: BookingDetail, lessonCount = 1): string {
  const { durationMin, pricePerHourSatang, learnerCount, totalSatang } = booking;
  const { t } = useTranslation();
  const { formatBaht, formatDuration, joinDetails } = useFormatters();
  if (lessonCount > 1) {
    return t('request.quote.lessons', { count: lessonCount, amount: formatBaht(totalSatang) });
  }
  return joinDetails(
    t('booking.price.rate', {
      duration: formatDuration(durationMin),
      price: formatBaht(pricePerHourSatang),
    }),
    learnerCount > 1 && t('booking.price.extraLearners', { count: learnerCount - 1 }),
  );
}
