// Reads from a repository that reject as corrupt when a stored record breaks the domain's rules.
import { EMPTY_BACKUP_STATE } from '../domain/backupReminder.js';
import { DEFAULT_SETTINGS } from '../domain/settings.js';
import { ACTIVE_STATUSES } from '../domain/status.js';
import * as storedRecords from '../domain/storedRecords.js';
import { catchCorruption, StorageError } from '../utils/storageError.js';

const CLAIMS_PER_CHECK = 100;

/** Returns `assertValid(record)`, which returns `record`. A null record is valid. */
function createAssertion(recordName, findInvalidField) {
  return (record) => {
    const fieldName = record === null ? null : findInvalidField(record);
    if (fieldName === null) return record;
    const message = `Field ${fieldName} of stored ${recordName} ${record.id ?? 'row'} is invalid`;
    throw new StorageError(message, { code: 'corrupt' });
  };
}

export const assertValidClaim = createAssertion('claim', storedRecords.findInvalidClaimField);
export const assertValidEntry = createAssertion('entry', storedRecords.findInvalidActivityField);
const assertValidSettings = createAssertion('settings', storedRecords.findInvalidSettingsField);
const assertValidBackupState = createAssertion(
  'backup state',
  storedRecords.findInvalidBackupStateField,
);
const assertValidUnsavedClaim = createAssertion(
  'unsaved claim',
  storedRecords.findInvalidUnsavedClaimField,
);

/** Resolves to the state that the Board needs. Damage that it can do without goes to `logError`. */
export async function readStartupData(repository, logError) {
  const readOptional = (promise, fallbackValue) =>
    catchCorruption(promise, fallbackValue, logError);

  const activeClaims = (await repository.readActiveClaims(ACTIVE_STATUSES)).map(assertValidClaim);
  const settings = assertValidSettings(await repository.readSettings());
  const hasHistory = await readOptional(repository.hasHistoryClaims(ACTIVE_STATUSES), true);
  const backupState = await readOptional(repository.readBackupState().then(assertValidBackupState));
  const unsavedClaim = await readOptional(
    repository.readUnsavedClaim().then(assertValidUnsavedClaim),
    null,
  );
  return {
    activeClaims,
    historyClaims: [],
    historyStatus: hasHistory ? 'loading' : 'loaded',
    settings: settings ?? DEFAULT_SETTINGS,
    backupState: backupState ?? EMPTY_BACKUP_STATE,
    unsavedClaim,
  };
}

/** Calls `onBatch({ claims, activityEntries })` until it has passed every claim, unvalidated. */
export async function forEachClaimBatch(repository, onBatch) {
  let afterId = null;
  for (;;) {
    const claimIds = await repository.readClaimIds({ afterId, limit: CLAIMS_PER_CHECK });
    if (claimIds.length === 0) return;
    await onBatch({
      claims: await repository.readClaims(claimIds),
      activityEntries: await repository.readActivityOfClaims(claimIds),
    });
    afterId = claimIds[claimIds.length - 1];
  }
}

/** Reads and validates every record. `onProgress` receives the fraction that is done. */
export async function checkAllRecords(repository, onProgress) {
  assertValidSettings(await repository.readSettings());
  const claimCount = await repository.countClaims();
  let checkedCount = 0;
  await forEachClaimBatch(repository, ({ claims, activityEntries }) => {
    claims.forEach(assertValidClaim);
    activityEntries.forEach(assertValidEntry);
    checkedCount += claims.length;
    onProgress(checkedCount / claimCount);
  });
}
