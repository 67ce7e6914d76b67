import 'dayjs/locale/ar';
import 'dayjs/locale/de';
import 'dayjs/locale/es';
import 'dayjs/locale/fr';
import 'dayjs/locale/ja';
import 'dayjs/locale/pt-br';
import 'dayjs/locale/ru';
import 'dayjs/locale/th';
import 'dayjs/locale/zh';

import dayjs from 'dayjs';
import buddhistEra from 'dayjs/plugin/buddhistEra';

import type { Language } from '@/api/generated';
import { i18n } from '@/locales/i18n';
import { isolateText } from '@/locales/textDirection';
import type { TRANSLATIONS } from '@/locales/translations';

import {
  addDays,
  BUDDHIST_ERA_OFFSET,
  type CalendarDate,
  getBangkokDate,
  getBangkokWallTime,
  type Instant,
  parseCalendarDate,
} from './dates';
import { formatMinuteOfDay, type TimeWindow } from './timeWindows';

dayjs.extend(buddhistEra);

type DateFormatName = keyof typeof TRANSLATIONS.en.common.dateFormats;

const TIME_FORMAT = 'HH:mm';

/** Every time and date is Bangkok's. */
export interface DateFormatters {
  /** "Tue 12 Jan" for `short`; the formats are listed under `common.dateFormats`. */
  formatDate: (date: CalendarDate, formatName: DateFormatName) => string;
  /** "8 Mar – 14 Mar", or one date when both are equal. */
  formatDateRange: (first: CalendarDate, last: CalendarDate, formatName: DateFormatName) => string;
  /** "Today", "Tomorrow" or "Yesterday", and otherwise as `formatDate`. */
  formatRelativeDate: (date: CalendarDate, formatName: DateFormatName, now: Instant) => string;
  /** "Today" or "Tuesday 12 January", with the year if that is not the current one. */
  formatDayHeading: (date: CalendarDate, now: Instant) => string;
  /** "16:00" */
  formatTime: (instant: Instant) => string;
  /** "16:00–17:00" */
  formatTimeRange: (startAt: Instant, durationMin: number) => string;
  /** "Tue 12 Jan, 16:00" */
  formatDateTime: (instant: Instant) => string;
  /** "16:00" for today, and otherwise "12 Jan, 16:00". */
  formatTimestamp: (instant: Instant, now: Instant) => string;
  /** "10:00–14:00" */
  formatWindow: (window: TimeWindow) => string;
  /** "2027", or "2570" in Thai. */
  formatYear: (year: number) => string;
}

export function createDateFormatters(language: Language): DateFormatters {
  const t = i18n.getFixedT(language);
  // The Portuguese texts are Brazilian, while the dayjs locale 'pt' is European.
  const locale = language === 'pt' ? 'pt-br' : language;

  function formatDate(date: CalendarDate, formatName: DateFormatName): string {
    return parseCalendarDate(date)
      .locale(locale)
      .format(t(`common.dateFormats.${formatName}`));
  }

  function formatDateRange(
    first: CalendarDate,
    last: CalendarDate,
    formatName: DateFormatName,
  ): string {
    const firstDate = formatDate(first, formatName);
    if (first === last) return firstDate;
    return t('availability.dates.range', { firstDate, lastDate: formatDate(last, formatName) });
  }

  function formatRelativeDate(
    date: CalendarDate,
    formatName: DateFormatName,
    now: Instant,
  ): string {
    const today = getBangkokDate(now);
    if (date === today) return t('common.dates.today');
    if (date === addDays(today, 1)) return t('common.dates.tomorrow');
    if (date === addDays(today, -1)) return t('common.dates.yesterday');
    return formatDate(date, formatName);
  }

  function formatDayHeading(date: CalendarDate, now: Instant): string {
    const isCurrentYear = parseCalendarDate(date).year() === getBangkokWallTime(now).year();
    return formatRelativeDate(date, isCurrentYear ? 'long' : 'full', now);
  }

  function formatTime(instant: Instant): string {
    return getBangkokWallTime(instant).format(TIME_FORMAT);
  }

  function formatTimeRange(startAt: Instant, durationMin: number): string {
    const start = getBangkokWallTime(startAt);
    const end = start.add(durationMin, 'minute');
    return isolateText(`${start.format(TIME_FORMAT)}–${end.format(TIME_FORMAT)}`, language);
  }

  function formatDateTime(instant: Instant): string {
    const date = formatDate(getBangkokDate(instant), 'short');
    return t('common.dates.dateAndTime', { date, time: formatTime(instant) });
  }

  function formatTimestamp(instant: Instant, now: Instant): string {
    const date = getBangkokDate(instant);
    const time = formatTime(instant);
    if (date === getBangkokDate(now)) return time;
    return t('common.dates.dateAndTime', { date: formatDate(date, 'dayMonth'), time });
  }

  function formatWindow({ startMin, endMin }: TimeWindow): string {
    return isolateText(`${formatMinuteOfDay(startMin)}–${formatMinuteOfDay(endMin)}`, language);
  }

  function formatYear(year: number): string {
    return String(language === 'th' ? year + BUDDHIST_ERA_OFFSET : year);
  }

  return {
    formatDate,
    formatDateRange,
    formatRelativeDate,
    formatDayHeading,
    formatTime,
    formatTimeRange,
    formatDateTime,
    formatTimestamp,
    formatWindow,
    formatYear,
  };
}
