import { extractCode } from './signInCodes';

it.each([
  '012345',
  '012 345',
  ' 012-345\n',
  '0 1 2 3 4 5',
  '๐๑๒๓๔๕',
  '٠١٢٣٤٥',
  'For 10 minutes, your Jangwa code is 012345.',
])('extracts the code from %j', (typedText) => {
  expect(extractCode(typedText)).toBe('012345');
});

it('replaces typed digits with a code pasted after them', () => {
  expect(extractCode('999012 345')).toBe('012345');
});

it('keeps the digits of an incomplete code', () => {
  expect(extractCode('01a')).toBe('01');
});
