import { MIGRATIONS } from '../../src/database/migrations.js';
import { calculateEstimatedValue } from '../../src/domain/value.js';
import version1Content from '../fixtures/version1.json';
import version2Content from '../fixtures/version2.json';
import { VERSION_1_BYTES, VERSION_2_BYTES } from '../support/fixtures.js';
import { openSqliteStorage, readAllClaims, readContent } from '../support/storage.js';

const WITHDRAWN_ID = 'd084a907-6d3f-4fe4-8a1b-8fc2f8f1f98a';

describe.each([
  [1, VERSION_1_BYTES, version1Content],
  [2, VERSION_2_BYTES, version2Content],
])('a version %i database', (_version, fileBytes, expectedContent) => {
  test('returns every record', async () => {
    const { repository } = await openSqliteStorage(fileBytes);
    expect(await readContent(repository)).toMatchObject(expectedContent);
  });

  test('ends with the schema of a new database', async () => {
    async function readSchema(bytes) {
      const { database, repository } = await openSqliteStorage(bytes);
      await repository.readSettings();
      return database.selectRows('SELECT name, sql FROM sqlite_schema ORDER BY name');
    }
    expect(await readSchema(fileBytes)).toEqual(await readSchema());
  });
});

describe('the migration to version 2', () => {
  async function migrateWithdrawnClaim(setupSql) {
    const { database, repository } = await openSqliteStorage(VERSION_1_BYTES);
    await database.execAsync(setupSql);
    return (await repository.readClaims([WITHDRAWN_ID]))[0];
  }

  test('keeps every estimate', async () => {
    const { repository } = await openSqliteStorage(VERSION_1_BYTES);
    const estimates = (await readAllClaims(repository)).map(calculateEstimatedValue);
    expect(estimates).toEqual([890_00, 0, 0, 2150_00]);
  });

  test('takes closedAt from the last status entry', async () => {
    const claim = await migrateWithdrawnClaim(
      `INSERT INTO activity_entries (id, claim_id, at, kind, detail) VALUES
       ('a', '${WITHDRAWN_ID}', '2026-03-01T10:00:00.000Z', 'status', 'Denied to Withdrawn'),
       ('b', '${WITHDRAWN_ID}', '2026-04-01T10:00:00.000Z', 'edit', 'Archived')`,
    );
    expect(claim.closedAt).toBe('2026-03-01T10:00:00.000Z');
  });

  test('takes closedAt from updatedAt without a status entry', async () => {
    const claim = await migrateWithdrawnClaim(
      "DELETE FROM activity_entries; UPDATE claims SET updated_at = '2026-05-01T10:00:00.000Z'",
    );
    expect(claim.closedAt).toBe('2026-05-01T10:00:00.000Z');
  });

  test('gives no closedAt to a claim that is not closed', async () => {
    expect((await migrateWithdrawnClaim("UPDATE claims SET status = 'filed'")).closedAt).toBeNull();
  });

  test('leaves the amount of a paid claim unrecorded', async () => {
    const claim = await migrateWithdrawnClaim("UPDATE claims SET status = 'paid'");
    expect(claim.amountReceivedMinor).toBeNull();
  });
});

describe.each([
  [0, undefined],
  [1, VERSION_1_BYTES],
])('migrating from version %i', (version, fileBytes) => {
  // Two PRAGMA calls, BEGIN, the migrations, the version and COMMIT.
  const offsets = [...Array(MIGRATIONS.slice(version).flat().length + 5).keys()];

  async function failMigration(offset) {
    const storage = await openSqliteStorage(fileBytes);
    const initialTables = storage.database.dumpTables();
    storage.database.failStatement(offset);
    await expect(storage.repository.readSettings()).rejects.toThrow('disk I/O error');
    return { ...storage, initialTables };
  }

  test.each(offsets)('a fault in statement %i changes nothing', async (offset) => {
    const { database, initialTables } = await failMigration(offset);
    expect([database.dumpTables(), database.selectRows('PRAGMA user_version')]).toEqual([
      initialTables,
      [{ user_version: version }],
    ]);
  });

  test.each(offsets)('a fault in statement %i does not prevent a retry', async (offset) => {
    const { repository } = await failMigration(offset);
    expect(await repository.readBackupState()).toBeNull();
  });
});
