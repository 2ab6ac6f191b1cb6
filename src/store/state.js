// Claims are held in two arrays, so that the cost of editing an active claim and of recomputing
// the Board does not grow with the history.
import { EMPTY_BACKUP_STATE } from '../domain/backupReminder.js';
import { DEFAULT_LIST_OPTIONS } from '../domain/claimList.js';
import { DEFAULT_SETTINGS } from '../domain/settings.js';
import { isActive } from '../domain/status.js';
import { findRecord, removeRecord, upsertRecord } from '../utils/records.js';

/** The state of an open, empty database. Each status is `loading`, `loaded` or `failed`. */
const EMPTY_STATE = {
  startupStatus: 'loaded',
  startupErrorCode: null,
  historyStatus: 'loaded',
  activeClaims: [],
  historyClaims: [],
  settings: DEFAULT_SETTINGS,
  unsavedClaim: null,
  backupState: EMPTY_BACKUP_STATE,
  // Whether a corrupt page or an invalid record has been met in the open database.
  isDamaged: false,
  listOptions: DEFAULT_LIST_OPTIONS,
  // Incremented by each write of activity entries, which are read on demand.
  activityRevision: 0,
};

export const INITIAL_STATE = {
  ...EMPTY_STATE,
  startupStatus: 'loading',
  // Incremented each time that all records are replaced, which ends whatever shows or loads them.
  databaseRevision: 0,
  // Incremented by each request to show the recovery screen.
  recoveryRequestCount: 0,
};

/** Returns the state patch that replaces all records with `startupData`, or with none. */
export function buildReplacementPatch(state, startupData) {
  return { ...EMPTY_STATE, ...startupData, databaseRevision: state.databaseRevision + 1 };
}

export function selectClaim(state, claimId) {
  return findRecord(state.activeClaims, claimId) ?? findRecord(state.historyClaims, claimId);
}

export function combineClaims({ activeClaims, historyClaims }) {
  return activeClaims.concat(historyClaims);
}

/** The history is `loading` or `failed` only if the database holds a history claim. */
export function hasAnyClaim(state) {
  return (
    state.activeClaims.length > 0 ||
    state.historyClaims.length > 0 ||
    state.historyStatus !== 'loaded'
  );
}

function getArrayName(claim) {
  return isActive(claim) ? 'activeClaims' : 'historyClaims';
}

/** Returns the state patch that removes `claim`. */
export function buildRemovalPatch(state, claim) {
  const arrayName = getArrayName(claim);
  return { [arrayName]: removeRecord(state[arrayName], claim.id) };
}

/** Returns the state patch that replaces `previousClaim`, which may be null, with `claim`. */
export function buildClaimPatch(state, previousClaim, claim) {
  const arrayName = getArrayName(claim);
  const isMoved = previousClaim && getArrayName(previousClaim) !== arrayName;
  return {
    ...(isMoved && buildRemovalPatch(state, previousClaim)),
    [arrayName]: upsertRecord(state[arrayName], claim),
    activityRevision: state.activityRevision + 1,
  };
}
