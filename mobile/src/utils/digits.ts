// Arabic-Indic, Persian, Thai and full-width digits.
const NON_ASCII_DIGIT = /[٠-٩۰-۹๐-๙０-９]/g;

export function normalizeDigits(text: string): string {
  // The zero of each of these ranges has a code point that is a multiple of 16.
  return text.replace(NON_ASCII_DIGIT, (digit) => String(digit.charCodeAt(0) % 16));
}
