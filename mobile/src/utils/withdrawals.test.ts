import { BANK_ACCOUNT } from '@test/fixtures/wallet';

import { buildWithdrawalInput, formatAccountNumber, isValidAccountNumber } from './withdrawals';

it.each([
  ['1,000', 100_000],
  ['1000.00', 100_000],
  [' ฿1000 ', 100_000],
  ['๑๐๐๐', 100_000],
  ['100,50', 10_050],
])('reads the amount %j as %i satang', (amount, expectedSatang) => {
  expect(buildWithdrawalInput({ ...BANK_ACCOUNT, amount }).amountSatang).toBe(expectedSatang);
});

it.each([
  ['123-4-56789-0', '1234567890'],
  [' 012 345 6789 ', '0123456789'],
  ['๑๒๓๔๕๖๗๘๙๐', '1234567890'],
])('reads the account number %j as %s', (accountNumber, expectedDigits) => {
  const values = { ...BANK_ACCOUNT, accountNumber, amount: '100' };

  expect(isValidAccountNumber(accountNumber)).toBe(true);
  expect(buildWithdrawalInput(values).accountNumber).toBe(expectedDigits);
});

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
