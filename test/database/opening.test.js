import { MIGRATIONS } from '../../src/database/migrations.js';
import { VERSION_1_BYTES } from '../support/fixtures.js';
import { openSqlJsDatabase } from '../support/sqlJsDatabase.js';
import { openSqliteStorage, readAllClaims } from '../support/storage.js';

async function buildNewerFile() {
  const database = await openSqlJsDatabase(VERSION_1_BYTES);
  await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  return database.closeToBytes();
}

async function attemptReadAndWrite(fileBytes) {
  const { database, repository } = await openSqliteStorage(fileBytes);
  const results = await Promise.allSettled([
    readAllClaims(repository),
    repository.writeUnsavedClaim({ carrier: 'A' }),
  ]);
  return { database, errorCodes: results.map(({ reason }) => reason?.code) };
}

describe.each([
  ['a newer version', 'newerVersion', buildNewerFile],
  [
    'a database with overwritten pages',
    'corrupt',
    () => Buffer.from(VERSION_1_BYTES).fill(0xff, 4096),
  ],
])('%s', (_name, code, buildFile) => {
  test(`is rejected as ${code}`, async () => {
    expect((await attemptReadAndWrite(await buildFile())).errorCodes).toEqual([code, code]);
  });

  test('is left byte for byte', async () => {
    const fileBytes = await buildFile();
    const { database } = await attemptReadAndWrite(fileBytes);
    expect(database.closeToBytes().equals(fileBytes)).toBe(true);
  });
});

describe('a file that is not a database', () => {
  const fileBytes = Buffer.alloc(8192, 'not SQLite');

  test('is rejected as corrupt', async () => {
    expect((await attemptReadAndWrite(fileBytes)).errorCodes).toEqual(['corrupt', 'corrupt']);
  });

  // sql.js cannot export such a file, so its bytes cannot be compared.
  test('receives no statement but the version read', async () => {
    const { database } = await attemptReadAndWrite(fileBytes);
    expect(new Set(database.statements)).toEqual(new Set(['PRAGMA user_version']));
  });
});
