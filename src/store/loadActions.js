import { prepareClaimCaches } from '../domain/claimCaches.js';
import { DEFAULT_SETTINGS } from '../domain/settings.js';
import { ACTIVE_STATUSES } from '../domain/status.js';
import { yieldToEventLoop } from '../utils/async.js';
import { findRecord } from '../utils/records.js';

export const HISTORY_BATCH_SIZE = 100;

export function createLoadActions({ store, repository, enqueueAction, logError }) {
  let historyLoad = null;

  async function readStartupData() {
    const activeClaims = await repository.readActiveClaims(ACTIVE_STATUSES);
    const hasHistory = await repository.hasHistoryClaims(ACTIVE_STATUSES);
    return {
      activeClaims,
      historyClaims: [],
      historyStatus: hasHistory ? 'loading' : 'loaded',
      settings: (await repository.readSettings()) ?? DEFAULT_SETTINGS,
      unsavedClaim: await repository.readUnsavedClaim(),
    };
  }

  /** Appends the next batch to `loadedClaims`; returns its last id, or null when finished. */
  async function readHistoryBatch(afterId, loadedClaims) {
    // Delete all data marks the history as loaded, which cancels the load.
    if (store.getState().historyStatus !== 'loading') return null;

    const batch = await repository.readHistoryClaims(ACTIVE_STATUSES, {
      afterId,
      limit: HISTORY_BATCH_SIZE,
    });
    // A claim closed since start-up is already in the state, where later edits will reach it.
    const { historyClaims } = store.getState();
    const newClaims = batch.filter(({ id }) => !findRecord(historyClaims, id));
    // Filling the per-claim caches here spreads their cost over the batches.
    prepareClaimCaches(newClaims);
    loadedClaims.push(...newClaims);

    if (batch.length === HISTORY_BATCH_SIZE) return batch[batch.length - 1].id;
    store.setState({ historyClaims: historyClaims.concat(loadedClaims), historyStatus: 'loaded' });
    return null;
  }

  async function readHistory() {
    const loadedClaims = [];
    let afterId = '';
    while (afterId !== null) {
      await yieldToEventLoop();
      afterId = await enqueueAction(async () => {
        try {
          return await readHistoryBatch(afterId, loadedClaims);
        } catch (error) {
          logError(error);
          store.setState({ historyStatus: 'failed' });
          return null;
        }
      });
    }
  }

  return {
    /** Reads what the Board needs. A failure is reported through `startupStatus`. */
    loadStartupData() {
      store.setState({ startupStatus: 'loading' });
      return enqueueAction(async () => {
        try {
          store.setState({ ...(await readStartupData()), startupStatus: 'loaded' });
        } catch (error) {
          logError(error);
          store.setState({ startupStatus: 'failed', startupErrorCode: error.code ?? null });
        }
      });
    },

    /**
     * Reads the closed and archived claims in batches, between which writes proceed, and adds them
     * to the state together. A failure is reported through `historyStatus`.
     */
    async loadHistory() {
      if (store.getState().historyStatus === 'loaded') return;
      store.setState({ historyStatus: 'loading' });
      historyLoad ??= readHistory().finally(() => {
        historyLoad = null;
      });
      await historyLoad;
    },
  };
}
