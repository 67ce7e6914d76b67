import { useTranslation } from 'react-i18next';

import { addDays, DAYS_PER_WEEK, getBangkokDate, getTimestamp } from '@/utils/dates';

import { useFormatters } from './useFormatters';
import { useNow } from './useNow';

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
  const isWeekdayUnique = date < addDays(today, DAYS_PER_WEEK);
  const day = formatDate(date, isWeekdayUnique ? 'weekday' : 'dayMonth');
  return t('teacher.nextSlot.later', { day, time });
}
