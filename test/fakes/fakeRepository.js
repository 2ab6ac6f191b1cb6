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

  function selectClaims(activeStatuses, isActive) {
    const hasActiveStatus = ({ status, nextAction, nextActionDate }) =>
      activeStatuses.includes(status) ||
      (status === 'denied' && Boolean(nextAction || nextActionDate));
    return tables.claims
      .filter((claim) => (!claim.archived && hasActiveStatus(claim)) === isActive)
      .map((claim) =>
        cloneValue({
          ...claim,
          lineItems: selectChildren('lineItems', claim.id),
          evidenceItems: selectChildren('evidenceItems', claim.id),
          adjustments: selectChildren('adjustments', claim.id),
        }),
      );
  }

  async function writeTables(changedTables) {
    if (shouldFailWrite) {
      shouldFailWrite = false;
      throw new StorageError('Injected write failure');
    }
    tables = { ...tables, ...changedTables };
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
        .sort((left, right) => compareText(left.id, right.id))
        .slice(0, limit),

    writeClaim({ claim, activityEntries, removedEntryId, shouldDeleteUnsavedClaim }) {
      const { lineItems, evidenceItems, adjustments, ...claimRow } = cloneValue(claim);
      return writeTables({
        claims: [...omitClaim(claim.id), claimRow],
        lineItems: [...omitChildren('lineItems', claim.id), ...lineItems],
        evidenceItems: [...omitChildren('evidenceItems', claim.id), ...evidenceItems],
        adjustments: [...omitChildren('adjustments', claim.id), ...adjustments],
        activityEntries: [
          ...removeRecord(tables.activityEntries, removedEntryId),
          ...activityEntries,
        ],
        unsavedClaim: shouldDeleteUnsavedClaim ? null : tables.unsavedClaim,
      });
    },

    deleteClaim: (claimId) =>
      writeTables({
        claims: omitClaim(claimId),
        lineItems: omitChildren('lineItems', claimId),
        evidenceItems: omitChildren('evidenceItems', claimId),
        adjustments: omitChildren('adjustments', claimId),
        activityEntries: omitChildren('activityEntries', claimId),
      }),

    readActivity: async (claimId) => selectActivity(claimId),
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
    writeSettings: (settings) => writeTables({ settings }),
    readUnsavedClaim: async () => cloneValue(tables.unsavedClaim),
    writeUnsavedClaim: (unsavedClaim) => writeTables({ unsavedClaim }),
    deleteAllData: () => writeTables(createEmptyTables()),
  };
}
