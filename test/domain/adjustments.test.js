import { addAdjustment } from '../../src/domain/adjustments.js';
import {
  buildAdjustmentValues,
  deriveDirection,
  NEW_ADJUSTMENT_VALUES,
  validateAdjustmentForm,
} from '../../src/domain/forms/adjustmentForm.js';
import { isReady } from '../../src/domain/readiness.js';
import { calculateEstimatedValue } from '../../src/domain/value.js';
import { buildTestClaim } from '../support/builders.js';
import { testLargePaste, testLengthLimit } from '../support/formChecks.js';

const FREIGHT = { label: 'Freight charges', amountMinor: 166_48 };
const SALVAGE = { label: 'Salvage', amountMinor: -150_00 };
const LINES = [{ count: 3, unitValueMinor: 520_00 }];

function validateAdjustment(values) {
  return validateAdjustmentForm(
    { ...buildAdjustmentValues(FREIGHT, '.'), ...values },
    { decimalSeparator: '.', currency: 'USD' },
  );
}

describe('the estimate', () => {
  test('of lines of 1,560.00, freight of 166.48 and salvage of 150.00 is 1,576.48', () => {
    const claim = buildTestClaim({ lines: LINES, adjustments: [FREIGHT, SALVAGE] });
    expect(calculateEstimatedValue(claim)).toBe(1576_48);
  });

  test('is never under 0', () => {
    expect(calculateEstimatedValue(buildTestClaim({ adjustments: [SALVAGE] }))).toBe(0);
  });

  test('is the override, whatever the adjustments', () => {
    const claim = buildTestClaim({ adjustments: [FREIGHT], estimatedValueOverrideMinor: 5_00 });
    expect(calculateEstimatedValue(claim)).toBe(5_00);
  });
});

test('an adjustment is no line for the Ready rule', () => {
  expect(isReady(buildTestClaim({ lines: [], adjustments: [FREIGHT] }))).toBe(false);
});

test('adjustment 21 is rejected', () => {
  const claim = buildTestClaim({ adjustments: Array(20).fill(FREIGHT) });
  expect(() => addAdjustment(claim, 'new', FREIGHT)).toThrow(/adjustmentLimit/);
});

describe('adjustment form', () => {
  test.each([
    ['add', '150', 150_00],
    ['subtract', '150', -150_00],
    ['subtract', '-150', -150_00],
    ['subtract', '($150.00)', -150_00],
  ])('%s with %j is %i', (direction, amountText, expected) => {
    expect(validateAdjustment({ direction, amountText }).fields.amountMinor).toBe(expected);
  });

  test.each([
    [{ label: ' \u2060' }, 'label', /what it is for/],
    [{ amountText: '' }, 'amountText', /Enter the amount/],
    [{ amountText: '0.00' }, 'amountText', /above 0/],
    [{ amountText: '10-20' }, 'amountText', /digits only/],
    [{ amountText: '€40' }, 'amountText', /in USD/],
    [{ amountText: '1000000000.01' }, 'amountText', /The most is/],
  ])('rejects %j at %s', (values, name, pattern) => {
    expect(validateAdjustment(values).errors).toEqual({ [name]: expect.stringMatching(pattern) });
  });

  test.each([
    ['Freight charges', 'add'],
    ['Repair', 'add'],
    ['Salvage', 'subtract'],
    ['Discount', 'subtract'],
    ['less SALVAGE value', 'subtract'],
  ])('the label %j starts as %s', (label, expected) => {
    expect(deriveDirection({ ...NEW_ADJUSTMENT_VALUES, label })).toBe(expected);
  });
});

testLengthLimit(validateAdjustment, 200, ['label']);
testLargePaste(validateAdjustment, ['label', 'amountText']);
