import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useIsWindowNarrow } from '@/hooks/ui/useIsWindowNarrow';
import { createThemedStyles } from '@/hooks/ui/useTheme';

interface PickerFieldProps {
  label: string;
  value: string;
  isInvalid?: boolean;
  onPress: () => void;
}

/**
 * Shows a date or a time, and opens its picker. Fields in a wrapping row share its width, or take
 * a line each at large text sizes.
 */
export function PickerField({ label, value, isInvalid, onPress }: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsWindowNarrow();
  return (
    <Touchable
      aria-label={t('availability.window.fieldLabel', { label, value })}
      onPress={onPress}
      style={[styles.field, isNarrow && styles.fullRow, isInvalid && styles.invalid]}
    >
      <Column isFlexible>
        <Text variant="caption" color={isInvalid ? 'error' : 'textSecondary'}>
          {label}
        </Text>
        <Text variant="heading">{value}</Text>
      </Column>
      <Icon name="chevron-down" size={16} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.md,
  },
  fullRow: { minWidth: '60%' },
  invalid: { borderColor: colors.error },
}));
