import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage, isClientError } from '@/api/errors';
import type { MediaKind } from '@/api/generated';
import { Artwork } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { ArtworkName } from '@/constants/artwork';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Upload } from '@/hooks/useUploads';

import { FILE_ARTWORK_SIZE, FileRow } from './FileRow';

interface UploadRowProps {
  upload: Upload;
  onRetry: (upload: Upload) => void;
  onCancel: (upload: Upload) => void;
}

const KIND_ARTWORK: Record<MediaKind, ArtworkName> = {
  photo: 'picture',
  video: 'camera',
  pdf: 'scroll',
};

function UploadProgress({ upload }: { upload: Upload }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(upload.progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('media.upload.progress', { name: upload.file.name })}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

function UploadError({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const message = isClientError(error) ? getErrorMessage(error) : t('media.upload.failed');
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
      {error === null ? <UploadProgress upload={upload} /> : <UploadError error={error} />}
    </FileRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { marginVertical: SPACING.sm, borderRadius: RADIUS.pill, backgroundColor: colors.divider },
  bar: {
    height: 4,
    minWidth: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
