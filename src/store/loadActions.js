import { prepareClaimCaches } from '../domain/claimCaches.js';
import { ACTIVE_STATUSES, isActive } from '../domain/status.js';
import { yieldToEventLoop } from '../utils/async.js';
import { splitByRowCount } from '../utils/records.js';
import { catchCorruption } from '../utils/storageError.js';
import { assertValidClaim, assertValidEntry, readStartupData } from './validatedReads.js';

export const HISTORY_BATCH_SIZE = 100;
// Shortens the batches of claims that have many lines, so that no batch is a long task.
const ROWS_PER_TASK = 1500;

const countChildRows = ({ lineItems, evidenceItems }) => lineItems.length + evidenceItems.length;

export function createLoadActions({ store, repository, enqueueAction, logError, reportDamage }) {
  let historyLoad = null;

  async function readBatch(afterId) {
    const claims = await repository.readHistoryClaims(ACTIVE_STATUSES, {
      afterId,
      limit: HISTORY_BATCH_SIZE,
      maxRowCount: ROWS_PER_TASK,
    });
    return { claims: claims.map(assertValidClaim), lastId: claims[claims.length - 1]?.id };
  }

  /** Reads claim by claim, and leaves out those that are unreadable or invalid. */
  async function readDamagedBatch(afterId) {
    const idPromise = repository.readClaimIds({ afterId, limit: HISTORY_BATCH_SIZE });
    const claimIds = await catchCorruption(idPromise, [], logError);
    const claims = [];
    for (const id of claimIds) {
      const promise = repository.readClaims([id]).then((found) => found.map(assertValidClaim));
      claims.push(...(await catchCorruption(promise, [], logError)));
    }
    return {
      claims: claims.filter((claim) => !isActive(claim)),
      lastId: claimIds[claimIds.length - 1],
    };
  }

  /** Adds the next batch to `load`, and resolves to whether another one follows. */
  async function advanceLoad(load) {
    let batch = await catchCorruption(readBatch(load.afterId), null, reportDamage);
    if (!batch) {
      load.status = 'failed';
      batch = await readDamagedBatch(load.afterId);
    }
    // A claim closed since start-up is already in the state, where later edits will reach it.
    const { historyClaims } = store.getState();
    const knownIds = new Set(historyClaims.map(({ id }) => id));
    const newClaims = batch.claims.filter(({ id }) => !knownIds.has(id));
    // Filling the per-claim caches here spreads their cost over the batches.
    prepareClaimCaches(newClaims);
    load.claims.push(...newClaims);
    load.afterId = batch.lastId;
    if (batch.lastId !== undefined) return true;

    store.setState({
      historyClaims: historyClaims.concat(load.claims),
      historyStatus: load.status,
    });
    return false;
  }

  async function readHistory(databaseRevision) {
    const load = { afterId: '', claims: [], status: 'loaded' };
    let hasNextBatch = true;
    while (hasNextBatch) {
      await yieldToEventLoop();
      hasNextBatch = await enqueueAction(async () => {
        if (store.getState().databaseRevision !== databaseRevision) return false;
        try {
          return await advanceLoad(load);
        } catch (error) {
          logError(error);
          store.setState({ historyStatus: 'failed' });
          return false;
        }
      });
    }
  }

  return {
    /** Reads what the Board needs. A failure is reported through `startupStatus`. */
    loadStartupData() {
      historyLoad = null;
      store.setState({ startupStatus: 'loading', isDamaged: false });
      return enqueueAction(async () => {
        try {
          const startupData = await readStartupData(repository, logError);
          store.setState({ ...startupData, startupStatus: 'loaded' });
        } catch (error) {
          logError(error);
          store.setState({
            startupStatus: 'failed',
            startupErrorCode: error.code ?? null,
            isDamaged: error.code === 'corrupt',
          });
        }
      });
    },

    /**
     * Reads the closed and archived claims in batches, between which writes proceed, and adds them
     * to the state together. A failure is reported through `historyStatus`; if its cause is damage,
     * the readable claims are added all the same.
     */
    async loadHistory() {
      const { historyStatus, databaseRevision } = store.getState();
      if (historyStatus === 'loaded') return;
      if (historyStatus === 'failed' || historyLoad?.databaseRevision !== databaseRevision) {
        store.setState({ historyStatus: 'loading' });
        historyLoad = { databaseRevision, promise: readHistory(databaseRevision) };
      }
      await historyLoad.promise;
    },

    /** Finds damage that hides rows without failing a read, and so would lower an estimate. */
    checkIntegrity: () =>
      catchCorruption(repository.checkIntegrity(), null, reportDamage).catch(logError),

    /** Fills the active claims' caches over many short tasks, ahead of the first search or sort. */
    async prepareActiveClaims() {
      const { activeClaims } = store.getState();
      for (const claims of splitByRowCount(activeClaims, countChildRows, ROWS_PER_TASK)) {
        await yieldToEventLoop();
        prepareClaimCaches(claims);
      }
    },

    /** Newest entry first. */
    async readActivity(claimId) {
      try {
        return (await repository.readActivity(claimId)).map(assertValidEntry);
      } catch (error) {
        if (error.code === 'corrupt') store.setState({ isDamaged: true });
        throw error;
      }
    },
  };
}
