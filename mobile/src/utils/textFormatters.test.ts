import { createTextFormatters } from './textFormatters';

const english = createTextFormatters('en');
const arabic = createTextFormatters('ar');
const thai = createTextFormatters('th');

it.each(['+66 81 234 5678', 'Ploy S.'])('isolates "%s" in Arabic', (text) => {
  expect(arabic.isolateText(text)).toBe(`\u2068${text}\u2069`);
});

it('isolates a name in Arabic', () => {
  expect(arabic.getDisplayName({ name: 'Ploy S.' })).toBe('\u2068Ploy S.\u2069');
});

it('isolates each detail in Arabic', () => {
  expect(arabic.joinDetails('Ploy S.', '1.2')).toBe('\u2068Ploy S.\u2069 · \u20681.2\u2069');
});

it('keeps a detail right to left when its Arabic words are already isolated', () => {
  expect(arabic.joinDetails('\u2067اليوم\u2069')).toBe('\u2067\u2067اليوم\u2069\u2069');
});

it('leaves out absent details', () => {
  expect(english.joinDetails('1.2 km', null, false, '', '9 years')).toBe('1.2 km · 9 years');
});

it.each([
  ['Ploy S.', 'Ploy'],
  ['Kru Jib', 'Jib'],
  ['ครูพลอย ศรีสุข', 'พลอย'],
  ['Kruger', 'Kruger'],
  ['Ploychanokwanwisutthiphong', 'Ploychanokwanwisutt…'],
  ['', 'Deleted account'],
])('shortens the name "%s" to "%s"', (name, expectedName) => {
  expect(english.getFirstName({ name })).toBe(expectedName);
});

it.each([
  [{ organization: 'Yamaha', startYear: 2018, endYear: 2022 }, 'Yamaha · 2018–2022'],
  [{ organization: 'Yamaha', startYear: 2018, endYear: 2018 }, 'Yamaha · 2018'],
  [{ organization: '', startYear: 2018, endYear: null }, 'Since 2018'],
])('describes %j as "%s"', (entry, expectedText) => {
  expect(english.describeHistoryEntry(entry)).toBe(expectedText);
});

it('uses Buddhist years in Thai', () => {
  const entry = { organization: '', startYear: 2018, endYear: 2022 };

  expect(thai.describeHistoryEntry(entry)).toBe('2561–2565');
});
