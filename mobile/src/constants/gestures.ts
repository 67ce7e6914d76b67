/** How long after a tap another one counts as the second of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 250;
