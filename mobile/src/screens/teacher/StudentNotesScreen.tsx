import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LessonNoteCardSkeleton } from '@/components/notes/LessonNoteCard';
import { LessonNoteContent } from '@/components/notes/LessonNoteContent';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useStudentNotesQuery } from '@/hooks/teaching/useStudents';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { ScreenProps } from '@/navigation/types';

export function StudentNotesScreen({ route }: ScreenProps<'StudentNotes'>): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const notesQuery = useStudentNotesQuery(route.params.studentId);

  return (
    <Screen>
      <Header title={t('notes.list.title')} />
      <PagedList
        query={notesQuery}
        getSectionTitle={(note) => formatDateTime(note.lessonStartAt)}
        renderItem={(note) => (
          <Card>
            <LessonNoteContent note={note} />
          </Card>
        )}
        skeleton={<LessonNoteCardSkeleton />}
        emptyState={
          <EmptyState
            artwork="notebook"
            title={t('notes.list.emptyTitle')}
            message={t('students.noNotes')}
          />
        }
      />
    </Screen>
  );
}
