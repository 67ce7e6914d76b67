import { parseYear } from './teachingHistory';

it.each([
  ['2018', 2018],
  [' 2027 ', 2027],
  ['2561', 2018],
  ['พ.ศ. ๒๕๖๑', 2018],
])('reads "%s" as %i', (input, expectedYear) => {
  expect(parseYear(input, 2027)).toBe(expectedYear);
});

it.each(['', '18', '1939', '2028', '2571', '20188', '2018-2020'])(
  'refuses the year "%s"',
  (input) => {
    expect(parseYear(input, 2027)).toBeNull();
  },
);
