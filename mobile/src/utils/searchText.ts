import type { Language, Subject } from '@/api/generated';
import { SUBJECTS } from '@/constants/subjects';
import { i18n } from '@/locales/i18n';

export interface ParsedSearchText {
  subject?: Subject;
  /** What remains to be matched against teachers' names. */
  name: string;
  /** The subject that `name` is the beginning of: "gui" of guitar, but also "Theo" of theory. */
  prefixSubject?: Subject;
}

interface Vocabulary {
  /** Words such as "teacher" and "lessons", longest first. */
  stopWords: string[];
  terms: { subject: Subject; key: string }[];
}

const MIN_PREFIX_LENGTH = 3;
// Latin accents, Arabic vowel marks and Thai tone marks, which people omit or vary.
const IGNORED_CHARACTERS = /[\s\u0300-\u036f\u064b-\u0655\u0e47-\u0e4c]/g;

function normalizeText(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(IGNORED_CHARACTERS, '');
}

function buildKey(text: string, stopWords: string[]): string {
  return stopWords.reduce((key, stopWord) => key.replace(stopWord, ''), normalizeText(text));
}

function buildVocabulary(language: Language): Vocabulary {
  const translators = [i18n.getFixedT(language), i18n.getFixedT('en')];
  const stopWords = translators
    .flatMap((t) => t('search.vocabulary.stopWords').split(' '))
    .map(normalizeText)
    .sort((first, second) => second.length - first.length);
  const terms = SUBJECTS.flatMap((subject) =>
    translators
      .flatMap((t) => [
        t(`common.subjects.${subject}`),
        ...t(`search.vocabulary.synonyms.${subject}`).split(' '),
      ])
      .map((name) => ({ subject, key: buildKey(name, stopWords) })),
  );
  return { stopWords, terms };
}

function findSubjectByName(text: string, { stopWords, terms }: Vocabulary): Subject | undefined {
  const key = buildKey(text, stopWords);
  return terms.find((term) => term.key === key)?.subject;
}

function findSubjectByPrefix(text: string, { stopWords, terms }: Vocabulary): Subject | undefined {
  const key = buildKey(text, stopWords);
  if (key.length < MIN_PREFIX_LENGTH) return undefined;
  return terms.find((term) => term.key.startsWith(key))?.subject;
}

/** Finds a subject named in `language` or in English: "piano teacher Ploy" is piano and "Ploy". */
export function parseSearchText(text: string, language: Language): ParsedSearchText {
  const vocabulary = buildVocabulary(language);
  const exactSubject = findSubjectByName(text, vocabulary);
  if (exactSubject) return { subject: exactSubject, name: '' };

  const words = text.split(/\s+/).filter((word) => buildKey(word, vocabulary.stopWords) !== '');
  const subject = words.map((word) => findSubjectByName(word, vocabulary)).find(Boolean);
  if (!subject) return { name: text.trim(), prefixSubject: findSubjectByPrefix(text, vocabulary) };
  return { subject, name: words.filter((word) => !findSubjectByName(word, vocabulary)).join(' ') };
}
