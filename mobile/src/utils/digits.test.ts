import { normalizeDigits } from './digits';

it.each([
  ['Arabic-Indic', '٠١٢٣٤٥٦٧٨٩'],
  ['Persian', '۰۱۲۳۴۵۶۷۸۹'],
  ['Thai', '๐๑๒๓๔๕๖๗๘๙'],
  ['full-width', '０１２３４５６７８９'],
])('converts %s digits to ASCII', (_scriptName, text) => {
  expect(normalizeDigits(text)).toBe('0123456789');
});
