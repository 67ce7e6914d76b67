import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, type TextVariant, TYPOGRAPHY } from '@/constants/theme';
import { useDirection } from '@/hooks/ui/useDirection';
import { useColors } from '@/hooks/ui/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

const MAX_FONT_SCALE = 2;
// Text that is already large grows less, as it does in the phone's own apps.
const MAX_TITLE_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.15,
  title: 1.3,
  subtitle: 1.65,
};

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  const writingDirection = useDirection();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], writingDirection },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
