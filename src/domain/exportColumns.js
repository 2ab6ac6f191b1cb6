// Each table maps a CSV header to a function that returns the encoded cell. Released headers and
// their order are a public interface (docs/csv.md): append new columns, and rename none.
import { convertToCalendarDate } from '../utils/calendarDate.js';
import { encodeTextCell } from '../utils/csv.js';
import { formatDecimal } from '../utils/money.js';
import { isReady } from './readiness.js';
import { isOpen } from './status.js';
import {
  calculateEstimatedValue,
  calculateLineValue,
  calculateSubtotal,
  countAffectedUnits,
  getUnresolvedLines,
  sumAdjustments,
} from './value.js';

const encodeList = (items) => encodeTextCell(items.join('; '));
const encodeOptionalAmount = (amountMinor) =>
  amountMinor === null ? null : formatDecimal(amountMinor);
const encodeLocalDate = (dateTime) => dateTime && convertToCalendarDate(dateTime);

function listAdjustments(claim) {
  return claim.adjustments.map(
    ({ label, amountMinor }) => `${label}: ${formatDecimal(amountMinor)}`,
  );
}

function listReferences(claim) {
  return claim.evidenceItems
    .filter(({ reference }) => reference)
    .map(({ label, reference }) => `${label}: ${reference}`);
}

/** The leading columns of both files. */
export const CLAIM_KEY_COLUMNS = {
  claim_id: ({ claim }) => claim.id,
  carrier: ({ claim }) => encodeTextCell(claim.carrier),
  pro_number: ({ claim }) => encodeTextCell(claim.proNumber),
  bol_number: ({ claim }) => encodeTextCell(claim.bolNumber),
  vendor: ({ claim }) => encodeTextCell(claim.vendor),
  type: ({ claim }) => claim.type,
  status: ({ claim }) => claim.status,
  archived: ({ claim }) => claim.archived,
  delivery_date: ({ claim }) => claim.deliveryDate,
  due_date: ({ claim }) => claim.dueDate,
};

export const CLAIM_COLUMNS = {
  days_left: ({ deadline }) => deadline.daysLeft,
  deadline_risk: ({ deadline }) => deadline.risk,
  open: ({ claim }) => isOpen(claim),
  ready: ({ claim }) => isReady(claim),
  estimated_value: ({ claim }) => formatDecimal(calculateEstimatedValue(claim)),
  lines_subtotal: ({ claim }) => formatDecimal(calculateSubtotal(claim)),
  estimated_value_override: ({ claim }) => encodeOptionalAmount(claim.estimatedValueOverrideMinor),
  currency: ({ currency }) => currency,
  line_count: ({ claim }) => claim.lineItems.length,
  unresolved_line_count: ({ claim }) => getUnresolvedLines(claim).length,
  receiver: ({ claim }) => encodeTextCell(claim.receiver),
  location: ({ claim }) => encodeTextCell(claim.location),
  carrier_contact: ({ claim }) => encodeTextCell(claim.carrierContact),
  next_action: ({ claim }) => encodeTextCell(claim.nextAction),
  next_action_date: ({ claim }) => claim.nextActionDate,
  notes: ({ claim }) => encodeTextCell(claim.notes),
  evidence_held: ({ evidenceLabels }) => encodeList(evidenceLabels.held),
  evidence_missing: ({ evidenceLabels }) => encodeList(evidenceLabels.missing),
  evidence_not_included: ({ evidenceLabels }) => encodeList(evidenceLabels.notIncluded),
  evidence_not_applicable: ({ evidenceLabels }) => encodeList(evidenceLabels.notApplicable),
  evidence_references: ({ claim }) => encodeList(listReferences(claim)),
  created_at: ({ claim }) => claim.createdAt,
  updated_at: ({ claim }) => claim.updatedAt,
  filed_at: ({ claim }) => claim.filedAt,
  reference_number: ({ claim }) => encodeTextCell(claim.referenceNumber),
  origin: ({ claim }) => encodeTextCell(claim.origin),
  ship_date: ({ claim }) => claim.shipDate,
  discovered_date: ({ claim }) => claim.discoveredDate,
  weight: ({ claim }) => encodeTextCell(claim.weight),
  carrier_claim_number: ({ claim }) => encodeTextCell(claim.carrierClaimNumber),
  filed_date: ({ claim }) => encodeLocalDate(claim.filedAt),
  closed_date: ({ claim }) => encodeLocalDate(claim.closedAt),
  amount_received: ({ claim }) => encodeOptionalAmount(claim.amountReceivedMinor),
  adjustments_total: ({ claim }) => formatDecimal(sumAdjustments(claim)),
  adjustments: ({ claim }) => encodeList(listAdjustments(claim)),
};

export const LINE_ITEM_COLUMNS = {
  line_id: ({ lineItem }) => lineItem.id,
  line_number: ({ index }) => index + 1,
  description: ({ lineItem }) => encodeTextCell(lineItem.description),
  sku: ({ lineItem }) => encodeTextCell(lineItem.sku),
  condition: ({ lineItem }) => lineItem.condition,
  qty_shipped: ({ lineItem }) => lineItem.qtyShipped,
  qty_received: ({ lineItem }) => lineItem.qtyReceived,
  qty_rejected: ({ lineItem }) => lineItem.qtyRejected,
  qty_affected: ({ lineItem }) => countAffectedUnits(lineItem),
  unit_value: ({ lineItem }) => formatDecimal(lineItem.unitValueMinor),
  line_value: ({ lineItem }) => formatDecimal(calculateLineValue(lineItem)),
  currency: ({ currency }) => currency,
  resolved: ({ lineItem }) => lineItem.resolved,
  includes_shortage: ({ lineItem }) => lineItem.includesShortage,
};
