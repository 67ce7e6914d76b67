import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useNow } from '@/hooks/ui/useNow';
import type { CallState } from '@/store/calls/callState';
import { SECOND_MS } from '@/utils/dates';
import { formatMinutesAndSeconds } from '@/utils/numberFormatters';

/** Returns undefined while the call is connected. */
function getStatusText({ endReason, phase, kind }: CallState, t: TFunction): string | undefined {
  if (endReason) return t(`call.ended.${endReason}`);
  if (phase === 'incoming') return t(`call.incoming.${kind}`);
  return phase === 'connected' ? undefined : t(`call.phases.${phase}`);
}

function CallDuration({ connectedAt }: { connectedAt: number }): ReactElement {
  const now = useNow(SECOND_MS);
  return (
    <Text role="timer" color="onDarkSecondary" style={styles.duration}>
      {formatMinutesAndSeconds((now - connectedAt) / SECOND_MS)}
    </Text>
  );
}

export function CallStatus({ call }: { call: CallState }): ReactElement {
  const { t } = useTranslation();
  const statusText = getStatusText(call, t);
  useAnnouncement(statusText);
  if (!statusText && call.connectedAt !== null) {
    return <CallDuration connectedAt={call.connectedAt} />;
  }
  return (
    <Text
      variant={call.endReason ? 'bodyStrong' : 'body'}
      color={call.endReason ? 'onDark' : 'onDarkSecondary'}
      isCentered
    >
      {statusText}
    </Text>
  );
}

const styles = StyleSheet.create({
  duration: { fontVariant: ['tabular-nums'] },
});
