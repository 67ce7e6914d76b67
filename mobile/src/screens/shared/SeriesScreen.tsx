import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import type { SeriesDetail } from '@/api/generated';
import { BookingPaymentRows } from '@/components/payment/BookingPaymentRows';
import { SeriesActions } from '@/components/series/SeriesActions';
import { SeriesCard, SeriesCardSkeleton } from '@/components/series/SeriesCard';
import { SeriesFooter } from '@/components/series/SeriesFooter';
import { SeriesLessonRow } from '@/components/series/SeriesLessonRow';
import { SeriesPaymentRow } from '@/components/series/SeriesPaymentRow';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useSeriesQuery } from '@/hooks/bookings/useSeries';
import { usePaymentDueTexts } from '@/hooks/money/usePaymentDueTexts';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import type { ScreenProps } from '@/navigation/types';
import { getOtherParty } from '@/utils/bookings';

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
  const { appendLearnerNames, formatLessonTitle } = useFormatters();
  const { describeDeadline } = usePaymentDueTexts();
  const seriesQuery = useSeriesQuery(bookingId);
  const refreshProps = usePullToRefresh(seriesQuery.refetch);

  function describeProgress({ paymentDue, remainingCount, lessons }: SeriesDetail): string {
    if (paymentDue?.claimedPaymentId) return t('payment.claim.checkingTitle');
    if (paymentDue?.lessonCount === 0) return t('payment.due.timeTaken');
    if (paymentDue) return describeDeadline(paymentDue);
    return t('series.remaining', { remaining: remainingCount, total: lessons.length });
  }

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
                hint={describeProgress(series)}
              />
              <SeriesActions series={series} />
              <SectionHeader title={t('series.lessons')} />
              {series.lessons.map((lesson) => (
                <SeriesLessonRow
                  key={lesson.booking.id}
                  lesson={lesson}
                  isTimeTaken={series.paymentDue?.takenStartTimes.includes(lesson.booking.startAt)}
                />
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
            <SeriesFooter series={series} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
