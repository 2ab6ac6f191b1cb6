import { isBlankText } from '../utils/text.js';
import { getClaimKeys } from './claimKeys.js';
import { MAX_SINGLE_LINE_LENGTH } from './limits.js';
import { buildSearchIndex, searchClaims } from './search.js';
import { STATUS_LABELS } from './status.js';

export const FILTER_LABELS = { all: 'All statuses', ...STATUS_LABELS, archived: 'Archived' };

export const DEFAULT_LIST_OPTIONS = { query: '', filterKey: 'all', sortKey: 'dueDate' };

export function isQueryTooLong(query) {
  return query.trim().length > MAX_SINGLE_LINE_LENGTH;
}

export function hasQuery({ query }) {
  return !isBlankText(query);
}

export function hasListFilter(listOptions) {
  return hasQuery(listOptions) || listOptions.filterKey !== 'all';
}

/** Returns the listed claims in index order. Only the unfiltered list hides archived claims. */
export function selectListedClaims(searchIndex, listOptions) {
  const { query, filterKey } = listOptions;
  if (isQueryTooLong(query)) return [];

  const matches = searchClaims(searchIndex, query);
  if (!hasListFilter(listOptions)) return matches.filter((claim) => !claim.archived);
  if (filterKey === 'all') return matches;
  if (filterKey === 'archived') return matches.filter((claim) => claim.archived);
  return matches.filter((claim) => claim.status === filterKey);
}

/** Returns the members of `claimSet` in the order of `sortedClaims`, which holds them all. */
export function applyOrder(claimSet, sortedClaims) {
  if (claimSet.size === sortedClaims.length) return sortedClaims;
  return sortedClaims.filter((claim) => claimSet.has(claim));
}

export function calculateListTotals(claims) {
  const totals = { claimCount: claims.length, archivedCount: 0, valueMinor: 0 };
  claims.forEach((claim) => {
    if (claim.archived) totals.archivedCount += 1;
    totals.valueMinor += getClaimKeys(claim).valueMinor;
  });
  return totals;
}

export function isClaimListed(claim, listOptions) {
  return selectListedClaims(buildSearchIndex([claim]), listOptions).length > 0;
}
