import { formatAmountInput, parseAmount } from './amounts';

it.each([
  ['1,000', 100_000],
  ['1000.00', 100_000],
  [' ฿1000 ', 100_000],
  ['๑๐๐๐', 100_000],
  ['1 000 บาท', 100_000],
  ['١٠٠٫٥', 10_050],
  ['100,50', 10_050],
  ['1,000.5', 100_050],
  ['1.000,50', 100_050],
  ['1\u202F000,50', 100_050],
  ['\u2068฿600\u2069', 60_000],
  ['19.99', 1999],
])('parses %j as %i satang', (input, expectedSatang) => {
  expect(parseAmount(input)).toEqual({ amountSatang: expectedSatang });
});

it.each([
  [' ', 'empty'],
  ['1.500', 'ambiguous'],
  ['-100', 'invalid'],
  ['100 50', 'invalid'],
  ['100บาท50', 'invalid'],
  ['1e3', 'invalid'],
  ['1,00,0', 'invalid'],
  ['1000.505', 'invalid'],
])('refuses %j as %s', (input, error) => {
  expect(parseAmount(input)).toEqual({ error });
});

it('parses back every formatted amount up to ฿50', () => {
  for (let amountSatang = 0; amountSatang <= 5000; amountSatang += 1) {
    expect(parseAmount(formatAmountInput(amountSatang))).toEqual({ amountSatang });
  }
});
