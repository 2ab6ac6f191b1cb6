import { pickFields } from '../utils/records.js';
import { createDefaultEvidence, createEvidenceItem } from './evidence.js';
import { CONDITION_LABELS } from './lineItems.js';
import { isReady } from './readiness.js';
import { RuleError } from './ruleError.js';
import { PREPARING_STATUSES } from './status.js';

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
};

/** `fields` holds the header fields, and optionally the next action and the notes. */
export function createClaim(fields, { now, generateId }) {
  const id = generateId();
  return {
    id,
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
    lineItems: [],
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

export function setClaimStatus(claim, status, now) {
  if (status === claim.status) return claim;
  if (status === 'ready' && !isReady(claim)) throw new RuleError('notReady', { claimId: claim.id });
  if (status === 'filed') return { ...claim, status, filedAt: now };
  return { ...claim, status, filedAt: PREPARING_STATUSES.includes(status) ? null : claim.filedAt };
}

/** Returns "PRO 0482-771936", the BOL if there is no PRO, or "" for a form with neither. */
export function formatReference({ proNumber, bolNumber }) {
  if (proNumber) return `PRO ${proNumber}`;
  return bolNumber ? `BOL ${bolNumber}` : '';
}

export function hasNextAction(claim) {
  return Boolean(claim.nextAction || claim.nextActionDate);
}

export function getNextActionText(claim) {
  return claim.nextAction || 'Follow up';
}
