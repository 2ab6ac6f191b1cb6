import { buildNewClaimValues } from '../../src/domain/forms/claimForm.js';
import { restoreClaimValues } from '../../src/domain/forms/unsavedClaimForm.js';
import { DEFAULT_SETTINGS } from '../../src/domain/settings.js';
import { TODAY } from '../support/builders.js';

const BLANK_VALUES = buildNewClaimValues(DEFAULT_SETTINGS, TODAY);

function restoreValues(unsavedClaim) {
  return restoreClaimValues(unsavedClaim, {
    settings: DEFAULT_SETTINGS,
    today: TODAY,
    findContact: (carrier) => (carrier === 'Ridgeway' ? 'Ridgeway desk' : ''),
  });
}

test('readable values round-trip', () => {
  const values = { ...BLANK_VALUES, type: 'short', carrier: 'Ridgeway', shipDate: '2027-01-02' };
  expect(restoreValues(values)).toEqual(values);
});

test.each([
  { carrier: 7 },
  { notes: null },
  { type: 'constructor' },
  { deliveryDate: null },
  { dueDate: 'soon' },
  { shipDate: '2027-02-30' },
  { isDueDateCustom: true },
  'text',
  [1],
])('%j gives the values of a new claim', (unsavedClaim) => {
  expect(restoreValues(unsavedClaim)).toEqual(BLANK_VALUES);
});

test('an unreadable due date follows the stored delivery date', () => {
  expect(restoreValues({ deliveryDate: '2025-03-01', dueDate: 5 }).dueDate).toBe('2025-11-26');
});

test('a version 1 contact that came with the carrier counts as suggested', () => {
  const values = restoreValues({ carrier: 'Ridgeway', carrierContact: 'Ridgeway desk' });
  expect(values.suggestedContact).toBe('Ridgeway desk');
});
