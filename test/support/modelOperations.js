// The random operations of the model-based test. An operation addresses its claim and child record
// by index, so the same one applies to any store.
import * as fc from 'fast-check';
import { STATUS_LABELS } from '../../src/domain/status.js';
import { buildLine, getRelativeDate, HEADER_FIELDS } from './builders.js';

const text = fc.stringMatching(/^[a-cñ0=',"]{1,6}$/);
const condition = fc.constantFrom('damaged', 'short', 'rejected');
const date = fc.integer({ min: -5, max: 40 }).map(getRelativeDate);

const header = fc.record({ type: condition, carrier: text, vendor: text, dueDate: date });
const line = fc
  .record({
    description: text,
    condition,
    count: fc.integer({ min: 1, max: 60 }),
    unitValueMinor: fc.nat(10_000_000_00),
    resolved: fc.boolean(),
  })
  .map(buildLine);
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
const noValue = fc.constant(null);

/** Makes the claim Ready, which a random walk would seldom do. */
async function completeClaim(actions, { claim }, lineFields) {
  let { evidenceItems } = claim;
  if (claim.lineItems.length === 0)
    ({ evidenceItems } = await actions.addLineItem(claim.id, lineFields));
  for (const { id } of evidenceItems.filter(({ required }) => required)) {
    await actions.updateEvidenceItem(claim.id, id, { state: 'have' });
  }
  await actions.setStatus(claim.id, 'ready');
}

async function writeUnsavedClaim(actions, _target, draft) {
  actions.scheduleUnsavedClaimWrite(draft);
  await actions.flushUnsavedClaimWrite();
}

// Each entry is [weight, value, applyOperation(actions, target, value)].
const DEFINITIONS = {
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
    8,
    fc.constantFrom(...Object.keys(STATUS_LABELS)),
    (actions, { claim }, status) => actions.setStatus(claim.id, status),
  ],
  completeClaim: [10, line, completeClaim],
  duplicateClaim: [2, noValue, (actions, { claim }) => actions.duplicateClaim(claim.id)],
  deleteClaim: [3, noValue, (actions, { claim }) => actions.deleteClaim(claim.id)],
  addLineItem: [8, line, (actions, { claim }, fields) => actions.addLineItem(claim.id, fields)],
  updateLineItem: [
    4,
    line,
    (actions, { claim, lineItem }, fields) =>
      actions.updateLineItem(claim.id, lineItem?.id, fields),
  ],
  removeLineItem: [
    6,
    noValue,
    (actions, { claim, lineItem }) => actions.removeLineItem(claim.id, lineItem?.id),
  ],
  restoreLineItem: [
    4,
    noValue,
    (actions, { earlierLine }) =>
      earlierLine && actions.restoreLineItem(earlierLine.claimId, earlierLine),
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
  updateSettings: [
    1,
    text,
    (actions, _target, companyName) => actions.updateSettings({ companyName }),
  ],
  writeUnsavedClaim: [2, fc.option(fc.record({ carrier: text })), writeUnsavedClaim],
  deleteAllData: [1, noValue, (actions) => actions.deleteAllData()],
};

const MISSING_CLAIM = { id: 'missing', lineItems: [], evidenceItems: [] };

export const operationArbitrary = fc.oneof(
  ...Object.entries(DEFINITIONS).map(([name, [weight, value]]) => ({
    weight,
    arbitrary: fc.record({
      name: fc.constant(name),
      claimIndex: fc.nat(50),
      childIndex: fc.nat(50),
      value,
    }),
  })),
);

/** `earlierLines` collects every addressed line, for later Undo operations. */
export function selectTarget(claims, earlierLines, { claimIndex, childIndex }) {
  const claim = claims[claimIndex % claims.length] ?? MISSING_CLAIM;
  const lineItem = claim.lineItems[childIndex % claim.lineItems.length];
  const earlierLine = earlierLines[childIndex % earlierLines.length];
  if (lineItem) earlierLines.push(lineItem);
  return {
    claim,
    lineItem,
    earlierLine,
    evidenceItem: claim.evidenceItems[childIndex % claim.evidenceItems.length],
  };
}

/** A rejection by a claim rule is an expected outcome; any other error fails the test. */
export async function applyOperation(actions, target, { name, value }) {
  try {
    await DEFINITIONS[name][2](actions, target, value);
  } catch (error) {
    if (error.name !== 'RuleError') throw error;
  }
}
