import {
  diffRecords,
  findChangedFields,
  findRecord,
  pickFields,
  removeRecord,
} from '../utils/records.js';
import { putAdjustment } from './adjustments.js';
import { findChangedClaimFields } from './claim.js';
import { putEvidenceItem } from './evidence.js';
import { putLineItem } from './lineItems.js';

const PUT_BY_ARRAY_NAME = {
  lineItems: putLineItem,
  evidenceItems: putEvidenceItem,
  adjustments: putAdjustment,
};

/** Resets those of `fieldNames` in `record` that still have their value in `current`. */
function revertFields(record, fieldNames, { previous, current }) {
  const unmodifiedNames = fieldNames.filter((name) => record[name] === current[name]);
  return { ...record, ...pickFields(previous, unmodifiedNames) };
}

function revertChildRecords(latestClaim, arrayName, { previousClaim, claim }) {
  const putRecord = PUT_BY_ARRAY_NAME[arrayName];
  const { added, updated, removed } = diffRecords(previousClaim[arrayName], claim[arrayName]);
  let result = latestClaim;
  for (const { id } of added)
    result = { ...result, [arrayName]: removeRecord(result[arrayName], id) };
  for (const pair of updated) {
    const record = findRecord(result[arrayName], pair.current.id);
    const fieldNames = findChangedFields(pair.previous, pair.current);
    if (record) result = putRecord(result, revertFields(record, fieldNames, pair));
  }
  for (const record of removed) {
    if (!findRecord(result[arrayName], record.id)) result = putRecord(result, record);
  }
  return result;
}

/**
 * Reverses `change`, a `{ previousClaim, claim }`, on the latest version of the claim, and keeps
 * every edit made since. The claim's own fields depend on its status, so they are reverted only
 * while the status is still the one that the change set.
 */
export function revertChange(latestClaim, change) {
  const { previousClaim, claim } = change;
  const fieldNames =
    latestClaim.status === claim.status ? findChangedClaimFields(previousClaim, claim) : [];
  return Object.keys(PUT_BY_ARRAY_NAME).reduce(
    (result, arrayName) => revertChildRecords(result, arrayName, change),
    revertFields(latestClaim, fieldNames, { previous: previousClaim, current: claim }),
  );
}
