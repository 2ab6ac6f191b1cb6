// A line records missing units and rejected units, and may count only one of the two kinds. Its
// partners are the other lines of the product that count the other kind, as in version 1.0's pairs.
import { memoizeByIdentity } from '../utils/records.js';
import { normalizeText } from '../utils/text.js';
import { countMissingUnits, listCountedUnits } from './value.js';

/** Ignores spaces and hyphens except between digits, so "1-23", "12-3" and "0123" stay distinct. */
function getSkuKey(sku) {
  return normalizeText(sku)
    .replace(/[ -]+/g, '-')
    .replace(/(?<!\d)-|-(?!\d)/g, '');
}

const getProductKeys = memoizeByIdentity(({ description, sku }) => ({
  descriptionKey: normalizeText(description ?? ''),
  skuKey: getSkuKey(sku ?? ''),
}));

export function isSameProduct(leftLine, rightLine) {
  const left = getProductKeys(leftLine);
  const right = getProductKeys(rightLine);
  if (left.skuKey && right.skuKey) return left.skuKey === right.skuKey;
  return left.descriptionKey !== '' && left.descriptionKey === right.descriptionKey;
}

/** Returns the `{ condition, unitCount }` that `lineItem` records but does not count, or null. */
export function findOmittedUnits(lineItem) {
  if (lineItem.includesShortage) return null;
  const units =
    lineItem.condition === 'short'
      ? { condition: 'damaged', unitCount: lineItem.qtyRejected }
      : { condition: 'short', unitCount: countMissingUnits(lineItem) };
  return units.unitCount > 0 ? units : null;
}

/** Returns how many units `lineItem` counts of `condition`; damaged and rejected are one kind. */
function countUnitsOfKind(lineItem, condition) {
  const isSameKind = (units) => (units.condition === 'short') === (condition === 'short');
  return listCountedUnits(lineItem).find(isSameKind)?.unitCount ?? 0;
}

/** A line that counts both kinds of a shipment of another size is a separate lot. */
function isSameLot(lineItem, other) {
  return (
    isSameProduct(lineItem, other) &&
    (!other.includesShortage || other.qtyShipped === lineItem.qtyShipped)
  );
}

function listCoveringLines(lineItem, condition, otherLineItems) {
  return otherLineItems.filter(
    (other) => countUnitsOfKind(other, condition) > 0 && isSameLot(lineItem, other),
  );
}

/** Returns the unresolved `otherLineItems` of the same lot that count units of `condition`. */
export function listPartnerLines(lineItem, condition, otherLineItems) {
  return listCoveringLines(lineItem, condition, otherLineItems).filter(({ resolved }) => !resolved);
}

/** Returns the omitted units of `lineItem` that none of `lineItems` counts or has resolved, or null. */
export function findUncountedUnits(lineItem, lineItems) {
  const omittedUnits = findOmittedUnits(lineItem);
  if (!omittedUnits) return null;

  const { condition } = omittedUnits;
  const unitCount = listCoveringLines(lineItem, condition, lineItems).reduce(
    (remainingCount, other) => remainingCount - countUnitsOfKind(other, condition),
    omittedUnits.unitCount,
  );
  return unitCount > 0 ? { condition, unitCount } : null;
}

/** Whether `lineItem` is short while another line of the product includes its own shortage too. */
export function isShortageRepeated(lineItem, lineItems) {
  return (
    lineItem.condition === 'short' &&
    lineItems.some(
      (other) => other.includesShortage && !other.resolved && isSameProduct(lineItem, other),
    )
  );
}
