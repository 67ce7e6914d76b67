import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Stack';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import type { CallSession } from '@/store/calls/CallSession';
import type { CallState } from '@/store/calls/callState';

import { CallControls } from './CallControls';
import { ParticipantCaption, ParticipantPortrait } from './CallParticipant';
import { CameraDeniedNotice } from './CallPermissions';
import { CallVideo } from './CallVideo';

interface CallViewProps {
  call: CallState;
  session: CallSession;
}

export function CallView({ call, session }: CallViewProps): ReactElement {
  const { t } = useTranslation();
  const { getDisplayName } = useFormatters();
  const styles = useStyles();
  const hasConnected = call.connectedAt !== null;
  const remoteVideo = hasConnected && call.remoteMedia.isCameraOn ? call.remoteVideo : null;
  const selfViewProps = call.localVideo && {
    stream: call.localVideo,
    label: t('call.selfView'),
    isMirrored: call.facingMode === 'user',
  };

  return (
    <>
      {remoteVideo && (
        <CallVideo
          stream={remoteVideo}
          label={t('call.remoteVideo', { name: getDisplayName(call.otherUser) })}
          style={StyleSheet.absoluteFill}
        />
      )}
      {selfViewProps && !hasConnected && (
        <>
          <CallVideo {...selfViewProps} style={StyleSheet.absoluteFill} />
          <View style={[StyleSheet.absoluteFill, styles.scrim]} />
        </>
      )}
      <SafeAreaView style={styles.content}>
        <Column isFlexible>
          {remoteVideo ? <ParticipantCaption call={call} /> : <ParticipantPortrait call={call} />}
          {selfViewProps && hasConnected && (
            <CallVideo {...selfViewProps} isOverlay style={styles.selfView} />
          )}
          {selfViewProps && (
            <IconButton
              icon="camera-reverse-outline"
              color="onDark"
              label={t('call.actions.flipCamera')}
              onPress={() => session.devices.flipCamera()}
              style={styles.flipButton}
            />
          )}
        </Column>
        {call.isCameraDenied && !call.endReason && <CameraDeniedNotice />}
        <View style={[styles.controls, remoteVideo && styles.scrim]}>
          <CallControls call={call} session={session} />
        </View>
      </SafeAreaView>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flex: 1 },
  scrim: { backgroundColor: colors.darkOverlay },
  selfView: {
    position: 'absolute',
    bottom: 0,
    end: SPACING.md,
    width: '27%',
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.darkControl,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.darkControl,
  },
  flipButton: {
    position: 'absolute',
    top: SPACING.md,
    end: SPACING.md,
    backgroundColor: colors.darkControl,
  },
  controls: {
    flexDirection: 'row',
    margin: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.sheet,
  },
}));
