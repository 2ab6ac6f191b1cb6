import { removeRecord } from '../utils/records.js';
import { normalizeText } from '../utils/text.js';
import { getChildRecord, getNextSortOrder, putChildRecord } from './childRecords.js';
import { MAX_EVIDENCE_ITEM_COUNT } from './limits.js';
import { RuleError } from './ruleError.js';

export const EVIDENCE_STATE_LABELS = { have: 'Have', missing: 'Missing', na: 'Not applicable' };
export const SUGGESTED_EVIDENCE_LABEL = 'Paid freight bill';

const PHOTOS_LABEL = 'Photos taken';

// A default item is identified by its stored label, so renaming one here requires a migration.
const DEFAULT_ITEMS = [
  { label: 'Signed delivery receipt with exception noted', required: true },
  { label: 'Bill of lading', required: true },
  { label: 'Commercial invoice', required: true },
  { label: PHOTOS_LABEL, required: false },
  { label: 'Inspection report', required: false },
  { label: 'Packing list', required: false },
  { label: 'Repair or salvage estimate', required: false },
];

export function createEvidenceItem({ id, claimId, label, required, sortOrder }) {
  return { id, claimId, label, required, state: 'missing', reference: null, sortOrder };
}

export function createDefaultEvidence(claimId, generateId) {
  return DEFAULT_ITEMS.map((item, sortOrder) =>
    createEvidenceItem({ ...item, id: generateId(), claimId, sortOrder }),
  );
}

export function isCustomEvidence(evidenceItem) {
  return !DEFAULT_ITEMS.some(({ label }) => label === evidenceItem.label);
}

export function isBlockingEvidence(evidenceItem) {
  return evidenceItem.required && evidenceItem.state === 'missing';
}

export function hasEvidenceLabel(evidenceItems, label) {
  const normalizedLabel = normalizeText(label);
  return evidenceItems.some((item) => normalizeText(item.label) === normalizedLabel);
}

/** Returns the labels of the claim's evidence in the four groups of the packet and the CSV. */
export function groupEvidenceLabels(claim) {
  const groups = { held: [], missing: [], notIncluded: [], notApplicable: [] };
  for (const item of claim.evidenceItems) {
    if (item.state === 'have') groups.held.push(item.label);
    else if (item.state === 'na') groups.notApplicable.push(item.label);
    else if (item.required) groups.missing.push(item.label);
    else groups.notIncluded.push(item.label);
  }
  return groups;
}

/** Photos are required while the type of `sourceClaim`, or the condition of any line, is damaged. */
export function applyPhotoRequirement(claim, sourceClaim = claim) {
  const { type, lineItems } = sourceClaim;
  const required = type === 'damaged' || lineItems.some(({ condition }) => condition === 'damaged');
  const photosItem = claim.evidenceItems.find(({ label }) => label === PHOTOS_LABEL);
  if (photosItem.required === required) return claim;
  return {
    ...claim,
    evidenceItems: putChildRecord(claim.evidenceItems, { ...photosItem, required }),
  };
}

export function putEvidenceItem(claim, evidenceItem) {
  const otherItems = removeRecord(claim.evidenceItems, evidenceItem.id);
  if (otherItems.length >= MAX_EVIDENCE_ITEM_COUNT) {
    throw new RuleError('evidenceItemLimit', { evidenceItemCount: otherItems.length + 1 });
  }
  if (hasEvidenceLabel(otherItems, evidenceItem.label)) {
    throw new RuleError('duplicateEvidence', { evidenceItemId: evidenceItem.id });
  }
  return { ...claim, evidenceItems: putChildRecord(claim.evidenceItems, evidenceItem) };
}

export function addEvidenceItem(claim, evidenceItemId, fields) {
  const sortOrder = getNextSortOrder(claim.evidenceItems);
  const item = createEvidenceItem({ id: evidenceItemId, claimId: claim.id, sortOrder });
  return putEvidenceItem(claim, { ...item, ...fields });
}

/** A default item keeps its `label` and `required`, whatever `fields` holds. */
export function updateEvidenceItem(claim, evidenceItemId, fields) {
  const item = getChildRecord(claim.evidenceItems, evidenceItemId);
  const fixedFields = isCustomEvidence(item) ? {} : { label: item.label, required: item.required };
  return putEvidenceItem(claim, { ...item, ...fields, ...fixedFields });
}

export function toggleEvidenceItem(claim, evidenceItemId) {
  const { state } = getChildRecord(claim.evidenceItems, evidenceItemId);
  return updateEvidenceItem(claim, evidenceItemId, {
    state: state === 'have' ? 'missing' : 'have',
  });
}

export function removeEvidenceItem(claim, evidenceItemId) {
  if (!isCustomEvidence(getChildRecord(claim.evidenceItems, evidenceItemId))) {
    throw new RuleError('defaultEvidence', { evidenceItemId });
  }
  return { ...claim, evidenceItems: removeRecord(claim.evidenceItems, evidenceItemId) };
}
