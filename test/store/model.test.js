import { createFakeRepository } from '../fakes/fakeRepository.js';
import {
  assertForSequences,
  listClaims,
  runOperations,
  TIMEOUT_MS,
} from '../support/modelOperations.js';
import { openSqliteStorage, readAllClaims, startStore } from '../support/storage.js';

async function readContent(repository) {
  const claims = await readAllClaims(repository);
  return {
    claims,
    activity: await Promise.all(claims.map(({ id }) => repository.readActivity(id))),
    settings: await repository.readSettings(),
    unsavedClaim: await repository.readUnsavedClaim(),
  };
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
