// What the claim editor takes from earlier claims.
import { selectFirstItems } from '../utils/selection.js';
import { getClaimKeys } from './claimKeys.js';
import { MAX_SINGLE_LINE_LENGTH } from './limits.js';
import { getNameKey, getNumberKey } from './matching.js';

const MAX_SUGGESTION_COUNT = 5;
const RECENT_CLAIM_COUNT = 200;
const SUGGESTED_FIELD_NAMES = ['carrier', 'vendor', 'receiver', 'location'];

// Cached by spelling, because many claims share each name.
const keyByStoredName = new Map();

function getStoredNameKey(name) {
  if (!keyByStoredName.has(name)) keyByStoredName.set(name, getNameKey(name));
  return keyByStoredName.get(name);
}

/** Computes the cached keys of the names in `claims` ahead of the first keystroke. */
export function prepareSuggestionKeys(claims) {
  for (const claim of claims) {
    for (const fieldName of SUGGESTED_FIELD_NAMES) getStoredNameKey(claim[fieldName]);
  }
}

/** Returns one `{ text, key, createdTime }` per name in `fieldName`, in its latest spelling. */
function collectEarlierValues(claimKeys, fieldName) {
  const latestTimeByText = new Map();
  claimKeys.forEach(({ claim, createdTime }) => {
    const text = claim[fieldName];
    if (createdTime >= (latestTimeByText.get(text) ?? -Infinity)) {
      latestTimeByText.set(text, createdTime);
    }
  });

  const valueByKey = new Map();
  latestTimeByText.forEach((createdTime, text) => {
    const key = getStoredNameKey(text);
    if (key !== '' && createdTime >= (valueByKey.get(key)?.createdTime ?? -Infinity)) {
      valueByKey.set(key, { text, key, createdTime });
    }
  });
  return [...valueByKey.values()];
}

/** Returns the index that the functions below take. */
export function buildSuggestionIndex(claims) {
  const claimKeys = claims.map(getClaimKeys);
  // A typed array sorts natively, several times faster than a comparator runs.
  const createdTimes = new Float64Array(claimKeys.map(({ createdTime }) => createdTime)).sort();
  const cutoffTime = createdTimes[Math.max(0, claims.length - RECENT_CLAIM_COUNT)];
  const recentClaimKeys = claimKeys.filter(({ createdTime }) => createdTime >= cutoffTime);
  return { claimKeys, recentClaimKeys };
}

function selectLatestValues(values) {
  const compareByRecency = (left, right) => right.createdTime - left.createdTime;
  return selectFirstItems(values, MAX_SUGGESTION_COUNT, compareByRecency);
}

/**
 * An empty field gets the values of recent claims, and `typedText` is looked up in all claims. Values
 * that start with it come before those that only contain it, and otherwise the latest come first.
 */
export function selectSuggestions({ claimKeys, recentClaimKeys }, fieldName, typedText) {
  if (typedText.length > MAX_SINGLE_LINE_LENGTH) return [];

  const typedKey = getNameKey(typedText);
  const exactText = typedText.trim();
  const values = collectEarlierValues(typedKey === '' ? recentClaimKeys : claimKeys, fieldName);
  const matches = values.filter(({ key, text }) => key.includes(typedKey) && text !== exactText);
  return [
    ...selectLatestValues(matches.filter(({ key }) => key.startsWith(typedKey))),
    ...selectLatestValues(matches.filter(({ key }) => !key.startsWith(typedKey))),
  ].slice(0, MAX_SUGGESTION_COUNT);
}

function selectCarrierClaims({ claimKeys }, carrier) {
  if (carrier.length > MAX_SINGLE_LINE_LENGTH) return [];
  const key = getNameKey(carrier);
  return claimKeys.filter(({ carrierKey }) => carrierKey === key);
}

/**
 * Returns the contact that belongs to `carrier`: that of `savedClaim`, the claim being edited, if it
 * has this carrier, otherwise that of the carrier's latest claim with one, otherwise "".
 */
export function findCarrierContact(suggestionIndex, carrier, savedClaim) {
  const carrierClaims = selectCarrierClaims(suggestionIndex, carrier);
  if (carrierClaims.some(({ claim }) => claim.id === savedClaim?.id)) {
    return savedClaim.carrierContact;
  }
  const latest = carrierClaims
    .filter(({ claim }) => claim.carrierContact !== '')
    .reduce((left, right) => (left?.createdTime > right.createdTime ? left : right), null);
  return latest?.claim.carrierContact ?? '';
}

/** Returns a claim other than `claimId` with the same carrier and PRO number, if there is one. */
export function findClaimWithSamePro(suggestionIndex, { claimId, carrier, proNumber }) {
  if (proNumber.length > MAX_SINGLE_LINE_LENGTH) return undefined;
  const key = getNumberKey(proNumber);
  if (key === '') return undefined;

  return selectCarrierClaims(suggestionIndex, carrier).find(
    ({ claim, proKey }) => proKey === key && claim.id !== claimId,
  )?.claim;
}
