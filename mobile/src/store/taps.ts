import type { GestureResponderEvent } from 'react-native';

interface Tap {
  pageX: number;
  pageY: number;
  /** When the finger left the screen. The system sets it, so a slow render does not delay it. */
  releasedAt: number;
  /** When JavaScript received the tap. */
  receivedAt: number;
}

// Android allows 300 ms between the taps of a double tap, and a tap lasts about 100 ms.
const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 32;
const FRAME_DURATION_MS = 16;

let firstTap: Tap | null = null;

function isDoubleTap(first: Tap, second: Tap): boolean {
  const distance = Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);
  const isWithinInterval = second.releasedAt - first.releasedAt < DOUBLE_TAP_INTERVAL_MS;
  // A blocked thread receives slower taps together, before the first has disabled its control.
  const isWithinFrame = second.receivedAt - first.receivedAt < FRAME_DURATION_MS;
  return distance < DOUBLE_TAP_RADIUS && (isWithinInterval || isWithinFrame);
}

/** Call it once for each press. A press from a keyboard has no position, and is never a repeat. */
export function recordTap({ nativeEvent, timeStamp }: GestureResponderEvent): 'first' | 'repeat' {
  const { pageX, pageY } = nativeEvent;
  const tap = { pageX, pageY, releasedAt: timeStamp, receivedAt: performance.now() };
  if (firstTap && isDoubleTap(firstTap, tap)) return 'repeat';
  firstTap = tap;
  return 'first';
}
