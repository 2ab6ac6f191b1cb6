export const STATUS_LABELS = {
  draft: 'Draft',
  gathering: 'Gathering',
  ready: 'Ready',
  filed: 'Filed',
  acknowledged: 'Acknowledged',
  paid: 'Paid',
  denied: 'Denied',
  withdrawn: 'Withdrawn',
};

export const PREPARING_STATUSES = ['draft', 'gathering', 'ready'];
export const WAITING_STATUSES = ['filed', 'acknowledged'];
export const CLOSED_STATUSES = ['paid', 'denied', 'withdrawn'];
const OPEN_STATUSES = [...PREPARING_STATUSES, 'acknowledged'];
export const ACTIVE_STATUSES = [...PREPARING_STATUSES, ...WAITING_STATUSES];

export function isPreparing(claim) {
  return PREPARING_STATUSES.includes(claim.status);
}

/** Whether the claim is with the carrier. */
export function isWaiting(claim) {
  return WAITING_STATUSES.includes(claim.status);
}

export function isClosed(claim) {
  return CLOSED_STATUSES.includes(claim.status);
}

/** A denied claim can be appealed, so only Paid and Withdrawn end the follow-up. */
export function canFollowUp(claim) {
  return claim.status !== 'paid' && claim.status !== 'withdrawn';
}

export function hasNextAction(claim) {
  return Boolean(claim.nextAction || claim.nextActionDate);
}

/** A paid or withdrawn claim from version 1.0 may still have a next action, which can be cleared. */
export function canEditNextAction(claim) {
  return canFollowUp(claim) || hasNextAction(claim);
}

export function isOpen(claim) {
  return !claim.archived && OPEN_STATUSES.includes(claim.status);
}

/** Whether the Board shows the claim. */
export function isActive(claim) {
  return !claim.archived && (!isClosed(claim) || (canFollowUp(claim) && hasNextAction(claim)));
}

export function hasRunningDeadline(claim) {
  return !claim.archived && isPreparing(claim);
}
