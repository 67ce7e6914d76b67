import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { BookingPaymentRows } from '@/components/payment/BookingPaymentRows';
import { SeriesActions } from '@/components/series/SeriesActions';
import { SeriesCard, SeriesCardSkeleton } from '@/components/series/SeriesCard';
import { SeriesLessonRow } from '@/components/series/SeriesLessonRow';
import { SeriesPaymentRow } from '@/components/series/SeriesPaymentRow';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useSeriesQuery } from '@/hooks/bookings/useSeries';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import type { ScreenProps } from '@/navigation/types';
import { getOtherParty } from '@/utils/bookings';
import { getBangkokDate } from '@/utils/dates';

function SeriesSkeleton(): ReactElement {
  return (
    <>
      <SeriesCardSkeleton />
      <SkeletonBlock height={MIN_TOUCH_SIZE} />
      <SkeletonRows rowCount={4} />
    </>
  );
}

export function SeriesScreen({ route }: ScreenProps<'Series'>): ReactElement {
  const { bookingId } = route.params;
  const { t } = useTranslation();
  const { appendLearnerNames, formatDate, formatLessonTitle } = useFormatters();
  const navigation = useNavigation();
  const seriesQuery = useSeriesQuery(bookingId);
  const refreshProps = usePullToRefresh(seriesQuery.refetch);

  return (
    <Screen>
      <Header title={t('series.title')} />
      <QueryContent query={seriesQuery} skeleton={<SeriesSkeleton />}>
        {(series) => (
          <>
            <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
              <SeriesCard
                weeklyStartAt={series.weeklyStartAt}
                subject={series.booking.subject}
                description={appendLearnerNames(
                  formatLessonTitle(series.booking.subject, getOtherParty(series.booking)),
                  series.booking.learnerProfiles,
                )}
                hint={t('series.remaining', {
                  remaining: series.remainingCount,
                  total: series.lessons.length,
                })}
              />
              <SeriesActions series={series} />
              <SectionHeader title={t('series.lessons')} />
              {series.lessons.map((lesson) => (
                <SeriesLessonRow key={lesson.booking.id} lesson={lesson} />
              ))}
              {series.booking.viewerRole === 'learner' && series.booking.paymentMethod === 'qr' ? (
                <BookingPaymentRows
                  bookingId={bookingId}
                  fallback={<SeriesPaymentRow series={series} />}
                />
              ) : (
                <SeriesPaymentRow series={series} />
              )}
            </ScrollContent>
            {series.continuation && (
              <Footer>
                <Button
                  icon="repeat"
                  label={t('series.continueFrom', {
                    date: formatDate(getBangkokDate(series.continuation.startAt), 'dayMonth'),
                  })}
                  requiresNetwork
                  onPress={() => navigation.navigate('ContinueLessons', { bookingId })}
                />
              </Footer>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
