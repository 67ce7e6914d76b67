import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingSeries } from '@/api/generated';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/useFormatters';

interface BookingSeriesRowProps {
  bookingId: string;
  series: BookingSeries;
}

export function BookingSeriesRow({ bookingId, series }: BookingSeriesRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatLessonDates } = useFormatters();
  const navigation = useNavigation();
  const startTimes = series.lessons.map((lesson) => lesson.startAt).sort();
  return (
    <ListRow
      icon="repeat"
      title={t('booking.weeklyLessonCount', { count: series.lessons.length })}
      subtitle={t('series.dateRange', {
        first: formatLessonDates(startTimes.slice(0, 1)),
        last: formatLessonDates(startTimes.slice(-1)),
      })}
      onPress={() => navigation.navigate('Series', { bookingId }, { pop: true })}
    />
  );
}
