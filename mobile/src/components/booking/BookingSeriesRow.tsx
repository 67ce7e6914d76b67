import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingSeries } from '@/api/generated';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/ui/useFormatters';

interface BookingSeriesRowProps {
  bookingId: string;
  series: BookingSeries;
}

export function BookingSeriesRow({ bookingId, series }: BookingSeriesRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatLessonDateRange } = useFormatters();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="repeat"
      title={t('booking.weeklyLessonCount', { count: series.lessons.length })}
      subtitle={formatLessonDateRange(series.lessons.map(({ startAt }) => startAt))}
      onPress={() => navigation.navigate('Series', { bookingId }, { pop: true })}
    />
  );
}
