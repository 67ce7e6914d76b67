import type { Language } from '@/api/generated';
import { DEFAULT_FILTERS, type SearchFilters } from '@/utils/searchFilters';

import { createAccountStore } from './accountStorage';

/** Version 1 held a single language. */
function migrateFilters(storedFilters: unknown): SearchFilters {
  const filters = storedFilters as Omit<SearchFilters, 'language'> & { language?: Language };
  return { ...filters, language: filters.language && [filters.language] };
}

export const useSearchFilters = createAccountStore('searchFilters', DEFAULT_FILTERS, {
  version: 2,
  migrate: migrateFilters,
});

export function replaceSearchFilters(filters: SearchFilters): void {
  useSearchFilters.setState(filters, true);
}
