// The operations on claims that the model-based tests draw from.
import * as fc from 'fast-check';
import { STATUS_LABELS } from '../../src/domain/status.js';
import { convertToDateTime } from '../../src/utils/calendarDate.js';
import { buildLine, getRelativeDate, HEADER_FIELDS, NOW } from './builders.js';

export const text = fc.stringMatching(/^[a-cñ0=',"]{1,6}$/);
const condition = fc.constantFrom('damaged', 'short', 'rejected');
const date = fc.integer({ min: -5, max: 40 }).map(getRelativeDate);

const header = fc.record({
  type: condition,
  carrier: text,
  vendor: text,
  dueDate: date,
  referenceNumber: text,
});
const line = fc
  .record({
    description: text,
    condition,
    count: fc.integer({ min: 1, max: 60 }),
    unitValueMinor: fc.nat(10_000_000_00),
    resolved: fc.boolean(),
    missingCount: fc.nat(2),
  })
  .map(({ missingCount, ...fields }) => {
    const lineFields = buildLine(fields);
    const includesShortage = fields.condition !== 'short' && missingCount > 0;
    return { ...lineFields, qtyShipped: lineFields.qtyShipped + missingCount, includesShortage };
  });
const adjustment = fc.record({
  label: text,
  amountMinor: fc.integer({ min: -1_000_000_00, max: 1_000_000_00 }).filter(Boolean),
});
const dateTime = fc
  .integer({ min: -400, max: 0 })
  .map((dayOffset) => convertToDateTime(getRelativeDate(dayOffset), NOW));
const note = fc.record({ detail: text, at: dateTime });
const followUp = fc.record({ nextAction: fc.option(text), nextActionDate: fc.option(date) });
const statusChange = fc.record({
  status: fc.constantFrom(...Object.keys(STATUS_LABELS)),
  note: fc.option(note),
  fields: fc.record(
    {
      filedAt: dateTime,
      closedAt: dateTime,
      carrierClaimNumber: text,
      amountReceivedMinor: fc.option(fc.nat()),
    },
    { requiredKeys: [] },
  ),
});
const evidence = fc.record({
  label: text,
  required: fc.boolean(),
  state: fc.constantFrom('have', 'missing', 'na'),
  reference: fc.option(text),
});
const claimFields = fc.oneof(
  header,
  fc.record({ archived: fc.boolean() }),
  fc.record({ estimatedValueOverrideMinor: fc.option(fc.nat()) }),
  fc.record({ nextAction: fc.option(text), nextActionDate: fc.option(date), notes: text }),
);
export const noValue = fc.constant(null);

/** Adds a line, or updates the line `lineItemId`. Resolves to the saved claim. */
async function saveLine(actions, claim, fields, lineItemId) {
  return (await actions.replaceLineItems(claim.id, { lineItemId, fields, removedIds: [] })).claim;
}

/** Makes the claim Ready, which a random walk would seldom do. */
async function completeClaim(actions, { claim }, lineFields) {
  let { evidenceItems } = claim;
  if (claim.lineItems.length === 0) {
    ({ evidenceItems } = await saveLine(actions, claim, lineFields));
  }
  for (const { id } of evidenceItems.filter(({ required }) => required)) {
    await actions.updateEvidenceItem(claim.id, id, { state: 'have' });
  }
  await actions.setStatus(claim.id, 'ready');
}

/** Adds another line between the deletion and its Undo. */
async function removeLineAndUndo(actions, { claim, lineItem }, lineFields) {
  const change = await actions.removeLineItem(claim.id, lineItem?.id);
  await saveLine(actions, claim, lineFields);
  await actions.undoChange(change);
}

/** Corrects the status form's values, if there is a `correction`, before the Undo. */
async function setStatusAndUndo(actions, { claim }, [{ status, ...details }, correction]) {
  const change = await actions.setStatus(claim.id, status, details);
  if (correction) await actions.setStatus(claim.id, status, { fields: correction.fields });
  await actions.undoChange(change);
}

async function findNote(actions, claim) {
  return (await actions.readActivity(claim.id)).find(({ kind }) => kind === 'note');
}

// Each entry is [weight, value, applyOperation(actions, target, value)].
export const CLAIM_OPERATIONS = {
  createClaim: [
    8,
    header,
    (actions, _target, fields) => actions.createClaim({ ...HEADER_FIELDS, ...fields }),
  ],
  updateClaim: [
    8,
    claimFields,
    (actions, { claim }, fields) => actions.updateClaim(claim.id, fields),
  ],
  setStatus: [
    12,
    statusChange,
    (actions, { claim }, { status, ...details }) => actions.setStatus(claim.id, status, details),
  ],
  completeClaim: [10, line, completeClaim],
  duplicateClaim: [2, noValue, (actions, { claim }) => actions.duplicateClaim(claim.id)],
  deleteClaim: [3, noValue, (actions, { claim }) => actions.deleteClaim(claim.id)],
  addLineItem: [8, line, (actions, { claim }, fields) => saveLine(actions, claim, fields)],
  updateLineItem: [
    4,
    line,
    (actions, { claim, lineItem }, fields) =>
      saveLine(actions, claim, fields, lineItem?.id ?? 'missing'),
  ],
  removeLineItem: [
    6,
    noValue,
    (actions, { claim, lineItem }) => actions.removeLineItem(claim.id, lineItem?.id),
  ],
  replaceLineItems: [
    2,
    line,
    (actions, { claim, lineItem }, fields) =>
      actions.replaceLineItems(claim.id, { fields, removedIds: [lineItem?.id] }),
  ],
  removeLineAndUndo: [3, line, removeLineAndUndo],
  setStatusAndUndo: [4, fc.tuple(statusChange, fc.option(statusChange)), setStatusAndUndo],
  addAdjustment: [
    4,
    adjustment,
    (actions, { claim }, fields) => actions.addAdjustment(claim.id, fields),
  ],
  updateAdjustment: [
    2,
    adjustment,
    (actions, { claim }, fields) =>
      actions.updateAdjustment(claim.id, claim.adjustments[0]?.id, fields),
  ],
  removeAdjustment: [
    2,
    noValue,
    (actions, { claim }) => actions.removeAdjustment(claim.id, claim.adjustments[0]?.id),
  ],
  logUpdate: [
    4,
    fc.record({ note: fc.option(note), fields: followUp }),
    (actions, { claim }, update) => actions.logUpdate(claim.id, update),
  ],
  editNote: [
    2,
    note,
    async (actions, { claim }, fields) =>
      actions.logUpdate(claim.id, { note: { ...(await findNote(actions, claim)), ...fields } }),
  ],
  removeNote: [
    2,
    noValue,
    async (actions, { claim }) =>
      actions.removeNote({ claimId: claim.id, ...(await findNote(actions, claim)) }),
  ],
  addEvidenceItem: [
    4,
    evidence,
    (actions, { claim }, fields) => actions.addEvidenceItem(claim.id, fields),
  ],
  updateEvidenceItem: [
    4,
    evidence,
    (actions, { claim, evidenceItem }, fields) =>
      actions.updateEvidenceItem(claim.id, evidenceItem?.id, fields),
  ],
  toggleEvidenceItem: [
    8,
    noValue,
    (actions, { claim, evidenceItem }) => actions.toggleEvidenceItem(claim.id, evidenceItem?.id),
  ],
  removeEvidenceItem: [
    3,
    noValue,
    (actions, { claim }) => actions.removeEvidenceItem(claim.id, claim.evidenceItems.at(-1)?.id),
  ],
  logActivity: [
    2,
    text,
    (actions, { claim }, detail) => actions.logActivity([claim.id], { kind: 'exported', detail }),
  ],
};
