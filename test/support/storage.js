import { createSqliteRepository } from '../../src/database/sqliteRepository.js';
import { ACTIVE_STATUSES } from '../../src/domain/status.js';
import { createAppStore } from '../../src/store/createAppStore.js';
import { compareText } from '../../src/utils/text.js';
import { createFakeFileDependencies } from '../fakes/fakeFiles.js';
import { createFakeRepository } from '../fakes/fakeRepository.js';
import { createIdGenerator, NOW } from './builders.js';
import { openSqlJsDatabase } from './sqlJsDatabase.js';

export function sortById(records) {
  return [...records].sort((left, right) => compareText(left.id, right.id));
}

export async function openSqliteStorage(fileBytes) {
  const database = await openSqlJsDatabase(fileBytes);
  return { database, repository: createSqliteRepository(async () => database) };
}

export async function writeClaims(repository, claims) {
  for (const claim of claims) {
    await repository.writeClaim({ previousClaim: null, claim, activityEntries: [] });
  }
}

export async function readAllClaims(repository) {
  return sortById([
    ...(await repository.readActiveClaims(ACTIVE_STATUSES)),
    ...(await repository.readHistoryClaims(ACTIVE_STATUSES, { afterId: '', limit: 100_000 })),
  ]);
}

/** Oldest entry first. */
export async function readActivityDetails(repository, claimId) {
  return (await repository.readActivity(claimId)).map(({ detail }) => detail).reverse();
}

/** Returns a store that has read its start-up data, but not the history. */
export async function startStore(repository, generateId = createIdGenerator('stored')) {
  // A backup is checked in a staging repository of the kind that wrote it.
  const createStaging =
    'closeDatabase' in repository
      ? () => createSqliteRepository(openSqlJsDatabase)
      : createFakeRepository;
  const appStore = createAppStore({
    repository,
    ...createFakeFileDependencies(createStaging),
    generateId,
    getCurrentTime: () => new Date(NOW),
    logError: () => {},
  });
  await appStore.actions.loadStartupData();
  return appStore;
}

/** Returns the database, its repository and a started store, with `claims` already stored. */
export async function startSqliteStore(claims) {
  const storage = await openSqliteStorage();
  await writeClaims(storage.repository, claims);
  return { ...storage, ...(await startStore(storage.repository)) };
}

/** Everything that `repository` stores for the user. */
export async function readContent(repository) {
  const claims = await readAllClaims(repository);
  return {
    claims,
    activity: await Promise.all(claims.map(({ id }) => repository.readActivity(id))),
    settings: await repository.readSettings(),
    draft: await repository.readUnsavedClaim(),
  };
}
