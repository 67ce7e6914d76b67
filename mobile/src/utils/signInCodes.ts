import { normalizeDigits } from './digits';

export const CODE_LENGTH = 6;

// The last six digits of a run, so that a code pasted after typed digits replaces them.
const WHOLE_CODE = /\d{3}[\s-]?\d{3}(?![\s-]?\d)/;

/** Returns the code's digits from typed text, a pasted code or a whole pasted message. */
export function extractCode(typedText: string): string {
  const text = normalizeDigits(typedText);
  const codeText = WHOLE_CODE.exec(text)?.[0] ?? text;
  return codeText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
