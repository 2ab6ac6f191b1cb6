import { createFakeRepository } from '../fakes/fakeRepository.js';
import {
  assertForSequences,
  listClaims,
  runOperations,
  TIMEOUT_MS,
} from '../support/modelOperations.js';
import { openSqliteStorage, readAllClaims, readContent, startStore } from '../support/storage.js';

const skipCheck = () => {};

/** Calls `checkSequence(storage, operations)` with a new SQLite database for each sequence. */
function testSequences(title, checkSequence) {
  async function checkOnNewDatabase(operations) {
    const storage = await openSqliteStorage();
    await checkSequence(storage, operations);
    await storage.database.closeAsync();
  }
  test(title, () => assertForSequences(checkOnNewDatabase), TIMEOUT_MS);
}

testSequences('the fake and SQLite show equal claims at each step', ({ repository }, operations) =>
  runOperations([createFakeRepository(), repository], operations, ([fakeStore, sqliteStore]) => {
    expect(listClaims(sqliteStore)).toEqual(listClaims(fakeStore));
  }),
);

testSequences('the fake and SQLite store equal content', async ({ repository }, operations) => {
  const fakeRepository = createFakeRepository();
  await runOperations([fakeRepository, repository], operations, skipCheck);
  expect(await readContent(repository)).toEqual(await readContent(fakeRepository));
});

testSequences('the claims shown are the claims stored', async ({ repository }, operations) => {
  const [appStore] = await runOperations([repository], operations, skipCheck);
  expect(listClaims(appStore)).toEqual(await readAllClaims(repository));
});

testSequences('no row loses its claim', async ({ database, repository }, operations) => {
  await runOperations([repository], operations, skipCheck);
  expect(database.selectRows('PRAGMA foreign_key_check')).toEqual([]);
});

testSequences('a reopened file loads every claim', async ({ database, repository }, operations) => {
  const [appStore] = await runOperations([repository], operations, skipCheck);
  const reopened = await openSqliteStorage(database.exportBytes());
  const reopenedStore = await startStore(reopened.repository);
  await reopenedStore.actions.loadHistory();
  expect(listClaims(reopenedStore)).toEqual(listClaims(appStore));
  await reopened.database.closeAsync();
});
