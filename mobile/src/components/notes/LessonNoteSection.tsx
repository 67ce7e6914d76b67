import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Artwork } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Column } from '@/components/ui/Stack';
import { useBookingNoteQuery } from '@/hooks/feedback/useLessonNotes';

import { LessonNoteContent } from './LessonNoteContent';

/** Renders nothing unless the booking has a note or the user may write one. */
export function LessonNoteSection({ bookingId }: { bookingId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, error, refetch } = useBookingNoteQuery(bookingId);
  const title = t('notes.noteTitle');

  function openEditor(): void {
    navigation.navigate('LessonNoteEditor', { bookingId });
  }

  if (data?.note) {
    const editButton = (
      <Button
        variant="link"
        isCompact
        requiresNetwork
        label={t('common.actions.edit')}
        aria-label={t('notes.section.edit')}
        onPress={openEditor}
      />
    );
    return (
      <Column>
        <SectionHeader title={title} action={data.canEdit && editButton} />
        <Card>
          <LessonNoteContent note={data.note} />
        </Card>
      </Column>
    );
  }

  if (data?.canEdit) {
    return (
      <Column>
        <SectionHeader title={title} />
        <ListRow
          requiresNetwork
          leading={<Artwork name="notebook" size={40} />}
          title={t('notes.section.write')}
          subtitle={t('notes.section.writeHint')}
          onPress={openEditor}
        />
      </Column>
    );
  }

  if (data || !error) return null;
  return (
    <Column>
      <SectionHeader
        title={title}
        action={
          <Button variant="link" isCompact label={t('common.actions.retry')} onPress={refetch} />
        }
      />
      <ErrorNotice error={error} />
    </Column>
  );
}
