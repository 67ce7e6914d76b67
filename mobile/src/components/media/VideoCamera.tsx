import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CameraFacing, RecorderHandle } from '@/adapters/camera';
import { getAdapters } from '@/adapters/registry';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MAX_VIDEO_SECONDS } from '@/constants/media';
import { SPACING } from '@/constants/theme';
import { useSaveRecordingMutation } from '@/hooks/media/useMediaPicker';
import { useBackButton } from '@/hooks/ui/useBackButton';
import { useRemainingSeconds } from '@/hooks/ui/useRemainingSeconds';
import { useCurrentCallStore } from '@/store/calls/currentCall';
import { requestConfirmation } from '@/store/confirmation';
import { registerOpenModal } from '@/store/modals';
import { showSnackbar } from '@/store/snackbar';
import { SECOND_MS } from '@/utils/dates';
import type { LocalFile } from '@/utils/media';
import { formatMinutesAndSeconds } from '@/utils/numberFormatters';

import { DarkScreen } from './DarkScreen';
import { ShutterButton } from './ShutterButton';

interface VideoCameraProps {
  onCapture: (file: LocalFile) => void;
  onClose: () => void;
}

function RecordingTimer({ startedAt }: { startedAt: number }): ReactElement {
  const remainingSeconds = useRemainingSeconds(startedAt + MAX_VIDEO_SECONDS * SECOND_MS);
  const durations = [MAX_VIDEO_SECONDS - remainingSeconds, MAX_VIDEO_SECONDS];
  return (
    <Text role="timer" variant="bodyStrong" isCentered style={styles.timer}>
      {durations.map(formatMinutesAndSeconds).join(' / ')}
    </Text>
  );
}

/** A full-screen video recorder. Mount it in a `Portal`, after `requestRecordingAccess`. */
export function VideoCamera({ onCapture, onClose }: VideoCameraProps): ReactElement {
  const { t } = useTranslation();
  const { camera, mediaPicker, video, wakeLock } = getAdapters();
  const recorderRef = useRef<RecorderHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [facing, setFacing] = useState<CameraFacing>('back');
  const isCallOpen = useCurrentCallStore((state) => state.isScreenOpen);
  const saveMutation = useSaveRecordingMutation();
  const recordMutation = useMutation({
    mutationFn: async (recorder: RecorderHandle): Promise<LocalFile> => ({
      uri: await recorder.recordVideo(),
      name: `${t('media.kinds.video')}.mp4`,
      mimeType: 'video/mp4',
      kind: 'video',
      sizeBytes: null,
      durationSeconds: null,
    }),
  });
  const { data: recording, isPending: isRecording } = recordMutation;

  function discardRecording(onDiscarded: () => void): void {
    requestConfirmation({
      title: t('media.recorder.discardTitle'),
      message: t('media.recorder.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
      onConfirm() {
        if (recording) mediaPicker.releaseFile(recording.uri);
        onDiscarded();
      },
    });
  }

  function restartCamera(): void {
    setStatus('starting');
    recordMutation.reset();
  }

  function handleClose(): void {
    if (recording || isRecording) discardRecording(onClose);
    else onClose();
  }

  function handleShutterPress(): void {
    if (isRecording) recorderRef.current?.stopRecording();
    else if (recorderRef.current) recordMutation.mutate(recorderRef.current);
  }

  useBackButton(handleClose);
  useEffect(() => registerOpenModal(), []);
  useEffect(() => wakeLock.acquire(), [wakeLock]);

  function renderHint(): ReactElement {
    if (status === 'failed') {
      return <Notice tone="error" icon="alert-circle" message={t('media.camera.unavailable')} />;
    }
    if (isRecording) return <RecordingTimer startedAt={recordMutation.submittedAt} />;
    const limitHint = t('media.recorder.limitHint', { seconds: MAX_VIDEO_SECONDS });
    return <Text isCentered>{recording ? t('media.recorder.checkHint') : limitHint}</Text>;
  }

  const switchButton = !recording && !isRecording && (
    <IconButton
      icon="camera-reverse-outline"
      label={t('media.recorder.switchCamera')}
      onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
    />
  );
  const title = t('media.sources.recordVideo');

  return (
    <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
      <DarkScreen title={title} action={switchButton} onClose={handleClose}>
        <Column isFlexible>
          {!recording && (
            <camera.Recorder
              ref={recorderRef}
              facing={facing}
              onReady={() => setStatus('ready')}
              onError={() => setStatus('failed')}
            />
          )}
          {recording && !isCallOpen && (
            <video.Player
              url={recording.uri}
              onError={() => showSnackbar(t('common.error.title'))}
            />
          )}
        </Column>
        <Column gap="lg" style={styles.controls}>
          {renderHint()}
          {recording ? (
            <ButtonRow>
              <Button
                variant="secondary"
                label={t('media.camera.retake')}
                disabled={saveMutation.isPending}
                onPress={() => discardRecording(restartCamera)}
              />
              <Button
                label={t('media.recorder.useVideo')}
                isLoading={saveMutation.isPending}
                onPress={() =>
                  saveMutation.mutate(recording, { onSettled: () => onCapture(recording) })
                }
              />
            </ButtonRow>
          ) : (
            <ShutterButton
              variant={isRecording ? 'stop' : 'record'}
              label={isRecording ? t('media.recorder.stop') : t('media.recorder.start')}
              disabled={status !== 'ready'}
              onPress={handleShutterPress}
            />
          )}
        </Column>
      </DarkScreen>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { minHeight: 180, justifyContent: 'center', padding: SPACING.gutter },
  timer: { fontVariant: ['tabular-nums'] },
});
