import { i18n } from '@/locales/i18n';
import { setLanguage } from '@/store/language';

import { describeHistoryEntry, parseYear } from './teachingHistory';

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

it.each([
  [{ organization: 'Yamaha', startYear: 2018, endYear: 2022 }, 'Yamaha · 2018–2022'],
  [{ organization: 'Yamaha', startYear: 2018, endYear: 2018 }, 'Yamaha · 2018'],
  [{ organization: '', startYear: 2018, endYear: null }, 'Since 2018'],
])('describes %j as "%s"', (entry, expectedText) => {
  expect(describeHistoryEntry(entry, i18n.t)).toBe(expectedText);
});

it('uses Buddhist years in Thai', async () => {
  await setLanguage('th');

  expect(describeHistoryEntry({ organization: '', startYear: 2018, endYear: 2022 }, i18n.t)).toBe(
    '2561–2565',
  );
});
