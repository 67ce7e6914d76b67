import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorCode, showError } from '@/api/errors';
import type { LessonNoteDetail, MediaView } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { FormTextField } from '@/components/ui/FormTextField';
import { ErrorNotice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { MAX_NOTE_ATTACHMENT_COUNT, MAX_NOTE_TEXT_LENGTH } from '@/constants/limits';
import { useSaveLessonNoteMutation } from '@/hooks/feedback/useLessonNotes';
import { useUploads } from '@/hooks/media/useUploads';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { showSnackbar } from '@/store/snackbar';
import { mergeNotes, type NoteValues } from '@/utils/noteMerge';

import { NoteAttachmentsField } from './NoteAttachmentsField';

interface LessonNoteFormProps {
  bookingId: string;
  note: LessonNoteDetail | null;
  fetchLatestNote: () => Promise<LessonNoteDetail | null>;
}

function getNoteValues(note: LessonNoteDetail | null): NoteValues {
  return {
    coveredText: note?.coveredText ?? '',
    practiceText: note?.practiceText ?? '',
    attachments: note?.attachments ?? [],
  };
}

function hasContent({ coveredText, practiceText, attachments }: NoteValues): boolean {
  return coveredText.trim() !== '' || practiceText.trim() !== '' || attachments.length > 0;
}

export function LessonNoteForm({
  bookingId,
  note,
  fetchLatestNote,
}: LessonNoteFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveMutation = useSaveLessonNoteMutation(bookingId);
  // The version that the user is editing, whereas `note` follows the server.
  const [baseNote, setBaseNote] = useState(note);
  const { control, formState, clearErrors, getValues, reset, setValue, handleSubmit } =
    useForm<NoteValues>({ defaultValues: getNoteValues(note) });
  const attachments = useWatch({ control, name: 'attachments' });

  function setAttachments(newAttachments: MediaView[]): void {
    setValue('attachments', newAttachments, { shouldDirty: true });
    clearErrors('coveredText');
  }

  const uploadQueue = useUploads({
    purpose: 'lesson_note',
    onUploaded: (media) => setAttachments([...getValues('attachments'), media]),
  });
  const hasUnfinishedUploads = uploadQueue.uploads.length > 0;
  const { disableGuard } = useDiscardGuard(formState.isDirty || hasUnfinishedUploads);

  function handleSaved(): void {
    disableGuard();
    showSnackbar(t('notes.editor.saved'));
    navigation.goBack();
  }

  async function handleSaveError(error: Error): Promise<void> {
    if (getErrorCode(error) !== 'lesson_note_changed') return;
    const latestNote = await fetchLatestNote();
    const values = mergeNotes(getNoteValues(baseNote), getValues(), getNoteValues(latestNote));
    reset(values, { keepDefaultValues: true });
    setBaseNote(latestNote);
  }

  function saveNote({ coveredText, practiceText }: NoteValues): void {
    const fileKeys = attachments.map((media) => media.fileKey);
    saveMutation.mutate(
      { coveredText, practiceText, fileKeys, expectedRevision: baseNote?.revision ?? 0 },
      { onSuccess: handleSaved, onError: (error) => void handleSaveError(error).catch(showError) },
    );
  }

  return (
    <>
      <ScrollContent gap="lg">
        <Text color="textSecondary">{t('notes.editor.translationHint')}</Text>
        <FormTextField
          control={control}
          name="coveredText"
          rules={{ validate: (_, values) => hasContent(values) || t('notes.editor.empty') }}
          label={t('notes.covered')}
          placeholder={t('notes.editor.coveredPlaceholder')}
          characterLimit={MAX_NOTE_TEXT_LENGTH}
          multiline
        />
        <FormTextField
          control={control}
          name="practiceText"
          rules={{ deps: 'coveredText' }}
          label={t('notes.practice')}
          placeholder={t('notes.editor.practicePlaceholder')}
          characterLimit={MAX_NOTE_TEXT_LENGTH}
          multiline
        />
        <NoteAttachmentsField
          attachments={attachments}
          uploadQueue={uploadQueue}
          onChange={setAttachments}
        />
      </ScrollContent>
      <Footer>
        <ErrorNotice error={saveMutation.error} />
        {hasUnfinishedUploads && (
          <Text variant="caption" color="textSecondary" isCentered>
            {t('notes.editor.unfinishedUploads')}
          </Text>
        )}
        <Button
          requiresNetwork
          label={note ? t('notes.editor.update') : t('notes.editor.send')}
          disabled={hasUnfinishedUploads || attachments.length > MAX_NOTE_ATTACHMENT_COUNT}
          isLoading={saveMutation.isPending}
          onPress={handleSubmit(saveNote)}
        />
      </Footer>
    </>
  );
}
