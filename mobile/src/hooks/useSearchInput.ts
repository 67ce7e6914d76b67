import { useState } from 'react';

import type { Subject } from '@/api/generated';
import { useLanguage } from '@/store/language';
import { type ParsedSearchText, parseSearchText } from '@/utils/searchText';

import { useDebouncedValue } from './useDebouncedValue';

interface SearchInput extends ParsedSearchText {
  text: string;
  /** The subject that was recognised in `text`. It takes precedence over the selected chip. */
  typedSubject: Subject | undefined;
  setText: (text: string) => void;
  selectSubject: (subject: Subject | undefined) => void;
  /** For a name that resembles a subject, such as "Bass" or "Pia". */
  searchAsName: () => void;
  clearInput: () => void;
}

/** Combines the search field and the subject chips into one `subject` and `name`. */
export function useSearchInput(): SearchInput {
  const language = useLanguage();
  const [text, setText] = useState('');
  const [literalText, setLiteralText] = useState('');
  const [selectedSubject, setSelectedSubject] = useState<Subject>();
  const debouncedText = useDebouncedValue(text.trim());
  // Clearing the field is a single action, so it does not wait for the debounce.
  const searchText = text === '' ? '' : debouncedText;
  const isLiteral = searchText === literalText;
  const { subject: typedSubject, name } = isLiteral
    ? { name: searchText }
    : parseSearchText(searchText, language);

  function selectSubject(subject: Subject | undefined): void {
    if (typedSubject) setText(name);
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
    name,
    subject: typedSubject ?? selectedSubject,
    typedSubject,
    setText: changeText,
    selectSubject,
    searchAsName: () => setLiteralText(searchText),
    clearInput,
  };
}
