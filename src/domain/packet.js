import { formatDate } from '../utils/calendarDate.js';
import { formatMoney } from '../utils/money.js';
import { formatInteger } from '../utils/quantity.js';
import { joinText } from '../utils/text.js';
import { CLAIM_TYPE_LABELS } from './claim.js';
import { groupEvidenceLabels } from './evidence.js';
import { CONDITION_LABELS } from './lineItems.js';
import {
  calculateEstimatedValue,
  calculateLineValue,
  calculateSubtotal,
  countAffectedUnits,
  getUnresolvedLines,
  hasOverride,
} from './value.js';

const joinLines = (lines) => joinText(lines, '\n');
const joinParagraphs = (paragraphs) => joinText(paragraphs, '\n\n');
const formatField = (label, value) => value && `${label}: ${value}`;
const formatSection = (title, body) => body && `${title}\n${body}`;
const formatList = (title, items) =>
  formatSection(title, joinLines(items.map((item) => `- ${item}`)));

function formatLineTitle({ description, sku, condition }) {
  return joinText([description, sku && `SKU ${sku}`, CONDITION_LABELS[condition]], ' | ');
}

function formatLineItem(lineItem, index, currency) {
  const { qtyShipped, qtyReceived, qtyRejected, unitValueMinor } = lineItem;
  return joinLines([
    `${index + 1}. ${formatLineTitle(lineItem)}`,
    `Shipped ${formatInteger(qtyShipped)} | Received ${formatInteger(qtyReceived)} | ` +
      `Rejected ${formatInteger(qtyRejected)}`,
    `${formatInteger(countAffectedUnits(lineItem))} x ${formatMoney(unitValueMinor, currency)} = ` +
      formatMoney(calculateLineValue(lineItem), currency),
  ]);
}

function formatLineItems(claim, currency) {
  const includedLines = getUnresolvedLines(claim).map((lineItem, index) =>
    formatLineItem(lineItem, index, currency),
  );
  const resolvedLines = claim.lineItems.filter(({ resolved }) => resolved).map(formatLineTitle);
  return joinParagraphs([
    formatSection('LINE ITEMS', joinParagraphs(includedLines)),
    formatList('Resolved, not included in the total:', resolvedLines),
  ]);
}

function formatTotal(claim, currency) {
  const totalText = formatMoney(calculateEstimatedValue(claim), currency);
  return joinLines([
    hasOverride(claim) && `Lines subtotal: ${formatMoney(calculateSubtotal(claim), currency)}`,
    `Estimated total: ${totalText}${totalText.startsWith(currency) ? '' : ` (${currency})`}`,
  ]);
}

function formatEvidence(claim) {
  const labels = groupEvidenceLabels(claim);
  return formatSection(
    'EVIDENCE',
    joinParagraphs([
      formatList('Held:', labels.held),
      formatList('Missing (required):', labels.missing),
      formatList('Not included (optional):', labels.notIncluded),
      formatList('Not applicable:', labels.notApplicable),
    ]),
  );
}

/** Returns the plain-text packet. It uses no column alignment, so it reads in any font. */
export function buildPacketText(claim, settings, today) {
  return joinParagraphs([
    joinLines([
      settings.companyName,
      settings.packetHeader,
      `Freight claim packet, prepared ${formatDate(today)}`,
    ]),
    formatField('Claim type', CLAIM_TYPE_LABELS[claim.type]),
    joinLines([
      formatField('Carrier', claim.carrier),
      formatField('PRO number', claim.proNumber),
      formatField('BOL number', claim.bolNumber),
      formatField('Vendor', claim.vendor),
    ]),
    joinLines([
      formatField('Delivery date', formatDate(claim.deliveryDate)),
      formatField('Claim due date', formatDate(claim.dueDate)),
    ]),
    joinLines([
      formatField('Received by', claim.receiver),
      formatField('Location', claim.location),
    ]),
    formatField('Carrier contact', claim.carrierContact),
    formatLineItems(claim, settings.currency),
    formatTotal(claim, settings.currency),
    formatEvidence(claim),
    formatSection('NOTES', claim.notes),
    settings.disclaimer,
  ]);
}
