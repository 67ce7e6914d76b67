import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import type { SlotDay } from '@/api/generated';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { CalendarDate } from '@/utils/dates';

import { SlotCell } from './SlotCell';

interface SlotDayStripProps {
  days: SlotDay[];
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onVisibleDatesChange: (dates: CalendarDate[]) => void;
}

interface DayCellProps extends Pick<SlotDayStripProps, 'onSelect'> {
  date: CalendarDate;
  width: number;
  isFull: boolean;
  isSelected: boolean;
}

const MIN_CELL_WIDTH = 52;
const CELL_GAP = 6;
// The default of 21 would mount every day of the calendar.
const MOUNTED_SCREEN_WIDTHS = 5;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50 };

function DayCell({ date, width, isFull, isSelected, onSelect }: DayCellProps): ReactElement {
  const { formatDate } = useFormatters();
  const color = isSelected ? 'background' : 'text';
  const textStyle = isFull && styles.struckOut;
  return (
    <SlotCell
      aria-label={formatDate(date, 'long')}
      disabled={isFull && !isSelected}
      isSelected={isSelected}
      onSelect={() => onSelect(date)}
      style={[styles.cell, { width }]}
    >
      <Text variant="caption" color={color} numberOfLines={1} style={textStyle}>
        {formatDate(date, 'weekday')}
      </Text>
      <Text variant="heading" color={color} style={textStyle}>
        {formatDate(date, 'day')}
      </Text>
    </SlotCell>
  );
}

export function SlotDayStrip({
  days,
  selectedDate,
  onSelect,
  onVisibleDatesChange,
}: SlotDayStripProps): ReactElement {
  const listRef = useRef<FlatList<SlotDay>>(null);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const cellWidth = Math.round(MIN_CELL_WIDTH * Math.max(1, fontScale));
  const itemWidth = cellWidth + CELL_GAP;
  const selectedIndex = days.findIndex((day) => day.date === selectedDate);
  const visibleDayCount = windowWidth / itemWidth;
  // Puts the selected day near the middle of the strip.
  const firstVisibleIndex = Math.max(0, selectedIndex - Math.floor(visibleDayCount / 2));

  useEffect(() => {
    listRef.current?.scrollToIndex({ index: firstVisibleIndex });
  }, [firstVisibleIndex]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={days}
      keyExtractor={(day) => day.date}
      renderItem={({ item: day }) => (
        <DayCell
          date={day.date}
          width={cellWidth}
          isFull={day.startTimes.length === 0}
          isSelected={day.date === selectedDate}
          onSelect={onSelect}
        />
      )}
      getItemLayout={(_days, index) => ({ index, length: itemWidth, offset: index * itemWidth })}
      initialScrollIndex={firstVisibleIndex}
      windowSize={MOUNTED_SCREEN_WIDTHS}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems }) =>
        onVisibleDatesChange(viewableItems.map(({ item }) => item.date))
      }
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  content: { paddingHorizontal: SPACING.gutter },
  cell: { marginEnd: CELL_GAP, paddingVertical: SPACING.sm },
  struckOut: { textDecorationLine: 'line-through' },
});
