import { readFileSync } from 'node:fs';
import { MIGRATIONS } from '../../src/database/migrations.js';
import expectedContent from '../fixtures/version1.json';
import { openSqlJsDatabase } from '../support/sqlJsDatabase.js';
import { openSqliteStorage, readAllClaims } from '../support/storage.js';

// Released data: never regenerate this file. Every later migration must keep these tests passing.
const VERSION_1_BYTES = readFileSync('test/fixtures/version1.db');

async function buildNewerFile() {
  const database = await openSqlJsDatabase(VERSION_1_BYTES);
  await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  return database.closeToBytes();
}

test('a version 1 database returns every record', async () => {
  const { repository } = await openSqliteStorage(VERSION_1_BYTES);
  const claims = await readAllClaims(repository);
  expect({
    claims,
    activity: await Promise.all(claims.map(({ id }) => repository.readActivity(id))),
    settings: await repository.readSettings(),
    draft: await repository.readUnsavedClaim(),
  }).toMatchObject(expectedContent);
});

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

// Two PRAGMA calls, BEGIN, the schema, the version and COMMIT.
const MIGRATION_STATEMENT_COUNT = MIGRATIONS[0].length + 5;

describe.each([...Array(MIGRATION_STATEMENT_COUNT).keys()])(
  'a fault in statement %i of the migration',
  (offset) => {
    let storage;

    beforeEach(async () => {
      storage = await openSqliteStorage();
      storage.database.failStatement(offset);
      await expect(storage.repository.readSettings()).rejects.toThrow('disk I/O error');
    });

    test('leaves an empty database at version 0', () => {
      expect(storage.database.dumpTables()).toEqual({});
      expect(storage.database.selectRows('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
    });

    test('does not prevent the next attempt', async () => {
      await storage.repository.writeUnsavedClaim({ carrier: 'A' });
      expect(await storage.repository.readUnsavedClaim()).toEqual({ carrier: 'A' });
    });
  },
);
