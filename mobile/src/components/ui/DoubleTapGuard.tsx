import { type ComponentProps, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/gestures';

import { Column } from './Stack';

interface DoubleTapGuardProps extends ComponentProps<typeof Column> {
  /** Changes whenever a control takes the position of another. */
  contentKey?: string;
  /** For content that opens over the control that was tapped. */
  isActiveOnMount?: boolean;
}

/** Ignores touches just after `contentKey` changes, so that a double tap presses only one control. */
export function DoubleTapGuard({
  contentKey = '',
  isActiveOnMount,
  style,
  ...columnProps
}: DoubleTapGuardProps): ReactElement {
  const [settledKey, setSettledKey] = useState(isActiveOnMount ? null : contentKey);
  const hasJustChanged = settledKey !== contentKey;
  useEffect(() => {
    if (!hasJustChanged) return;
    const timer = setTimeout(() => setSettledKey(contentKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [contentKey, hasJustChanged]);

  // A collapsed view would re-parent its native children at each change of `pointerEvents`.
  return (
    <Column style={[style, hasJustChanged && styles.inert]} collapsable={false} {...columnProps} />
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
