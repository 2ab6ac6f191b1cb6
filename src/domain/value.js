export function countMissingUnits(lineItem) {
  return lineItem.qtyShipped - lineItem.qtyReceived;
}

export function countAffectedUnits(lineItem) {
  if (lineItem.condition === 'short') return countMissingUnits(lineItem);
  return lineItem.qtyRejected + (lineItem.includesShortage ? countMissingUnits(lineItem) : 0);
}

/** Splits `countAffectedUnits(lineItem)` into one `{ condition, unitCount }` per condition. */
export function listCountedUnits(lineItem) {
  const { condition, includesShortage, qtyRejected } = lineItem;
  if (!includesShortage) return [{ condition, unitCount: countAffectedUnits(lineItem) }];
  return [
    { condition, unitCount: qtyRejected },
    { condition: 'short', unitCount: countMissingUnits(lineItem) },
  ].filter(({ unitCount }) => unitCount > 0);
}

export function calculateLineValue(lineItem) {
  return countAffectedUnits(lineItem) * lineItem.unitValueMinor;
}

export function sumLineValues(lineItems) {
  return lineItems.reduce((total, lineItem) => total + calculateLineValue(lineItem), 0);
}

export function getUnresolvedLines(claim) {
  return claim.lineItems.filter((lineItem) => !lineItem.resolved);
}

export function calculateSubtotal(claim) {
  return claim.lineItems.reduce(
    (total, lineItem) => (lineItem.resolved ? total : total + calculateLineValue(lineItem)),
    0,
  );
}

export function sumAdjustments(claim) {
  return claim.adjustments.reduce((total, { amountMinor }) => total + amountMinor, 0);
}

/** The unresolved lines plus the adjustments, which is negative if credits exceed the rest. */
export function calculateNetTotal(claim) {
  return calculateSubtotal(claim) + sumAdjustments(claim);
}

export function hasExcessCredit(claim) {
  return calculateNetTotal(claim) < 0;
}

/** The estimate without an override. */
export function calculateItemizedValue(claim) {
  return Math.max(0, calculateNetTotal(claim));
}

export function hasOverride(claim) {
  return typeof claim.estimatedValueOverrideMinor === 'number';
}

export function isEstimateHeldAtZero(claim) {
  return !hasOverride(claim) && hasExcessCredit(claim);
}

export function calculateEstimatedValue(claim) {
  return claim.estimatedValueOverrideMinor ?? calculateItemizedValue(claim);
}
