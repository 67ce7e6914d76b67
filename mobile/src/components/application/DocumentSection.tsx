import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';

import { showError } from '@/api/errors';
import { DocumentCamera } from '@/components/media/DocumentCamera';
import { FILE_ARTWORK_SIZE, FileRow, UploadedStatus } from '@/components/media/FileRow';
import { MediaSourceSheet } from '@/components/media/MediaSourceSheet';
import { UploadList } from '@/components/media/UploadList';
import { Artwork } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Column } from '@/components/ui/Stack';
import { requestCameraAccess } from '@/hooks/media/useMediaPicker';
import type { UploadQueue } from '@/hooks/media/useUploads';
import { type DraftDocument, removeDraftDocument } from '@/store/applicationDraft';
import type { LocalFile } from '@/utils/media';

import { DocumentPlaceholder } from './DocumentPlaceholder';

// The counts add up to the server's limit of 10. The ratios are those of an ID card and of A4.
const SECTIONS = {
  id: { artwork: 'idCard', tint: 'sky', maxCount: 2, aspectRatio: 86 / 54 },
  certificate: { artwork: 'scroll', tint: 'lemon', maxCount: 8, aspectRatio: 210 / 297 },
} as const;

interface DocumentSectionProps {
  kind: keyof typeof SECTIONS;
  documents: DraftDocument[];
  queue: UploadQueue;
}

export function DocumentSection({ kind, documents, queue }: DocumentSectionProps): ReactElement {
  const { t } = useTranslation();
  const [openSource, setOpenSource] = useState<'camera' | 'picker' | null>(null);
  const { artwork, tint, maxCount, aspectRatio } = SECTIONS[kind];
  const kindName = t(`application.documents.kinds.${kind}`);
  const remainingCount = maxCount - documents.length - queue.uploads.length;

  async function openCamera(): Promise<void> {
    if (await requestCameraAccess()) setOpenSource('camera');
  }

  function handleCapture(file: LocalFile): void {
    queue.startUploads([file]);
    setOpenSource(null);
  }

  return (
    <Column gap="sm">
      {documents.map(({ fileKey, fileName }) => (
        <FileRow
          key={fileKey}
          name={fileName ?? kindName}
          preview={<Artwork name={artwork} size={FILE_ARTWORK_SIZE} />}
          tint={tint}
          onRemove={() => removeDraftDocument(fileKey)}
        >
          <UploadedStatus />
        </FileRow>
      ))}
      <UploadList queue={queue} />
      {remainingCount === maxCount && (
        <DocumentPlaceholder artwork={artwork} hint={t(`application.documents.hints.${kind}`)} />
      )}
      {remainingCount > 0 && (
        <ButtonRow>
          <Button
            variant="secondary"
            isCompact
            requiresNetwork
            icon="camera-outline"
            label={t('media.sources.takePhoto')}
            aria-label={t('application.documents.takePhotoLabel', { kind: kindName })}
            onPress={() => void openCamera().catch(showError)}
          />
          <Button
            variant="secondary"
            isCompact
            requiresNetwork
            icon="document-outline"
            label={t('application.documents.chooseFile')}
            aria-label={t('application.documents.chooseFileLabel', { kind: kindName })}
            onPress={() => setOpenSource('picker')}
          />
        </ButtonRow>
      )}
      {openSource === 'camera' && (
        <Portal>
          <DocumentCamera
            title={kindName}
            aspectRatio={aspectRatio}
            onCapture={handleCapture}
            onClose={() => setOpenSource(null)}
          />
        </Portal>
      )}
      {openSource === 'picker' && (
        <MediaSourceSheet
          purpose="document"
          maxCount={remainingCount}
          onPick={queue.startUploads}
          onClose={() => setOpenSource(null)}
        />
      )}
    </Column>
  );
}
