import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useIncomingCallNotification } from '@/hooks/chat/useIncomingCallNotification';
import { useBackButton } from '@/hooks/ui/useBackButton';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useColors } from '@/hooks/ui/useTheme';
import type { CallSession } from '@/store/calls/CallSession';
import { closeCallScreen, useCurrentCallStore } from '@/store/calls/currentCall';
import { getCloseDelayMs } from '@/utils/calls';

import { MicrophoneDeniedView } from './CallPermissions';
import { CallView } from './CallView';

const FADE_DURATION_MS = 150;

function CallDialog({ session }: { session: CallSession }): ReactElement {
  const { t } = useTranslation();
  const { getDisplayName } = useFormatters();
  const colors = useColors();
  const call = useStore(session.store);
  const closeDelayMs = getCloseDelayMs(call);

  useIncomingCallNotification(call);
  // A stray press of Android's back button must not end a call.
  useBackButton(() => {
    if (call.endReason) closeCallScreen();
  });
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (closeDelayMs === null) return;
    const timer = setTimeout(closeCallScreen, closeDelayMs);
    return () => clearTimeout(timer);
  }, [closeDelayMs]);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={t('call.screenLabel', { name: getDisplayName(call.otherUser) })}
      entering={FadeIn.duration(FADE_DURATION_MS)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.darkBackground }]}
    >
      <StatusBar style="light" />
      {call.endReason === 'microphone_denied' ? (
        <MicrophoneDeniedView />
      ) : (
        <CallView call={call} session={session} />
      )}
    </Animated.View>
  );
}

/** Covers the whole app while there is a call. */
export function CallOverlay(): ReactElement | null {
  const { session, isScreenOpen } = useCurrentCallStore();
  return session && isScreenOpen ? <CallDialog session={session} /> : null;
}
