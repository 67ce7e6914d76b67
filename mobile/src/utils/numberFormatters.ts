import type { Language } from '@/api/generated';
import { i18n } from '@/locales/i18n';
import { isolateText } from '@/locales/textDirection';

import { SATANG_PER_BAHT } from './amounts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './dates';
import { MINUTES_PER_HOUR } from './timeWindows';

const SECONDS_PER_MINUTE = 60;
// "1 day" would be too coarse for a deadline that is 47 hours away.
const MIN_SPAN_IN_DAYS_MS = 2 * DAY_MS;

export interface NumberFormatters {
  /** "฿600", or "฿600.50" when there are satang. */
  formatBaht: (amountSatang: number) => string;
  /** "฿600.00" */
  formatExactBaht: (amountSatang: number) => string;
  /** "+฿600.00" or "−฿600.00" */
  formatSignedBaht: (amountSatang: number) => string;
  /** "1,204" or "1.2": at most one decimal. */
  formatNumber: (value: number) => string;
  /** "5.0" */
  formatRating: (rating: number) => string;
  /** "1.2 km" */
  formatDistance: (distanceKm: number) => string;
  /** "1.5 h" */
  formatDuration: (durationMin: number) => string;
  /** "14 min", "6 h" or "3 days" */
  formatTimeSpan: (spanMs: number) => string;
}

/** Returns "14:32" for a countdown, a call or a video. */
export function formatMinutesAndSeconds(totalSeconds: number): string {
  const wholeSeconds = Math.max(0, Math.round(totalSeconds));
  const minutes = Math.floor(wholeSeconds / SECONDS_PER_MINUTE);
  return `${minutes}:${String(wholeSeconds % SECONDS_PER_MINUTE).padStart(2, '0')}`;
}

export function createNumberFormatters(language: Language): NumberFormatters {
  const t = i18n.getFixedT(language);
  // The Arabic interface uses Western digits, as Thai banks and price lists do.
  const locale = language === 'ar' ? 'en' : language;
  const upToOneDecimal = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const oneDecimal = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const twoDecimals = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });

  function formatAmount(
    amountSatang: number,
    numberFormat: Intl.NumberFormat,
    positiveSign = '',
  ): string {
    const sign = amountSatang < 0 ? '−' : positiveSign;
    const baht = numberFormat.format(Math.abs(amountSatang) / SATANG_PER_BAHT);
    return isolateText(`${sign}฿${baht}`, language);
  }

  function formatBaht(amountSatang: number): string {
    const hasSatang = amountSatang % SATANG_PER_BAHT !== 0;
    return formatAmount(amountSatang, hasSatang ? twoDecimals : upToOneDecimal);
  }

  function formatTimeSpan(spanMs: number): string {
    if (spanMs < HOUR_MS) {
      return t('common.units.minutes', { value: Math.max(1, Math.floor(spanMs / MINUTE_MS)) });
    }
    if (spanMs < MIN_SPAN_IN_DAYS_MS) {
      return t('common.units.hours', { value: Math.floor(spanMs / HOUR_MS) });
    }
    return t('common.units.days', { count: Math.floor(spanMs / DAY_MS) });
  }

  return {
    formatBaht,
    formatExactBaht: (amountSatang) => formatAmount(amountSatang, twoDecimals),
    formatSignedBaht: (amountSatang) => formatAmount(amountSatang, twoDecimals, '+'),
    formatNumber: (value) => upToOneDecimal.format(value),
    formatRating: (rating) => oneDecimal.format(rating),
    formatDistance: (distanceKm) =>
      t('common.units.kilometres', { value: upToOneDecimal.format(distanceKm) }),
    formatDuration: (durationMin) =>
      t('common.units.hours', { value: upToOneDecimal.format(durationMin / MINUTES_PER_HOUR) }),
    formatTimeSpan,
  };
}
