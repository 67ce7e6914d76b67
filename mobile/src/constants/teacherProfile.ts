import type { AgeGroup, DayPeriod } from '@/api/generated';

export const AGE_GROUPS: AgeGroup[] = ['children', 'teenagers', 'adults'];
export const DAY_PERIODS: DayPeriod[] = ['morning', 'afternoon', 'evening'];
export const DEFAULT_NOTICE_HOURS = 1;
export const MAX_BIO_LENGTH = 2000;
export const MAX_YEARS_TEACHING = 80;
export const MAX_HISTORY_ENTRIES = 20;
export const MAX_HISTORY_TEXT_LENGTH = 120;
export const MIN_HISTORY_YEAR = 1940;
export const MIN_PRICE_PER_HOUR_SATANG = 5_000;
export const MAX_PRICE_PER_HOUR_SATANG = 2_000_000;
export const DEFAULT_TRAVEL_RADIUS_KM = 10;
export const MAX_TRAVEL_RADIUS_KM = 50;
export const MAX_PORTFOLIO_ITEMS = 30;
export const MAX_CAPTION_LENGTH = 200;
