import { createActivityEntry } from './activity.js';
import { getNextSortOrder } from './childRecords.js';
import { applyPhotoRequirement, createDefaultEvidence } from './evidence.js';
import { isReady } from './readiness.js';
import { isClosed } from './status.js';
import { CHECK_BY_CHILD_ARRAY, findInvalidClaimField, isDateTime } from './storedRecords.js';

const REPAIR_EVENT = {
  kind: 'edit',
  detail: 'Recovered from a damaged file. Check its dates, lines, charges and evidence.',
};

/** Returns the value that each repairable field takes in place of an invalid one. */
function buildFallbackValues(claim, now) {
  const lastChangeAt = isDateTime(claim.updatedAt) ? claim.updatedAt : now;
  return {
    shipDate: null,
    discoveredDate: null,
    nextActionDate: null,
    createdAt: lastChangeAt,
    filedAt: null,
    closedAt: isClosed(claim) ? lastChangeAt : null,
    estimatedValueOverrideMinor: null,
    amountReceivedMinor: null,
  };
}

/**
 * Drops the invalid child records and optional values of `claim`, and adds its missing default
 * evidence as not held. Returns `{ claim, activityEntries }`, or null if a required field is invalid.
 */
export function repairClaim(claim, context) {
  const validClaim = { ...claim, updatedAt: context.now };
  for (const [arrayName, isValid] of Object.entries(CHECK_BY_CHILD_ARRAY)) {
    validClaim[arrayName] = claim[arrayName].filter(isValid);
  }

  const { evidenceItems } = validClaim;
  for (const item of createDefaultEvidence(claim.id, context.generateId)) {
    if (evidenceItems.some(({ label }) => label === item.label)) continue;
    evidenceItems.push({ ...item, sortOrder: getNextSortOrder(evidenceItems) });
  }

  const repairedClaim = applyPhotoRequirement(validClaim);
  const fallbackValues = buildFallbackValues(claim, context.now);
  let fieldName = findInvalidClaimField(repairedClaim);
  while (fieldName in fallbackValues) {
    repairedClaim[fieldName] = fallbackValues[fieldName];
    fieldName = findInvalidClaimField(repairedClaim);
  }
  if (fieldName) return null;

  if (repairedClaim.status === 'ready' && !isReady(repairedClaim)) {
    repairedClaim.status = 'gathering';
  }
  return {
    claim: repairedClaim,
    activityEntries: [createActivityEntry(claim.id, REPAIR_EVENT, context)],
  };
}
