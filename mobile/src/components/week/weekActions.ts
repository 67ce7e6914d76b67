import type { DateOverride } from '@/utils/dateOverrides';
import type { CalendarDate } from '@/utils/dates';
import type { TimeWindow } from '@/utils/timeWindows';

/** What the grid and the list of a week both offer. */
export interface WeekActions {
  onBlock: (override: DateOverride) => void;
  onEditTimeOff: (date: CalendarDate, window: TimeWindow) => void;
}
