// An adjustment is a charge (positive `amountMinor`) or a credit (negative) on the whole claim.
import { removeRecord } from '../utils/records.js';
import { getChildRecord, getNextSortOrder, putChildRecord } from './childRecords.js';
import { MAX_ADJUSTMENT_COUNT } from './limits.js';
import { RuleError } from './ruleError.js';

export function getAdjustmentKindLabel({ amountMinor }) {
  return amountMinor < 0 ? 'Credit' : 'Charge';
}

export function putAdjustment(claim, adjustment) {
  const adjustments = putChildRecord(claim.adjustments, adjustment);
  if (adjustments.length > MAX_ADJUSTMENT_COUNT) {
    throw new RuleError('adjustmentLimit', { adjustmentCount: adjustments.length });
  }
  return { ...claim, adjustments };
}

export function addAdjustment(claim, adjustmentId, fields) {
  const sortOrder = getNextSortOrder(claim.adjustments);
  return putAdjustment(claim, { ...fields, id: adjustmentId, claimId: claim.id, sortOrder });
}

export function updateAdjustment(claim, adjustmentId, fields) {
  return putAdjustment(claim, { ...getChildRecord(claim.adjustments, adjustmentId), ...fields });
}

export function removeAdjustment(claim, adjustmentId) {
  return { ...claim, adjustments: removeRecord(claim.adjustments, adjustmentId) };
}
