import {
  findUncountedUnits,
  isSameProduct,
  isShortageRepeated,
} from '../../src/domain/uncountedUnits.js';
import { buildLine } from '../support/builders.js';

const DAMAGED_LINE = buildLine({ qtyShipped: 100, qtyReceived: 90, qtyRejected: 5 });

test.each([
  [['Tile', null], [' TILE', null], true],
  [['Tile', 'T-1'], ['Tile', null], true],
  [['Tile', 'TL-100'], ['Floor tile', 'tl 100'], true],
  [['Tile', 'TL-100'], ['Floor tile', 'TL100'], true],
  [['Tile', 'T-1'], ['Tile', 'T-2'], false],
  [['Tile', '0123'], ['Tile', '123'], false],
  [['Tile', '1-23'], ['Tile', '12-3'], false],
  [['Pipe', 'P-1.5'], ['Pipe', 'P-15'], false],
  [['Pipe 1/2', null], ['Pipe 12', null], false],
  [['', 'T-1'], ['', null], false],
])('isSameProduct(%j, %j) is %s', (left, right, expected) => {
  const buildProduct = ([description, sku]) => buildLine({ description, sku });
  expect(isSameProduct(buildProduct(left), buildProduct(right))).toBe(expected);
});

describe('findUncountedUnits', () => {
  test.each([
    ['no other line', [], 10],
    ['a partner that counts some', [{ condition: 'short', count: 4 }], 6],
    ['a resolved line that covers some', [{ condition: 'short', count: 7, resolved: true }], 3],
    ['another product', [{ condition: 'short', count: 10, description: 'Crate' }], 10],
  ])('finds the missing units beside %s', (_name, otherLines, unitCount) => {
    expect(findUncountedUnits(DAMAGED_LINE, [DAMAGED_LINE, ...otherLines.map(buildLine)])).toEqual({
      condition: 'short',
      unitCount,
    });
  });

  test('finds the rejected units of a short line', () => {
    expect(findUncountedUnits({ ...DAMAGED_LINE, condition: 'short' }, [])).toEqual({
      condition: 'damaged',
      unitCount: 5,
    });
  });

  test('finds none beside a partner that counts them all', () => {
    const partner = buildLine({ condition: 'short', count: 10 });
    expect(findUncountedUnits(DAMAGED_LINE, [DAMAGED_LINE, partner])).toBeNull();
  });
});

test.each([
  [false, true],
  [true, false],
])('beside a combined line with resolved %s, isShortageRepeated is %s', (resolved, expected) => {
  const shortLine = buildLine({ condition: 'short' });
  const combinedLine = { ...DAMAGED_LINE, includesShortage: true, resolved };
  expect(isShortageRepeated(shortLine, [shortLine, combinedLine])).toBe(expected);
});
