import { normalizeLookupTerm } from './lookup';

it.each([
  ['081-234-5678', '+66812345678'],
  ['+66 (0)81 234 5678', '+66812345678'],
  ['๐๘๑๒๓๔๕๖๗๘', '+66812345678'],
  [' Hana@Example.com ', 'hana@example.com'],
  ['\u202A18F2A9C4D07B3E51A6C8E0F2B4D69713\u202C\n', '18f2a9c4d07b3e51a6c8e0f2b4d69713'],
  [' Ploy S. ', 'Ploy S.'],
])('normalizes %j to %j', (typedText, expectedTerm) => {
  expect(normalizeLookupTerm(typedText)).toBe(expectedTerm);
});
