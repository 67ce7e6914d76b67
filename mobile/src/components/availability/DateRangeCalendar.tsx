import { selectionAsync } from 'expo-haptics';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import type { DateRange } from '@/utils/dateOverrides';
import {
  addDays,
  type CalendarDate,
  DAYS_PER_WEEK,
  getMonthStart,
  getWeekday,
  parseCalendarDate,
} from '@/utils/dates';
import { getWeekdayDate, WEEKDAYS } from '@/utils/weeklyHours';

interface DateRangeCalendarProps {
  range: DateRange;
  minDate: CalendarDate;
  maxDate: CalendarDate;
  onChange: (range: DateRange) => void;
}

// Seven columns have no room for larger text.
const MAX_WEEKDAY_FONT_SCALE = 1.2;
const MAX_DAY_FONT_SCALE = 1.5;

/** One tap picks a day, and a second the last day. The platform's pickers select no range. */
export function DateRangeCalendar({
  range: { firstDate, lastDate },
  minDate,
  maxDate,
  onChange,
}: DateRangeCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const [monthStart, setMonthStart] = useState(getMonthStart(firstDate));
  const [isPickingLastDate, setIsPickingLastDate] = useState(false);
  const dayCount = parseCalendarDate(monthStart).daysInMonth();
  const nextMonthStart = addDays(monthStart, dayCount);

  function pickDate(date: CalendarDate): void {
    const endsRange = isPickingLastDate && date > firstDate;
    void selectionAsync();
    setIsPickingLastDate(!endsRange);
    onChange({ firstDate: endsRange ? firstDate : date, lastDate: date });
  }

  function renderDay(date: CalendarDate): ReactElement {
    const isSelected = firstDate <= date && date <= lastDate;
    const isEndpoint = date === firstDate || date === lastDate;
    return (
      <Touchable
        key={date}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={formatDate(date, 'long')}
        disabled={date < minDate || date > maxDate}
        onPress={() => pickDate(date)}
        style={[
          styles.cell,
          isSelected && styles.selectedCell,
          date === firstDate && styles.firstCell,
          date === lastDate && styles.lastCell,
        ]}
      >
        <View collapsable={false} style={[styles.day, isEndpoint && styles.endpoint]}>
          <Text
            variant="bodyStrong"
            color={isEndpoint ? 'background' : 'text'}
            maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
          >
            {parseCalendarDate(date).date()}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <Column>
      <Row>
        <Column isFlexible>
          <Text role="heading" variant="bodyStrong">
            {formatDate(monthStart, 'monthYear')}
          </Text>
        </Column>
        <IconButton
          icon="chevron-back"
          isRepeatable
          label={t('availability.dates.previousMonth')}
          disabled={monthStart <= minDate}
          onPress={() => setMonthStart(getMonthStart(addDays(monthStart, -1)))}
        />
        <IconButton
          icon="chevron-forward"
          isRepeatable
          label={t('availability.dates.nextMonth')}
          disabled={nextMonthStart > maxDate}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </Row>
      <Row isWrapping style={styles.grid}>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            aria-hidden
            variant="tab"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={MAX_WEEKDAY_FONT_SCALE}
            style={styles.cell}
          >
            {formatDate(getWeekdayDate(weekday), 'weekday')}
          </Text>
        ))}
        {WEEKDAYS.slice(0, getWeekday(monthStart)).map((weekday) => (
          <View key={weekday} style={styles.cell} />
        ))}
        {Array.from({ length: dayCount }, (_, index) => renderDay(addDays(monthStart, index)))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Reaches into the gutter, so that a cell is 44 points wide on a 320-point phone.
  grid: { marginHorizontal: -14, rowGap: 2 },
  // Rounding could wrap the last of seven exact sevenths.
  cell: { width: `${99.9 / DAYS_PER_WEEK}%` },
  selectedCell: { backgroundColor: colors.accentContainer },
  firstCell: { borderTopStartRadius: RADIUS.md, borderBottomStartRadius: RADIUS.md },
  lastCell: { borderTopEndRadius: RADIUS.md, borderBottomEndRadius: RADIUS.md },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.md,
  },
  endpoint: { backgroundColor: colors.text },
}));
