import { type ReactElement, useState } from 'react';

import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { CalendarDate } from '@/utils/dates';
import { type DayPeriod, getDayPeriod, listDayPeriods } from '@/utils/dayPeriods';

import { CellGrid } from './CellGrid';
import { DayPeriodTabs } from './DayPeriodTabs';
import { NonShrinkingView } from './NonShrinkingView';
import { SlotCell } from './SlotCell';

interface SlotGridProps {
  date: CalendarDate;
  /** The free starts of `date`, in ascending order. */
  startTimes: string[];
  value: string | null;
  emptyState: ReactElement;
  onChange: (startAt: string) => void;
}

// Three rows. A day with more starts shows one period at a time.
const MAX_VISIBLE_START_COUNT = 12;

export function SlotGrid({
  date,
  startTimes,
  value,
  emptyState,
  onChange,
}: SlotGridProps): ReactElement {
  const { formatTime } = useFormatters();
  // Outlasts a change of `date`, so that a learner can compare evenings.
  const [openedPeriod, setOpenedPeriod] = useState<DayPeriod | null>(null);

  const periods = listDayPeriods(startTimes);
  const preferredPeriod = openedPeriod ?? (value && getDayPeriod(value));
  const defaultPeriod = periods.find((period) => period !== 'night');
  const selectedPeriod = periods.find((period) => period === preferredPeriod) ?? defaultPeriod;
  const hasTabs = startTimes.length > MAX_VISIBLE_START_COUNT;
  const visibleStartTimes = hasTabs
    ? startTimes.filter((startAt) => getDayPeriod(startAt) === selectedPeriod)
    : startTimes;

  function selectStart(startAt: string): void {
    // A shorter lesson can add the tabs, which must then open on the chosen start.
    setOpenedPeriod(getDayPeriod(startAt));
    onChange(startAt);
  }

  return (
    // A longer lesson has fewer starts. A shrinking grid would move the duration stepper mid-tap.
    <NonShrinkingView key={date}>
      {hasTabs && (
        <DayPeriodTabs
          periods={periods}
          selectedPeriod={selectedPeriod}
          onSelect={setOpenedPeriod}
        />
      )}
      {startTimes.length === 0 ? (
        emptyState
      ) : (
        <CellGrid>
          {visibleStartTimes.map((startAt) => (
            <SlotCell
              key={startAt}
              isSelected={startAt === value}
              onSelect={() => selectStart(startAt)}
            >
              <Text variant="control" color={startAt === value ? 'background' : 'text'}>
                {formatTime(startAt)}
              </Text>
            </SlotCell>
          ))}
        </CellGrid>
      )}
    </NonShrinkingView>
  );
}
