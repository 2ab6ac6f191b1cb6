import { useMemo } from 'react';
import { applyOrder, calculateListTotals, selectListedClaims } from '../../../domain/claimList.js';
import { sortClaims } from '../../../domain/ordering.js';
import { buildSearchIndex } from '../../../domain/search.js';

/** Selects and sorts separately, so that a keystroke sorts nothing and a sort searches nothing. */
export default function useListedClaims(claims, { query, filterKey, sortKey }) {
  const searchIndex = useMemo(() => buildSearchIndex(claims), [claims]);
  const matches = useMemo(
    () => selectListedClaims(searchIndex, { query, filterKey }),
    [searchIndex, query, filterKey],
  );
  const matchSet = useMemo(() => new Set(matches), [matches]);
  const totals = useMemo(() => calculateListTotals(matches), [matches]);
  const sortedClaims = useMemo(() => sortClaims(claims, sortKey), [claims, sortKey]);
  const listedClaims = useMemo(() => applyOrder(matchSet, sortedClaims), [matchSet, sortedClaims]);
  return { sortedClaims, listedClaims, totals };
}
