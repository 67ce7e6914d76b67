import { useState } from 'react';

import type { Subject } from '@/api/generated';
import { useLanguage } from '@/store/language';
import { useSearchOrigin } from '@/store/searchArea';
import { useSearchFilters } from '@/store/searchFilters';
import { BANGKOK_CENTER } from '@/utils/maps';
import type { SearchCriteria } from '@/utils/searchFilters';
import { type ParsedSearchText, parseSearchText } from '@/utils/searchText';

import { useDebouncedValue } from './useDebouncedValue';
import { useIsSearchEmpty } from './useTeachers';

interface SearchInput {
  text: string;
  criteria: SearchCriteria;
  /** The subject that was recognised in `text`. It takes precedence over the selected chip. */
  typedSubject: Subject | undefined;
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
  const [text, setText] = useState('');
  const [literalText, setLiteralText] = useState('');
  const [selectedSubject, setSelectedSubject] = useState<Subject>();
  const debouncedText = useDebouncedValue(text.trim());
  // Clearing the field is a single action, so it does not wait for the debounce.
  const searchText = text === '' ? '' : debouncedText;
  const isLiteral = searchText === literalText;
  const parsedText: ParsedSearchText = isLiteral
    ? { name: searchText }
    : parseSearchText(searchText, language);

  function buildCriteria({ subject, name }: ParsedSearchText): SearchCriteria {
    return { ...filters, subject: subject ?? selectedSubject, query: name || undefined };
  }

  // A prefix counts as its subject only when no teacher has it as a name.
  const hasNoMatch = useIsSearchEmpty(origin, buildCriteria(parsedText));
  const { prefixSubject } = parsedText;
  const resolvedText =
    prefixSubject && hasNoMatch ? { subject: prefixSubject, name: '' } : parsedText;

  function selectSubject(subject: Subject | undefined): void {
    if (resolvedText.subject) setText(resolvedText.name);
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
    criteria: buildCriteria(resolvedText),
    typedSubject: resolvedText.subject,
    setText: changeText,
    selectSubject,
    searchAsName: () => setLiteralText(searchText),
    clearInput,
  };
}
