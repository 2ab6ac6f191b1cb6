import { MAX_AMOUNT_MINOR } from '../utils/money.js';
import { removeRecord } from '../utils/records.js';
import { getChildRecord, getNextSortOrder, putChildRecord } from './childRecords.js';
import { MAX_LINE_ITEM_COUNT } from './limits.js';
import { RuleError } from './ruleError.js';
import { sumLineValues } from './value.js';

export const CONDITION_LABELS = { damaged: 'Damaged', short: 'Short', rejected: 'Rejected' };
export const QUANTITY_NAMES = ['qtyShipped', 'qtyReceived', 'qtyRejected'];

export function getLineName(lineItem) {
  return lineItem.description || `SKU ${lineItem.sku}`;
}

/** Returns "Damaged", or "Damaged + short" for a line that also counts its missing units. */
export function getConditionLabel({ condition, includesShortage }) {
  return CONDITION_LABELS[condition] + (includesShortage ? ' + short' : '');
}

/** Resolved lines count too, so that reopening one cannot exceed the limit. */
export function isLineTotalOverLimit(lineItems) {
  return sumLineValues(lineItems) > MAX_AMOUNT_MINOR;
}

export function putLineItem(claim, lineItem) {
  const lineItems = putChildRecord(claim.lineItems, lineItem);
  if (lineItems.length > MAX_LINE_ITEM_COUNT) {
    throw new RuleError('lineItemLimit', { lineItemCount: lineItems.length });
  }
  if (isLineTotalOverLimit(lineItems)) {
    throw new RuleError('lineTotalLimit', { totalMinor: sumLineValues(lineItems) });
  }
  return { ...claim, lineItems };
}

export function addLineItem(claim, lineItemId, fields) {
  const sortOrder = getNextSortOrder(claim.lineItems);
  return putLineItem(claim, {
    includesShortage: false,
    ...fields,
    id: lineItemId,
    claimId: claim.id,
    sortOrder,
  });
}

export function updateLineItem(claim, lineItemId, fields) {
  return putLineItem(claim, { ...getChildRecord(claim.lineItems, lineItemId), ...fields });
}

export function removeLineItem(claim, lineItemId) {
  return { ...claim, lineItems: removeRecord(claim.lineItems, lineItemId) };
}
