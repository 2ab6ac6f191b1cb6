import { formatDate } from '../utils/calendarDate.js';
import { formatAmount } from '../utils/money.js';
import { diffRecords, findChangedFields } from '../utils/records.js';
import { joinText } from '../utils/text.js';
import { getNextActionText, hasNextAction, HEADER_FIELD_LABELS } from './claim.js';
import { EVIDENCE_STATE_LABELS } from './evidence.js';
import { getLineName } from './lineItems.js';
import { hasOverride } from './value.js';

const EDITED_FIELD_LABELS = { ...HEADER_FIELD_LABELS, notes: 'notes' };

export function createActivityEntry(claimId, { kind, detail }, { now, generateId }) {
  return { id: generateId(), claimId, at: now, kind, detail };
}

function describeNextAction(claim) {
  if (!hasNextAction(claim)) return 'Next action cleared';
  const dateText = claim.nextActionDate && formatDate(claim.nextActionDate);
  return `Next action: ${joinText([getNextActionText(claim), dateText], ', ')}`;
}

function describeOverride(claim) {
  if (!hasOverride(claim)) return 'Estimate set back to the lines’ subtotal';
  return `Estimate set by hand to ${formatAmount(claim.estimatedValueOverrideMinor)}`;
}

function describeFieldEdits(previousClaim, claim) {
  const hasChanged = (...names) => findChangedFields(previousClaim, claim, names).length > 0;
  const editedNames = findChangedFields(previousClaim, claim, Object.keys(EDITED_FIELD_LABELS));
  const editedLabels = editedNames.map((name) => EDITED_FIELD_LABELS[name]);
  return [
    editedLabels.length > 0 && `Edited ${editedLabels.join(', ')}`,
    hasChanged('nextAction', 'nextActionDate') && describeNextAction(claim),
    hasChanged('estimatedValueOverrideMinor') && describeOverride(claim),
    hasChanged('archived') && (claim.archived ? 'Archived' : 'Unarchived'),
  ].filter(Boolean);
}

function describeLineUpdate({ previous, current }) {
  if (previous.resolved === current.resolved) return `Line edited: ${getLineName(current)}`;
  return `Line ${current.resolved ? 'resolved' : 'reopened'}: ${getLineName(current)}`;
}

function describeEvidenceUpdate({ previous, current }) {
  if (previous.state === current.state) return `Evidence edited: ${current.label}`;
  return `${current.label}: ${EVIDENCE_STATE_LABELS[current.state]}`;
}

/** Returns one activity detail per user edit between two versions of a claim, status excluded. */
export function describeEdits(previousClaim, claim) {
  const lines = diffRecords(previousClaim.lineItems, claim.lineItems);
  const evidence = diffRecords(previousClaim.evidenceItems, claim.evidenceItems);
  return [
    ...describeFieldEdits(previousClaim, claim),
    ...lines.added.map((lineItem) => `Line added: ${getLineName(lineItem)}`),
    ...lines.updated.map(describeLineUpdate),
    ...lines.removed.map((lineItem) => `Line deleted: ${getLineName(lineItem)}`),
    ...evidence.added.map(({ label }) => `Evidence added: ${label}`),
    ...evidence.updated.map(describeEvidenceUpdate),
    ...evidence.removed.map(({ label }) => `Evidence removed: ${label}`),
  ];
}
