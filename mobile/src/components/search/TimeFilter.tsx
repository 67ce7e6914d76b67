import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DayPeriod } from '@/api/generated';
import { SlotCell } from '@/components/slots/SlotCell';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { DAY_PERIODS } from '@/constants/teacherProfile';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { toggleOption } from '@/utils/arrays';
import { PERIOD_WINDOWS } from '@/utils/dayPeriods';
import type { SearchFilters } from '@/utils/searchFilters';
import { getWeekdayDate, WEEKDAYS } from '@/utils/weeklyHours';

type TimeChoice = Pick<SearchFilters, 'weekdays' | 'dayPeriods'>;

interface TimeFilterProps {
  value: TimeChoice;
  /** Receives only the field that changed. */
  onChange: (change: TimeChoice) => void;
}

export function TimeFilter({ value, onChange }: TimeFilterProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatWindow } = useFormatters();
  const { weekdays = [], dayPeriods = [] } = value;

  function renderWeekday(weekday: number): ReactElement {
    const isSelected = weekdays.includes(weekday);
    return (
      <SlotCell
        key={weekday}
        role="checkbox"
        aria-label={formatDate(getWeekdayDate(weekday), 'longWeekday')}
        isSelected={isSelected}
        onSelect={() => onChange({ weekdays: toggleOption(WEEKDAYS, weekdays, weekday) })}
        style={styles.weekday}
      >
        <Text variant="captionStrong" color={isSelected ? 'background' : 'text'}>
          {formatDate(getWeekdayDate(weekday), 'weekday')}
        </Text>
      </SlotCell>
    );
  }

  function renderPeriod(period: DayPeriod): ReactElement {
    const isSelected = dayPeriods.includes(period);
    return (
      <SlotCell
        key={period}
        role="checkbox"
        isSelected={isSelected}
        onSelect={() => onChange({ dayPeriods: toggleOption(DAY_PERIODS, dayPeriods, period) })}
        style={styles.period}
      >
        <Text variant="captionStrong" color={isSelected ? 'background' : 'text'}>
          {t(`request.slots.periods.${period}`)}
        </Text>
        <Text variant="caption" color={isSelected ? 'background' : 'textSecondary'}>
          {formatWindow(PERIOD_WINDOWS[period])}
        </Text>
      </SlotCell>
    );
  }

  return (
    <>
      <SectionHeader title={t('search.filters.time')} />
      <Column gap="sm">
        <Row gap="xs" isWrapping>
          {WEEKDAYS.map(renderWeekday)}
        </Row>
        <Row gap="xs" isWrapping>
          {DAY_PERIODS.map(renderPeriod)}
        </Row>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  weekday: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 2 },
  period: { flexGrow: 1, minWidth: '30%', padding: SPACING.xs },
});
