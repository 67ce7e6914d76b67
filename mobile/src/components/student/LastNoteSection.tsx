import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LessonNoteDetail } from '@/api/generated';
import { LessonNoteContent } from '@/components/notes/LessonNoteContent';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { getBangkokDate } from '@/utils/dates';

interface LastNoteSectionProps {
  note: LessonNoteDetail;
  studentId: string;
}

export function LastNoteSection({ note, studentId }: LastNoteSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, joinDetails } = useFormatters();
  const navigation = useNavigation();
  const date = formatDate(getBangkokDate(note.lessonStartAt), 'dayMonth');

  return (
    <>
      <SectionHeader
        title={joinDetails(t('dashboard.jobs.lastNote'), date)}
        action={
          <Button
            variant="link"
            isCompact
            label={t('students.allNotes')}
            onPress={() => navigation.navigate('StudentNotes', { studentId })}
          />
        }
      />
      <Card>
        <LessonNoteContent note={note} />
      </Card>
    </>
  );
}
