import * as fc from 'fast-check';
import { formatInteger, MAX_QUANTITY, parseQuantity } from '../../src/utils/quantity.js';

test.each([
  ['1200', 1200],
  ['1,200', 1200],
  ['2.00', 2],
  ['2.0000', 2],
  ['1200.000', 1200],
  ['1,25,000', 125_000],
  ['۱۲', 12],
  ['১২', 12],
  ['𝟙𝟚', 12],
  ['1 200', 1200],
  ['007', 7],
  ['0', 0],
  [' 12 ', 12],
  ['12.00', 12],
  ['1,000', 1000],
  ['１２', 12],
  ['999,999', 999_999],
])('parses %j as %i', (text, quantity) => {
  expect(parseQuantity(text, '.')).toEqual({ quantity });
});

test.each([
  ['', 'empty'],
  ['2.5', 'notWholeNumber'],
  ['12 cs', 'notANumber'],
  ['-1', 'notANumber'],
  ['0.125', 'notWholeNumber'],
  ['1,20', 'notWholeNumber'],
  ['1e3', 'notANumber'],
  ['.', 'notANumber'],
  ['\u2060', 'empty'],
  ['1 20', 'misplacedSeparator'],
  ['1000000', 'tooLarge'],
])('rejects %j as %s', (text, errorCode) => {
  expect(parseQuantity(text, '.')).toEqual({ errorCode });
});

test.each([
  ['2.000', '.', ['2', '2000']],
  ['1.200', '.', ['1.2', '1200']],
  ['2,000', ',', ['2', '2000']],
])('%s is ambiguous where the decimal separator is "%s"', (text, separator, readings) => {
  expect(parseQuantity(text, separator)).toEqual({ errorCode: 'ambiguous', readings });
});

test('every quantity that a screen shows parses back on that phone', () => {
  fc.assert(
    fc.property(fc.nat(MAX_QUANTITY), fc.constantFrom(',', '.'), (quantity, separator) => {
      expect(parseQuantity(formatInteger(quantity, separator), separator)).toEqual({ quantity });
    }),
    { seed: 3, numRuns: 1000 },
  );
});

test('any text gives an error code or an integer within the limit', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,- x') }), (text) => {
      const { quantity, errorCode } = parseQuantity(text);
      return errorCode
        ? quantity === undefined
        : Number.isInteger(quantity) && quantity <= MAX_QUANTITY;
    }),
    { seed: 4, numRuns: 1000 },
  );
});
