import { validateOverrideForm } from '../../src/domain/forms/overrideForm.js';

const validateOverride = (values) => validateOverrideForm(values, '.');

describe('estimate override', () => {
  test.each([
    ['', null],
    ['0', 0],
    ['1,000,000,000', 1_000_000_000_00],
  ])('%j is stored as %j', (text, expected) => {
    expect(validateOverride({ estimatedValueOverrideMinor: text }).fields).toEqual({
      estimatedValueOverrideMinor: expected,
    });
  });

  test('rejects more than 1,000,000,000.00', () => {
    expect(validateOverride({ estimatedValueOverrideMinor: '1000000000.01' }).errors).toEqual({
      estimatedValueOverrideMinor: 'The most is 1,000,000,000.00.',
    });
  });
});
