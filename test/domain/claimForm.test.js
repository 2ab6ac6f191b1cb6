import { buildNewClaimValues, validateClaimForm } from '../../src/domain/forms/claimForm.js';
import { DEFAULT_SETTINGS } from '../../src/domain/settings.js';
import { TODAY } from '../support/builders.js';
import { testLengthLimit } from '../support/formChecks.js';

function validateClaim(values) {
  const defaults = {
    ...buildNewClaimValues(DEFAULT_SETTINGS, TODAY),
    carrier: 'A',
    proNumber: '1',
  };
  return validateClaimForm({ ...defaults, ...values });
}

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

testLengthLimit(validateClaim, 200, [
  'carrier',
  'proNumber',
  'bolNumber',
  'vendor',
  'receiver',
  'location',
  'carrierContact',
  'nextAction',
]);
testLengthLimit(validateClaim, 10_000, ['notes']);
