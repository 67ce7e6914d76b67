import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { type ColorName, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useTheme';

const VARIANT_COLORS = {
  neutral: { background: 'darkControl', foreground: 'onDark' },
  selected: { background: 'onDark', foreground: 'darkBackground' },
  accept: { background: 'accent', foreground: 'onAccent' },
  hangUp: { background: 'hangUp', foreground: 'onDark' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

// Four labels share the width of a small phone.
const MAX_LABEL_SCALE = 1.2;

interface CallButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
}

export function CallButton({
  icon,
  label,
  variant = 'neutral',
  ...touchableProps
}: CallButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        <View style={variant === 'hangUp' && styles.hangUpIcon}>
          <Icon name={icon} size={28} color={foreground} />
        </View>
      </View>
      <Text
        variant="caption"
        color="onDarkSecondary"
        isCentered
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, gap: SPACING.sm },
  circle: {
    width: 64,
    height: 64,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  // Ionicons has no hang-up glyph; this turns its handset face down.
  hangUpIcon: { transform: [{ rotate: '135deg' }] },
});
