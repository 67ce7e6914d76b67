import type { AgeGroup, Language, Subject } from '@/api/generated';

import {
  findSubjectByPrefix,
  findTerm,
  listWordTerms,
  MIN_PREFIX_LENGTH,
  splitWords,
  type Term,
} from './searchVocabulary';

/** One meaning that the text of the search field can have. */
export interface Interpretation {
  subject?: Subject;
  ageGroup?: AgeGroup;
  /** What is matched against teachers' names. */
  name?: string;
  /** What was left out because no teacher has it as a name. */
  unmatchedName?: string;
}

function classifyWords(words: string[]): { terms: Term[]; nameWords: string[] } {
  const [word, ...laterWords] = words;
  if (word === undefined) return { terms: [], nameWords: [] };

  const twoWordTerm = laterWords[0] && findTerm(word + laterWords[0]);
  const wordTerms = twoWordTerm ? [twoWordTerm] : listWordTerms(word);
  const { terms, nameWords } = classifyWords(twoWordTerm ? laterWords.slice(1) : laterWords);
  if (wordTerms.length === 0) return { terms, nameWords: [word, ...nameWords] };
  return { terms: [...wordTerms, ...terms], nameWords };
}

/**
 * Finds a subject and an age group named in any language; the other words are a name. Returns up
 * to three interpretations, each of which applies if those before it find nobody.
 */
export function interpretSearchText(text: string, language: Language): Interpretation[] {
  const { terms, nameWords } = classifyWords(splitWords(text));
  const subject = terms.find((term) => term.subject)?.subject;
  const ageGroup = terms.find((term) => term.ageGroup)?.ageGroup;
  const name = nameWords.join(' ');
  const typedWords = text.normalize('NFKC').split(/\s+/);
  const hasSplitWord = nameWords.some((word) => !typedWords.includes(word));

  if (!subject && !ageGroup) {
    // "teacher near me" restricts nothing, but "Me" is the beginning of a name.
    if (!name && text.length >= MIN_PREFIX_LENGTH) return [{}];
    // "near me" is not part of a name, but the "de" of "Ana de Souza" is.
    const hasStopWords = name !== '' && terms.length > 0 && !hasSplitWord;
    const names = hasStopWords ? [{ name: text }, { name }] : [{ name: text }];
    // "gui" is the beginning of guitar, but so is "Theo" of theory.
    const prefixSubject = findSubjectByPrefix(name, [language, 'en', 'th']);
    return prefixSubject ? [...names, { subject: prefixSubject }] : names;
  }
  if (!name) return [{ subject, ageGroup }];

  const interpretations = [
    { subject, ageGroup, name },
    { subject, ageGroup, unmatchedName: name },
  ];
  // A name can contain a subject: the Thai nickname "Best" starts with the word for bass.
  return hasSplitWord ? [{ name: text }, ...interpretations] : interpretations;
}
