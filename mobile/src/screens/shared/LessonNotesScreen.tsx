import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LessonNoteCard, LessonNoteCardSkeleton } from '@/components/notes/LessonNoteCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useLessonNotesQuery } from '@/hooks/useLessonNotes';

export function LessonNotesScreen(): ReactElement {
  const { t } = useTranslation();
  const notesQuery = useLessonNotesQuery();

  return (
    <Screen>
      <Header title={t('notes.list.title')} />
      <PagedList
        query={notesQuery}
        renderItem={(note) => <LessonNoteCard note={note} />}
        skeleton={
          <>
            <LessonNoteCardSkeleton />
            <LessonNoteCardSkeleton />
          </>
        }
        emptyState={
          <EmptyState
            artwork="notebook"
            title={t('notes.list.emptyTitle')}
            message={t('notes.list.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
