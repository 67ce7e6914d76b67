import type { AgeGroup, DayPeriod, Language, Subject } from '@/api/generated';

/** What the filter sheet sets. An absent or empty field does not restrict the search. */
export interface SearchFilters {
  /** 0 is Monday. */
  weekdays?: number[];
  dayPeriods?: DayPeriod[];
  ageGroup?: AgeGroup;
  radiusKm: number;
  minPriceSatang?: number;
  maxPriceSatang?: number;
  minRating?: number;
  /** Any of them. */
  language?: Language[];
}

export interface SearchCriteria extends SearchFilters {
  subject?: Subject;
  /** Parts of a teacher's name. */
  query?: string;
}

export const MIN_SEARCH_RADIUS_KM = 1;
export const MAX_SEARCH_RADIUS_KM = 50;
export const DEFAULT_FILTERS: SearchFilters = { radiusKm: 10 };

const WIDENING_RADII_KM = [DEFAULT_FILTERS.radiusKm, 25, MAX_SEARCH_RADIUS_KM];

const CLEARED_FIELDS = {
  time: { weekdays: undefined, dayPeriods: undefined },
  ageGroup: { ageGroup: undefined },
  distance: { radiusKm: DEFAULT_FILTERS.radiusKm },
  price: { minPriceSatang: undefined, maxPriceSatang: undefined },
  rating: { minRating: undefined },
  language: { language: undefined },
};

export type FilterName = keyof typeof CLEARED_FIELDS;

export function listActiveFilters(filters: SearchFilters): FilterName[] {
  const names: FilterName[] = [];
  if (filters.weekdays?.length || filters.dayPeriods?.length) names.push('time');
  if (filters.ageGroup) names.push('ageGroup');
  if (filters.radiusKm !== DEFAULT_FILTERS.radiusKm) names.push('distance');
  if (filters.minPriceSatang || filters.maxPriceSatang) names.push('price');
  if (filters.minRating) names.push('rating');
  if (filters.language?.length) names.push('language');
  return names;
}

/** Whether the search has a subject, a name or any filter other than the distance. */
export function isSearchRestricted({ subject, query, ...filters }: SearchCriteria): boolean {
  return (
    Boolean(subject ?? query) || listActiveFilters(filters).some((name) => name !== 'distance')
  );
}

export function removeFilter(filters: SearchFilters, name: FilterName): SearchFilters {
  return { ...filters, ...CLEARED_FIELDS[name] };
}

export function findWiderRadiusKm(radiusKm: number): number | undefined {
  return WIDENING_RADII_KM.find((candidate) => candidate > radiusKm);
}
