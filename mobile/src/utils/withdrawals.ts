import type { BankAccount, BankCode, WithdrawalInput } from '@/api/generated';
import { ACCOUNT_NUMBER_LENGTH } from '@/constants/banks';

import { parseValidAmountSatang } from './amounts';
import { normalizeDigits } from './digits';

export interface WithdrawalFormValues {
  bankCode: BankCode | null;
  accountName: string;
  accountNumber: string;
  amount: string;
}

const DIGIT_SEPARATORS = /[\s.\p{Dash_Punctuation}]/gu;

function normalizeAccountNumber(input: string): string {
  return normalizeDigits(input).replace(DIGIT_SEPARATORS, '');
}

export function isValidAccountNumber(input: string): boolean {
  const { min, max } = ACCOUNT_NUMBER_LENGTH;
  const digits = normalizeAccountNumber(input);
  return /^\d+$/.test(digits) && digits.length >= min && digits.length <= max;
}

/** Groups a ten-digit number as bank books print it: "123-4-56789-0". */
export function formatAccountNumber(digits: string): string {
  return digits.replace(/^(\d{3})(\d)(\d{5})(\d)$/, '$1-$2-$3-$4');
}

export function buildWithdrawalDefaults(account: BankAccount | null): WithdrawalFormValues {
  if (!account) return { bankCode: null, accountName: '', accountNumber: '', amount: '' };
  return { ...account, accountNumber: formatAccountNumber(account.accountNumber), amount: '' };
}

/** For values that the form has validated. */
export function buildWithdrawalInput(values: WithdrawalFormValues): WithdrawalInput {
  if (values.bankCode === null) throw new Error('values.bankCode is null');
  return {
    bankCode: values.bankCode,
    accountName: values.accountName.trim(),
    accountNumber: normalizeAccountNumber(values.accountNumber),
    amountSatang: parseValidAmountSatang(values.amount),
  };
}
