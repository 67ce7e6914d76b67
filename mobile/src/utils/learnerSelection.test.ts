import { toggleProfile, toggleSelf } from './learnerSelection';

const ONLY_SELF = { includesSelf: true, learnerProfileIds: [], learnerCount: 1 };
const ONLY_MINT = { includesSelf: false, learnerProfileIds: ['mint'], learnerCount: 1 };

it('replaces the account holder with the first profile', () => {
  expect(toggleProfile(ONLY_SELF, 'mint')).toEqual(ONLY_MINT);
});

it('selects the account holder when the last profile is cleared', () => {
  expect(toggleProfile(ONLY_MINT, 'mint')).toEqual(ONLY_SELF);
});

it('keeps the account holder when nobody else is selected', () => {
  expect(toggleSelf(ONLY_SELF)).toEqual(ONLY_SELF);
});

it('counts the account holder beside a profile', () => {
  expect(toggleSelf(ONLY_MINT).learnerCount).toBe(2);
});

it('lowers the count when one of two profiles is cleared', () => {
  expect(toggleProfile(toggleProfile(ONLY_MINT, 'tae'), 'tae').learnerCount).toBe(1);
});

it('keeps a count that the user raised', () => {
  expect(toggleProfile({ ...ONLY_MINT, learnerCount: 3 }, 'tae').learnerCount).toBe(3);
});
