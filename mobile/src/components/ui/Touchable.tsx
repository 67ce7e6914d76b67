import type { ReactElement } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY } from '@/constants/theme';
import { useIsOffline } from '@/store/connectivity';
import { recordTap } from '@/store/taps';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Disables the control while the app is offline. */
  requiresNetwork?: boolean;
  /** Counts both taps of a double tap, as a stepper must. */
  isRepeatable?: boolean;
}

/**
 * The base of every control: a button role, and visible pressed and disabled states. It ignores the
 * second tap of a double tap, even if the first pressed another control. Paper's `TouchableRipple`
 * takes one child, and has to clip it to keep the highlight inside a pill.
 */
export function Touchable({
  style,
  disabled,
  requiresNetwork = false,
  isRepeatable = false,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isOffline = useIsOffline();
  const isDisabled = disabled || (requiresNetwork && isOffline);

  function handlePress(event: GestureResponderEvent): void {
    if (!isRepeatable && recordTap(event) === 'repeat') return;
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: DISABLED_OPACITY },
});
