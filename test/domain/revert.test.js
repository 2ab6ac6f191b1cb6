import { setClaimStatus } from '../../src/domain/claim.js';
import { removeEvidenceItem, toggleEvidenceItem } from '../../src/domain/evidence.js';
import { addLineItem, removeLineItem, updateLineItem } from '../../src/domain/lineItems.js';
import { reconcileClaim } from '../../src/domain/reconcile.js';
import { revertChange } from '../../src/domain/revert.js';
import {
  buildLine,
  buildTestClaim,
  findEvidence,
  generateTestId,
  NOW,
} from '../support/builders.js';

function applyChange(previousClaim, changeClaim) {
  const context = { now: NOW, generateId: generateTestId };
  return {
    previousClaim,
    claim: reconcileClaim(previousClaim, changeClaim(previousClaim), context).claim,
  };
}

const undoChange = (latestClaim, change) =>
  applyChange(latestClaim, (claim) => revertChange(claim, change)).claim;
const removeFirstLine = (claim) => removeLineItem(claim, claim.lineItems[0].id);
const toggleItem = (claim, label) => toggleEvidenceItem(claim, findEvidence(claim, label).id);

describe('Undo of a deletion that demoted a Ready claim', () => {
  const change = applyChange(buildTestClaim({ status: 'ready' }), removeFirstLine);

  test('restores Ready', () => {
    expect(undoChange(change.claim, change).status).toBe('ready');
  });

  test('leaves Gathering if the Ready rule no longer holds', () => {
    expect(undoChange(toggleItem(change.claim, 'Bill of lading'), change).status).toBe('gathering');
  });

  test('keeps a status that was chosen since', () => {
    expect(undoChange(setClaimStatus(change.claim, 'filed', NOW), change).status).toBe('filed');
  });
});

test('Undo does not promote a claim that was not Ready', () => {
  const change = applyChange(buildTestClaim({ status: 'gathering' }), removeFirstLine);
  expect(undoChange(change.claim, change).status).toBe('gathering');
});

test('Undo restores an evidence item with its state and reference', () => {
  const claim = buildTestClaim({
    customEvidence: [{ label: 'Seal log', required: true, reference: 'Binder' }],
  });
  const change = applyChange(claim, () =>
    removeEvidenceItem(claim, findEvidence(claim, 'Seal log').id),
  );
  expect(undoChange(change.claim, change).evidenceItems).toEqual(claim.evidenceItems);
});

test('Undo keeps a tick on an item whose requirement the deletion changed', () => {
  const change = applyChange(
    buildTestClaim({ type: 'short', missing: ['Photos taken'] }),
    removeFirstLine,
  );
  const claim = undoChange(toggleItem(change.claim, 'Photos taken'), change);
  expect(findEvidence(claim, 'Photos taken')).toMatchObject({ required: true, state: 'have' });
});

test('Undo of a replacement removes the new line and restores the old one', () => {
  const claim = buildTestClaim();
  const change = applyChange(claim, () =>
    addLineItem(removeFirstLine(claim), 'new', buildLine({})),
  );
  expect(undoChange(change.claim, change).lineItems).toEqual(claim.lineItems);
});

describe('Undo of a status change', () => {
  const filedClaim = buildTestClaim({ status: 'filed', nextAction: 'Call' });
  const change = applyChange(filedClaim, (claim) => setClaimStatus(claim, 'withdrawn', NOW));

  test('restores the cleared next action', () => {
    expect(undoChange(change.claim, change)).toMatchObject({
      status: 'filed',
      closedAt: null,
      nextAction: 'Call',
    });
  });

  test('keeps an edit of another field', () => {
    expect(undoChange({ ...change.claim, vendor: 'Moss' }, change).vendor).toBe('Moss');
  });

  test.each([
    ['a further status change', (claim) => setClaimStatus(claim, 'paid', NOW)],
    ['a corrected closing date', (claim) => ({ ...claim, closedAt: '2027-01-08T18:00:00.000Z' })],
  ])('is refused after %s', (_name, editClaim) => {
    expect(() => undoChange(editClaim(change.claim), change)).toThrow(/editedSince/);
  });
});

test('Undo of Paid clears an amount that was entered since', () => {
  const change = applyChange(buildTestClaim({ status: 'filed' }), (claim) =>
    setClaimStatus(claim, 'paid', NOW),
  );
  expect(undoChange({ ...change.claim, amountReceivedMinor: 620 }, change)).toMatchObject({
    status: 'filed',
    amountReceivedMinor: null,
  });
});

test('Undo of combined lines is refused once the combined line is edited', () => {
  const claim = buildTestClaim({ lines: [{ qtyShipped: 100, qtyReceived: 80 }] });
  const updateLine = (fields) => (latestClaim) =>
    updateLineItem(latestClaim, claim.lineItems[0].id, fields);
  const change = applyChange(claim, updateLine({ qtyReceived: 90, includesShortage: true }));
  expect(() => undoChange(updateLine({ qtyRejected: 90 })(change.claim), change)).toThrow(
    /editedSince/,
  );
});
