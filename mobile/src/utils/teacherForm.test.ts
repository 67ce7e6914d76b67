import { PROFILE_INPUT } from '@test/fixtures/applications';

import {
  buildFormValues,
  buildProfileInput,
  isPriceInRange,
  parseYearsTeaching,
} from './teacherForm';

it.each([
  ['0', 0],
  [' 80 ', 80],
  ['๑๒', 12],
])('reads %j as %i years of teaching', (input, expectedYears) => {
  expect(parseYearsTeaching(input)).toBe(expectedYears);
});

it.each(['', '81', '2.5', '-1'])('refuses %j as years of teaching', (input) => {
  expect(parseYearsTeaching(input)).toBeNull();
});

it.each([5_000, 2_000_000])('accepts a price of %i satang', (priceSatang) => {
  expect(isPriceInRange(priceSatang)).toBe(true);
});

it.each([4_999, 2_000_001])('refuses a price of %i satang', (priceSatang) => {
  expect(isPriceInRange(priceSatang)).toBe(false);
});

it('returns an unedited profile unchanged', () => {
  const profile = { ...PROFILE_INPUT, acceptsQr: false };

  expect(buildProfileInput(buildFormValues(profile))).toEqual(profile);
});
