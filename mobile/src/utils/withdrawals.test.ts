import { BANK_ACCOUNT } from '@test/fixtures/wallet';

import { buildWithdrawalInput, formatAccountNumber, isValidAccountNumber } from './withdrawals';

it('converts the typed amount to satang', () => {
  expect(buildWithdrawalInput({ ...BANK_ACCOUNT, amount: '1,000' }).amountSatang).toBe(100_000);
});

it.each([
  ['123-4-56789-0', '1234567890'],
  [' 012 345 6789 ', '0123456789'],
  ['\u202A123\u20114\u201156789\u20110\u202C', '1234567890'],
  ['๑๒๓๔๕๖๗๘๙๐', '1234567890'],
])('reads the account number %j as %s', (accountNumber, expectedDigits) => {
  const values = { ...BANK_ACCOUNT, accountNumber, amount: '100' };

  expect(buildWithdrawalInput(values).accountNumber).toBe(expectedDigits);
});

it.each(['123-4-56789-0', ' 012 345 6789 ', '๑๒๓๔๕๖๗๘๙๐', '12345678901234'])(
  'accepts the account number %j',
  (accountNumber) => {
    expect(isValidAccountNumber(accountNumber)).toBe(true);
  },
);

it.each(['', '123456789', '123456789012345', '123-4-56789-O', 'xxx-x-56789-0'])(
  'refuses the account number %j',
  (accountNumber) => {
    expect(isValidAccountNumber(accountNumber)).toBe(false);
  },
);

it.each([
  ['1234567890', '123-4-56789-0'],
  ['020123456789', '020123456789'],
])('formats the account number %s as %s', (digits, expectedText) => {
  expect(formatAccountNumber(digits)).toBe(expectedText);
});
