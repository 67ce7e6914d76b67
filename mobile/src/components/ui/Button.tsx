import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { BUTTON_HEIGHT, type ColorName, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { createThemedStyles, useColors } from '@/hooks/ui/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'background',
  secondary: 'text',
  accent: 'onAccent',
  danger: 'error',
  link: 'accentText',
} satisfies Record<string, ColorName>;

interface ButtonProps extends TouchableProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
}

/** A pill button. Paper's truncates its label to one line, which breaks large text sizes. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const colors = useColors();
  const variantStyles = useVariantStyles();
  const labelColor = LABEL_COLORS[variant];

  function handlePress(): void {
    if (!isLoading) onPress();
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={handlePress}
      style={[styles.button, isCompact && styles.compact, variantStyles[variant], style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden size={18} color={colors[labelColor]} />}
      {icon && !isLoading && <Icon name={icon} size={19} color={labelColor} />}
      <Text
        variant={isCompact ? 'control' : 'bodyStrong'}
        color={labelColor}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: BUTTON_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.xs,
    // A larger radius would cut into a label of several lines.
    borderRadius: BUTTON_HEIGHT / 2,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1, fontWeight: '700' },
});

const useVariantStyles = createThemedStyles((colors) => ({
  primary: { backgroundColor: colors.text },
  secondary: { borderWidth: 1, borderColor: colors.outline },
  accent: { backgroundColor: colors.accent },
  danger: { borderWidth: 1, borderColor: colors.outline },
  link: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
}));
