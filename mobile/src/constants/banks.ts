import type { BankCode } from '@/api/generated';

import { createEnumTable } from './enumTable';

/** The most used banks come first. */
export const BANK_COLORS = createEnumTable<BankCode, string>({
  unknown: '#536471',
  '004': '#138F2D', // Kasikornbank
  '014': '#4E2E7F', // SCB
  '002': '#1E4598', // Bangkok Bank
  '006': '#1595D3', // Krung Thai
  '025': '#705F5F', // Krungsri
  '011': '#0050F0', // ttb
  '030': '#EB198D', // GSB
  '034': '#4B9B1D', // BAAC
  '022': '#7E2F35', // CIMB Thai
  '033': '#E56A10', // GH Bank
  '070': '#C50F1C', // ICBC Thai
  '066': '#184615', // Islamic Bank
  '069': '#635F98', // Kiatnakin Phatra
  '073': '#6D6E71', // LH Bank
  '071': '#0A4AB3', // Thai Credit
  '067': '#12549F', // TISCO
  '024': '#0B3979', // UOB
});

// `Object.keys` is typed as `string[]`, although the record's keys are exactly the bank codes.
export const BANK_CODES = Object.keys(BANK_COLORS) as BankCode[];

export const MAX_ACCOUNT_NAME_LENGTH = 80;
export const ACCOUNT_NUMBER_LENGTH = { min: 10, max: 14 };
export const MAX_BANK_REFERENCE_LENGTH = 64;
