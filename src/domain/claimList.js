import { MAX_SINGLE_LINE_LENGTH } from './limits.js';
import { buildSearchIndex, searchClaims } from './search.js';
import { STATUS_LABELS } from './status.js';

export const FILTER_LABELS = { all: 'All statuses', ...STATUS_LABELS, archived: 'Archived' };

export const DEFAULT_LIST_OPTIONS = { query: '', filterKey: 'all', sortKey: 'dueDate' };

export function hasListFilter({ query, filterKey }) {
  return query.trim() !== '' || filterKey !== 'all';
}

/** Archived claims are listed under the Archived filter and in any search, and nowhere else. */
export function selectListedClaims(searchIndex, { query, filterKey }) {
  if (query.trim().length > MAX_SINGLE_LINE_LENGTH) return [];

  const matches = searchClaims(searchIndex, query);
  if (filterKey === 'archived') return matches.filter((claim) => claim.archived);

  const includesArchived = query.trim() !== '';
  return matches.filter(
    (claim) =>
      (includesArchived || !claim.archived) && (filterKey === 'all' || claim.status === filterKey),
  );
}

export function isClaimListed(claim, listOptions) {
  return selectListedClaims(buildSearchIndex([claim]), listOptions).length > 0;
}
