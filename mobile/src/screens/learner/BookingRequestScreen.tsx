import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestForm } from '@/components/request/RequestForm';
import { RequestSkeleton } from '@/components/request/RequestSkeleton';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { useBookingQuery } from '@/hooks/bookings/useBookings';
import { useTeacherQuery } from '@/hooks/search/useTeachers';
import type { ScreenProps } from '@/navigation/types';

export function BookingRequestScreen({ route }: ScreenProps<'BookingRequest'>): ReactElement {
  const { teacherId, subject, startAt, sourceBookingId } = route.params;
  const { t } = useTranslation();
  const teacherQuery = useTeacherQuery(teacherId);
  const sourceBookingQuery = useBookingQuery(sourceBookingId);
  return (
    <Screen>
      <Header title={t('request.title')} />
      <QueryContent query={teacherQuery} skeleton={<RequestSkeleton />}>
        {(teacher) =>
          sourceBookingId ? (
            <QueryContent query={sourceBookingQuery} skeleton={<RequestSkeleton />}>
              {(sourceBooking) => <RequestForm teacher={teacher} sourceBooking={sourceBooking} />}
            </QueryContent>
          ) : (
            <RequestForm teacher={teacher} subject={subject} startAt={startAt} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
