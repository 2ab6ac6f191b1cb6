import { compareText } from '../../src/utils/text.js';

const cloneValue = (value) => JSON.parse(JSON.stringify(value));

function createEmptyTables() {
  return {
    claims: [],
    lineItems: [],
    evidenceItems: [],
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

  function selectClaims(activeStatuses, isActive) {
    return tables.claims
      .filter((claim) => (!claim.archived && activeStatuses.includes(claim.status)) === isActive)
      .map((claim) =>
        cloneValue({
          ...claim,
          lineItems: selectChildren('lineItems', claim.id),
          evidenceItems: selectChildren('evidenceItems', claim.id),
        }),
      );
  }

  async function writeTables(changedTables) {
    if (shouldFailWrite) {
      shouldFailWrite = false;
      throw new Error('Injected write failure');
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

    writeClaim({ claim, activityEntries, shouldDeleteUnsavedClaim }) {
      const { lineItems, evidenceItems, ...claimRow } = cloneValue(claim);
      return writeTables({
        claims: [...omitClaim(claim.id), claimRow],
        lineItems: [...omitChildren('lineItems', claim.id), ...lineItems],
        evidenceItems: [...omitChildren('evidenceItems', claim.id), ...evidenceItems],
        activityEntries: [...tables.activityEntries, ...activityEntries],
        unsavedClaim: shouldDeleteUnsavedClaim ? null : tables.unsavedClaim,
      });
    },

    deleteClaim: (claimId) =>
      writeTables({
        claims: omitClaim(claimId),
        lineItems: omitChildren('lineItems', claimId),
        evidenceItems: omitChildren('evidenceItems', claimId),
        activityEntries: omitChildren('activityEntries', claimId),
      }),

    readActivity: async (claimId) => selectChildren('activityEntries', claimId).reverse(),
    writeActivity: (entries) =>
      writeTables({ activityEntries: [...tables.activityEntries, ...entries] }),
    readSettings: async () => cloneValue(tables.settings),
    writeSettings: (settings) => writeTables({ settings }),
    readUnsavedClaim: async () => cloneValue(tables.unsavedClaim),
    writeUnsavedClaim: (unsavedClaim) => writeTables({ unsavedClaim }),
    deleteAllData: () => writeTables(createEmptyTables()),
  };
}
