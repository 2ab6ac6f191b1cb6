import * as fc from 'fast-check';
import {
  formatAmount,
  formatDecimal,
  formatMoney,
  MAX_AMOUNT_MINOR,
  parseMoney,
  removeMinusSign,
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
    ['1\u00a0250,00\u00a0$', 125000],
    ['1\u202f250', 125000],
    ["1'250.00", 125000],
    ['US$25', 2500],
    ['25,-', 2500],
    ['1.250,–', 125000],
    ['USD $25', 2500],
    ['$25 USD', 2500],
    ['$.50', 50],
    ['18.5000', 1850],
    ['0.500', 50],
    ['1234.500', 123450],
    ['1,250.500', 125050],
    ['1,25,000.00', 12500000],
    ['12,34,567', 123456700],
    ['۱۲', 1200],
    ['١٢٫٥٠', 1250],
    ['١٬٢٥٠', 125000],
    ['१२.५', 1250],
    ['2\u20605\u00ad', 2500],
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
    ['5.00-', 'negative'],
    ['\u2060\u00ad', 'empty'],
    ['€40', 'otherCurrency'],
    ['25 EUR', 'otherCurrency'],
    ['C$25', 'otherCurrency'],
    ['$25 CAD', 'otherCurrency'],
    ['25¢', 'otherCurrency'],
    ['12 each', 'notANumber'],
    ['2k', 'notANumber'],
    ['25 (each)', 'notANumber'],
    ['10-20', 'notANumber'],
    ['USD.50', 'misplacedSeparator'],
    ['1,250,00', 'misplacedSeparator'],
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
  ['25.000', '.', ['25', '25000']],
  ['$1.250', '.', ['1.25', '1250']],
  ['1,250', ',', ['1,25', '1250']],
  ['١٢٫٥٠٠', ',', ['12,5', '12500']],
])('%s is ambiguous where the decimal separator is "%s"', (text, separator, readings) => {
  expect(parseMoney(text, separator)).toEqual({ errorCode: 'ambiguous', readings });
});

test.each([
  ['25 TRY', 'TRY'],
  ['₺25', 'TRY'],
  ['25 €', 'EUR'],
  ['$25', 'CAD'],
  ['C$25', 'CAD'],
  ['CA$ 25', 'CAD'],
  ['$25', 'CLP'],
  ['S$25', 'SGD'],
  ['R$ 25', 'BRL'],
  ['25 zł', 'PLN'],
  ['Ksh 25', 'KES'],
  ['￥25', 'JPY'],
  ['zzz 25', 'ZZZ'],
])('%s is 25.00 when the currency is %s', (text, currency) => {
  expect(parseMoney(text, '.', currency)).toEqual({ amountMinor: 2500 });
});

test.each([
  ['$25', 'EUR'],
  ['US$25', 'CAD'],
  ['25 USD', 'TRY'],
])('%s is another currency than %s', (text, currency) => {
  expect(parseMoney(text, '.', currency)).toEqual({ errorCode: 'otherCurrency' });
});

test('an amount that a screen shows parses back in every currency', () => {
  const failingCurrencies = Intl.supportedValuesOf('currency').filter(
    (currency) => parseMoney(formatMoney(123605, currency), '.', currency).amountMinor !== 123605,
  );
  expect(failingCurrencies).toEqual([]);
});

test.each([
  ['-150', '150'],
  ['−$150.00', '$150.00'],
  ['(150.00)', '150.00'],
  ['150-', '150'],
  ['10-20', '10-20'],
])('removeMinusSign turns %j into %j', (text, expected) => {
  expect(removeMinusSign(text)).toBe(expected);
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
