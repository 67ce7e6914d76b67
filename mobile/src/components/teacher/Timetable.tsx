import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { DayPeriod, TimetableCell } from '@/api/generated';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { DAY_PERIODS } from '@/constants/teacherProfile';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { getTimestamp } from '@/utils/dates';
import { getWeekdayDate, WEEKDAYS } from '@/utils/weeklyHours';

interface TimetableProps {
  cells: TimetableCell[];
  selectedStartAt: string | undefined;
  /** Without it the cells are not pressable. */
  onSelect: ((startAt: string) => void) | undefined;
}

// In points at the default text size.
const SIDE_LABEL_WIDTH = 80;
// Seven names have to fit on one line.
const MAX_WEEKDAY_FONT_SCALE = 1.3;

function FreeCell({
  startAt,
  selectedStartAt,
  onSelect,
}: Omit<TimetableProps, 'cells'> & { startAt: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const styles = useStyles();
  const label = t('teacher.profile.freeAt', { time: formatDateTime(startAt) });
  const isSelected =
    selectedStartAt !== undefined && getTimestamp(selectedStartAt) === getTimestamp(startAt);
  const tile = (
    <View style={[styles.tile, isSelected ? styles.selectedTile : styles.freeTile]}>
      <Icon name="checkmark" size={18} color={isSelected ? 'background' : 'accentText'} />
    </View>
  );

  if (!onSelect) {
    return (
      <View accessible role="img" aria-label={label} style={styles.cell}>
        {tile}
      </View>
    );
  }
  return (
    <Touchable aria-label={label} onPress={() => onSelect(startAt)} style={styles.cell}>
      {tile}
    </Touchable>
  );
}

/** The days of the week by the parts of the day, ticked where the teacher has a free start. */
export function Timetable({ cells, ...cellProps }: TimetableProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const sideLabelStyle = { width: SIDE_LABEL_WIDTH * fontScale };
  // A label is above its row unless the cells beside it stay wide enough to tap.
  const hasSideLabels =
    width - 2 * SPACING.gutter - sideLabelStyle.width >= WEEKDAYS.length * MIN_TOUCH_SIZE;
  const PeriodLayout = hasSideLabels ? Row : Column;

  function renderCell(weekday: number, dayPeriod: DayPeriod): ReactElement {
    const cell = cells.find((other) => other.weekday === weekday && other.dayPeriod === dayPeriod);
    if (cell) return <FreeCell key={weekday} startAt={cell.startAt} {...cellProps} />;
    return (
      <View key={weekday} style={styles.cell}>
        <View style={styles.tile} />
      </View>
    );
  }

  return (
    <Column>
      <Row aria-hidden>
        {hasSideLabels && <View style={sideLabelStyle} />}
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="tab"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={MAX_WEEKDAY_FONT_SCALE}
            style={styles.weekday}
          >
            {formatDate(getWeekdayDate(weekday), 'weekday')}
          </Text>
        ))}
      </Row>
      {DAY_PERIODS.map((dayPeriod) => (
        <PeriodLayout key={dayPeriod}>
          <Text
            variant="caption"
            color="textSecondary"
            style={hasSideLabels ? sideLabelStyle : styles.topLabel}
          >
            {t(`request.slots.periods.${dayPeriod}`)}
          </Text>
          <Row isFlexible={hasSideLabels}>
            {WEEKDAYS.map((weekday) => renderCell(weekday, dayPeriod))}
          </Row>
        </PeriodLayout>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  topLabel: { marginTop: SPACING.xs, marginStart: 2 },
  weekday: { flex: 1 },
  cell: { flex: 1, height: MIN_TOUCH_SIZE, paddingHorizontal: 2, paddingVertical: 3 },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  freeTile: { backgroundColor: colors.accentContainer },
  selectedTile: { backgroundColor: colors.accentText },
}));
