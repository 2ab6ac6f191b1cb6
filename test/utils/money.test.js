import * as fc from 'fast-check';
import {
  formatAmount,
  formatDecimal,
  formatMoney,
  MAX_AMOUNT_MINOR,
  parseMoney,
} from '../../src/utils/money.js';

const SEPARATORS = ['.', ','];

describe.each(SEPARATORS)('parseMoney where the decimal separator is "%s"', (separator) => {
  test.each([
    ['25', 2500],
    ['25.0', 2500],
    [' 25.00 ', 2500],
    ['$25.00', 2500],
    ['25.', 2500],
    ['19.99', 1999],
    ['.5', 50],
    ['86,40', 8640],
    ['0', 0],
    ['007.10', 710],
    ['$1,250.00', 125000],
    ['1.250,00', 125000],
    ['1 250,00', 125000],
    ['USD 1250', 125000],
    ['1250 usd', 125000],
    ['1\u00a0250,00\u00a0€', 125000],
    ['1\u202f250', 125000],
    ["CHF 1'250.00", 125000],
    ['CA$ 1250', 125000],
    ['1,250,000', 125000000],
    ['２５．５', 2550],
    ['\u200e25\n', 2500],
    ['1,000,000,000.00', MAX_AMOUNT_MINOR],
  ])('parses %j as %i', (text, amountMinor) => {
    expect(parseMoney(text, separator)).toEqual({ amountMinor });
  });

  test.each([
    ['', 'empty'],
    ['  ', 'empty'],
    ['-5', 'negative'],
    ['$-5', 'negative'],
    ['(5.00)', 'negative'],
    ['12abc', 'notANumber'],
    ['12 pcs', 'notANumber'],
    ['1e3', 'notANumber'],
    ['$', 'notANumber'],
    ['.', 'notANumber'],
    ['1.2.3', 'misplacedSeparator'],
    ['12 50', 'misplacedSeparator'],
    ['1,25.00', 'misplacedSeparator'],
    ['0.125', 'tooManyDecimals'],
    ['0,125', 'tooManyDecimals'],
    ['0.0642', 'tooManyDecimals'],
    ['1234,567', 'tooManyDecimals'],
    ['1,250.125', 'tooManyDecimals'],
    ['1,000,000,000.01', 'tooLarge'],
  ])('rejects %j as %s', (text, errorCode) => {
    expect(parseMoney(text, separator)).toEqual({ errorCode });
  });
});

test.each([
  ['1,250', '.'],
  ['1.250', ','],
])('%s is grouped where the decimal separator is "%s"', (text, separator) => {
  expect(parseMoney(text, separator)).toEqual({ amountMinor: 125000 });
});

test.each([
  ['1.250', '.'],
  ['1,250', ','],
])('%s has three decimals where the decimal separator is "%s"', (text, separator) => {
  expect(parseMoney(text, separator)).toEqual({ errorCode: 'tooManyDecimals' });
});

test('a formatted amount parses back on any phone', () => {
  const separator = fc.constantFrom(...SEPARATORS);
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }),
      separator,
      separator,
      (amountMinor, writer, reader) => {
        expect(parseMoney(formatAmount(amountMinor, writer), reader)).toEqual({ amountMinor });
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test('an accepted amount has exactly the typed digits, so nothing is rounded or dropped', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0112345999.., $-e'), maxLength: 10 });
  const trimZeros = (digits) => digits.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  fc.assert(
    fc.property(text, fc.constantFrom(...SEPARATORS), (input, separator) => {
      const { amountMinor, errorCode } = parseMoney(input, separator);
      fc.pre(!errorCode);
      expect(trimZeros(String(amountMinor))).toBe(trimZeros(input));
    }),
    { seed: 2, numRuns: 1000 },
  );
});

test.each([
  ['USD', '$1,236.05'],
  ['EUR', '€1,236.05'],
  ['JPY', '¥1,236.05'],
  ['ZZZ', 'ZZZ 1,236.05'],
])('formatMoney shows %s with two decimals', (currency, expected) => {
  expect(formatMoney(123605, currency)).toBe(expected);
});

test('formatDecimal pads an amount below one', () => {
  expect(formatDecimal(5)).toBe('0.05');
});

test.each([0.5, NaN, 2 ** 53])('formatting throws on the unsafe amount %d', (amountMinor) => {
  expect(() => formatDecimal(amountMinor)).toThrow(RangeError);
});
