import { formatCsv } from './csv';

it('starts with a byte order mark and ends lines as Excel does', () => {
  expect(formatCsv([['วันที่', -60.5]], 'th')).toBe('\uFEFF"วันที่",-60.50\r\n');
});

it('uses semicolons and decimal commas in German', () => {
  expect(formatCsv([['Datum', 1540]], 'de')).toBe('\uFEFF"Datum";1540,00\r\n');
});

it.each([
  ['มิ้นท์', '"มิ้นท์"'],
  ['', '""'],
  ['Mint "M", 7', '"Mint ""M"", 7"'],
  ['=1+1', `"'=1+1"`],
  ['+66 Ann', `"'+66 Ann"`],
  ['-Ann', `"'-Ann"`],
  ['@Ann', `"'@Ann"`],
  ['＝1+1', `"'＝1+1"`],
  ['007', `"'007"`],
  ['Ann;=1+1', `"Ann;'=1+1"`],
])('writes the user text %j as %s', (userText, expectedCell) => {
  expect(formatCsv([[{ userText }]], 'en')).toBe(`\uFEFF${expectedCell}\r\n`);
});
