import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import { UploadProgress } from '@/components/media/UploadProgress';
import { Artwork } from '@/components/ui/Artwork';
import { IconButton } from '@/components/ui/IconButton';
import { RADIUS, SPACING, TINTS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { type OutboxMessage, removeOutboxMessage, useUploadProgressStore } from '@/store/outbox';
import type { LocalFile } from '@/utils/media';

interface OutboxAttachmentProps {
  message: OutboxMessage;
  file: LocalFile;
}

export function OutboxAttachment({ message, file }: OutboxAttachmentProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clientMessageId } = message;
  const progress = useUploadProgressStore((progressById) => progressById[clientMessageId] ?? 0);
  const isUploading = message.fileKey === null && message.failureCode === null;

  return (
    <View style={styles.frame}>
      <View
        accessible
        role="img"
        aria-label={t(`media.kinds.${file.kind}`)}
        style={[StyleSheet.absoluteFill, styles.preview]}
      >
        {file.kind === 'photo' ? (
          <Image
            source={getAdapters().mediaPicker.resolveFileUri(file.uri)}
            accessibilityLabel={file.name}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Artwork name="camera" size={64} />
        )}
      </View>
      {isUploading && (
        <>
          <IconButton
            icon="close"
            variant="filled"
            label={t('chat.message.cancelUpload')}
            onPress={() => removeOutboxMessage(clientMessageId)}
            style={styles.cancelButton}
          />
          <View style={styles.progress}>
            <UploadProgress name={file.name} progress={progress} />
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    justifyContent: 'space-between',
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    padding: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  preview: { alignItems: 'center', justifyContent: 'center', backgroundColor: TINTS.lavender },
  cancelButton: { alignSelf: 'flex-end' },
  progress: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.darkOverlay,
  },
}));
