/** Exponential backoff. The jitter spreads out the apps that one outage has disconnected. */
export function calculateBackoffDelayMs(
  failureCount: number,
  baseDelayMs: number,
  delayLimitMs: number,
): number {
  const maxDelayMs = Math.min(baseDelayMs * 2 ** failureCount, delayLimitMs);
  return addJitter(maxDelayMs / 2);
}

/** Returns a delay between `minDelayMs` and twice that. */
export function addJitter(minDelayMs: number): number {
  return minDelayMs * (1 + Math.random());
}
