import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';

import { CellGrid } from './CellGrid';
import { SlotCell } from './SlotCell';

interface SlotGridProps {
  startTimes: string[];
  value: string | null;
  emptyState: ReactElement;
  onChange: (startAt: string) => void;
}

export function SlotGrid({ startTimes, value, emptyState, onChange }: SlotGridProps): ReactElement {
  const { formatTime } = useFormatters();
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
        <CellGrid>
          {startTimes.map((startAt) => (
            <SlotCell
              key={startAt}
              isSelected={startAt === value}
              onSelect={() => onChange(startAt)}
            >
              <Text variant="control" color={startAt === value ? 'background' : 'text'}>
                {formatTime(startAt)}
              </Text>
            </SlotCell>
          ))}
        </CellGrid>
      )}
    </View>
  );
}
