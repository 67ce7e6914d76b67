import type { Language, Subject } from '@/api/generated';

/** What the filter sheet sets. An absent field does not restrict the search. */
export interface SearchFilters {
  radiusKm: number;
  minPriceSatang?: number;
  maxPriceSatang?: number;
  minRating?: number;
  language?: Language;
}

export interface SearchCriteria extends SearchFilters {
  subject?: Subject;
  /** Part of a teacher's name. */
  query?: string;
}

export const MIN_SEARCH_RADIUS_KM = 1;
export const MAX_SEARCH_RADIUS_KM = 50;
export const DEFAULT_FILTERS: SearchFilters = { radiusKm: 10 };

const WIDENING_RADII_KM = [DEFAULT_FILTERS.radiusKm, 25, MAX_SEARCH_RADIUS_KM];

/** Counts the filters other than the distance. A price range is one filter. */
export function countTeacherFilters(filters: SearchFilters): number {
  const values = [
    filters.minPriceSatang ?? filters.maxPriceSatang,
    filters.minRating,
    filters.language,
  ];
  return values.filter((value) => value !== undefined).length;
}

export function countActiveFilters(filters: SearchFilters): number {
  return countTeacherFilters(filters) + (filters.radiusKm === DEFAULT_FILTERS.radiusKm ? 0 : 1);
}

export function findWiderRadiusKm(radiusKm: number): number | undefined {
  return WIDENING_RADII_KM.find((candidate) => candidate > radiusKm);
}
