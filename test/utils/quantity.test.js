import * as fc from 'fast-check';
import { formatInteger, MAX_QUANTITY, parseQuantity } from '../../src/utils/quantity.js';

test.each([
  ['1200', 1200],
  ['1,200', 1200],
  ['1.200', 1200],
  ['1 200', 1200],
  ['007', 7],
  ['0', 0],
  [' 12 ', 12],
  ['12.00', 12],
  ['1,000', 1000],
  ['１２', 12],
  ['999,999', 999_999],
])('parses %j as %i', (text, quantity) => {
  expect(parseQuantity(text)).toEqual({ quantity });
});

test.each([
  ['', 'empty'],
  ['2.5', 'notWholeNumber'],
  ['12 cs', 'notWholeNumber'],
  ['-1', 'notWholeNumber'],
  ['0.125', 'notWholeNumber'],
  ['1,20', 'notWholeNumber'],
  ['1e3', 'notWholeNumber'],
  ['.', 'notWholeNumber'],
  ['1000000', 'tooLarge'],
])('rejects %j as %s', (text, errorCode) => {
  expect(parseQuantity(text)).toEqual({ errorCode });
});

test('every quantity parses back with any grouping', () => {
  fc.assert(
    fc.property(fc.nat(MAX_QUANTITY), fc.constantFrom('', ',', '.', ' '), (quantity, separator) => {
      expect(parseQuantity(formatInteger(quantity, separator))).toEqual({ quantity });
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
