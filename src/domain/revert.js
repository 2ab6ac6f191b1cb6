// A change is a `{ previousClaim, claim }`. Its values depend on each other, so a record is reverted
// whole or not at all.
import {
  diffRecords,
  findChangedFields,
  findRecord,
  pickFields,
  removeRecord,
} from '../utils/records.js';
import { putAdjustment } from './adjustments.js';
import { findChangedClaimFields, setClaimStatus } from './claim.js';
import { applyPhotoRequirement, putEvidenceItem } from './evidence.js';
import { putLineItem } from './lineItems.js';
import { RuleError } from './ruleError.js';

const PUT_BY_ARRAY_NAME = {
  lineItems: putLineItem,
  evidenceItems: putEvidenceItem,
  adjustments: putAdjustment,
};

function isUnmodified(record, latestRecord, fieldNames) {
  return Boolean(latestRecord) && findChangedFields(record, latestRecord, fieldNames).length === 0;
}

function revertChildRecords(latestClaim, arrayName, { previousClaim, claim }) {
  const { added, updated, removed } = diffRecords(previousClaim[arrayName], claim[arrayName]);
  let records = latestClaim[arrayName];
  for (const record of [...added, ...updated.map(({ current }) => current)]) {
    if (!isUnmodified(record, findRecord(records, record.id))) {
      throw new RuleError('editedSince', { id: record.id });
    }
    records = removeRecord(records, record.id);
  }
  return [...updated.map(({ previous }) => previous), ...removed].reduce(
    (result, record) =>
      findRecord(records, record.id) ? result : PUT_BY_ARRAY_NAME[arrayName](result, record),
    { ...latestClaim, [arrayName]: records },
  );
}

function revertOwnFields(latestClaim, { previousClaim, claim }) {
  const fieldNames = findChangedClaimFields(previousClaim, claim);
  if (isUnmodified(claim, latestClaim, fieldNames)) {
    const result = { ...latestClaim, ...pickFields(previousClaim, fieldNames) };
    // Clears any value entered since that the restored status does not allow.
    return setClaimStatus(result, result.status);
  }
  // The fall from Ready that came with a deletion gives way to a status chosen since.
  if (previousClaim.status === 'ready' && claim.status === 'gathering') return latestClaim;
  throw new RuleError('editedSince', { id: claim.id });
}

/**
 * Reverses `change` on the latest version of the claim, and keeps every other edit made since. It is
 * refused if a value that the change wrote has been edited.
 */
export function revertChange(latestClaim, { previousClaim, claim }) {
  // The photo requirement follows from the lines, so it needs no reverting.
  const change = { previousClaim: applyPhotoRequirement(previousClaim, claim), claim };
  return Object.keys(PUT_BY_ARRAY_NAME).reduce(
    (result, arrayName) => revertChildRecords(result, arrayName, change),
    revertOwnFields(latestClaim, change),
  );
}
