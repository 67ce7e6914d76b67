import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingSeries } from '@/api/generated';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { useFormatters } from '@/hooks/useFormatters';

import { BookingStatusBadge } from './BookingStatusBadge';

interface SeriesLessonsProps {
  series: BookingSeries;
  currentBookingId: string;
}

export function SeriesLessons({ series, currentBookingId }: SeriesLessonsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();

  function openLesson(bookingId: string): void {
    navigation.dispatch(StackActions.replace('BookingDetail', { bookingId }));
  }

  return (
    <>
      <SectionHeader title={t('booking.weeklyLessonCount', { count: series.lessons.length })} />
      {series.lessons.map((lesson) =>
        lesson.id === currentBookingId ? (
          <ListRow
            key={lesson.id}
            title={formatDateTime(lesson.startAt)}
            value={t('booking.detail.thisLesson')}
          />
        ) : (
          <ListRow
            key={lesson.id}
            title={formatDateTime(lesson.startAt)}
            trailing={<BookingStatusBadge booking={lesson} />}
            onPress={() => openLesson(lesson.id)}
          />
        ),
      )}
    </>
  );
}
