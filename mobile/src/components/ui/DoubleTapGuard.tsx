import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/gestures';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { Column } from './Stack';

interface DoubleTapGuardProps extends ComponentProps<typeof Column> {
  /** Changes whenever a control takes the position of another. */
  contentKey: string;
}

/** Ignores touches just after `contentKey` changes, so that a double tap presses only one control. */
export function DoubleTapGuard({
  contentKey,
  style,
  ...columnProps
}: DoubleTapGuardProps): ReactElement {
  const hasJustChanged = useDebouncedValue(contentKey, DOUBLE_TAP_INTERVAL_MS) !== contentKey;
  // A collapsed view would re-parent its native children at each change of `pointerEvents`.
  return (
    <Column style={[style, hasJustChanged && styles.inert]} collapsable={false} {...columnProps} />
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
