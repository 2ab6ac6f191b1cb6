import { SAMPLE_SETTINGS } from '../../dev/samples/typicalSample.js';
import { runTransaction } from '../../src/database/connection.js';
import { createSqliteRepository } from '../../src/database/sqliteRepository.js';
import * as tables from '../../src/database/tables.js';
import { buildTestClaim, HEADER_FIELDS } from '../support/builders.js';
import { openSqlJsDatabase } from '../support/sqlJsDatabase.js';
import {
  openSqliteStorage,
  readAllClaims,
  startSqliteStore,
  writeClaims,
} from '../support/storage.js';

const SECRET = 'Confidential Carrier';

async function startStoreWithSecret() {
  const context = await startSqliteStore([]);
  const claim = await context.actions.createClaim({
    ...HEADER_FIELDS,
    carrier: SECRET,
    notes: SECRET.repeat(400),
  });
  await context.actions.updateClaim(claim.id, { nextAction: SECRET });
  return { ...context, claim };
}

test('every table is STRICT', async () => {
  const { database } = await startSqliteStore([]);
  const sql = "SELECT name FROM pragma_table_list WHERE NOT strict AND name NOT LIKE 'sqlite%'";
  expect(database.selectRows(sql)).toEqual([]);
});

test('the field lists name every column of every table', async () => {
  const { database } = await startSqliteStore([]);
  const listFieldNames = (tableName) =>
    database
      .selectRows(`PRAGMA table_info(${tableName})`)
      .map(({ name }) => name.replace(/_(.)/g, (_match, letter) => letter.toUpperCase()))
      // SQLite assigns it, and only the order of activity entries uses it.
      .filter((name) => name !== 'sequence');
  const definitions = Object.values(tables).filter(({ fieldNames }) => fieldNames);
  expect(
    Object.fromEntries(definitions.map(({ name, fieldNames }) => [name, [...fieldNames].sort()])),
  ).toEqual(
    Object.fromEntries(
      Object.keys(database.dumpTables()).map((name) => [name, listFieldNames(name).sort()]),
    ),
  );
});

test('a programming error in the driver is not a StorageError', async () => {
  const repository = createSqliteRepository(async () => ({}));
  await expect(repository.readSettings()).rejects.toBeInstanceOf(TypeError);
});

test('a history batch ends with the claim that reaches maxRowCount', async () => {
  const buildLongClaim = () => buildTestClaim({ status: 'paid', lines: Array(93).fill({}) });
  const { repository } = await startSqliteStore(Array.from({ length: 5 }, buildLongClaim));
  const options = { afterId: '', limit: 100, maxRowCount: 250 };
  expect(await repository.readHistoryClaims(['draft'], options)).toHaveLength(3);
});

test('reading the active claims uses the index of denied claims with a next action', async () => {
  const { database, repository } = await startSqliteStore([]);
  await repository.readActiveClaims(['draft']);
  const steps = database.selectRows(`EXPLAIN QUERY PLAN ${database.statements.at(-1)}`);
  expect(JSON.stringify(steps)).toContain('claims_denied_with_next_action');
});

test('the connection is opened once', async () => {
  const openDatabase = jest.fn(() => openSqlJsDatabase());
  const repository = createSqliteRepository(openDatabase);
  await Promise.all([repository.readSettings(), repository.readUnsavedClaim()]);
  expect(openDatabase).toHaveBeenCalledTimes(1);
});

test('deleting a claim leaves no row in any table', async () => {
  const claim = buildTestClaim();
  const { database, actions } = await startSqliteStore([claim]);
  await actions.setStatus(claim.id, 'filed');
  await actions.deleteClaim(claim.id);
  expect(Object.values(database.dumpTables()).flat()).toEqual([]);
});

test('a failed write does not roll back an overlapping one', async () => {
  const { database, repository } = await openSqliteStorage();
  const [failingClaim, claim] = [buildTestClaim(), buildTestClaim()];
  await repository.readSettings();
  database.failStatement(2);
  await Promise.allSettled([
    writeClaims(repository, [failingClaim]),
    writeClaims(repository, [claim]),
  ]);
  expect(await readAllClaims(repository)).toEqual([claim]);
});

test('the original error is kept if ROLLBACK fails too', async () => {
  const database = await openSqlJsDatabase();
  const error = new Error('database or disk is full');
  database.failStatement(1);
  await expect(runTransaction(database, () => Promise.reject(error))).rejects.toBe(error);
});

test('an evidence toggle writes the claim, that item and one activity entry', async () => {
  const claim = buildTestClaim({ lines: Array(20).fill({}) });
  const { database, actions } = await startSqliteStore([claim]);
  const initialCount = database.countChangedRows();
  await actions.toggleEvidenceItem(claim.id, claim.evidenceItems[0].id);
  expect(database.countChangedRows() - initialCount).toBe(3);
});

test('a save that changes nothing runs no statement', async () => {
  const claim = buildTestClaim();
  const { database, actions } = await startSqliteStore([claim]);
  const initialCount = database.statements.length;
  await actions.updateClaim(claim.id, HEADER_FIELDS);
  expect(database.statements).toHaveLength(initialCount);
});

test('reading the active claims scans no table', async () => {
  const { database, repository } = await startSqliteStore([]);
  await repository.readActiveClaims(['draft', 'ready']);
  const steps = database.statements
    .slice(-4)
    .flatMap((sql) => database.selectRows(`EXPLAIN QUERY PLAN ${sql}`));
  expect(steps.filter(({ detail }) => detail.startsWith('SCAN'))).toEqual([]);
});

describe('text in the database file', () => {
  test('is readable while its claim exists', async () => {
    const { database } = await startStoreWithSecret();
    expect(database.closeToBytes().includes(SECRET)).toBe(true);
  });

  test('is gone after its claim is deleted', async () => {
    const { database, actions, claim } = await startStoreWithSecret();
    await actions.deleteClaim(claim.id);
    expect(database.closeToBytes().includes(SECRET)).toBe(false);
  });

  test('is gone after Delete all data', async () => {
    const { database, repository, actions } = await startStoreWithSecret();
    await repository.writeUnsavedClaim({ carrier: SECRET });
    await repository.writeSettings({ ...SAMPLE_SETTINGS, companyName: SECRET });
    await actions.deleteAllData();
    expect(database.closeToBytes().includes(SECRET)).toBe(false);
  });

  test('is gone after Delete all data even if VACUUM fails', async () => {
    const { database, repository, actions } = await startStoreWithSecret();
    jest.spyOn(repository, 'vacuumDatabase').mockRejectedValue(new Error('disk I/O error'));
    await actions.deleteAllData();
    expect(database.closeToBytes().includes(SECRET)).toBe(false);
  });
});
