import { useTranslation } from 'react-i18next';

import { NATIVE_LANGUAGE_NAMES } from '@/constants/languages';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { FilterName, SearchFilters } from '@/utils/searchFilters';
import { getWeekdayDate } from '@/utils/weeklyHours';

/** Describes each filter in a few words, such as "Sat, Sun · Morning" or "Up to ฿700". */
export function useFilterLabels(filters: SearchFilters): Record<FilterName, string> {
  const { t } = useTranslation();
  const { formatBaht, formatDate, formatDistance, formatNumber, isolateText, joinDetails } =
    useFormatters();
  const { weekdays = [], dayPeriods = [], ageGroup, minRating = 0, language = [] } = filters;
  const separator = t('common.listSeparator');

  function formatPriceRange({ minPriceSatang = 0, maxPriceSatang }: SearchFilters): string {
    const minPrice = formatBaht(minPriceSatang);
    if (!maxPriceSatang) return t('search.filters.priceAndAbove', { price: minPrice });
    const maxPrice = formatBaht(maxPriceSatang);
    if (!minPriceSatang) return t('search.filters.priceUpTo', { price: maxPrice });
    return `${minPrice}–${maxPrice}`;
  }

  return {
    time: joinDetails(
      weekdays.map((weekday) => formatDate(getWeekdayDate(weekday), 'weekday')).join(separator),
      dayPeriods.map((period) => t(`request.slots.periods.${period}`)).join(separator),
    ),
    ageGroup: ageGroup ? t(`common.ageGroups.${ageGroup}`) : '',
    distance: formatDistance(filters.radiusKm),
    price: formatPriceRange(filters),
    rating: isolateText(`★ ${formatNumber(minRating)}+`),
    language: language.map((code) => NATIVE_LANGUAGE_NAMES[code]).join(separator),
  };
}
