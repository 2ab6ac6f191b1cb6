import * as fc from 'fast-check';
import { buildBoard } from '../../src/domain/board.js';
import { buildClaimsCsv } from '../../src/domain/export.js';
import { combineClaims } from '../../src/store/state.js';
import { createFakeRepository } from '../fakes/fakeRepository.js';
import { TODAY } from '../support/builders.js';
import { applyOperation, operationArbitrary, selectTarget } from '../support/modelOperations.js';
import { convertToMinorUnits, parseExport } from '../support/parseExport.js';
import { openSqliteStorage, readAllClaims, sortById, startStore } from '../support/storage.js';

const SEQUENCE_LENGTH = 100;
const OPERATION_COUNT = Number(process.env.MODEL_OPERATION_COUNT ?? 2000);
const SEED = Number(process.env.MODEL_SEED ?? 9);
const TIMEOUT_MS = OPERATION_COUNT * 30;

const listClaims = ({ store }) => sortById(combineClaims(store.getState()));

async function readContent(repository) {
  const claims = await readAllClaims(repository);
  return {
    claims,
    activity: await Promise.all(claims.map(({ id }) => repository.readActivity(id))),
    settings: await repository.readSettings(),
    unsavedClaim: await repository.readUnsavedClaim(),
  };
}

/** Applies `operations` to a store per repository, and calls `checkStep(stores)` after each. */
async function runOperations(repositories, operations, checkStep) {
  const stores = await Promise.all(repositories.map((repository) => startStore(repository)));
  const earlierLines = [];
  for (const operation of operations) {
    const target = selectTarget(listClaims(stores[0]), earlierLines, operation);
    for (const { actions } of stores) await applyOperation(actions, target, operation);
    checkStep(stores);
  }
  return stores;
}

function assertForSequences(checkSequence) {
  const sequence = fc.array(operationArbitrary, {
    minLength: SEQUENCE_LENGTH,
    maxLength: SEQUENCE_LENGTH,
  });
  return fc.assert(fc.asyncProperty(sequence, checkSequence), {
    seed: SEED,
    numRuns: OPERATION_COUNT / SEQUENCE_LENGTH,
  });
}

test(
  'the fake, SQLite and a reopened database stay equal',
  () =>
    assertForSequences(async (operations) => {
      const fakeRepository = createFakeRepository();
      const { database, repository } = await openSqliteStorage();
      const [fakeStore] = await runOperations(
        [fakeRepository, repository],
        operations,
        (stores) => {
          expect(listClaims(stores[1])).toEqual(listClaims(stores[0]));
        },
      );

      const expected = await readContent(fakeRepository);
      expect(listClaims(fakeStore)).toEqual(expected.claims);
      expect(await readContent(repository)).toEqual(expected);
      expect(database.selectRows('PRAGMA foreign_key_check')).toEqual([]);

      const reopened = await openSqliteStorage(database.closeToBytes());
      const reopenedStore = await startStore(reopened.repository);
      await reopenedStore.actions.loadHistory();
      expect(listClaims(reopenedStore)).toEqual(expected.claims);
      expect(await readContent(reopened.repository)).toEqual(expected);
      reopened.database.closeToBytes();
    }),
  TIMEOUT_MS,
);

test(
  'status Ready implies the Ready rule',
  async () => {
    let checkedCount = 0;

    // States the rule independently of src/domain/readiness.js.
    function checkReadyClaims([appStore]) {
      for (const claim of listClaims(appStore).filter(({ status }) => status === 'ready')) {
        const isDamaged = [
          claim.type,
          ...claim.lineItems.map(({ condition }) => condition),
        ].includes('damaged');
        const requiredItems = claim.evidenceItems.filter(({ label, required }) =>
          label === 'Photos taken' ? isDamaged : required,
        );
        expect(claim.lineItems).not.toEqual([]);
        expect(requiredItems.map(({ state }) => state)).not.toContain('missing');
        checkedCount += 1;
      }
    }

    await assertForSequences(async (operations) => {
      await runOperations([createFakeRepository()], operations, checkReadyClaims);
    });
    expect(checkedCount).toBeGreaterThan(OPERATION_COUNT / 10);
  },
  TIMEOUT_MS,
);

test(
  'the Board totals equal those of the export',
  () => {
    function checkTotals([{ store }]) {
      const state = store.getState();
      const rows = parseExport(buildClaimsCsv(combineClaims(state), state.settings, TODAY)).filter(
        (row) =>
          row.archived === 'false' && /^(draft|gathering|ready|acknowledged)$/.test(row.status),
      );
      const sumRows = (getNumber) => rows.reduce((sum, row) => sum + getNumber(row), 0);
      expect(buildBoard(state.activeClaims, state.settings, TODAY)).toMatchObject({
        openClaimCount: rows.length,
        readyClaimCount: rows.filter((row) => row.ready === 'true').length,
        openLineCount: sumRows((row) => Number(row.unresolved_line_count)),
        openValueMinor: sumRows((row) => convertToMinorUnits(row.estimated_value)),
      });
    }

    return assertForSequences(async (operations) => {
      await runOperations([createFakeRepository()], operations, checkTotals);
    });
  },
  TIMEOUT_MS,
);
