import { buildExtremeSample } from '../../dev/samples/extremeSample.js';
import { buildTypicalSample } from '../../dev/samples/typicalSample.js';
import { buildNewClaimValues } from '../../src/domain/forms/claimForm.js';
import { DEFAULT_SETTINGS } from '../../src/domain/settings.js';
import {
  findInvalidActivityField,
  findInvalidClaimField,
  findInvalidSettingsField,
  findInvalidUnsavedClaimField,
} from '../../src/domain/storedRecords.js';
import version1Content from '../fixtures/version1.json';
import { buildTestClaim, generateTestId, NOW, TODAY } from '../support/builders.js';

const claim = buildTestClaim({ adjustments: [{ label: 'Salvage', amountMinor: -100 }] });
const changeFirst = (arrayName, fields) => ({
  [arrayName]: [{ ...claim[arrayName][0], ...fields }, ...claim[arrayName].slice(1)],
});

describe('a stored claim', () => {
  test.each([
    ['filed with no filing date', { status: 'filed', filedAt: null }],
    ['acknowledged with no filing date', { status: 'acknowledged', filedAt: null }],
    ['paid with no filing date', { status: 'paid', filedAt: null, closedAt: NOW }],
    ['paid with a next action', { status: 'paid', closedAt: NOW, nextAction: 'Call' }],
    ['a draft with a filing date', { filedAt: NOW }],
    ['delivered in year 1', { deliveryDate: '0001-01-01' }],
    ['due in year 10000', { dueDate: '10000-09-27' }],
    ['closed before it was filed', { status: 'denied', filedAt: NOW, closedAt: claim.createdAt }],
    ['filed in the future', { status: 'filed', filedAt: '2999-01-01T00:00:00.000Z' }],
    ['without lines', { lineItems: [] }],
  ])('%s is valid', (_name, fields) => {
    expect(findInvalidClaimField({ ...claim, ...fields })).toBeNull();
  });

  test.each([buildTypicalSample, buildExtremeSample])('from %p is valid', (buildSample) => {
    expect(buildSample(TODAY, generateTestId).claims.filter(findInvalidClaimField)).toEqual([]);
  });

  test.each([
    { id: '' },
    { type: 'constructor' },
    { status: 'lost' },
    { archived: undefined },
    { deliveryDate: '2027-13-01' },
    { dueDate: '2027-04-31' },
    { shipDate: '' },
    { discoveredDate: '1/4/2027' },
    { nextActionDate: 'soon' },
    { createdAt: null },
    { updatedAt: TODAY },
    { filedAt: 'yesterday' },
    { closedAt: '2027-01-10T25:00:00.000Z', status: 'paid' },
    { estimatedValueOverrideMinor: -1 },
    { closedAt: null, status: 'paid' },
    { closedAt: NOW, status: 'filed' },
    { amountReceivedMinor: 2 ** 53, status: 'paid', closedAt: NOW },
    { amountReceivedMinor: 100, status: 'denied', closedAt: NOW },
  ])('with %j is invalid', (fields) => {
    expect(findInvalidClaimField({ ...claim, ...fields })).toBe(Object.keys(fields)[0]);
  });

  test.each([
    ['lineItems', { qtyReceived: 2 }],
    ['lineItems', { qtyRejected: 2 }],
    ['lineItems', { qtyShipped: 1_000_000 }],
    ['lineItems', { unitValueMinor: -1 }],
    ['lineItems', { condition: 'disputed' }],
    ['lineItems', { condition: 'short', includesShortage: true }],
    ['lineItems', { qtyShipped: 999, qtyReceived: 999, qtyRejected: 999, unitValueMinor: 1e9 }],
    ['evidenceItems', { state: 'lost' }],
    ['evidenceItems', { label: 'Not the default label' }],
    ['adjustments', { amountMinor: -(2 ** 53) }],
  ])('whose %s have %j is invalid', (arrayName, fields) => {
    expect(findInvalidClaimField({ ...claim, ...changeFirst(arrayName, fields) })).toBe(arrayName);
  });
});

test.each([{ at: 'noon' }, { kind: 'call' }])('an activity entry with %j is invalid', (fields) => {
  const entry = { at: NOW, kind: 'note', ...fields };
  expect(findInvalidActivityField(entry)).toBe(Object.keys(fields)[0]);
});

test.each([{ defaultWindowDays: 0 }, { riskThresholdDays: -1 }, { currency: '$' }])(
  'settings with %j are invalid',
  (fields) => {
    const settings = { ...DEFAULT_SETTINGS, ...fields };
    expect(findInvalidSettingsField(settings)).toBe(Object.keys(fields)[0]);
  },
);

test.each([
  ['version 1', version1Content.draft],
  ['the current form', buildNewClaimValues(DEFAULT_SETTINGS, TODAY)],
])('an unsaved claim of %s is valid', (_name, values) => {
  expect(findInvalidUnsavedClaimField(values)).toBeNull();
});

test.each([['text'], [[]], [{ carrier: 7 }], [{ dueDate: null }], [{ type: 'lost' }]])(
  'the unsaved claim %j is invalid',
  (values) => {
    expect(findInvalidUnsavedClaimField(values)).not.toBeNull();
  },
);
