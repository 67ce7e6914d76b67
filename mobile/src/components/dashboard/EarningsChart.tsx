import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { EarningsPeriod } from '@/api/generated';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { SATANG_PER_BAHT } from '@/utils/amounts';

export type ChartUnit = 'days' | 'months';

export interface EarningsChartProps {
  unit: ChartUnit;
  /** Oldest first; the last one is the current day or month. */
  periods: EarningsPeriod[];
}

export const DATE_FORMATS = {
  days: { axis: 'weekday', spoken: 'long' },
  months: { axis: 'month', spoken: 'monthYear' },
} as const;

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 140;
const MAX_COMPACT_BAR_HEIGHT = 48;

function getBarHeight(amountSatang: number, periods: EarningsPeriod[], maxHeight: number): number {
  // At least 1, so that a chart without earnings does not divide by zero.
  const maxSatang = Math.max(1, ...periods.map((period) => period.amountSatang));
  return Math.max(MIN_BAR_HEIGHT, (amountSatang / maxSatang) * maxHeight);
}

function ChartLabel({ text, isCurrent }: { text: string; isCurrent: boolean }): ReactElement {
  return (
    <Text
      variant="tab"
      color={isCurrent ? 'onDark' : 'onDarkSecondary'}
      isCentered
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {text}
    </Text>
  );
}

export function EarningsChart({ unit, periods }: EarningsChartProps): ReactElement {
  const { formatBaht, formatDate, formatNumber, joinDetails } = useFormatters();
  const styles = useStyles();

  function renderBar({ startDate, amountSatang }: EarningsPeriod, index: number): ReactElement {
    const isCurrent = index === periods.length - 1;
    const height = getBarHeight(amountSatang, periods, MAX_BAR_HEIGHT);
    const periodName = formatDate(startDate, DATE_FORMATS[unit].spoken);
    return (
      <Column
        key={startDate}
        accessible
        role="img"
        aria-label={joinDetails(periodName, formatBaht(amountSatang))}
        isFlexible
      >
        {amountSatang !== 0 && (
          <ChartLabel
            text={formatNumber(Math.round(amountSatang / SATANG_PER_BAHT))}
            isCurrent={isCurrent}
          />
        )}
        <View style={[styles.bar, isCurrent && styles.currentBar, { height }]} />
        <ChartLabel text={formatDate(startDate, DATE_FORMATS[unit].axis)} isCurrent={isCurrent} />
      </Column>
    );
  }

  return <Row style={styles.chart}>{periods.map(renderBar)}</Row>;
}

/** The bars alone. */
export function CompactEarningsChart({ periods }: { periods: EarningsPeriod[] }): ReactElement {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="xs" isFlexible style={styles.compactChart}>
      {periods.map(({ startDate, amountSatang }, index) => (
        <View
          key={startDate}
          style={[
            styles.compactBar,
            index === periods.length - 1 && styles.currentBar,
            { height: getBarHeight(amountSatang, periods, MAX_COMPACT_BAR_HEIGHT) },
          ]}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { alignItems: 'flex-end', marginHorizontal: -SPACING.xs },
  bar: { margin: SPACING.xs, marginTop: 2, borderRadius: 7, backgroundColor: colors.darkControl },
  compactChart: { alignItems: 'flex-end', height: MAX_COMPACT_BAR_HEIGHT },
  compactBar: { flex: 1, borderRadius: 6, backgroundColor: colors.darkControl },
  currentBar: { backgroundColor: colors.accent },
}));
