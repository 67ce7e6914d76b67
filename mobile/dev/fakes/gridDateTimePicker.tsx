import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DateTimePickerAdapter, PickerProps } from '@/adapters/dateTimePicker';
import { SlotCell } from '@/components/slots/SlotCell';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { CALENDAR_DATE_FORMAT, DAYS_PER_WEEK } from '@/utils/dates';
import { GRID_STEP_MIN, MINUTES_PER_DAY } from '@/utils/timeWindows';

const WEEK_ROW_COUNT = 6;
const TIME_COLUMN_COUNT = 6;

function MonthGrid({ options, onChange }: PickerProps): ReactElement {
  const { value, minimumDate, maximumDate } = options;
  const { formatDate } = useFormatters();
  const [month, setMonth] = useState(dayjs(value).startOf('month'));
  const days = Array.from({ length: WEEK_ROW_COUNT * DAYS_PER_WEEK }, (_, index) =>
    month.startOf('week').add(index, 'day'),
  );

  return (
    <Column gap="sm">
      <Row>
        <Column isFlexible>
          <Text variant="bodyStrong">
            {formatDate(month.format(CALENDAR_DATE_FORMAT), 'monthYear')}
          </Text>
        </Column>
        <IconButton
          icon="chevron-back"
          isRepeatable
          label="Previous month"
          disabled={month.isSame(minimumDate, 'month')}
          onPress={() => setMonth(month.subtract(1, 'month'))}
        />
        <IconButton
          icon="chevron-forward"
          isRepeatable
          label="Next month"
          disabled={month.isSame(maximumDate, 'month')}
          onPress={() => setMonth(month.add(1, 'month'))}
        />
      </Row>
      <Row isWrapping>
        {days.slice(0, DAYS_PER_WEEK).map((day) => (
          <Text
            key={day.day()}
            variant="caption"
            color="textSecondary"
            isCentered
            style={styles.day}
          >
            {formatDate(day.format(CALENDAR_DATE_FORMAT), 'weekday')}
          </Text>
        ))}
        {days.map((day) => (
          <View key={day.valueOf()} style={styles.day}>
            {day.isSame(month, 'month') && (
              <SlotCell
                aria-label={formatDate(day.format(CALENDAR_DATE_FORMAT), 'full')}
                disabled={day.isBefore(minimumDate, 'day') || day.isAfter(maximumDate, 'day')}
                isSelected={day.isSame(value, 'day')}
                onSelect={() => onChange(day.toDate())}
                style={styles.cell}
              >
                <Text color={day.isSame(value, 'day') ? 'background' : 'text'}>{day.date()}</Text>
              </SlotCell>
            )}
          </View>
        ))}
      </Row>
    </Column>
  );
}

function TimeGrid({ options: { value }, onChange }: PickerProps): ReactElement {
  const midnight = dayjs(value).startOf('day');
  const times = Array.from({ length: MINUTES_PER_DAY / GRID_STEP_MIN }, (_, index) =>
    midnight.minute(index * GRID_STEP_MIN),
  );
  return (
    <Row isWrapping>
      {times.map((time) => (
        <SlotCell
          key={time.valueOf()}
          isSelected={time.isSame(value)}
          onSelect={() => onChange(time.toDate())}
          style={[styles.cell, styles.time]}
        >
          <Text color={time.isSame(value) ? 'background' : 'text'}>{time.format('HH:mm')}</Text>
        </SlotCell>
      ))}
    </Row>
  );
}

function GridPicker(props: PickerProps): ReactElement {
  return props.options.mode === 'date' ? <MonthGrid {...props} /> : <TimeGrid {...props} />;
}

export const gridDateTimePicker: DateTimePickerAdapter = {
  presentation: 'inline',
  Picker: GridPicker,
};

const styles = StyleSheet.create({
  cell: { borderWidth: 0 },
  day: { width: `${100 / DAYS_PER_WEEK}%` },
  time: { width: `${100 / TIME_COLUMN_COUNT}%` },
});
