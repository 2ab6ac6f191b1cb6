import { formatCount } from '../utils/quantity.js';
import { joinText } from '../utils/text.js';
import { isBlockingEvidence } from './evidence.js';

export function listMissingEvidence(claim) {
  return claim.evidenceItems.filter(isBlockingEvidence).map(({ label }) => label);
}

/** Returns the names of everything that breaks the Ready rule. */
export function listBlockers(claim) {
  const blockers = listMissingEvidence(claim);
  if (claim.lineItems.length === 0) blockers.push('At least one line item');
  if (!claim.carrier) blockers.push('Carrier');
  if (!claim.proNumber && !claim.bolNumber) blockers.push('PRO or BOL number');
  if (!claim.deliveryDate) blockers.push('Delivery date');
  if (!claim.dueDate) blockers.push('Due date');
  return blockers;
}

export function isReady(claim) {
  return listBlockers(claim).length === 0;
}

export function canMarkReady(claim) {
  return (claim.status === 'draft' || claim.status === 'gathering') && isReady(claim);
}

export function countRequiredEvidence(claim) {
  const requiredCount = claim.evidenceItems.filter(({ required }) => required).length;
  return { requiredCount, satisfiedCount: requiredCount - listMissingEvidence(claim).length };
}

export function describePacketRisk(claim) {
  if (isReady(claim)) return 'Packet ready to send';

  const missingCount = listMissingEvidence(claim).length;
  const causes = [
    missingCount > 0 && `${formatCount(missingCount, 'required item')} missing`,
    claim.lineItems.length === 0 && 'no line items',
  ];
  return `Packet blocked: ${joinText(causes, ', ')}`;
}
