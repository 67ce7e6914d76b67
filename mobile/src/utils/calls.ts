import type { CallState } from '@/store/calls/callState';

const END_MESSAGE_DURATION_MS = 1500;

/** Returns null while the call is in progress, and after an end that offers the user a next step. */
export function getCloseDelayMs({ endReason, isIncoming }: CallState): number | null {
  switch (endReason) {
    case 'completed':
    case 'answered_elsewhere':
      return END_MESSAGE_DURATION_MS;
    case 'cancelled':
      return 0;
    case 'declined':
    case 'no_answer':
      return isIncoming ? 0 : null;
    default:
      return null;
  }
}
