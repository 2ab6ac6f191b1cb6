import { getClaimKeys } from './claimKeys.js';
import { buildSearchIndex } from './search.js';
import { prepareSuggestionKeys } from './suggestions.js';

/** Fills the per-claim caches of `claims`, so that the first search or sort does not pay for them. */
export function prepareClaimCaches(claims) {
  claims.forEach(getClaimKeys);
  buildSearchIndex(claims);
  prepareSuggestionKeys(claims);
}
