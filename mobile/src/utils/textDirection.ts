import type { Direction } from '@/constants/languages';

const LETTER = /\p{Letter}/u;
// The Unicode blocks from Hebrew to Arabic Extended, and their presentation forms.
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** The first letter decides, as in the Unicode bidirectional algorithm. Null without a letter. */
export function detectTextDirection(text: string): Direction | null {
  const [firstLetter] = LETTER.exec(text) ?? [];
  if (firstLetter === undefined) return null;
  return RIGHT_TO_LEFT_LETTER.test(firstLetter) ? 'rtl' : 'ltr';
}
