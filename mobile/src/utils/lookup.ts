import { parseIdentifier } from './identifiers';

const ENTITY_ID = /^[0-9a-f]{32}$/i;
// Text copied from a chat or an e-mail can be wrapped in invisible direction marks.
const OUTER_WHITESPACE = /^[\s\p{Format}]+|[\s\p{Format}]+$/gu;

export function trimLookupText(typedText: string): string {
  return typedText.replace(OUTER_WHITESPACE, '');
}

/** Converts an id, e-mail address or phone number to its stored form. A name is only trimmed. */
export function normalizeLookupTerm(typedText: string): string {
  const text = trimLookupText(typedText);
  if (ENTITY_ID.test(text)) return text.toLowerCase();
  const parseResult = parseIdentifier(text, 'phoneOrEmail');
  return 'identifier' in parseResult ? parseResult.identifier : text;
}
