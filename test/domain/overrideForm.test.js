import { validateOverrideForm } from '../../src/domain/forms/overrideForm.js';

const validateOverride = (overrideText) =>
  validateOverrideForm({ overrideText }, { decimalSeparator: '.', currency: 'USD' });

describe('estimate override', () => {
  test.each([
    ['', null],
    ['\u2060', null],
    ['0', 0],
    ['1,000,000,000', 1_000_000_000_00],
  ])('%j is stored as %j', (text, expected) => {
    expect(validateOverride(text).fields).toEqual({ estimatedValueOverrideMinor: expected });
  });

  test('rejects more than 1,000,000,000.00', () => {
    expect(validateOverride('1000000000.01').errors).toEqual({
      overrideText: 'The most is 1,000,000,000.00.',
    });
  });
});
