import { type Direction, getLanguageDirection } from '@/constants/languages';

const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const LETTER = /\p{Letter}/u;
// The Unicode blocks from Hebrew to Arabic Extended, and their presentation forms.
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** The first letter decides, as in the Unicode bidirectional algorithm. Null without a letter. */
export function detectTextDirection(text: string): Direction | null {
  const [firstLetter] = LETTER.exec(text) ?? [];
  if (firstLetter === undefined) return null;
  return RIGHT_TO_LEFT_LETTER.test(firstLetter) ? 'rtl' : 'ltr';
}

/** Keeps the order of a name, amount, time or phone number inside right-to-left text. */
export function isolateText(text: string, language: string): string {
  if (getLanguageDirection(language) === 'ltr') return text;
  // FIRST_STRONG_ISOLATE ignores letters in nested isolates, such as the date of a date and time.
  const initiator =
    detectTextDirection(text) === 'rtl' ? RIGHT_TO_LEFT_ISOLATE : FIRST_STRONG_ISOLATE;
  return `${initiator}${text}${POP_DIRECTIONAL_ISOLATE}`;
}
