import { buildStaffWithdrawal } from '@test/fixtures/wallet';

import { compareAccountName } from './accountNames';

it.each([
  ['MS. PLOY  SRISUK', 'Ploy Srisuk', 'exact'],
  ['นางสาวพลอย ศรีสุข', 'พลอย ศรีสุข', 'exact'],
  ['Ploy Srisuk', 'Ploy S.', 'partial'],
  ['Hana Sato', 'Hana', 'partial'],
  ['Ploy Wongsa', 'Ploy S.', 'none'],
  ['Ploy Srisuk', 'P. S.', 'none'],
  ['Ploy', 'Ploy Srisuk', 'none'],
  ['พลอย ศรีสุข', 'Ploy Srisuk', 'none'],
  ['Somchai Dee', '...', 'none'],
])('compares the holder %j with %j: %s', (accountName, approvedName, expectedMatch) => {
  const withdrawal = buildStaffWithdrawal({ accountName, approvedName });

  expect(compareAccountName(withdrawal)).toBe(expectedMatch);
});

it('ignores a profile name that was edited after approval', () => {
  const withdrawal = buildStaffWithdrawal({
    accountName: 'Somchai',
    approvedName: 'Ploy Srisuk',
    user: { name: 'Somchai' },
  });

  expect(compareAccountName(withdrawal)).toBe('none');
});

it('compares with the profile name when there is no approved name', () => {
  const withdrawal = buildStaffWithdrawal({
    accountName: 'Ploy S.',
    approvedName: null,
    user: { name: 'Ploy S.' },
  });

  expect(compareAccountName(withdrawal)).toBe('exact');
});
