import { duplicateClaim, setClaimStatus } from '../../src/domain/claim.js';
import { buildTestClaim, generateTestId, HEADER_FIELDS, NOW } from '../support/builders.js';

const FILED_AT = '2026-12-01T18:00:00.000Z';
const OPTIONAL_FIELDS = {
  referenceNumber: 'PO 1',
  origin: 'Dayton',
  shipDate: '2027-01-02',
  discoveredDate: '2027-01-05',
  weight: '310 lb',
};

describe('setClaimStatus', () => {
  const filedClaim = buildTestClaim({ status: 'filed', filedAt: FILED_AT });

  test('rejects Ready while the Ready rule is broken', () => {
    expect(() => setClaimStatus(buildTestClaim({ lines: [] }), 'ready', NOW)).toThrow(/notReady/);
  });

  test('a move to Filed sets filedAt', () => {
    expect(setClaimStatus(buildTestClaim(), 'filed', NOW).filedAt).toBe(NOW);
  });

  test.each(['acknowledged', 'paid', 'denied'])('a direct move to %s sets no filedAt', (status) => {
    expect(setClaimStatus(buildTestClaim(), status, NOW).filedAt).toBeNull();
  });

  test.each(['filed', 'acknowledged', 'paid', 'denied', 'withdrawn'])(
    'Filed to %s keeps filedAt',
    (status) => {
      expect(setClaimStatus(filedClaim, status, NOW).filedAt).toBe(FILED_AT);
    },
  );

  test.each(['acknowledged', 'paid', 'denied'])('%s to Filed keeps filedAt', (status) => {
    const claim = buildTestClaim({ status, filedAt: FILED_AT });
    expect(setClaimStatus(claim, 'filed', NOW).filedAt).toBe(FILED_AT);
  });

  test.each(['draft', 'gathering', 'ready'])('Filed to %s clears filedAt', (status) => {
    expect(setClaimStatus(filedClaim, status, NOW).filedAt).toBeNull();
  });
});

describe('duplicateClaim', () => {
  const original = buildTestClaim({
    status: 'filed',
    archived: true,
    notes: 'Torn',
    nextAction: 'Call',
    nextActionDate: '2027-02-01',
    estimatedValueOverrideMinor: 500,
    carrierClaimNumber: 'CV-1',
    ...OPTIONAL_FIELDS,
    customEvidence: [{ label: 'Seal log', required: true, reference: 'Binder' }],
  });
  const copy = duplicateClaim(original, { now: NOW, generateId: generateTestId });

  test('copies the header', () => {
    expect(copy).toMatchObject(HEADER_FIELDS);
  });

  test('copies the optional fields', () => {
    expect(copy).toMatchObject(OPTIONAL_FIELDS);
  });

  test('does not copy the carrier’s claim number', () => {
    expect(copy.carrierClaimNumber).toBe('');
  });

  test('copies the lines under new ids', () => {
    const [lineItem] = original.lineItems;
    expect(copy.lineItems).toEqual([
      { ...lineItem, id: expect.not.stringMatching(lineItem.id), claimId: copy.id },
    ]);
  });

  test('keeps custom evidence, as missing and without its reference', () => {
    expect(copy.evidenceItems.at(-1)).toMatchObject({
      label: 'Seal log',
      required: true,
      state: 'missing',
      reference: null,
    });
  });

  test('resets all evidence to missing', () => {
    expect(copy.evidenceItems.map(({ state }) => state)).toEqual(Array(8).fill('missing'));
  });

  test('starts as a draft with no follow-up, override, filing or archiving', () => {
    expect(copy).toMatchObject({
      status: 'draft',
      notes: '',
      nextAction: null,
      nextActionDate: null,
      estimatedValueOverrideMinor: null,
      filedAt: null,
      archived: false,
      createdAt: NOW,
    });
  });
});
