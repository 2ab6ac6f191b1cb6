import { useMemo } from 'react';
import { selectListedClaims } from '../../../domain/claimList.js';
import { sortClaims } from '../../../domain/ordering.js';
import { buildSearchIndex } from '../../../domain/search.js';

/** The index is built in sorted order, so that a keystroke or a filter change sorts nothing. */
export default function useListedClaims(claims, { query, filterKey, sortKey }) {
  const sortedClaims = useMemo(() => sortClaims(claims, sortKey), [claims, sortKey]);
  const searchIndex = useMemo(() => buildSearchIndex(sortedClaims), [sortedClaims]);
  const listedClaims = useMemo(
    () => selectListedClaims(searchIndex, { query, filterKey }),
    [searchIndex, query, filterKey],
  );
  return { sortedClaims, listedClaims };
}
