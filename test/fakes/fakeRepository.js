import { removeRecord } from '../../src/utils/records.js';
import { StorageError } from '../../src/utils/storageError.js';
import { compareText } from '../../src/utils/text.js';

const cloneValue = (value) => JSON.parse(JSON.stringify(value));

function createEmptyTables() {
  return {
    claims: [],
    lineItems: [],
    evidenceItems: [],
    adjustments: [],
    activityEntries: [],
    settings: null,
    unsavedClaim: null,
    backupState: null,
  };
}

/** The repository interface over arrays. `failNextWrite()` makes the next write reject. */
export function createFakeRepository() {
  let tables = createEmptyTables();
  let shouldFailWrite = false;

  const selectChildren = (tableName, id) =>
    tables[tableName].filter(({ claimId }) => claimId === id);
  const omitChildren = (tableName, id) => tables[tableName].filter(({ claimId }) => claimId !== id);
  const omitClaim = (claimId) => tables.claims.filter(({ id }) => id !== claimId);

  const selectActivity = (claimId) =>
    selectChildren('activityEntries', claimId)
      .reverse()
      .sort((left, right) => compareText(right.at, left.at));

  const selectAllClaims = () =>
    [...tables.claims]
      .sort((left, right) => compareText(left.id, right.id))
      .map((claim) =>
        cloneValue({
          ...claim,
          lineItems: selectChildren('lineItems', claim.id),
          evidenceItems: selectChildren('evidenceItems', claim.id),
          adjustments: selectChildren('adjustments', claim.id),
        }),
      );

  function selectClaims(activeStatuses, isActive) {
    const hasActiveStatus = ({ status, nextAction, nextActionDate }) =>
      activeStatuses.includes(status) ||
      (status === 'denied' && Boolean(nextAction || nextActionDate));
    return selectAllClaims().filter(
      (claim) => (!claim.archived && hasActiveStatus(claim)) === isActive,
    );
  }

  async function writeTables(changedTables, backupState) {
    if (shouldFailWrite) {
      shouldFailWrite = false;
      throw new StorageError('Injected write failure');
    }
    tables = { ...tables, ...changedTables, ...(backupState && { backupState }) };
  }

  return {
    failNextWrite() {
      shouldFailWrite = true;
    },

    readActiveClaims: async (activeStatuses) => selectClaims(activeStatuses, true),
    hasHistoryClaims: async (activeStatuses) => selectClaims(activeStatuses, false).length > 0,
    readHistoryClaims: async (activeStatuses, { afterId, limit }) =>
      selectClaims(activeStatuses, false)
        .filter(({ id }) => id > afterId)
        .slice(0, limit),
    readClaimIds: async ({ afterId, limit }) =>
      selectAllClaims()
        .map(({ id }) => id)
        .filter((id) => afterId === null || id > afterId)
        .slice(0, limit),
    readClaims: async (claimIds) => selectAllClaims().filter(({ id }) => claimIds.includes(id)),
    readClaimVersions: async () => tables.claims.map(({ id, updatedAt }) => ({ id, updatedAt })),
    countClaims: async () => tables.claims.length,

    writeClaim({ claim, activityEntries, removedEntryId, shouldDeleteUnsavedClaim }, backupState) {
      const { lineItems, evidenceItems, adjustments, ...claimRow } = cloneValue(claim);
      return writeTables(
        {
          claims: [...omitClaim(claim.id), claimRow],
          lineItems: [...omitChildren('lineItems', claim.id), ...lineItems],
          evidenceItems: [...omitChildren('evidenceItems', claim.id), ...evidenceItems],
          adjustments: [...omitChildren('adjustments', claim.id), ...adjustments],
          activityEntries: [
            ...removeRecord(tables.activityEntries, removedEntryId),
            ...activityEntries,
          ],
          unsavedClaim: shouldDeleteUnsavedClaim ? null : tables.unsavedClaim,
        },
        backupState,
      );
    },

    deleteClaim: (claimId, backupState) =>
      writeTables(
        {
          claims: omitClaim(claimId),
          lineItems: omitChildren('lineItems', claimId),
          evidenceItems: omitChildren('evidenceItems', claimId),
          adjustments: omitChildren('adjustments', claimId),
          activityEntries: omitChildren('activityEntries', claimId),
        },
        backupState,
      ),

    readActivity: async (claimId) => selectActivity(claimId),
    readActivityOfClaims: async (claimIds) => claimIds.flatMap(selectActivity),
    writeActivity(entries, replacedKind) {
      const replacedEntries = entries
        .map(({ claimId }) => selectActivity(claimId)[0])
        .filter((entry) => entry?.kind === replacedKind);
      const keptEntries = tables.activityEntries.filter(
        (entry) => !replacedEntries.includes(entry),
      );
      return writeTables({ activityEntries: [...keptEntries, ...entries] });
    },
    readSettings: async () => cloneValue(tables.settings),
    writeSettings: (settings, backupState) => writeTables({ settings }, backupState),
    readBackupState: async () => cloneValue(tables.backupState),
    writeBackupState: (backupState) => writeTables({ backupState }),
    readUnsavedClaim: async () => cloneValue(tables.unsavedClaim),
    writeUnsavedClaim: (unsavedClaim) => writeTables({ unsavedClaim }),
    deleteAllData: () => writeTables(createEmptyTables()),
    checkIntegrity: async () => {},
    vacuumDatabase: async () => {},

    // The fake's backup is a single chunk, whose one row is all of its tables.
    async exportTables({ onStart, onChunk }) {
      await onStart({ formatVersion: 1, rowCount: 1 });
      await onChunk({ table: 'all', values: [{ ...tables, backupState: null }] });
    },
    async importTables({ writeChunks }, backupState) {
      const rows = [];
      await writeChunks(({ values }) => rows.push(...values));
      await writeTables(rows[0], backupState);
    },
  };
}
