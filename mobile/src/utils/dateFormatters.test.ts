import { createDateFormatters } from './dateFormatters';

const english = createDateFormatters('en');
// Still Sunday in Los Angeles, the zone of the tests.
const MONDAY_MORNING = '2027-03-01T10:00:00+07:00';

it("shows Bangkok's date and time in any zone", () => {
  expect(english.formatDateTime(MONDAY_MORNING)).toBe('Mon 1 Mar, 10:00');
});

it("shows a time that the phone's zone skips for daylight saving", () => {
  expect(english.formatTime('2027-03-14T02:30:00+07:00')).toBe('02:30');
});

it('shows the Buddhist year in Thai', () => {
  expect(createDateFormatters('th').formatDate('2027-03-01', 'full')).toBe('วันจันทร์ที่ 1 มีนาคม 2570');
});

it('isolates a time range, in Western digits, in Arabic', () => {
  expect(createDateFormatters('ar').formatTimeRange(MONDAY_MORNING, 60)).toBe(
    '\u206810:00–11:00\u2069',
  );
});

it('isolates working hours in Arabic', () => {
  expect(createDateFormatters('ar').formatWindow({ startMin: 600, endMin: 1440 })).toBe(
    '\u206810:00–24:00\u2069',
  );
});

it.each([
  ['2027-02-28', 'Yesterday'],
  ['2027-03-01', 'Today'],
  ['2027-03-02', 'Tomorrow'],
  ['2027-03-03', 'Wed 3 Mar'],
])('formats %s as %s on 1 March in Bangkok', (date, expectedText) => {
  expect(english.formatRelativeDate(date, 'short', MONDAY_MORNING)).toBe(expectedText);
});

it.each([
  ['2027-03-01T00:00:00+07:00', '00:00'],
  ['2027-02-28T23:59:00+07:00', '28 Feb, 23:59'],
])('formats the timestamp %s as %s on 1 March in Bangkok', (instant, expectedText) => {
  expect(english.formatTimestamp(instant, MONDAY_MORNING)).toBe(expectedText);
});
