import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MediaView } from '@/api/generated';
import { AttachmentRow } from '@/components/media/AttachmentRow';
import { MediaSourceSheet } from '@/components/media/MediaSourceSheet';
import { UploadList } from '@/components/media/UploadList';
import { Button } from '@/components/ui/Button';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MAX_NOTE_ATTACHMENT_COUNT } from '@/constants/limits';
import type { UploadQueue } from '@/hooks/media/useUploads';

interface NoteAttachmentsFieldProps {
  attachments: MediaView[];
  uploadQueue: UploadQueue;
  onChange: (attachments: MediaView[]) => void;
}

export function NoteAttachmentsField({
  attachments,
  uploadQueue,
  onChange,
}: NoteAttachmentsFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const remainingCount =
    MAX_NOTE_ATTACHMENT_COUNT - attachments.length - uploadQueue.uploads.length;

  return (
    <Column gap="sm">
      <SectionLabel text={t('notes.editor.attachments')} />
      {attachments.map((media) => (
        <AttachmentRow
          key={media.fileKey}
          media={media}
          onRemove={() => onChange(attachments.filter((other) => other !== media))}
        />
      ))}
      <UploadList queue={uploadQueue} />
      {remainingCount > 0 ? (
        <Button
          variant="secondary"
          icon="attach"
          requiresNetwork
          label={t('notes.editor.addAttachment')}
          onPress={() => setIsPickerOpen(true)}
        />
      ) : (
        <Text variant="caption" color="textSecondary">
          {t('notes.editor.attachmentLimit', { limit: MAX_NOTE_ATTACHMENT_COUNT })}
        </Text>
      )}
      {isPickerOpen && (
        <MediaSourceSheet
          purpose="lesson_note"
          maxCount={remainingCount}
          onPick={uploadQueue.startUploads}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
