import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY } from '@/constants/theme';
import { useIsOffline } from '@/store/connectivity';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Disables the control while the app is offline. */
  requiresNetwork?: boolean;
}

/**
 * The base of every control: a button role, and visible pressed and disabled states. Paper's
 * `TouchableRipple` takes one child, and has to clip it to keep the highlight inside a pill.
 */
export function Touchable({
  style,
  disabled,
  requiresNetwork = false,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isOffline = useIsOffline();
  const isDisabled = disabled || (requiresNetwork && isOffline);
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: DISABLED_OPACITY },
});
