import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import {
  addDays,
  type CalendarDate,
  DAYS_PER_WEEK,
  getBangkokDate,
  getTimestamp,
} from '@/utils/dates';

/** A weekday names one date only within the coming week. */
function getDayFormat(date: CalendarDate, today: CalendarDate): 'weekday' | 'dayMonth' {
  return date < addDays(today, DAYS_PER_WEEK) ? 'weekday' : 'dayMonth';
}

/** Returns "Today 16:00" or "Sun 10:00", or null for a cached slot that has passed. */
export function useShortSlotText(startAt: string | undefined): string | null {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const now = useNow();
  if (startAt === undefined) return t('teacher.nextSlot.none');
  if (getTimestamp(startAt) < now) return null;

  const today = getBangkokDate(now);
  const date = getBangkokDate(startAt);
  const day =
    date === today ? t('common.dates.today') : formatDate(date, getDayFormat(date, today));
  // A no-break space keeps the time with its day.
  return `${day}\u00a0${formatTime(startAt)}`;
}

/** Returns "Free today 16:00" or "Free Sun 10:00", or null for a cached slot that has passed. */
export function useNextSlotText(nextSlotAt: string | null): string | null {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const now = useNow();
  if (nextSlotAt === null) return t('teacher.nextSlot.none');
  if (getTimestamp(nextSlotAt) < now) return null;

  const today = getBangkokDate(now);
  const date = getBangkokDate(nextSlotAt);
  const time = formatTime(nextSlotAt);
  if (date === today) return t('teacher.nextSlot.today', { time });
  const day = formatDate(date, getDayFormat(date, today));
  return t('teacher.nextSlot.later', { day, time });
}
