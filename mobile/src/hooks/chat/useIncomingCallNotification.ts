import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { CallState } from '@/store/calls/callState';
import { INCOMING_CALL_TAG } from '@/utils/notifications';

/** Shows who is calling while the phone rings with the app in the background. */
export function useIncomingCallNotification(call: CallState): void {
  const { t } = useTranslation();
  const { getDisplayName } = useFormatters();
  const isRinging = call.phase === 'incoming' && call.endReason === null;
  const title = getDisplayName(call.otherUser);
  const body = t(`call.incoming.${call.kind}`);

  useEffect(() => {
    if (!isRinging || AppState.currentState !== 'background') return;
    const { presentNotification, dismissNotification } = getAdapters().notifications;
    presentNotification({ tag: INCOMING_CALL_TAG, title, body, link: null }).catch(console.warn);
    return () => void dismissNotification(INCOMING_CALL_TAG).catch(console.warn);
  }, [isRinging, title, body]);
}
