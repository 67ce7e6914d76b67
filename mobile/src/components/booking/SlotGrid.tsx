import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';

import { SlotCell } from './SlotCell';

interface SlotGridProps {
  startTimes: string[];
  value: string | null;
  emptyState: ReactElement;
  onChange: (startAt: string) => void;
}

const MAX_COLUMN_COUNT = 4;

export function SlotGrid({ startTimes, value, emptyState, onChange }: SlotGridProps): ReactElement {
  const { formatTime } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.ceil(MAX_COLUMN_COUNT / fontScale));
  // A longer lesson has fewer starts. A shrinking grid would move the duration stepper mid-tap.
  const [minHeight, setMinHeight] = useState(0);

  return (
    <View
      style={{ minHeight }}
      onLayout={({ nativeEvent }) => setMinHeight(Math.floor(nativeEvent.layout.height))}
    >
      {startTimes.length === 0 ? (
        emptyState
      ) : (
        <Row isWrapping style={styles.grid}>
          {startTimes.map((startAt) => (
            <View key={startAt} style={[styles.column, { width: `${100 / columnCount}%` }]}>
              <SlotCell isSelected={startAt === value} onSelect={() => onChange(startAt)}>
                <Text variant="control" color={startAt === value ? 'background' : 'text'}>
                  {formatTime(startAt)}
                </Text>
              </SlotCell>
            </View>
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -SPACING.xs },
  column: { padding: SPACING.xs },
});
