import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode, isClientError } from '@/api/errors';
import type { MediaKind } from '@/api/generated';
import { translateUploadRefusal } from '@/api/uploads';
import { Artwork } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { ArtworkName } from '@/constants/artwork';
import type { Upload } from '@/hooks/media/useUploads';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

import { FILE_ARTWORK_SIZE, FileRow } from './FileRow';
import { UploadProgress } from './UploadProgress';

interface UploadRowProps {
  upload: Upload;
  onRetry: (upload: Upload) => void;
  onCancel: (upload: Upload) => void;
}

const KIND_ARTWORK = {
  photo: 'picture',
  video: 'camera',
  pdf: 'scroll',
} satisfies Record<MediaKind, ArtworkName>;

function UploadError({ upload: { error, file, purpose } }: { upload: Upload }): ReactElement {
  const { t } = useTranslation();
  const refusalCode = isClientError(error) && getErrorCode(error);
  const message = refusalCode
    ? translateUploadRefusal(refusalCode, file, purpose, t)
    : t('media.upload.failed');
  useAnnouncement(message);

  return (
    <Text variant="caption" color="error">
      {message}
    </Text>
  );
}

export function UploadRow({ upload, onRetry, onCancel }: UploadRowProps): ReactElement {
  const { t } = useTranslation();
  const { file, error } = upload;
  const isRetryable = error !== null && !isClientError(error);

  return (
    <FileRow
      name={file.name}
      preview={<Artwork name={KIND_ARTWORK[file.kind]} size={FILE_ARTWORK_SIZE} />}
      tint={error === null ? 'lemon' : 'peach'}
      onRemove={() => onCancel(upload)}
      action={
        isRetryable && (
          <Button
            variant="link"
            requiresNetwork
            label={t('common.actions.retry')}
            onPress={() => onRetry(upload)}
          />
        )
      }
    >
      {error === null ? (
        <UploadProgress name={file.name} progress={upload.progress} />
      ) : (
        <UploadError upload={upload} />
      )}
    </FileRow>
  );
}
