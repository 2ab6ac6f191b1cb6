import {
  addEvidenceItem,
  removeEvidenceItem,
  toggleEvidenceItem,
  updateEvidenceItem,
} from '../../src/domain/evidence.js';
import { describePacketRisk, isReady, listBlockers } from '../../src/domain/readiness.js';
import { buildTestClaim, findEvidence } from '../support/builders.js';

const claim = buildTestClaim();
const billOfLadingId = findEvidence(claim, 'Bill of lading').id;

test('a claim has the seven default items', () => {
  expect(claim.evidenceItems.map(({ label, required }) => [label, required])).toEqual([
    ['Signed delivery receipt with exception noted', true],
    ['Bill of lading', true],
    ['Commercial invoice', true],
    ['Photos taken', true],
    ['Inspection report', false],
    ['Packing list', false],
    ['Repair or salvage estimate', false],
  ]);
});

test.each([
  ['damaged', 'short', true],
  ['short', 'damaged', true],
  ['short', 'short', false],
  ['disputed', 'rejected', false],
])('on a %s claim with a %s line, photos required is %s', (type, condition, expected) => {
  const { required } = findEvidence(
    buildTestClaim({ type, lines: [{ condition }] }),
    'Photos taken',
  );
  expect(required).toBe(expected);
});

test('toggling a not applicable item makes it held', () => {
  const changedClaim = updateEvidenceItem(claim, billOfLadingId, { state: 'na' });
  expect(
    findEvidence(toggleEvidenceItem(changedClaim, billOfLadingId), 'Bill of lading').state,
  ).toBe('have');
});

test('a default item keeps its name and requirement', () => {
  expect(updateEvidenceItem(claim, billOfLadingId, { label: 'BOL', required: false })).toEqual(
    claim,
  );
});

test('a default item cannot be removed', () => {
  expect(() => removeEvidenceItem(claim, billOfLadingId)).toThrow(/defaultEvidence/);
});

test('a custom item cannot repeat a name in another case', () => {
  expect(() => addEvidenceItem(claim, 'new', { label: 'PHOTOS taken', required: false })).toThrow(
    /duplicateEvidence/,
  );
});

test('item 51 is rejected', () => {
  const customEvidence = Array.from({ length: 43 }, (_, index) => ({
    label: `Item ${index}`,
    required: false,
  }));
  expect(() =>
    addEvidenceItem(buildTestClaim({ customEvidence }), 'new', { label: 'One more' }),
  ).toThrow(/evidenceItemLimit/);
});

describe('the Ready rule', () => {
  test('holds with optional items missing', () => {
    expect(isReady(claim)).toBe(true);
  });

  test('holds with a required item not applicable', () => {
    expect(isReady(updateEvidenceItem(claim, billOfLadingId, { state: 'na' }))).toBe(true);
  });

  test.each([
    [{ missing: ['Commercial invoice'] }, 'Commercial invoice'],
    [{ lines: [] }, 'At least one line item'],
    [{ carrier: '' }, 'Carrier'],
    [{ proNumber: '' }, 'PRO or BOL number'],
    [{ dueDate: null }, 'Due date'],
  ])('is blocked by %j', (fields, blocker) => {
    expect(listBlockers(buildTestClaim(fields))).toEqual([blocker]);
  });

  test('the packet risk names both causes', () => {
    expect(describePacketRisk(buildTestClaim({ lines: [], missing: ['Bill of lading'] }))).toBe(
      'Packet blocked: 1 required item missing, no line items',
    );
  });
});
