import { memoizeByIdentity } from '../utils/records.js';
import { normalizeIdentifier, normalizeText } from '../utils/text.js';

// The labels that the app prints before a number, and that users therefore type with it.
const REFERENCE_LABEL_PATTERN = /\b(?:pro|bol)\b[#:]?/g;

/** A newline separates the fields: no normalized query contains one, so no match spans two. */
export function createSearchEntry(claim) {
  const carrierKey = normalizeText(claim.carrier);
  const proKey = normalizeIdentifier(claim.proNumber);
  return {
    claim,
    carrierKey,
    proKey,
    names: `${carrierKey}\n${normalizeText(claim.vendor)}`,
    numbers: `${proKey}\n${normalizeIdentifier(claim.bolNumber)}`,
  };
}

export const getSearchEntry = memoizeByIdentity(createSearchEntry);

export function buildSearchIndex(claims) {
  return claims.map(getSearchEntry);
}

function selectEntries(entries, term) {
  const identifier = normalizeIdentifier(term);
  return entries.filter(
    (entry) =>
      entry.names.includes(term) || (identifier !== '' && entry.numbers.includes(identifier)),
  );
}

/**
 * Returns the claims that contain `query` in one field, in index order. If there are none, returns
 * those that contain each of its words in any field, so "northline alder" finds carrier and vendor.
 */
export function searchClaims(searchIndex, query) {
  const phrase = normalizeText(query);
  let entries = phrase === '' ? searchIndex : selectEntries(searchIndex, phrase);

  if (entries.length === 0) {
    const words = phrase.replace(REFERENCE_LABEL_PATTERN, ' ').split(' ').filter(Boolean);
    if (words.length > 0 && words[0] !== phrase) {
      entries = [...new Set(words)].reduce(selectEntries, searchIndex);
    }
  }
  return entries.map(({ claim }) => claim);
}
