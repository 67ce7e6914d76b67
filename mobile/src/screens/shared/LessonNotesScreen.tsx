import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LearnerFilter } from '@/components/notes/LearnerFilter';
import { LessonNoteCard, LessonNoteCardSkeleton } from '@/components/notes/LessonNoteCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useLessonNotesQuery } from '@/hooks/feedback/useLessonNotes';
import { useLearnerProfilesQuery } from '@/hooks/learners/useLearnerProfiles';

export function LessonNotesScreen(): ReactElement {
  const { t } = useTranslation();
  const profiles = useLearnerProfilesQuery().data ?? [];
  const [selectedId, setSelectedId] = useState<string>();
  const profileId = profiles.find(({ id }) => id === selectedId)?.id;
  const notesQuery = useLessonNotesQuery(profileId);

  return (
    <Screen>
      <Header title={t('notes.list.title')} />
      {profiles.length > 0 && (
        <LearnerFilter profiles={profiles} profileId={profileId} onChange={setSelectedId} />
      )}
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
