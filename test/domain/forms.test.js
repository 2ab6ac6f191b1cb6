import { buildNewClaimValues, validateClaimForm } from '../../src/domain/forms/claimForm.js';
import { NEW_EVIDENCE_VALUES, validateEvidenceForm } from '../../src/domain/forms/evidenceForm.js';
import { buildLineValues, validateLineForm } from '../../src/domain/forms/lineItemForm.js';
import { validateOverrideForm } from '../../src/domain/forms/overrideForm.js';
import { isDeleteConfirmed, validateSettingsForm } from '../../src/domain/forms/settingsForm.js';
import { DEFAULT_SETTINGS } from '../../src/domain/settings.js';
import { buildLine, TODAY } from '../support/builders.js';

function validateClaim(values) {
  const defaults = {
    ...buildNewClaimValues(DEFAULT_SETTINGS, TODAY),
    carrier: 'A',
    proNumber: '1',
  };
  return validateClaimForm({ ...defaults, ...values });
}

function validateLine(values, otherLineItems = []) {
  const defaults = buildLineValues(buildLine({ qtyShipped: 10 }), '.');
  return validateLineForm({ ...defaults, ...values }, { decimalSeparator: '.', otherLineItems });
}

const validateEvidence = (values) =>
  validateEvidenceForm({ ...NEW_EVIDENCE_VALUES, label: 'A', ...values }, []);
const validateOverride = (values) => validateOverrideForm(values, '.');

describe('claim form', () => {
  test.each([
    ['proNumber', ' 007-1 ', '007-1'],
    ['carrier', 'North\0line\u200b', 'Northline'],
    ['vendor', 'Moss\r\nPaper', 'Moss Paper'],
    ['notes', 'one\r\ntwo\n', 'one\ntwo'],
    ['nextAction', ' ', null],
  ])('%s %j is stored as %j', (name, text, expected) => {
    expect(validateClaim({ [name]: text }).fields[name]).toBe(expected);
  });

  test.each([
    { proNumber: '', bolNumber: '2' },
    { dueDate: TODAY },
    { deliveryDate: '2027-02-01' },
  ])('accepts %j', (values) => {
    expect(validateClaim(values).errors).toEqual({});
  });

  test.each([
    [{ carrier: '  ' }, ['carrier']],
    [{ proNumber: ' ' }, ['proNumber', 'bolNumber']],
    [{ dueDate: '2027-01-09' }, ['dueDate']],
  ])('rejects %j at %j', (values, names) => {
    expect(Object.keys(validateClaim(values).errors)).toEqual(names);
  });
});

describe('line form', () => {
  test('an empty Rejected is 0', () => {
    expect(validateLine({ qtyRejected: ' ' }).fields.qtyRejected).toBe(0);
  });

  test.each([
    { description: '', sku: '007' },
    { qtyRejected: '10' },
    { unitValueMinor: '0' },
    { unitValueMinor: '10,000,000.00' },
    { condition: 'short', qtyReceived: '9' },
  ])('accepts %j', (values) => {
    expect(validateLine(values).errors).toEqual({});
  });

  test.each([
    [{ description: ' ' }, 'description', /description or a SKU/],
    [{ qtyShipped: '' }, 'qtyShipped', /how many were shipped/],
    [{ qtyShipped: '2.5' }, 'qtyShipped', /whole numbers only/],
    [{ qtyShipped: '1000000' }, 'qtyShipped', /999,999 at most/],
    [{ qtyReceived: '11' }, 'qtyReceived', /more than the 10 shipped/],
    [{ qtyRejected: '11' }, 'qtyRejected', /more than the 10 received/],
    [{ condition: 'short' }, 'qtyReceived', /less than Shipped/],
    [{ unitValueMinor: '' }, 'unitValueMinor', /Enter an amount/],
    [{ unitValueMinor: '-5' }, 'unitValueMinor', /negative/],
    [{ unitValueMinor: '0.0642' }, 'unitValueMinor', /two decimals at most.*per-case price/],
    [{ unitValueMinor: '10000000.01' }, 'unitValueMinor', /10,000,000\.00/],
  ])('rejects %j at %s', (values, name, pattern) => {
    expect(validateLine(values).errors).toEqual({ [name]: expect.stringMatching(pattern) });
  });

  test('rejects a line that takes the claim over its total limit', () => {
    const otherLine = buildLine({ count: 100, unitValueMinor: 10_000_000_00 });
    expect(validateLine({}, [otherLine]).errors.unitValueMinor).toMatch('1,000,000,000.00');
  });
});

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

describe('settings', () => {
  test.each([
    ['defaultWindowDays', '1', 1],
    ['defaultWindowDays', '3,650', 3650],
    ['defaultWindowDays', '90 days', 90],
    ['riskThresholdDays', '0', 0],
    ['riskThresholdDays', '365', 365],
    ['currency', ' eUr ', 'EUR'],
  ])('%s %j is stored as %j', (name, text, expected) => {
    expect(validateSettingsForm({ [name]: text }).fields).toEqual({ [name]: expected });
  });

  test.each([
    ['defaultWindowDays', '0'],
    ['defaultWindowDays', '3651'],
    ['defaultWindowDays', '9 months'],
    ['riskThresholdDays', '366'],
    ['riskThresholdDays', ''],
    ['currency', 'euro'],
    ['currency', 'US$'],
  ])('%s rejects %j', (name, text) => {
    expect(Object.keys(validateSettingsForm({ [name]: text }).errors)).toEqual([name]);
  });

  test.each([
    ['DELETE', true],
    [' delete ', true],
    ['delet', false],
    ['', false],
  ])('%j as the delete confirmation is %s', (text, expected) => {
    expect(isDeleteConfirmed(text)).toBe(expected);
  });
});

const listFields = (validateValues, limit, names) =>
  names.map((name) => [name, limit, validateValues]);

describe.each([
  ...listFields(validateClaim, 200, [
    'carrier',
    'proNumber',
    'bolNumber',
    'vendor',
    'receiver',
    'location',
    'carrierContact',
    'nextAction',
  ]),
  ...listFields(validateClaim, 10_000, ['notes']),
  ...listFields(validateLine, 200, ['description', 'sku']),
  ...listFields(validateEvidence, 200, ['label', 'reference']),
  ...listFields(validateSettingsForm, 200, ['companyName', 'defaultReceiver', 'defaultLocation']),
  ...listFields(validateSettingsForm, 10_000, ['packetHeader', 'disclaimer']),
])('length of %s', (name, limit, validateValues) => {
  test(`${limit} characters are accepted`, () => {
    expect(validateValues({ [name]: 'x'.repeat(limit) }).errors).toEqual({});
  });

  test('one more is rejected', () => {
    expect(validateValues({ [name]: 'x'.repeat(limit + 1) }).errors[name]).toMatch(
      'characters or fewer',
    );
  });
});

// A pattern that backtracks quadratically would exceed the test timeout on these.
describe.each([
  ['digits', '1'],
  ['spaces', ' '],
  ['groups', ',000'],
  ['labels', 'usd '],
])('a 1 MB paste of %s', (_name, unit) => {
  test.each([
    ...listFields(validateLine, null, ['qtyShipped', 'unitValueMinor', 'sku']),
    ...listFields(validateSettingsForm, null, ['defaultWindowDays', 'currency']),
  ])('is rejected in %s', (name, _limit, validateValues) => {
    const text = `${'1'.padEnd(1_000_000, unit)}x`;
    expect(Object.keys(validateValues({ [name]: text }).errors)).toEqual([name]);
  });
});
