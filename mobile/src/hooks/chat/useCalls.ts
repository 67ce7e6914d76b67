import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { translateErrorCode } from '@/api/errors';
import { getCurrentCall } from '@/api/generated';
import { useSocketEvent } from '@/hooks/data/useSocketEvent';
import {
  discardCall,
  findCallSession,
  getCallSession,
  receiveCall,
  restoreCall,
} from '@/store/calls/currentCall';

function useCallRecovery(): void {
  const currentCallQuery = useQuery({
    queryKey: ['currentCall'],
    enabled: false,
    async queryFn({ signal }) {
      const { data } = await getCurrentCall({ signal });
      if (data.call) restoreCall(data.call);
      return data;
    },
  });

  useSocketEvent('auth.ok', ({ hasCall }) => {
    getCallSession()?.resumeSignalling();
    if (hasCall) void currentCallQuery.refetch();
  });
}

/** Passes the socket's events to the current call, and ends that call at sign-out. */
export function useCallEvents(): void {
  useCallRecovery();
  useSocketEvent('call.incoming', ({ call }) => receiveCall(call));
  useSocketEvent('call.answered', ({ callId, deviceId, sdp }) =>
    findCallSession(callId)?.handleAnswer(deviceId, sdp),
  );
  useSocketEvent('call.candidate', ({ callId, candidate }) =>
    findCallSession(callId)?.handleCandidate(candidate),
  );
  useSocketEvent('call.restart', ({ callId, restartNumber, sdp }) =>
    findCallSession(callId)?.handleRestart(restartNumber, sdp),
  );
  useSocketEvent('call.media', ({ callId, media }) =>
    findCallSession(callId)?.store.setState({ remoteMedia: media }),
  );
  useSocketEvent('call.ping', ({ callId }) => findCallSession(callId)?.handlePing());
  useSocketEvent('call.ended', ({ callId, outcome }) =>
    findCallSession(callId)?.handleEnd(outcome),
  );
  useSocketEvent('error', ({ frameId, code }) =>
    findCallSession(frameId)?.handleEnd('failed', translateErrorCode(code)),
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      getCallSession()?.sendMediaState(),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    return () => discardCall();
  }, []);
}
