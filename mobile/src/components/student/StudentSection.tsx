import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/generated';
import { ListRow } from '@/components/ui/ListRow';
import { useLessonBriefQuery } from '@/hooks/teaching/useAgenda';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { LastNoteSection } from './LastNoteSection';

/** For the teacher: the last note before a coming lesson, and the page of each of its students. */
export function StudentSection({ booking }: { booking: BookingDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { getFirstName } = useFormatters();
  const navigation = useNavigation();
  const lastNote = useLessonBriefQuery(booking.id).data?.lastNote;
  const { learner, learnerProfiles, nextStatus } = booking;
  const students = learnerProfiles.length > 0 ? learnerProfiles : [learner];
  if (!nextStatus && booking.status !== 'completed') return null;

  return (
    <>
      {nextStatus && lastNote && (
        <LastNoteSection
          note={lastNote}
          studentId={lastNote.learnerProfiles[0]?.id ?? learner.id}
        />
      )}
      {students.map((student) => (
        <ListRow
          key={student.id}
          icon="person-outline"
          title={t('students.openPage', { name: getFirstName(student) })}
          onPress={() => navigation.navigate('Student', { studentId: student.id })}
        />
      ))}
    </>
  );
}
