import { normalizeIdentifier, normalizeText } from '../utils/text.js';
import { MAX_SINGLE_LINE_LENGTH } from './limits.js';
import { sortClaims } from './ordering.js';
import { getSearchEntry } from './search.js';

const MAX_SUGGESTION_COUNT = 5;

/** Returns one `{ text, key, claim }` per distinct value of `fieldName`, most recent claim first. */
export function collectEarlierValues(claims, fieldName) {
  const latestClaimByText = new Map();
  for (const claim of claims) {
    const latestClaim = latestClaimByText.get(claim[fieldName]);
    if (!latestClaim || claim.createdAt >= latestClaim.createdAt) {
      latestClaimByText.set(claim[fieldName], claim);
    }
  }

  const valueByKey = new Map();
  for (const claim of sortClaims([...latestClaimByText.values()], 'createdAt')) {
    const text = claim[fieldName];
    const key = normalizeText(text);
    if (key !== '' && !valueByKey.has(key)) valueByKey.set(key, { text, key, claim });
  }
  return [...valueByKey.values()];
}

/** Returns no suggestion once `typedText` is exactly an earlier value. */
export function selectSuggestions(earlierValues, typedText) {
  if (typedText.length > MAX_SINGLE_LINE_LENGTH) return [];

  const typedKey = normalizeText(typedText);
  const matches = earlierValues.filter(({ key }) => key.includes(typedKey));
  const isComplete = matches.some(({ text }) => text === typedText.trim());
  return isComplete ? [] : matches.slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns a claim other than `claimId` with the same carrier and PRO number, if there is one. */
export function findClaimWithSamePro(claims, { claimId, carrier, proNumber }) {
  if (Math.max(carrier.length, proNumber.length) > MAX_SINGLE_LINE_LENGTH) return undefined;

  const carrierKey = normalizeText(carrier);
  const proKey = normalizeIdentifier(proNumber);
  if (carrierKey === '' || proKey === '') return undefined;

  return claims.find((claim) => {
    const entry = getSearchEntry(claim);
    return entry.proKey === proKey && entry.carrierKey === carrierKey && claim.id !== claimId;
  });
}
