import { normalizeDigits } from './digits';

export const SATANG_PER_BAHT = 100;

/** `error` is the last segment of a translation key under `common.amount`. */
export type ParsedAmount = { amountSatang: number } | { error: 'empty' | 'invalid' | 'ambiguous' };

// Each pattern captures the baht and then the optional satang.
const AMOUNT_PATTERNS = [
  /^(\d+)(?:[.,](\d{0,2}))?$/, // 1000, 1000.50, 100,50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,000.50
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/, // 1.000,50
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d{0,2}))?$/, // 1 000,50
];

// "1.500" is 1,500 in German and 1.5 in English.
const AMBIGUOUS_AMOUNT = /^\d{1,3}\.\d{3}$/;
// Only at either end: without its currency, "100บาท50" would read as 10050.
const OUTER_CURRENCY = /^\s*(฿|บาท|thb|baht)|(฿|บาท|thb|baht)\s*$/gi;
// The Arabic and the full-width separators.
const NON_ASCII_POINT = /[٫．]/g;
const NON_ASCII_COMMA = /[٬，]/g;

export function parseAmount(input: string): ParsedAmount {
  const text = normalizeDigits(input)
    .replace(OUTER_CURRENCY, '')
    .replace(NON_ASCII_POINT, '.')
    .replace(NON_ASCII_COMMA, ',')
    .trim();
  if (text === '') return { error: 'empty' };
  if (AMBIGUOUS_AMOUNT.test(text)) return { error: 'ambiguous' };

  for (const pattern of AMOUNT_PATTERNS) {
    const [, baht, satang = ''] = pattern.exec(text) ?? [];
    if (baht !== undefined) {
      const wholeBaht = Number(baht.replace(/\D/g, ''));
      return { amountSatang: wholeBaht * SATANG_PER_BAHT + Number(satang.padEnd(2, '0')) };
    }
  }
  return { error: 'invalid' };
}

/** Returns the text that prefills an amount field, which `parseAmount` reads back exactly. */
export function formatAmountInput(amountSatang: number): string {
  const decimalCount = amountSatang % SATANG_PER_BAHT === 0 ? 0 : 2;
  return (amountSatang / SATANG_PER_BAHT).toFixed(decimalCount);
}

/** For an amount that its field has validated. */
export function parseValidAmountSatang(input: string): number {
  const amount = parseAmount(input);
  if ('error' in amount) throw new Error(`input=${JSON.stringify(input)} is ${amount.error}`);
  return amount.amountSatang;
}
