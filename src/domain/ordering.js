import { memoizeByIdentity } from '../utils/records.js';
import { compareText } from '../utils/text.js';
import { hasRunningDeadline } from './status.js';
import { calculateEstimatedValue } from './value.js';

function createSortKeys(claim) {
  return {
    claim,
    isRunning: hasRunningDeadline(claim),
    dueDay: Number(claim.dueDate.replace(/-/g, '')),
    valueMinor: calculateEstimatedValue(claim),
    createdTime: Date.parse(claim.createdAt),
  };
}

const getSortKeys = memoizeByIdentity(createSortKeys);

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
  const dayOrder = left.isRunning ? left.dueDay - right.dueDay : right.dueDay - left.dueDay;
  return dayOrder || compareByValue(left, right);
}

const COMPARATORS = {
  dueDate: compareByDeadline,
  value: compareByValue,
  createdAt: compareByCreation,
};

export const SORT_LABELS = { dueDate: 'Due date', value: 'Value', createdAt: 'Created date' };

function sortByKeys(sortKeys, compareKeys) {
  return sortKeys.sort(compareKeys).map(({ claim }) => claim);
}

/** `sortKey` is a key of SORT_LABELS. */
export function sortClaims(claims, sortKey) {
  return sortByKeys(claims.map(getSortKeys), COMPARATORS[sortKey]);
}

/** The `dueDate` order without the cache, which costs more than it saves on the Board's few claims. */
export function sortInBoardOrder(claims) {
  return sortByKeys(claims.map(createSortKeys), compareByDeadline);
}

/** Computes the cached sort keys of `claims` ahead of the first sort. */
export function prepareSortKeys(claims) {
  claims.forEach(getSortKeys);
}
