import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';

import type { ChartUnit } from './EarningsChart';

interface ChartUnitPickerProps {
  selectedUnit: ChartUnit;
  onSelect: (unit: ChartUnit) => void;
}

const CHART_UNITS: ChartUnit[] = ['days', 'months'];

export function ChartUnitPicker({ selectedUnit, onSelect }: ChartUnitPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="radiogroup" isWrapping>
      {CHART_UNITS.map((unit) => (
        <Touchable
          key={unit}
          role="radio"
          aria-checked={unit === selectedUnit}
          onPress={() => onSelect(unit)}
          style={styles.option}
        >
          <View style={[styles.pill, unit === selectedUnit && styles.selectedPill]}>
            <Text variant="label" color={unit === selectedUnit ? 'onDark' : 'onDarkSecondary'}>
              {t(`dashboard.earnings.units.${unit}`)}
            </Text>
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  pill: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.totalsCard,
  },
  selectedPill: { backgroundColor: colors.darkControl },
}));
