import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CallSession } from '@/store/calls/CallSession';
import type { CallState } from '@/store/calls/callState';
import { closeCallScreen, startCall } from '@/store/calls/currentCall';
import { getCloseDelayMs } from '@/utils/calls';

import { CallButton } from './CallButton';

interface CallControlsProps {
  call: CallState;
  session: CallSession;
}

function IncomingControls({ call, session }: CallControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <CallButton
        variant="hangUp"
        icon="call"
        label={t('call.actions.decline')}
        onPress={() => session.hangUp()}
      />
      <CallButton
        variant="accept"
        icon={call.kind === 'video' ? 'videocam' : 'call'}
        label={t('call.actions.accept')}
        onPress={() => session.acceptCall()}
      />
    </>
  );
}

function ActiveControls({ call, session }: CallControlsProps): ReactElement {
  const { t } = useTranslation();
  const { isMuted, isCameraOn, isSpeakerOn } = call;
  return (
    <>
      <CallButton
        variant={isMuted ? 'selected' : 'neutral'}
        icon={isMuted ? 'mic-off' : 'mic-outline'}
        label={isMuted ? t('call.actions.unmute') : t('call.actions.mute')}
        onPress={() => session.devices.toggleMute()}
      />
      <CallButton
        role="switch"
        aria-checked={isCameraOn}
        variant={isCameraOn ? 'selected' : 'neutral'}
        icon={isCameraOn ? 'videocam' : 'videocam-outline'}
        label={t('call.actions.camera')}
        onPress={() => session.devices.toggleCamera()}
      />
      <CallButton
        role="switch"
        aria-checked={isSpeakerOn}
        variant={isSpeakerOn ? 'selected' : 'neutral'}
        icon={isSpeakerOn ? 'volume-high' : 'volume-high-outline'}
        label={t('call.actions.speaker')}
        onPress={() => session.devices.toggleSpeaker()}
      />
      <CallButton
        variant="hangUp"
        icon="call"
        label={t('call.actions.end')}
        onPress={() => session.hangUp()}
      />
    </>
  );
}

function RetryControls({ call }: { call: CallState }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { conversationId, otherUser, kind } = call;

  function openThread(id: string): void {
    closeCallScreen();
    navigation.navigate('ChatThread', { conversationId: id });
  }

  return (
    <>
      <CallButton icon="close" label={t('common.actions.close')} onPress={closeCallScreen} />
      {conversationId !== null && (
        <CallButton
          icon="chatbubble-outline"
          label={t('call.actions.message')}
          onPress={() => openThread(conversationId)}
        />
      )}
      <CallButton
        variant="accept"
        icon={kind === 'video' ? 'videocam' : 'call'}
        label={t('call.actions.callAgain')}
        requiresNetwork
        onPress={() => startCall(otherUser, kind)}
      />
    </>
  );
}

export function CallControls({ call, session }: CallControlsProps): ReactElement | null {
  const isClosing = getCloseDelayMs(call) !== null;
  if (isClosing) return null;
  if (call.endReason) return <RetryControls call={call} />;
  if (call.phase === 'incoming') return <IncomingControls call={call} session={session} />;
  return <ActiveControls call={call} session={session} />;
}
