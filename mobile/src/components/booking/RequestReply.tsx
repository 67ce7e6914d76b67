import type { ReactElement } from 'react';

import type { BookingDetail } from '@/api/generated';
import { useAgendaRequest } from '@/hooks/teaching/useAgenda';
import { useRequestWarnings } from '@/hooks/teaching/useRequestWarnings';

import { ReplyButtons } from './ReplyButtons';

/** The teacher's answer to the whole request of `booking`. */
export function RequestReply({ booking }: { booking: BookingDetail }): ReactElement {
  const request = useAgendaRequest(booking);
  const { obstacle } = useRequestWarnings(request);
  const lessons = booking.series?.lessons ?? [booking];
  const lessonCount = lessons.filter(({ status }) => status === 'requested').length;
  return (
    <ReplyButtons
      booking={booking}
      lessonCount={lessonCount}
      freeLessonCount={request?.freeLessonCount ?? lessonCount}
      canAccept={!obstacle}
    />
  );
}
