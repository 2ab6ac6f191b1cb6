export function countAffectedUnits(lineItem) {
  return lineItem.condition === 'short'
    ? lineItem.qtyShipped - lineItem.qtyReceived
    : lineItem.qtyRejected;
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
  return sumLineValues(getUnresolvedLines(claim));
}

export function hasOverride(claim) {
  return typeof claim.estimatedValueOverrideMinor === 'number';
}

export function calculateEstimatedValue(claim) {
  return claim.estimatedValueOverrideMinor ?? calculateSubtotal(claim);
}
