import { diffRecords, findChangedFields, pickFields } from '../utils/records.js';
import { createDefaultEvidence, createEvidenceItem } from './evidence.js';
import { CONDITION_LABELS } from './lineItems.js';
import { isReady } from './readiness.js';
import { RuleError } from './ruleError.js';
import { canFollowUp, isClosed, isPreparing } from './status.js';

export const CLAIM_TYPE_LABELS = { ...CONDITION_LABELS, disputed: 'Disputed' };

/** The fields that Duplicate copies, with their names in the activity log. */
export const HEADER_FIELD_LABELS = {
  type: 'claim type',
  carrier: 'carrier',
  proNumber: 'PRO number',
  bolNumber: 'BOL number',
  vendor: 'vendor',
  deliveryDate: 'delivery date',
  dueDate: 'due date',
  receiver: 'receiver',
  location: 'location',
  carrierContact: 'carrier contact',
  referenceNumber: 'your reference',
  origin: 'shipped from',
  shipDate: 'ship date',
  discoveredDate: 'discovered on',
  weight: 'weight',
};

/** `fields` holds the header fields; those that are set before it is spread are optional. */
export function createClaim(fields, { now, generateId }) {
  const id = generateId();
  return {
    id,
    referenceNumber: '',
    origin: '',
    shipDate: null,
    discoveredDate: null,
    weight: '',
    nextAction: null,
    nextActionDate: null,
    notes: '',
    ...fields,
    status: 'draft',
    estimatedValueOverrideMinor: null,
    archived: false,
    createdAt: now,
    updatedAt: now,
    filedAt: null,
    closedAt: null,
    carrierClaimNumber: '',
    amountReceivedMinor: null,
    lineItems: [],
    adjustments: [],
    evidenceItems: createDefaultEvidence(id, generateId),
  };
}

export function duplicateClaim(claim, { now, generateId }) {
  const header = pickFields(claim, Object.keys(HEADER_FIELD_LABELS));
  const copy = createClaim(header, { now, generateId });
  const copyChild = (record) => ({ ...record, id: generateId(), claimId: copy.id });
  return {
    ...copy,
    lineItems: claim.lineItems.map(copyChild),
    evidenceItems: claim.evidenceItems.map(copyChild).map(createEvidenceItem),
  };
}

function changeStatus(claim, status, now) {
  if (status === 'ready' && !isReady(claim)) throw new RuleError('notReady', { claimId: claim.id });
  return {
    ...claim,
    status,
    filedAt: claim.filedAt ?? (status === 'filed' ? now : null),
    closedAt: now,
    ...(!canFollowUp({ status }) && { nextAction: null, nextActionDate: null }),
  };
}

/**
 * `fields` holds the values of the status form, which replace the default dates. The result has a
 * filing date, a closing date and an amount received only if `status` allows each.
 */
export function setClaimStatus(claim, status, now, fields = {}) {
  const result = {
    ...(status === claim.status ? claim : changeStatus(claim, status, now)),
    ...fields,
  };
  if (isPreparing(result)) result.filedAt = null;
  if (!isClosed(result)) result.closedAt = null;
  if (status !== 'paid') result.amountReceivedMinor = null;
  return result;
}

/** Returns the names of the changed fields, without the child arrays and `updatedAt`. */
export function findChangedClaimFields(previousClaim, claim) {
  return findChangedFields(previousClaim, claim).filter(
    (name) => name !== 'updatedAt' && !Array.isArray(claim[name]),
  );
}

export function hasClaimChanged(previousClaim, claim) {
  const hasChildChanged = (name) =>
    Object.values(diffRecords(previousClaim[name], claim[name])).some(({ length }) => length > 0);
  return findChangedFields(previousClaim, claim).some((name) =>
    Array.isArray(claim[name]) ? hasChildChanged(name) : name !== 'updatedAt',
  );
}

/** Returns "PRO 0482-771936", the BOL if there is no PRO, or "" for a form with neither. */
export function formatReference({ proNumber, bolNumber }) {
  if (proNumber) return `PRO ${proNumber}`;
  return bolNumber ? `BOL ${bolNumber}` : '';
}

export function getNextActionText(claim) {
  return claim.nextAction || 'Follow up';
}
