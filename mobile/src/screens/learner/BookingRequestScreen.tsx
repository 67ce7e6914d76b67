import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestForm } from '@/components/request/RequestForm';
import { SlotSkeleton } from '@/components/slots/SlotPlaceholders';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useBookingQuery } from '@/hooks/useBookings';
import { useTeacherQuery } from '@/hooks/useTeachers';
import type { ScreenProps } from '@/navigation/types';

function RequestSkeleton(): ReactElement {
  return (
    <>
      <Column>
        <Row gap="sm">
          <SkeletonBlock width={MIN_TOUCH_SIZE} height={MIN_TOUCH_SIZE} />
          <SkeletonBlock width="38%" height={MIN_TOUCH_SIZE} />
          <SkeletonBlock width="34%" height={MIN_TOUCH_SIZE} />
        </Row>
        <SlotSkeleton />
      </Column>
      <SkeletonRows rowCount={4} />
    </>
  );
}

export function BookingRequestScreen({ route }: ScreenProps<'BookingRequest'>): ReactElement {
  const { teacherId, subject, sourceBookingId } = route.params;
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
            <RequestForm teacher={teacher} subject={subject} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
