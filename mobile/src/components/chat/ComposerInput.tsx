import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useDirection } from '@/hooks/ui/useDirection';
import { createThemedStyles, useColors } from '@/hooks/ui/useTheme';
import { detectTextDirection } from '@/locales/textDirection';

interface ComposerInputProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** A field that grows with its text, and follows the direction of what is typed. */
export function ComposerInput({ value, onChangeText }: ComposerInputProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const interfaceDirection = useDirection();
  const direction = detectTextDirection(value) ?? interfaceDirection;

  return (
    <TextInput
      multiline
      aria-label={t('chat.composer.label')}
      placeholder={t('chat.composer.label')}
      placeholderTextColor={colors.textSecondary}
      value={value}
      onChangeText={onChangeText}
      style={[styles.input, { textAlign: direction === 'rtl' ? 'right' : 'left' }]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 136,
    marginStart: SPACING.xs,
    marginEnd: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: 9,
    paddingBottom: 9,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: MIN_TOUCH_SIZE / 2,
    color: colors.text,
  },
}));
