import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';

import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';

interface SlotCellProps extends TouchableProps {
  isSelected: boolean;
  onSelect: () => void;
}

/** A day or a start time of the `SlotPicker`. */
export function SlotCell({
  isSelected,
  onSelect,
  style,
  ...touchableProps
}: SlotCellProps): ReactElement {
  const styles = useStyles();

  function handlePress(): void {
    void selectionAsync();
    onSelect();
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.cell, isSelected && styles.selected, style]}
      {...touchableProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.md,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
}));
