import { addLineItem, removeLineItem, putLineItem } from '../../src/domain/lineItems.js';
import {
  calculateEstimatedValue,
  calculateLineValue,
  listCountedUnits,
} from '../../src/domain/value.js';
import { buildLine, buildTestClaim } from '../support/builders.js';

const MIXED_LINE = buildLine({
  qtyShipped: 100,
  qtyReceived: 90,
  qtyRejected: 5,
  unitValueMinor: 1200,
});

describe('value', () => {
  test.each([
    ['short', 12000],
    ['damaged', 6000],
    ['rejected', 6000],
  ])('a %s line counts only its own condition', (condition, expected) => {
    expect(calculateLineValue({ ...MIXED_LINE, condition })).toBe(expected);
  });

  test('a line with includesShortage also counts its missing units', () => {
    expect(calculateLineValue({ ...MIXED_LINE, includesShortage: true })).toBe(18000);
  });

  test('a line with includesShortage lists each condition', () => {
    expect(listCountedUnits({ ...MIXED_LINE, includesShortage: true })).toEqual([
      { condition: 'damaged', unitCount: 5 },
      { condition: 'short', unitCount: 10 },
    ]);
  });

  test('a line with includesShortage omits a condition without units', () => {
    expect(listCountedUnits({ ...MIXED_LINE, qtyRejected: 0, includesShortage: true })).toEqual([
      { condition: 'short', unitCount: 10 },
    ]);
  });

  test('the estimate leaves out resolved lines', () => {
    const claim = buildTestClaim({ lines: [{ count: 2 }, { count: 5, resolved: true }] });
    expect(calculateEstimatedValue(claim)).toBe(2000);
  });

  test('an override of 0 replaces the subtotal', () => {
    expect(calculateEstimatedValue(buildTestClaim({ estimatedValueOverrideMinor: 0 }))).toBe(0);
  });
});

describe('limits', () => {
  test('line 201 is rejected', () => {
    const claim = buildTestClaim({ lines: Array(200).fill({}) });
    expect(() => addLineItem(claim, 'new', buildLine({}))).toThrow(/lineItemLimit/);
  });

  test.each([false, true])(
    'a total over 1,000,000,000.00 is rejected when resolved is %s',
    (resolved) => {
      const claim = buildTestClaim({
        lines: [{ count: 100, unitValueMinor: 10_000_000_00, resolved }],
      });
      expect(() => addLineItem(claim, 'new', buildLine({ unitValueMinor: 1 }))).toThrow(
        /lineTotalLimit/,
      );
    },
  );
});

test('a restored line returns to its index', () => {
  const claim = buildTestClaim({ lines: [{}, {}, {}] });
  const lineItem = claim.lineItems[1];
  expect(putLineItem(removeLineItem(claim, lineItem.id), lineItem)).toEqual(claim);
});

test('a restored line goes last if a new line has taken its sort order', () => {
  const claim = buildTestClaim();
  const [lineItem] = claim.lineItems;
  const changedClaim = addLineItem(removeLineItem(claim, lineItem.id), 'new', buildLine({}));
  expect(putLineItem(changedClaim, lineItem).lineItems).toMatchObject([
    { id: 'new', sortOrder: 0 },
    { id: lineItem.id, sortOrder: 1 },
  ]);
});
