import { memoizeByIdentity } from '../utils/records.js';
import { isBlankText } from '../utils/text.js';
import { isNarrowerTerm, parseQuery } from './searchQuery.js';
import { buildSearchText, listSearchFields } from './searchText.js';

export const getSearchEntry = memoizeByIdentity((claim) => ({
  claim,
  ...buildSearchText(listSearchFields(claim)),
}));

export function buildSearchIndex(claims) {
  return claims.map(getSearchEntry);
}

const lastFilterByEntries = new WeakMap();

/**
 * Remembers its last result for `entries`, so that a keystroke looks up only the word that it
 * changed, and only in the claims that had the word so far.
 */
function filterByTerm(entries, term) {
  const lastFilter = lastFilterByEntries.get(entries);
  if (lastFilter?.term.id === term.id) return lastFilter.matches;

  const isNarrower = lastFilter && isNarrowerTerm(term, lastFilter.term);
  const matches = (isNarrower ? lastFilter.matches : entries).filter(term.isFoundIn);
  lastFilterByEntries.set(entries, { term, matches });
  return matches;
}

function selectEntries(searchIndex, query) {
  const { wordTerms, numberTerms } = parseQuery(query);
  if (wordTerms.length === 0) return [];

  const wordMatches = wordTerms.reduce(filterByTerm, searchIndex);
  if (numberTerms.length === 0) return wordMatches;

  const numberMatches = numberTerms.reduce(
    (entries, { isFoundIn }) => entries.filter(isFoundIn),
    searchIndex,
  );
  if (wordMatches.length === 0) return numberMatches;

  const matches = new Set(wordMatches.concat(numberMatches));
  return searchIndex.filter((entry) => matches.has(entry));
}

/** Returns the claims that match `query`, in index order. A blank query matches every claim. */
export function searchClaims(searchIndex, query) {
  const entries = isBlankText(query) ? searchIndex : selectEntries(searchIndex, query);
  return entries.map(({ claim }) => claim);
}
