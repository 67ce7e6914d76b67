import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { DATE_FORMATS, type EarningsChartProps } from './EarningsChart';

/** Replaces the chart where large text leaves no room for an amount above each bar. */
export function EarningsTable({ unit, periods }: EarningsChartProps): ReactElement {
  const { formatBaht, formatDate } = useFormatters();
  return (
    <Column gap="xs">
      {periods.map(({ startDate, amountSatang }) => (
        <Row key={startDate} accessible isWrapping style={styles.row}>
          <Text variant="caption" color="onDarkSecondary">
            {formatDate(startDate, DATE_FORMATS[unit].axis)}
          </Text>
          <Text variant="captionStrong" color="onDark">
            {formatBaht(amountSatang)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', columnGap: SPACING.sm },
});
