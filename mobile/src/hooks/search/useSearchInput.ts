import { useState } from 'react';

import type { Subject } from '@/api/generated';
import { useDebouncedValue } from '@/hooks/ui/useDebouncedValue';
import { useLanguage } from '@/store/language';
import { useSearchOrigin } from '@/store/searchArea';
import { useSearchFilters } from '@/store/searchFilters';
import { BANGKOK_CENTER } from '@/utils/maps';
import { isSearchRestricted, type SearchCriteria } from '@/utils/searchFilters';
import { type Interpretation, interpretSearchText } from '@/utils/searchText';

import { useIsSearchEmpty } from './useTeachers';

interface SearchInput {
  text: string;
  criteria: SearchCriteria;
  /** Filters that were restored from an earlier launch apply, but do not count as a search. */
  isSearching: boolean;
  /** What was recognised in `text`. It takes precedence over the chips and the filters. */
  interpretation: Interpretation;
  setText: (text: string) => void;
  selectSubject: (subject: Subject | undefined) => void;
  /** For a name that is also a subject, such as "Bass". */
  searchAsName: () => void;
  clearInput: () => void;
}

/** Combines the search field, the subject chips and the filters into one set of criteria. */
export function useSearchInput(): SearchInput {
  const language = useLanguage();
  // Without an origin there is no search, so any point reads as no result yet.
  const origin = useSearchOrigin() ?? BANGKOK_CENTER;
  const filters = useSearchFilters();
  const [restoredFilters] = useState(filters);
  const hasNewFilters = filters !== restoredFilters && isSearchRestricted(filters);
  const [text, setText] = useState('');
  const [literalText, setLiteralText] = useState('');
  const [selectedSubject, setSelectedSubject] = useState<Subject>();
  const debouncedText = useDebouncedValue(text.trim());
  // Clearing the field is a single action, so it does not wait for the debounce.
  const searchText = text === '' ? '' : debouncedText;
  const isLiteral = searchText === literalText;
  const [first = {}, second = first, third = second]: Interpretation[] = isLiteral
    ? [{ name: searchText || undefined }]
    : interpretSearchText(searchText, language);

  function buildCriteria({ subject, ageGroup, name }: Interpretation): SearchCriteria {
    return {
      ...filters,
      subject: subject ?? selectedSubject,
      ageGroup: ageGroup ?? filters.ageGroup,
      query: name,
    };
  }

  const isFirstEmpty = useIsSearchEmpty(origin, buildCriteria(first));
  const isSecondEmpty = useIsSearchEmpty(origin, buildCriteria(second));
  const fallback = isSecondEmpty ? third : second;
  const interpretation = isFirstEmpty ? fallback : first;

  function selectSubject(subject: Subject | undefined): void {
    if (interpretation.subject) setText(interpretation.name ?? '');
    setSelectedSubject(subject);
  }

  function clearInput(): void {
    setText('');
    setSelectedSubject(undefined);
  }

  function changeText(nextText: string): void {
    setText(nextText);
    if (nextText === '') setLiteralText('');
  }

  return {
    text,
    criteria: buildCriteria(interpretation),
    isSearching: searchText !== '' || selectedSubject !== undefined || hasNewFilters,
    interpretation,
    setText: changeText,
    selectSubject,
    searchAsName: () => setLiteralText(searchText),
    clearInput,
  };
}
