import {
  buildContactPatch,
  buildNewClaimValues,
  calculateNextDueDate,
  restoreClaimValues,
  validateClaimForm,
} from '../../src/domain/forms/claimForm.js';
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
    { shipDate: TODAY, discoveredDate: TODAY },
    { deliveryDate: '1900-01-01', dueDate: '2999-12-31' },
  ])('accepts %j', (values) => {
    expect(validateClaim(values).errors).toEqual({});
  });

  test.each([
    [{ carrier: '  ' }, ['carrier']],
    [{ proNumber: ' ' }, ['proNumber', 'bolNumber']],
    [{ dueDate: '2027-01-09' }, ['dueDate']],
    [{ shipDate: '2027-01-11' }, ['shipDate']],
    [{ discoveredDate: '2027-01-09' }, ['discoveredDate']],
  ])('rejects %j at %j', (values, names) => {
    expect(Object.keys(validateClaim(values).errors)).toEqual(names);
  });

  describe.each(['0001-01-01', '1899-12-31', '3000-01-01', '9999-12-31'])('%s', (date) => {
    test.each(['deliveryDate', 'dueDate', 'shipDate', 'discoveredDate', 'nextActionDate'])(
      'in %s is out of range, and causes no other error',
      (name) => {
        expect(validateClaim({ [name]: date }).errors).toEqual({
          [name]: 'Pick a date from 1900 to 2999.',
        });
      },
    );
  });
});

test.each([
  ['2027-02-03', '2027-02-04'],
  ['2027-02-04', '2027-02-04'],
  ['2027-02-02', '2027-02-02'],
])(
  'with a 30-day window, due date %s becomes %s when delivery moves a day',
  (dueDate, expected) => {
    const dates = { deliveryDate: '2027-01-04', dueDate };
    expect(calculateNextDueDate(dates, '2027-01-05', 30)).toBe(expected);
  },
);

describe('restoreClaimValues', () => {
  const blankValues = buildNewClaimValues(DEFAULT_SETTINGS, TODAY);
  const restoreValues = (values) => restoreClaimValues(values, blankValues, () => 'Desk A');

  test('round-trips current values', () => {
    const values = { ...blankValues, carrier: 'A', carrierContact: 'Pat', shipDate: '2027-01-02' };
    expect(restoreValues(values)).toEqual(values);
  });

  test('completes version 1 values, and treats their carrier’s contact as suggested', () => {
    const values = { carrier: 'A', carrierContact: 'Desk A' };
    expect(restoreValues({ ...values, isDueDateCustom: false })).toEqual({
      ...blankValues,
      ...values,
      suggestedContact: 'Desk A',
    });
  });
});

describe('a carrier change', () => {
  test.each([
    ['an empty contact', '', ''],
    ['a blank contact', ' ', ''],
    ['a suggested contact', 'Desk A', 'Desk A'],
    ['an erased suggestion', '', 'Desk A'],
  ])('replaces %s', (_name, carrierContact, suggestedContact) => {
    expect(buildContactPatch({ carrierContact, suggestedContact }, 'Desk B')).toEqual({
      carrierContact: 'Desk B',
      suggestedContact: 'Desk B',
    });
  });

  test('keeps a typed contact', () => {
    expect(buildContactPatch({ carrierContact: 'Pat', suggestedContact: 'Desk A' }, '')).toEqual(
      {},
    );
  });

  test('does not repeat a suggestion that the user erased', () => {
    const values = { carrierContact: '', suggestedContact: 'Desk A' };
    expect(buildContactPatch(values, 'Desk A')).toEqual({});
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
  'referenceNumber',
  'origin',
  'weight',
  'nextAction',
]);
testLengthLimit(validateClaim, 10_000, ['notes']);
