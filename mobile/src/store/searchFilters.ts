import { DEFAULT_FILTERS, type SearchFilters } from '@/utils/searchFilters';

import { createAccountStore } from './accountStorage';

export const useSearchFilters = createAccountStore('searchFilters', DEFAULT_FILTERS);

export function replaceSearchFilters(filters: SearchFilters): void {
  useSearchFilters.setState(filters, true);
}
