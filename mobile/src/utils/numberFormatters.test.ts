import { DAY_MS, HOUR_MS, MINUTE_MS } from './dates';
import { createNumberFormatters, formatMinutesAndSeconds } from './numberFormatters';

it.each([
  ['en', 60_000, '฿600'],
  ['en', 60_050, '฿600.50'],
  ['en', -120_000, '−฿1,200'],
  ['de', 120_050, '฿1.200,50'],
  ['th', 120_000, '฿1,200'],
])('formats in %s %i satang as %s', (language, amountSatang, expectedText) => {
  expect(createNumberFormatters(language).formatBaht(amountSatang)).toBe(expectedText);
});

it('shows two decimals in an exact amount', () => {
  expect(createNumberFormatters('en').formatExactBaht(60_000)).toBe('฿600.00');
});

it('isolates a signed amount, in Western digits, in Arabic', () => {
  expect(createNumberFormatters('ar').formatSignedBaht(60_000)).toBe('\u2068+฿600.00\u2069');
});

it.each([
  [20_000, '1 min'],
  [59 * MINUTE_MS, '59 min'],
  [47 * HOUR_MS, '47 h'],
  [48 * HOUR_MS, '2 days'],
])('formats %i ms as %s', (spanMs, expectedText) => {
  expect(createNumberFormatters('en').formatTimeSpan(spanMs)).toBe(expectedText);
});

it.each([
  ['ru', 2, '2 дня'],
  ['ru', 5, '5 дней'],
  ['ru', 21, '21 день'],
  ['ar', 2, 'يومان'],
  ['ar', 3, '3 أيام'],
  ['ar', 11, '11 يومًا'],
  ['ar', 100, '100 يوم'],
])('uses the %s plural for %i days', (language, dayCount, expectedText) => {
  expect(createNumberFormatters(language).formatTimeSpan(dayCount * DAY_MS)).toBe(expectedText);
});

it.each([
  [872, '14:32'],
  [59.6, '1:00'],
  [-3, '0:00'],
])('formats %d s as %s', (totalSeconds, expectedText) => {
  expect(formatMinutesAndSeconds(totalSeconds)).toBe(expectedText);
});
