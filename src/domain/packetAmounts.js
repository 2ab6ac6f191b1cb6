// The packet's line items and totals. Amounts keep the decimal point on every phone.
import { formatMoney } from '../utils/money.js';
import { formatInteger } from '../utils/quantity.js';
import { joinText } from '../utils/text.js';
import { getConditionLabel } from './lineItems.js';
import { createFieldRow, createListRows, createRow, createSection } from './packetDocument.js';
import {
  calculateEstimatedValue,
  calculateSubtotal,
  getUnresolvedLines,
  hasOverride,
  isEstimateHeldAtZero,
  listCountedUnits,
} from './value.js';

function formatLineTitle(lineItem) {
  const { description, sku } = lineItem;
  return joinText([description, sku && `SKU ${sku}`, getConditionLabel(lineItem)], ' | ');
}

function buildLineRows(lineItem, index, currency) {
  const { qtyShipped, qtyReceived, qtyRejected, unitValueMinor } = lineItem;
  const valueRows = listCountedUnits(lineItem).map(({ condition, unitCount }) =>
    createRow(
      `${formatInteger(unitCount)} ${condition} x ${formatMoney(unitValueMinor, currency)} = ` +
        formatMoney(unitCount * unitValueMinor, currency),
    ),
  );
  return [
    createRow(`${index + 1}. ${formatLineTitle(lineItem)}`, 'item'),
    createRow(
      `Shipped ${formatInteger(qtyShipped)} | Received ${formatInteger(qtyReceived)} | ` +
        `Rejected ${formatInteger(qtyRejected)}`,
    ),
    ...valueRows,
  ];
}

export function buildLineItemsSection(claim, currency) {
  const resolvedTitles = claim.lineItems.filter(({ resolved }) => resolved).map(formatLineTitle);
  return createSection(
    'Line items',
    [
      ...getUnresolvedLines(claim).map((line, index) => buildLineRows(line, index, currency)),
      [createFieldRow('Weight of affected goods', claim.weight)],
      createListRows('Resolved, not included in the total', resolvedTitles),
    ],
    'LINE ITEMS',
  );
}

export function buildTotalRow(claim, currency) {
  const label = hasOverride(claim) ? 'Estimated total, set by hand' : 'Estimated total';
  const amountText = formatMoney(calculateEstimatedValue(claim), currency);
  const currencySuffix = amountText.startsWith(currency) ? '' : ` (${currency})`;
  return createRow(`${label}: ${amountText}${currencySuffix}`, 'total');
}

export function buildTotalSection(claim, currency) {
  const createAmountRow = (label, amountMinor) =>
    createFieldRow(label, formatMoney(amountMinor, currency));
  const hasSubtotal = hasOverride(claim) || claim.adjustments.length > 0;

  return createSection('Total', [
    [
      hasSubtotal && createAmountRow('Lines subtotal', calculateSubtotal(claim)),
      ...claim.adjustments.map(({ label, amountMinor }) => createAmountRow(label, amountMinor)),
      buildTotalRow(claim, currency),
      isEstimateHeldAtZero(claim) &&
        createRow('Credits exceed the other amounts, so the total is held at zero.'),
    ],
  ]);
}
