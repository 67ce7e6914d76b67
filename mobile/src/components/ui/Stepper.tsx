import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';

import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface StepperProps {
  /** Names the value for a screen reader. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** `pill` draws one outline around the buttons and the value, and fills the available width. */
  variant?: 'separate' | 'pill';
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  variant = 'separate',
  formatValue = String,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const buttonVariant = variant === 'pill' ? 'plain' : 'outlined';

  function changeValue(nextValue: number): void {
    onChange(nextValue);
    // iOS has no live regions.
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
  }

  return (
    <Row style={styles[variant]}>
      <IconButton
        icon="remove"
        variant={buttonVariant}
        isRepeatable
        label={t('common.actions.decrease', { label })}
        disabled={value <= min}
        onPress={() => changeValue(Math.max(min, value - step))}
      />
      <Text
        variant="bodyStrong"
        isCentered
        style={variant === 'pill' ? styles.pillValue : styles.value}
      >
        {formatValue(value)}
      </Text>
      <IconButton
        icon="add"
        variant={buttonVariant}
        isRepeatable
        label={t('common.actions.increase', { label })}
        disabled={value >= max}
        onPress={() => changeValue(Math.min(max, value + step))}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  separate: { gap: SPACING.xs },
  value: { minWidth: 38 },
  pill: {
    minWidth: 132,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.pill,
  },
  pillValue: { flexGrow: 1, marginHorizontal: -SPACING.sm, pointerEvents: 'none' },
}));
