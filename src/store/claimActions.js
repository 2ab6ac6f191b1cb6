import { createActivityEntry } from '../domain/activity.js';
import { createClaim, duplicateClaim, setClaimStatus } from '../domain/claim.js';
import * as evidence from '../domain/evidence.js';
import * as lineItems from '../domain/lineItems.js';
import { reconcileClaim } from '../domain/reconcile.js';
import { RuleError } from '../domain/ruleError.js';
import { buildClaimPatch, buildRemovalPatch, combineClaims, selectClaim } from './state.js';

/**
 * Each action waits in the queue, applies a domain function to the latest version of the claim, and
 * changes the state only after the commit. If it rejects, nothing has changed.
 */
export function createClaimActions(services) {
  const { store, repository, enqueueAction, generateId, getCurrentTime, cancelUnsavedClaimWrite } =
    services;

  const createChangeContext = () => ({ now: getCurrentTime().toISOString(), generateId });

  function getClaim(claimId) {
    const claim = selectClaim(store.getState(), claimId);
    if (!claim) throw new RuleError('claimNotFound', { claimId });
    return claim;
  }

  async function commitClaim(previousClaim, changedClaim, { context, shouldDeleteUnsavedClaim }) {
    const { claim, activityEntries } = reconcileClaim(previousClaim, changedClaim, context);
    if (activityEntries.length === 0) return claim;

    await repository.writeClaim({
      previousClaim,
      claim,
      activityEntries,
      shouldDeleteUnsavedClaim,
    });
    store.setState((state) => ({
      ...buildClaimPatch(state, previousClaim, claim),
      ...(shouldDeleteUnsavedClaim && { unsavedClaim: null }),
    }));
    return claim;
  }

  function changeClaim(claimId, applyChange) {
    return enqueueAction(() => {
      const context = createChangeContext();
      const claim = getClaim(claimId);
      return commitClaim(claim, applyChange(claim, context), { context });
    });
  }

  /** Turns a domain function `(claim, ...args)` into an action `(claimId, ...args)`. */
  function createChangeAction(applyChange) {
    return (claimId, ...args) => changeClaim(claimId, (claim) => applyChange(claim, ...args));
  }

  return {
    createClaim(fields) {
      cancelUnsavedClaimWrite();
      return enqueueAction(() => {
        const context = createChangeContext();
        return commitClaim(null, createClaim(fields, context), {
          context,
          shouldDeleteUnsavedClaim: true,
        });
      });
    },

    duplicateClaim: (claimId) =>
      enqueueAction(() => {
        const context = createChangeContext();
        return commitClaim(null, duplicateClaim(getClaim(claimId), context), { context });
      }),

    deleteClaim: (claimId) =>
      enqueueAction(async () => {
        const claim = getClaim(claimId);
        await repository.deleteClaim(claimId);
        store.setState((state) => buildRemovalPatch(state, claim));
      }),

    /** `fields` may hold header and follow-up fields, the estimate override and `archived`. */
    updateClaim: createChangeAction((claim, fields) => ({ ...claim, ...fields })),
    setStatus: (claimId, status) =>
      changeClaim(claimId, (claim, { now }) => setClaimStatus(claim, status, now)),

    addLineItem: createChangeAction((claim, fields) =>
      lineItems.addLineItem(claim, generateId(), fields),
    ),
    updateLineItem: createChangeAction(lineItems.updateLineItem),
    removeLineItem: createChangeAction(lineItems.removeLineItem),
    restoreLineItem: createChangeAction(lineItems.restoreLineItem),

    addEvidenceItem: createChangeAction((claim, fields) =>
      evidence.addEvidenceItem(claim, generateId(), fields),
    ),
    updateEvidenceItem: createChangeAction(evidence.updateEvidenceItem),
    toggleEvidenceItem: createChangeAction(evidence.toggleEvidenceItem),
    removeEvidenceItem: createChangeAction(evidence.removeEvidenceItem),
    restoreEvidenceItem: createChangeAction(evidence.restoreEvidenceItem),

    readActivity: (claimId) => repository.readActivity(claimId),

    /** Logs `event`, a `{ kind, detail }`, on each of `claimIds` that still exists. */
    logActivity: (claimIds, event) =>
      enqueueAction(async () => {
        const context = createChangeContext();
        const targetIds = new Set(claimIds);
        const activityEntries = combineClaims(store.getState())
          .filter(({ id }) => targetIds.has(id))
          .map(({ id }) => createActivityEntry(id, event, context));
        await repository.writeActivity(activityEntries);
        store.setState((state) => ({ activityRevision: state.activityRevision + 1 }));
      }),
  };
}
