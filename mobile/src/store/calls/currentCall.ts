import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { CallDetail, CallKind, UserSummary } from '@/api/generated';

import { CallSession } from './CallSession';
import type { CallParameters } from './callState';

interface CurrentCallState {
  /** The latest call. It outlives its screen, because its hang-up may have to be resent. */
  session: CallSession | null;
  isScreenOpen: boolean;
}

export const useCurrentCallStore = create<CurrentCallState>(() => ({
  session: null,
  isScreenOpen: false,
}));

export function getCallSession(): CallSession | null {
  return useCurrentCallStore.getState().session;
}

/** Returns null for a call that this device is not handling. */
export function findCallSession(callId: string | null): CallSession | null {
  const session = getCallSession();
  return session?.id === callId ? session : null;
}

function openCallSession(parameters: CallParameters): CallSession {
  const session = new CallSession(parameters);
  useCurrentCallStore.setState({ session, isScreenOpen: true });
  return session;
}

/** Opens the call screen, which handles permissions and every failure. */
export function startCall(otherUser: UserSummary, kind: CallKind): void {
  const session = getCallSession();
  if (session && !session.hasEnded) return;
  const id = randomUUID();
  openCallSession({
    id,
    conversationId: null,
    otherUser,
    kind,
    isIncoming: false,
  }).startOutgoingCall();
}

export function receiveCall({ id, conversationId, otherUser, kind, remoteSdp }: CallDetail): void {
  if (findCallSession(id) || remoteSdp === null) return;
  // The server rings only a user who has no other call, so it has ended or will refuse this one.
  getCallSession()?.handleEnd('cancelled');
  openCallSession({ id, conversationId, otherUser, kind, isIncoming: true }).startRinging(
    remoteSdp,
  );
}

/** Applies the events of `call` that were missed while there was no socket. */
export function restoreCall(call: CallDetail): void {
  if (call.isIncoming && call.answeredAt === null) {
    receiveCall(call);
    // The call may have ended while its description was in transit.
    findCallSession(call.id)?.resumeSignalling();
    return;
  }
  const session = findCallSession(call.id);
  if (!session || call.answeringDeviceId === null || call.remoteSdp === null) return;
  session.handleAnswer(call.answeringDeviceId, call.remoteSdp);
  session.store.setState({ remoteMedia: call.remoteMedia });
  for (const candidate of call.remoteCandidates) session.handleCandidate(candidate);
}

export function closeCallScreen(): void {
  useCurrentCallStore.setState({ isScreenOpen: false });
}

export function discardCall(): void {
  getCallSession()?.hangUp();
  useCurrentCallStore.setState({ session: null, isScreenOpen: false });
}
