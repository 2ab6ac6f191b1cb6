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
const OPEN_STATUSES = [...PREPARING_STATUSES, 'acknowledged'];

/** An unarchived claim with one of these statuses is active: the Board shows it. */
export const ACTIVE_STATUSES = [...OPEN_STATUSES, 'filed'];

export function isPreparing(claim) {
  return PREPARING_STATUSES.includes(claim.status);
}

export function isOpen(claim) {
  return !claim.archived && OPEN_STATUSES.includes(claim.status);
}

export function isActive(claim) {
  return !claim.archived && ACTIVE_STATUSES.includes(claim.status);
}

export function hasRunningDeadline(claim) {
  return !claim.archived && isPreparing(claim);
}
