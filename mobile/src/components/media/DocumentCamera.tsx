import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ViewfinderHandle } from '@/adapters/camera';
import { getAdapters } from '@/adapters/registry';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useBackButton } from '@/hooks/ui/useBackButton';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { registerOpenModal } from '@/store/modals';
import type { LocalFile } from '@/utils/media';

import { DarkScreen } from './DarkScreen';
import { ShutterButton } from './ShutterButton';

interface DocumentCameraProps {
  /** Also names the photo's file. */
  title: string;
  /** The document's width divided by its height. */
  aspectRatio: number;
  onCapture: (file: LocalFile) => void;
  onClose: () => void;
}

/** A full-screen camera with a framing guide. Mount it in a `Portal`, after `requestCameraAccess`. */
export function DocumentCamera({
  title,
  aspectRatio,
  onCapture,
  onClose,
}: DocumentCameraProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { camera, mediaPicker } = getAdapters();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const captureMutation = useMutation({
    mutationFn: async (viewfinder: ViewfinderHandle) =>
      mediaPicker.convertPhoto({
        uri: await viewfinder.takePhoto(),
        name: title,
        mimeType: 'image/jpeg',
        sizeBytes: null,
      }),
  });
  const photo = captureMutation.data;

  function discardPhoto(): void {
    if (photo) mediaPicker.releaseFile(photo.uri);
    captureMutation.reset();
  }

  function handleClose(): void {
    discardPhoto();
    onClose();
  }

  useBackButton(handleClose);
  useEffect(() => registerOpenModal(), []);

  function handleShutterPress(): void {
    if (viewfinderRef.current) captureMutation.mutate(viewfinderRef.current);
  }

  return (
    <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
      <DarkScreen title={title} onClose={handleClose}>
        <View style={styles.viewport}>
          <camera.Viewfinder
            ref={viewfinderRef}
            onReady={() => setStatus('ready')}
            onError={() => setStatus('failed')}
          />
          {photo ? (
            <Image
              source={photo.uri}
              accessibilityLabel={title}
              contentFit="contain"
              cachePolicy="none"
              style={[StyleSheet.absoluteFill, styles.photo]}
            />
          ) : (
            <View style={[styles.guide, { aspectRatio }]} />
          )}
        </View>
        <Column gap="lg" style={styles.controls}>
          {status === 'failed' ? (
            <Notice tone="error" icon="alert-circle" message={t('media.camera.unavailable')} />
          ) : (
            <Text isCentered>
              {photo ? t('media.camera.checkHint') : t('media.camera.frameHint')}
            </Text>
          )}
          {photo ? (
            <ButtonRow>
              <Button variant="secondary" label={t('media.camera.retake')} onPress={discardPhoto} />
              <Button label={t('media.camera.usePhoto')} onPress={() => onCapture(photo)} />
            </ButtonRow>
          ) : (
            <ShutterButton
              variant="photo"
              label={t('media.sources.takePhoto')}
              disabled={status !== 'ready' || captureMutation.isPending}
              onPress={handleShutterPress}
            />
          )}
        </Column>
      </DarkScreen>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  guide: {
    width: '88%',
    maxHeight: '94%',
    borderWidth: 2,
    borderColor: colors.onDark,
    borderRadius: RADIUS.lg,
    // The spread dims the whole picture outside the guide.
    boxShadow: `0 0 0 1000px ${colors.backdrop}`,
  },
  photo: { backgroundColor: colors.darkBackground },
  controls: { minHeight: 180, justifyContent: 'center', padding: SPACING.gutter },
}));
