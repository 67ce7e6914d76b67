import type { AgeGroup, Language, Subject } from '@/api/generated';
import { LANGUAGES } from '@/constants/languages';
import { SUBJECTS } from '@/constants/subjects';
import { AGE_GROUPS } from '@/constants/teacherProfile';
import { TRANSLATIONS } from '@/locales/translations';

/** A word that is not a name. With neither meaning it is a stop word, such as "lessons". */
export interface Term {
  key: string;
  subject?: Subject;
  ageGroup?: AgeGroup;
}

export const MIN_PREFIX_LENGTH = 3;

// Latin accents, Arabic vowel marks and Thai tone marks, which people omit or vary.
const OPTIONAL_MARK = '[\\u0300-\\u036f\\u064b-\\u0655\\u0e47-\\u0e4c]';
const IGNORED_CHARACTERS = new RegExp(`${OPTIONAL_MARK}|[\\s'’,.!?-]`, 'g');
// Thai, kana and Chinese characters, which are written without spaces.
const UNSPACED_SCRIPT = /[\u0e01-\u0e30\u3041-\u9fff]/;

function buildKey(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(IGNORED_CHARACTERS, '');
}

function listTerms(language: Language): Term[] {
  const { common, search } = TRANSLATIONS[language];
  const { stopWords, synonyms, ageGroups } = search.vocabulary;
  const listKeys = (words: string): string[] => words.split(' ').map(buildKey);
  return [
    ...listKeys(stopWords).map((key) => ({ key })),
    ...AGE_GROUPS.flatMap((ageGroup) =>
      listKeys(ageGroups[ageGroup]).map((key) => ({ key, ageGroup })),
    ),
    ...SUBJECTS.map((subject) => ({ key: buildKey(common.subjects[subject]), subject })),
    ...SUBJECTS.flatMap((subject) => listKeys(synonyms[subject]).map((key) => ({ key, subject }))),
  ];
}

const TERMS_BY_KEY = new Map(LANGUAGES.flatMap(listTerms).map((term) => [term.key, term]));
const UNSPACED_TERM = new RegExp(
  [...TERMS_BY_KEY.keys()]
    .filter((key) => UNSPACED_SCRIPT.test(key))
    .sort((first, second) => second.length - first.length)
    .map((key) => key.replace(/./g, `$&${OPTIONAL_MARK}*`))
    .join('|'),
  'g',
);

/** Splits at spaces, and around each term of a script that has none. */
export function splitWords(text: string): string[] {
  const spacedText = text.normalize('NFKD').replace(UNSPACED_TERM, ' $& ');
  return spacedText.normalize('NFC').match(/\S+/g) ?? [];
}

export function findTerm(word: string): Term | undefined {
  return TERMS_BY_KEY.get(buildKey(word));
}

/** Returns the one term that `word` is, the two of a compound such as "Klavierlehrer", or none. */
export function listWordTerms(word: string): Term[] {
  const term = findTerm(word);
  if (term) return [term];
  for (let index = 1; index < word.length; index++) {
    const firstTerm = findTerm(word.slice(0, index));
    const secondTerm = findTerm(word.slice(index));
    if (firstTerm && secondTerm && (firstTerm.subject || secondTerm.subject)) {
      return [firstTerm, secondTerm];
    }
  }
  return [];
}

export function findSubjectByPrefix(text: string, languages: Language[]): Subject | undefined {
  const prefix = buildKey(text);
  if (prefix.length < MIN_PREFIX_LENGTH) return undefined;
  const terms = languages.flatMap(listTerms);
  return terms.find(({ key, subject }) => subject && key.startsWith(prefix))?.subject;
}
