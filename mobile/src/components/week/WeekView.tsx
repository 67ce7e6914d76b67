import { type ReactElement, useState } from 'react';
import { RefreshControl, useWindowDimensions } from 'react-native';

import { type OverrideDraft, OverrideSheet } from '@/components/availability/OverrideSheet';
import { QueryContent } from '@/components/ui/QueryContent';
import { useWeekQuery } from '@/hooks/teaching/useAgenda';
import { useAvailabilityQuery } from '@/hooks/teaching/useAvailability';
import { useNow } from '@/hooks/ui/useNow';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { useIsScreenReaderEnabled } from '@/hooks/ui/useScreenReader';
import { findTimeOff } from '@/utils/dateOverrides';
import {
  addDays,
  type CalendarDate,
  DAYS_PER_WEEK,
  getBangkokDate,
  getWeekStart,
} from '@/utils/dates';
import type { TimeWindow } from '@/utils/timeWindows';
import { isDayEmpty } from '@/utils/weekLayout';

import { EmptyWeek } from './EmptyWeek';
import { WeekGrid, WeekGridSkeleton } from './WeekGrid';
import { WeekHeader } from './WeekHeader';
import { WeekList } from './WeekList';
import { WeekSwipe } from './WeekSwipe';

// Above this, a name no longer fits in a seventh of the screen.
const MAX_GRID_FONT_SCALE = 1.25;

export function WeekView(): ReactElement {
  const now = useNow();
  const { fontScale } = useWindowDimensions();
  const isList = useIsScreenReaderEnabled() || fontScale > MAX_GRID_FONT_SCALE;
  const [weekOffset, setWeekOffset] = useState(0);
  const [draft, setDraft] = useState<OverrideDraft | null>(null);
  const weekStart = addDays(getWeekStart(getBangkokDate(now)), weekOffset * DAYS_PER_WEEK);
  const weekQuery = useWeekQuery(weekStart);
  const availability = useAvailabilityQuery().data;
  const refreshProps = usePullToRefresh(weekQuery.refetch);
  const WeekLayout = isList ? WeekList : WeekGrid;

  function moveByWeeks(weekCount: number): void {
    setWeekOffset((offset) => offset + weekCount);
  }

  function editTimeOff(date: CalendarDate, window: TimeWindow): void {
    const initialOverride = availability && findTimeOff(availability, date, window);
    if (initialOverride) setDraft({ initialOverride, isSaved: true });
  }

  return (
    <>
      <WeekHeader
        weekStart={weekStart}
        week={weekQuery.data}
        onMove={moveByWeeks}
        onToday={() => setWeekOffset(0)}
      />
      <WeekSwipe onMove={moveByWeeks}>
        <QueryContent query={weekQuery} skeleton={isList ? undefined : <WeekGridSkeleton />}>
          {({ days }) =>
            days.every(isDayEmpty) ? (
              <EmptyWeek />
            ) : (
              <WeekLayout
                days={days}
                now={now}
                refreshControl={<RefreshControl {...refreshProps} />}
                onBlock={(initialOverride) => setDraft({ initialOverride })}
                onEditTimeOff={editTimeOff}
              />
            )
          }
        </QueryContent>
      </WeekSwipe>
      {draft && <OverrideSheet {...draft} onClose={() => setDraft(null)} />}
    </>
  );
}
