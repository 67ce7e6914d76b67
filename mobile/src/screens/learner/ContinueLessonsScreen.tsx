import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail, Continuation } from '@/api/generated';
import { RequestForm } from '@/components/request/RequestForm';
import { RequestSkeleton } from '@/components/request/RequestSkeleton';
import { SeriesCardSkeleton } from '@/components/series/SeriesCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useBookingQuery } from '@/hooks/bookings/useBookings';
import { useContinuationQuery } from '@/hooks/bookings/useSeries';
import { useTeacherQuery } from '@/hooks/search/useTeachers';
import type { ScreenProps } from '@/navigation/types';

interface ContinuationFormProps {
  sourceBooking: BookingDetail;
  continuation: Continuation;
}

const SKELETON = (
  <>
    <SeriesCardSkeleton />
    <RequestSkeleton />
  </>
);

function ContinuationForm(props: ContinuationFormProps): ReactElement {
  const teacherQuery = useTeacherQuery(props.sourceBooking.teacherId);
  return (
    <QueryContent query={teacherQuery} skeleton={SKELETON}>
      {(teacher) => <RequestForm teacher={teacher} {...props} />}
    </QueryContent>
  );
}

/** A notification can be opened after the learner has requested the next term. */
function AlreadyContinued({ bookingId }: { bookingId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <EmptyState
        artwork="calendar"
        title={t('series.continued.title')}
        message={t('series.continued.message')}
        action={{
          label: t('series.continued.view'),
          onPress: () => navigation.dispatch(StackActions.replace('Series', { bookingId })),
        }}
      />
    </ScrollContent>
  );
}

/** The request form, filled in for the term that follows a booking's series. */
export function ContinueLessonsScreen({ route }: ScreenProps<'ContinueLessons'>): ReactElement {
  const { t } = useTranslation();
  const bookingQuery = useBookingQuery(route.params.bookingId);
  const continuationQuery = useContinuationQuery(route.params.bookingId);
  return (
    <Screen>
      <Header title={t('series.continueTitle')} />
      <QueryContent query={bookingQuery} skeleton={SKELETON}>
        {(booking) => (
          <QueryContent query={continuationQuery} skeleton={SKELETON}>
            {(continuation) =>
              continuation.nextTermBookingId ? (
                <AlreadyContinued bookingId={continuation.nextTermBookingId} />
              ) : (
                <ContinuationForm sourceBooking={booking} continuation={continuation} />
              )
            }
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}
