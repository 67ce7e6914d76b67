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
  ['', null],
  ['81', null],
  ['2.5', null],
  ['-1', null],
])('reads "%s" years of teaching as %s', (input, expectedYears) => {
  expect(parseYearsTeaching(input)).toBe(expectedYears);
});

it.each([
  [4_999, false],
  [5_000, true],
  [2_000_000, true],
  [2_000_001, false],
])('reports a price of %i satang as in range: %s', (priceSatang, expectedResult) => {
  expect(isPriceInRange(priceSatang)).toBe(expectedResult);
});

it('returns an unedited profile unchanged', () => {
  const profile = { ...PROFILE_INPUT, acceptsQr: false };

  expect(buildProfileInput(buildFormValues(profile))).toEqual(profile);
});
