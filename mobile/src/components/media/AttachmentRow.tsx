import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MediaView } from '@/api/generated';
import { Artwork } from '@/components/ui/Artwork';

import { FILE_ARTWORK_SIZE, FileRow, UploadedStatus } from './FileRow';
import { MediaImage } from './MediaImage';

interface AttachmentRowProps {
  media: MediaView;
  onRemove: () => void;
}

/** A file of a form that has finished uploading. */
export function AttachmentRow({ media, onRemove }: AttachmentRowProps): ReactElement {
  const { t } = useTranslation();
  const name = media.fileName ?? t(`media.kinds.${media.kind}`);
  const preview =
    media.kind === 'pdf' ? (
      <Artwork name="scroll" size={FILE_ARTWORK_SIZE} />
    ) : (
      <MediaImage media={media} variant="thumbnail" />
    );

  return (
    <FileRow name={name} preview={preview} onRemove={onRemove}>
      <UploadedStatus />
    </FileRow>
  );
}
