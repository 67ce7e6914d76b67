import { createEnumTable } from './enumTable';

const TONES = createEnumTable({ unknown: 'neutral', paid: 'success' });

it.each([
  ['paid', 'success'],
  ['disputed', 'neutral'],
])('maps %s to %s', (status, expectedTone) => {
  expect(TONES[status]).toBe(expectedTone);
});

it('lists only the values of the enum as its keys', () => {
  expect(Object.keys(TONES)).toEqual(['paid']);
});
