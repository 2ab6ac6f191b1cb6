import { createActivityEntry } from '../domain/activity.js';
import * as adjustments from '../domain/adjustments.js';
import { createClaim, duplicateClaim, setClaimStatus } from '../domain/claim.js';
import { isClaimListed } from '../domain/claimList.js';
import * as evidence from '../domain/evidence.js';
import * as lineItems from '../domain/lineItems.js';
import { reconcileClaim } from '../domain/reconcile.js';
import { revertChange } from '../domain/revert.js';
import { RuleError } from '../domain/ruleError.js';
import { findInvalidClaimField } from '../domain/storedRecords.js';
import { yieldToEventLoop } from '../utils/async.js';
import { splitIntoChunks } from '../utils/records.js';
import { buildClaimPatch, buildRemovalPatch, combineClaims, selectClaim } from './state.js';

// Each entry's id is a native call, so an export's entries are built over many tasks.
const ENTRIES_PER_TASK = 500;

/** A stored claim that fails validation would stop the next start-up, so none is written. */
function assertStorable(claim) {
  const fieldName = findInvalidClaimField(claim);
  if (fieldName) throw new RangeError(`Field ${fieldName} of claim ${claim.id} is invalid`);
}

const assignFields = (claim, fields) => ({ ...claim, ...fields });

/**
 * Each action waits in the queue, applies a domain function to the latest version of the claim, and
 * changes the state only after the commit. If it rejects, nothing has changed.
 *
 * An action resolves to the claim. One that can be undone resolves to the change, a
 * `{ previousClaim, claim }` that `undoChange` takes.
 */
export function createClaimActions(services) {
  const { store, repository, enqueueAction, generateId, getCurrentTime, decimalSeparator } =
    services;

  const createContext = () => ({
    now: getCurrentTime().toISOString(),
    generateId,
    decimalSeparator,
  });

  function getClaim(claimId) {
    const claim = selectClaim(store.getState(), claimId);
    if (!claim) throw new RuleError('claimNotFound', { claimId });
    return claim;
  }

  function insertClaim(buildClaim, shouldDeleteUnsavedClaim) {
    return enqueueAction(async () => {
      const context = createContext();
      const { claim, activityEntries } = reconcileClaim(null, buildClaim(context), context);
      assertStorable(claim);
      await repository.writeClaim({
        previousClaim: null,
        claim,
        activityEntries,
        shouldDeleteUnsavedClaim,
      });
      store.setState((state) => ({
        ...buildClaimPatch(state, null, claim),
        ...(shouldDeleteUnsavedClaim && { unsavedClaim: null }),
        ...(!isClaimListed(claim, state.listOptions) && {
          listOptions: { ...state.listOptions, query: '', filterKey: 'all' },
        }),
      }));
      return claim;
    });
  }

  /**
   * Resolves to the change. `note`, a `{ detail, at, id }`, is written to the log in the same
   * transaction, and the entry `removedEntryId` is deleted. Either one also sets `updatedAt`.
   */
  function changeClaim(claimId, applyChange, { note, removedEntryId } = {}) {
    return enqueueAction(async () => {
      const context = createContext();
      const previousClaim = getClaim(claimId);
      const result = reconcileClaim(previousClaim, applyChange(previousClaim, context), context);
      if (result.claim === previousClaim && !note && !removedEntryId) {
        return { previousClaim, claim: previousClaim };
      }

      const claim = { ...result.claim, updatedAt: context.now };
      const noteEntries = note
        ? [createActivityEntry(claimId, { ...note, kind: 'note' }, context)]
        : [];
      const activityEntries = [...result.activityEntries, ...noteEntries];
      assertStorable(claim);
      await repository.writeClaim({ previousClaim, claim, activityEntries, removedEntryId });
      store.setState((state) => buildClaimPatch(state, previousClaim, claim));
      return { previousClaim, claim };
    });
  }

  /** Turns a domain function `(claim, ...args)` into an action `(claimId, ...args)`. */
  function createUndoableAction(applyChange) {
    return (claimId, ...args) => changeClaim(claimId, (claim) => applyChange(claim, ...args));
  }

  function createEditAction(applyChange) {
    const runAction = createUndoableAction(applyChange);
    return async (...args) => (await runAction(...args)).claim;
  }

  function createAddAction(addRecord) {
    return createEditAction((claim, fields) => addRecord(claim, generateId(), fields));
  }

  return {
    createClaim(fields) {
      services.cancelUnsavedClaimWrite();
      return insertClaim((context) => createClaim(fields, context), true);
    },

    duplicateClaim: (claimId) =>
      insertClaim((context) => duplicateClaim(getClaim(claimId), context), false),

    deleteClaim: (claimId) =>
      enqueueAction(async () => {
        const claim = getClaim(claimId);
        await repository.deleteClaim(claimId);
        store.setState((state) => buildRemovalPatch(state, claim));
      }),

    /** `fields` may hold header and follow-up fields, the estimate override and `archived`. */
    updateClaim: createEditAction(assignFields),

    /** `fields` and `note` come from the status form. */
    setStatus: (claimId, status, { fields, note } = {}) =>
      changeClaim(claimId, (claim, { now }) => setClaimStatus(claim, status, now, fields), {
        note,
      }),

    undoChange: (change) => changeClaim(change.claim.id, (claim) => revertChange(claim, change)),

    removeLineItem: createUndoableAction(lineItems.removeLineItem),

    /** Writes a line, which is new without `lineItemId`, in place of the lines `removedIds`. */
    replaceLineItems: createUndoableAction((claim, { lineItemId, fields, removedIds }) => {
      const remainder = removedIds.reduce(lineItems.removeLineItem, claim);
      return lineItemId
        ? lineItems.updateLineItem(remainder, lineItemId, fields)
        : lineItems.addLineItem(remainder, generateId(), fields);
    }),

    addAdjustment: createAddAction(adjustments.addAdjustment),
    updateAdjustment: createEditAction(adjustments.updateAdjustment),
    removeAdjustment: createUndoableAction(adjustments.removeAdjustment),

    addEvidenceItem: createAddAction(evidence.addEvidenceItem),
    updateEvidenceItem: createEditAction(evidence.updateEvidenceItem),
    toggleEvidenceItem: createEditAction(evidence.toggleEvidenceItem),
    removeEvidenceItem: createUndoableAction(evidence.removeEvidenceItem),

    /** Writes `note`, which replaces the entry with its `id`, and the next action in `fields`. */
    logUpdate: (claimId, { note, fields }) =>
      changeClaim(claimId, (claim) => assignFields(claim, fields), {
        note,
        removedEntryId: note?.id,
      }),

    removeNote: ({ claimId, id }) => changeClaim(claimId, (claim) => claim, { removedEntryId: id }),

    /**
     * Logs `event`, a `{ kind, detail }`, on each of `claimIds` that still exists. An export replaces
     * a claim's previous export entry if that is its newest.
     */
    logActivity: (claimIds, event) =>
      enqueueAction(async () => {
        const context = createContext();
        const targetIds = new Set(claimIds);
        const claims = combineClaims(store.getState()).filter(({ id }) => targetIds.has(id));
        const activityEntries = [];
        for (const chunk of splitIntoChunks(claims, ENTRIES_PER_TASK)) {
          if (activityEntries.length > 0) await yieldToEventLoop();
          activityEntries.push(...chunk.map(({ id }) => createActivityEntry(id, event, context)));
        }
        await repository.writeActivity(
          activityEntries,
          event.kind === 'exported' ? event.kind : null,
        );
        store.setState((state) => ({ activityRevision: state.activityRevision + 1 }));
      }),
  };
}
