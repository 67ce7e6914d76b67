import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FeatureCard } from '@/components/account/FeatureCard';
import { ReviewRow } from '@/components/review/ReviewRow';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useReceivedReviewQuery } from '@/hooks/feedback/useReceivedReview';
import type { ScreenProps } from '@/navigation/types';

export function ReceivedReviewScreen({
  navigation,
  route,
}: ScreenProps<'ReceivedReview'>): ReactElement {
  const { t } = useTranslation();
  const { bookingId } = route.params;
  const teacherId = useCurrentUser().id;
  const reviewQuery = useReceivedReviewQuery(bookingId);
  const [reportedReviewId, setReportedReviewId] = useState<string | null>(null);
  const openBooking = (): void => navigation.push('BookingDetail', { bookingId });

  return (
    <Screen>
      <Header title={t('review.received.title')} />
      <QueryContent query={reviewQuery} skeleton={<SkeletonRows rowCount={3} />}>
        {(review) =>
          review ? (
            <ScrollContent gap="lg">
              <Column>
                <ReviewRow review={review} onReport={setReportedReviewId} />
                <ListRow
                  icon="calendar-outline"
                  title={t('payment.viewBooking')}
                  onPress={openBooking}
                />
                <ListRow
                  icon="star-outline"
                  title={t('review.received.allReviews')}
                  onPress={() => navigation.push('TeacherProfile', { teacherId })}
                />
              </Column>
              <FeatureCard
                title={t('teacher.invitation.title')}
                subtitle={t('teacher.invitation.hint')}
                artwork="star"
                onPress={() => navigation.navigate('Invitation')}
              />
            </ScrollContent>
          ) : (
            <ScrollContent>
              <EmptyState
                artwork="shield"
                title={t('review.received.removedTitle')}
                message={t('review.received.removedMessage')}
                action={{ label: t('payment.viewBooking'), onPress: openBooking }}
              />
            </ScrollContent>
          )
        }
      </QueryContent>
      {reportedReviewId !== null && (
        <ReportSheet
          targetKind="review"
          targetId={reportedReviewId}
          onClose={() => setReportedReviewId(null)}
        />
      )}
    </Screen>
  );
}
