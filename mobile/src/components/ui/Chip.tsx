import type { ReactElement, ReactNode } from 'react';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  isSelected: boolean;
  /** `radio` where exactly one chip of the group is selected. */
  role?: 'checkbox' | 'radio';
  leading?: ReactNode;
}

/** A selectable pill. Paper's truncates its label to one line, and reports no checked state. */
export function Chip({
  label,
  isSelected,
  role = 'checkbox',
  leading,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {leading}
      <Text variant="control" color={isSelected ? 'background' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.pill,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  label: { flexShrink: 1 },
}));
