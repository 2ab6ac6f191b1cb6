// The random operations of the model-based tests. An operation addresses its claim and child record
// by index, so the same one applies to any store.
import * as fc from 'fast-check';
import { combineClaims } from '../../src/store/state.js';
import { BACKUP_OPERATIONS } from './backupOperations.js';
import { CLAIM_OPERATIONS, noValue, text } from './claimOperations.js';
import { sortById, startStore } from './storage.js';

const SEQUENCE_LENGTH = 100;
const SEED = Number(process.env.MODEL_SEED ?? 9);
export const OPERATION_COUNT = Number(process.env.MODEL_OPERATION_COUNT ?? 2000);
export const TIMEOUT_MS = OPERATION_COUNT * 60;

async function writeUnsavedClaim(actions, _target, draft) {
  actions.scheduleUnsavedClaimWrite(draft);
  await actions.flushUnsavedClaimWrite();
}

// Each entry is [weight, value, applyOperation(actions, target, value)].
const DEFINITIONS = {
  ...CLAIM_OPERATIONS,
  updateSettings: [
    1,
    text,
    (actions, _target, companyName) => actions.updateSettings({ companyName }),
  ],
  writeUnsavedClaim: [2, fc.option(fc.record({ carrier: text })), writeUnsavedClaim],
  deleteAllData: [1, noValue, (actions) => actions.deleteAllData()],
};

const MISSING_CLAIM = { id: 'missing', lineItems: [], evidenceItems: [], adjustments: [] };

const operationArbitrary = fc.oneof(
  ...Object.entries({ ...DEFINITIONS, ...BACKUP_OPERATIONS }).map(([name, [weight, value]]) => ({
    weight,
    arbitrary: fc.record({
      name: fc.constant(name),
      claimIndex: fc.nat(50),
      childIndex: fc.nat(50),
      value,
    }),
  })),
);

export const listClaims = ({ store }) => sortById(combineClaims(store.getState()));

function selectTarget(claims, { claimIndex, childIndex }) {
  const claim = claims[claimIndex % claims.length] ?? MISSING_CLAIM;
  return {
    claim,
    lineItem: claim.lineItems[childIndex % claim.lineItems.length],
    evidenceItem: claim.evidenceItems[childIndex % claim.evidenceItems.length],
  };
}

/** A rejection by a claim rule is an expected outcome; any other error fails the test. */
async function applyOperation(appStore, target, { name, value }) {
  try {
    if (name in BACKUP_OPERATIONS) await BACKUP_OPERATIONS[name][2](appStore, value);
    else await DEFINITIONS[name][2](appStore.actions, target, value);
  } catch (error) {
    if (error.name !== 'RuleError') throw error;
  }
}

/** Applies `operations` to a store per repository, and calls `checkStep(stores)` after each. */
export async function runOperations(repositories, operations, checkStep) {
  const stores = await Promise.all(repositories.map((repository) => startStore(repository)));
  for (const operation of operations) {
    const target = selectTarget(listClaims(stores[0]), operation);
    for (const appStore of stores) await applyOperation(appStore, target, operation);
    checkStep(stores);
  }
  return stores;
}

export function assertForSequences(checkSequence) {
  const sequence = fc.array(operationArbitrary, {
    minLength: SEQUENCE_LENGTH,
    maxLength: SEQUENCE_LENGTH,
  });
  return fc.assert(fc.asyncProperty(sequence, checkSequence), {
    seed: SEED,
    numRuns: OPERATION_COUNT / SEQUENCE_LENGTH,
  });
}
