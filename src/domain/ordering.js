import { getClaimKeys } from './claimKeys.js';

export const SORT_LABELS = { dueDate: 'Due date', value: 'Value', createdAt: 'Created date' };

// Exceeds the distance between any two due times, and keeps every rank an exact integer.
const NOT_RUNNING_RANK = 2 ** 50;

// Every order ends on the id, so that it does not depend on the order of loading.
function compareById(left, right) {
  return left.id < right.id ? -1 : 1;
}

function compareByCreation(left, right) {
  return right.createdTime - left.createdTime || compareById(left, right);
}

function compareByValue(left, right) {
  return right.valueMinor - left.valueMinor || compareByCreation(left, right);
}

/** Each order is by ascending `getRank`, and among claims of one rank by `compareTies`. */
const ORDERS = {
  // Running deadlines come first, nearest first; the others follow, latest due date first.
  dueDate: {
    getRank: ({ isRunning, dueTime }) => (isRunning ? dueTime : NOT_RUNNING_RANK - dueTime),
    compareTies: compareByValue,
  },
  value: { getRank: ({ valueMinor }) => -valueMinor, compareTies: compareByCreation },
  createdAt: { getRank: ({ createdTime }) => -createdTime, compareTies: compareById },
};

/**
 * `sortKey` is a key of SORT_LABELS. The ranks are sorted in a typed array, which needs no
 * comparator: without a JIT compiler, calling one for every pair takes twice as long.
 */
export function sortClaims(claims, sortKey) {
  const { getRank, compareTies } = ORDERS[sortKey];
  const groupByRank = new Map();
  claims.map(getClaimKeys).forEach((keys) => {
    const rank = getRank(keys);
    const group = groupByRank.get(rank);
    if (group) group.push(keys);
    else groupByRank.set(rank, [keys]);
  });

  const sortedClaims = [];
  const appendClaim = ({ claim }) => sortedClaims.push(claim);
  new Float64Array([...groupByRank.keys()]).sort().forEach((rank) => {
    const group = groupByRank.get(rank);
    if (group.length > 1) group.sort(compareTies);
    group.forEach(appendClaim);
  });
  return sortedClaims;
}
