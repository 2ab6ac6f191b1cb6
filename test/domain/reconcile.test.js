import {
  addEvidenceItem,
  toggleEvidenceItem,
  updateEvidenceItem,
} from '../../src/domain/evidence.js';
import { addLineItem, removeLineItem, updateLineItem } from '../../src/domain/lineItems.js';
import { reconcileClaim } from '../../src/domain/reconcile.js';
import {
  buildLine,
  buildTestClaim,
  findEvidence,
  generateTestId,
  NOW,
} from '../support/builders.js';

function reconcileChange(claim, applyChange) {
  return reconcileClaim(claim, applyChange(claim), { now: NOW, generateId: generateTestId });
}

const assignFields = (fields) => (claim) => ({ ...claim, ...fields });
const toggleBillOfLading = (claim) =>
  toggleEvidenceItem(claim, findEvidence(claim, 'Bill of lading').id);
const removeFirstLine = (claim) => removeLineItem(claim, claim.lineItems[0].id);
const updateFirstLine = (fields) => (claim) => updateLineItem(claim, claim.lineItems[0].id, fields);
const addRequiredItem = (claim) =>
  addEvidenceItem(claim, 'new', { label: 'Seal log', required: true });
const addDamagedLine = (claim) => addLineItem(claim, 'new', buildLine({ description: 'Sink' }));

test.each([
  ['evidence goes missing', toggleBillOfLading],
  ['the last line is deleted', removeFirstLine],
  ['a required item is added', addRequiredItem],
  ['the type becomes damaged', assignFields({ type: 'damaged' })],
  ['a damaged line is added', addDamagedLine],
])('Ready falls back to Gathering when %s', (_name, applyChange) => {
  const readyClaim = buildTestClaim({
    status: 'ready',
    type: 'short',
    lines: [{ condition: 'short' }],
  });
  const { claim, activityEntries } = reconcileChange(readyClaim, applyChange);
  expect(claim.status).toBe('gathering');
  expect(activityEntries.at(-1)).toMatchObject({ kind: 'status', detail: 'Ready to Gathering' });
});

test.each(['draft', 'filed', 'acknowledged', 'paid', 'denied', 'withdrawn'])(
  '%s does not fall back',
  (status) => {
    expect(reconcileChange(buildTestClaim({ status }), toggleBillOfLading).claim.status).toBe(
      status,
    );
  },
);

test('photos stop being required when nothing is damaged any more', () => {
  const { claim } = reconcileChange(buildTestClaim({ type: 'short' }), removeFirstLine);
  expect(findEvidence(claim, 'Photos taken').required).toBe(false);
});

test.each([
  ['Edited vendor, notes', assignFields({ vendor: 'Moss', notes: 'Torn' })],
  [
    'Next action: Call, Jan 12, 2027',
    assignFields({ nextAction: 'Call', nextActionDate: '2027-01-12' }),
  ],
  ['Estimate set by hand to 0.00', assignFields({ estimatedValueOverrideMinor: 0 })],
  ['Archived', assignFields({ archived: true })],
  ['Line added: Sink', addDamagedLine],
  ['Line edited: Carton', updateFirstLine({ unitValueMinor: 1 })],
  ['Line resolved: Carton', updateFirstLine({ resolved: true })],
  ['Line deleted: Carton', removeFirstLine],
  ['Bill of lading: Missing', toggleBillOfLading],
  ['Evidence added: Seal log', addRequiredItem],
])('logs the edit "%s"', (detail, applyChange) => {
  expect(reconcileChange(buildTestClaim(), applyChange).activityEntries).toMatchObject([
    { kind: 'edit', detail, at: NOW },
  ]);
});

test('a change sets updatedAt', () => {
  expect(reconcileChange(buildTestClaim(), toggleBillOfLading).claim.updatedAt).toBe(NOW);
});

test('a save that changes nothing logs nothing and keeps the claim', () => {
  const claim = buildTestClaim();
  expect(reconcileChange(claim, updateFirstLine({ description: 'Carton' }))).toEqual({
    claim,
    activityEntries: [],
  });
});

test('a change that has no activity text is still a change', () => {
  const claim = buildTestClaim();
  expect(reconcileChange(claim, assignFields({ createdAt: NOW })).claim).not.toBe(claim);
});

test('renaming and ticking an item in one save logs both', () => {
  const claim = buildTestClaim({ customEvidence: [{ label: 'Seal', required: false }] });
  const { activityEntries } = reconcileChange(claim, () =>
    updateEvidenceItem(claim, findEvidence(claim, 'Seal').id, { label: 'Seal log', state: 'have' }),
  );
  expect(activityEntries.map(({ detail }) => detail)).toEqual([
    'Evidence edited: Seal log (was Seal)',
    'Seal log: Have',
  ]);
});

test('editing and resolving a line in one save logs both', () => {
  const { activityEntries } = reconcileChange(
    buildTestClaim(),
    updateFirstLine({ unitValueMinor: 1, resolved: true }),
  );
  expect(activityEntries.map(({ detail }) => detail)).toEqual([
    'Line edited: Carton',
    'Line resolved: Carton',
  ]);
});

test('the photo requirement is not logged as an edit', () => {
  const { activityEntries } = reconcileChange(buildTestClaim({ type: 'short' }), removeFirstLine);
  expect(activityEntries.map(({ detail }) => detail)).toEqual(['Line deleted: Carton']);
});

test('a filing date of today is logged if the status stays', () => {
  const claim = buildTestClaim({ status: 'acknowledged', filedAt: null });
  const { activityEntries } = reconcileChange(claim, assignFields({ filedAt: NOW }));
  expect(activityEntries.map(({ detail }) => detail)).toEqual([
    expect.stringMatching(/^Filing date/),
  ]);
});
