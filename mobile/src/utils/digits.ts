// Arabic-Indic, Persian, Thai and full-width digits.
const NON_ASCII_DIGIT = /[٠-٩۰-۹๐-๙０-９]/g;
// The zero of each of these ranges has a code point that is a multiple of this.
const DIGIT_RANGE_ALIGNMENT = 16;
// A number copied from a contact or a chat is wrapped in invisible direction marks.
const FORMAT_CHARACTERS = /\p{Format}/gu;

/** Converts every digit to ASCII, and removes invisible characters. */
export function normalizeDigits(text: string): string {
  return text
    .replace(NON_ASCII_DIGIT, (digit) => String(digit.charCodeAt(0) % DIGIT_RANGE_ALIGNMENT))
    .replace(FORMAT_CHARACTERS, '');
}
