import { addAdjustment } from '../../src/domain/adjustments.js';
import { createClaim } from '../../src/domain/claim.js';
import { addEvidenceItem, applyPhotoRequirement } from '../../src/domain/evidence.js';
import { addLineItem } from '../../src/domain/lineItems.js';
import { isClosed } from '../../src/domain/status.js';
import { convertToLocalNoon } from '../../src/utils/calendarDate.js';

const BLANK_HEADER = {
  type: 'damaged',
  vendor: '',
  proNumber: '',
  bolNumber: '',
  receiver: '',
  location: '',
  carrierContact: '',
};

/** Returns the fields of a line on which `count` of `qtyShipped` units have the `condition`. */
export function buildLine({ condition = 'damaged', count = 1, qtyShipped = count, ...fields }) {
  const isShort = condition === 'short';
  return {
    description: 'Carton',
    sku: null,
    condition,
    qtyShipped,
    qtyReceived: isShort ? qtyShipped - count : qtyShipped,
    qtyRejected: isShort ? 0 : count,
    unitValueMinor: 1000,
    resolved: false,
    includesShortage: false,
    ...fields,
  };
}

/**
 * Builds a whole claim with the domain's own functions. `lines` are passed to buildLine, and
 * `missing` names the required evidence that is missing; all other required evidence is held.
 */
export function buildClaim(
  { lines = [], adjustments = [], missing = [], customEvidence = [], ...fields },
  generateId,
) {
  const now = convertToLocalNoon(fields.deliveryDate).toISOString();
  let claim = { ...createClaim(BLANK_HEADER, { now, generateId }), ...fields };
  if (isClosed(claim)) claim.closedAt ??= now;
  for (const line of lines) claim = addLineItem(claim, generateId(), buildLine(line));
  for (const adjustment of adjustments) claim = addAdjustment(claim, generateId(), adjustment);
  for (const item of customEvidence) claim = addEvidenceItem(claim, generateId(), item);

  const evidenceItems = applyPhotoRequirement(claim).evidenceItems.map((item) =>
    item.required && !missing.includes(item.label) ? { ...item, state: 'have' } : item,
  );
  return { ...claim, evidenceItems };
}
