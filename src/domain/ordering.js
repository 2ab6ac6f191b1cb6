import { compareText } from '../utils/text.js';
import { getClaimKeys } from './claimKeys.js';

// Every order ends on the id, so that it does not depend on the order of loading.
function compareByCreation(left, right) {
  return right.createdTime - left.createdTime || compareText(left.claim.id, right.claim.id);
}

function compareByValue(left, right) {
  return right.valueMinor - left.valueMinor || compareByCreation(left, right);
}

/** Running deadlines come first, nearest first; the others follow, latest due date first. */
function compareByDeadline(left, right) {
  if (left.isRunning !== right.isRunning) return left.isRunning ? -1 : 1;
  const dayOrder = left.isRunning ? left.dueTime - right.dueTime : right.dueTime - left.dueTime;
  return dayOrder || compareByValue(left, right);
}

const COMPARATORS = {
  dueDate: compareByDeadline,
  value: compareByValue,
  createdAt: compareByCreation,
};

export const SORT_LABELS = { dueDate: 'Due date', value: 'Value', createdAt: 'Created date' };

/** `sortKey` is a key of SORT_LABELS. */
export function sortClaims(claims, sortKey) {
  return claims
    .map(getClaimKeys)
    .sort(COMPARATORS[sortKey])
    .map(({ claim }) => claim);
}

export function sortInBoardOrder(claims) {
  return sortClaims(claims, 'dueDate');
}
