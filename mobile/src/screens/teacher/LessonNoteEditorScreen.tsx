import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LessonNoteDetail } from '@/api/generated';
import { LessonNoteForm } from '@/components/notes/LessonNoteForm';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { RADIUS } from '@/constants/theme';
import { useBookingQuery } from '@/hooks/bookings/useBookings';
import { useBookingNoteQuery } from '@/hooks/feedback/useLessonNotes';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { ScreenProps } from '@/navigation/types';

function FormSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock height={64} borderRadius={RADIUS.md} />
      <SkeletonBlock width="40%" />
      <SkeletonBlock height={112} borderRadius={RADIUS.lg} />
      <SkeletonBlock width="40%" />
      <SkeletonBlock height={112} borderRadius={RADIUS.lg} />
    </>
  );
}

export function LessonNoteEditorScreen({ route }: ScreenProps<'LessonNoteEditor'>): ReactElement {
  const { bookingId } = route.params;
  const { t } = useTranslation();
  const { formatLearnerNames, getFirstName } = useFormatters();
  const noteQuery = useBookingNoteQuery(bookingId);
  const booking = useBookingQuery(bookingId).data;
  const name =
    booking && (formatLearnerNames(booking.learnerProfiles) || getFirstName(booking.learner));
  const title = name ? t('notes.editor.title', { name }) : t('notes.noteTitle');

  async function fetchLatestNote(): Promise<LessonNoteDetail | null> {
    const { data } = await noteQuery.refetch({ throwOnError: true });
    return data?.note ?? null;
  }

  return (
    <Screen>
      <Header title={title} />
      <QueryContent query={noteQuery} skeleton={<FormSkeleton />}>
        {({ note }) => (
          <LessonNoteForm bookingId={bookingId} note={note} fetchLatestNote={fetchLatestNote} />
        )}
      </QueryContent>
    </Screen>
  );
}
