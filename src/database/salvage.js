// Copies the rows that a corrupt database still yields. It only reads, and expects no migration to
// have run, because a corrupt page can be what stopped one.
import { catchCorruption } from '../utils/storageError.js';
import { listRecordTables } from './schema.js';
import { CHILD_TABLES, CLAIMS, JSON_VALUES_SQL } from './tables.js';
import { ROWS_PER_CHUNK } from './tableTransfer.js';

// Ends the scan of a table whose last page is corrupt, where every higher rowid fails too.
const MAX_SKIPPED_ROWID_COUNT = 2000;

const CHILD_TABLE_NAMES = Object.values(CHILD_TABLES).map(({ name }) => name);

/** Without `writable_schema`, SQLite refuses every read of a file whose end is cut off. */
export async function readLeniently(database, readRows) {
  await database.execAsync('PRAGMA writable_schema = ON; PRAGMA cell_size_check = ON');
  try {
    return await readRows();
  } finally {
    await database.execAsync('PRAGMA writable_schema = OFF');
  }
}

/** Passes batches of rows to `onRows`, in rowid order. It needs no index, and skips corrupt pages. */
async function scanTable(database, tableName, onRows, onError) {
  const readRows = (sql, parameters) =>
    catchCorruption(database.getAllAsync(sql, parameters), null, onError);
  const isEndReadable = await readRows(`SELECT rowid FROM ${tableName} ORDER BY 1 DESC LIMIT 1`);

  let nextRowid = 1;
  let limit = ROWS_PER_CHUNK;
  let skippedCount = 0;
  while (isEndReadable || skippedCount < MAX_SKIPPED_ROWID_COUNT) {
    const rows = await readRows(
      `SELECT rowid AS scanRowid, * FROM ${tableName} WHERE rowid >= ? ORDER BY rowid LIMIT ?`,
      [nextRowid, limit],
    );
    if (rows?.length === 0) return;
    if (rows) {
      await onRows(rows);
      nextRowid = Math.max(nextRowid, rows[rows.length - 1].scanRowid) + 1;
      limit = Math.min(limit * 2, ROWS_PER_CHUNK);
      skippedCount = 0;
    } else if (limit > 1) {
      limit = 1;
    } else {
      nextRowid += 1;
      skippedCount += 1;
    }
  }
}

/** Calls `copyItems(items)`, then again for each item if that fails. Resolves to the failed items. */
async function copyOrIsolate(items, copyItems, onError) {
  try {
    await copyItems(items);
    return [];
  } catch (error) {
    if (error.code !== 'corrupt' && error.code !== 'constraint') throw error;
    onError(error);
  }
  if (items.length === 1) return items;
  const failedItems = [];
  for (const item of items) failedItems.push(...(await copyOrIsolate([item], copyItems, onError)));
  return failedItems;
}

/** A zeroed sector can hide rows without failing a read, but the header of its page counts them. */
async function countStoredRows(database, tableName) {
  const sql = `SELECT count(*) AS rowCount FROM ${tableName} NOT INDEXED`;
  return (await catchCorruption(database.getFirstAsync(sql), null, () => {}))?.rowCount ?? null;
}

/**
 * Passes every readable row to `insertChunk`. Resolves to `errorByTable`, the first error of each
 * table; `incompleteClaimIds`, whose child rows failed to be read; and `shortTableNames`, which
 * hold more rows than were copied.
 */
export async function salvageTables(database, { insertChunk, onProgress }) {
  const tables = await listRecordTables(database);
  const childTables = tables.filter(({ name }) => CHILD_TABLE_NAMES.includes(name));
  const errorByTable = {};
  const copiedCountByTable = Object.fromEntries(tables.map(({ name }) => [name, 0]));
  const claimIds = new Set();
  const incompleteClaimIds = new Set();

  const createErrorHandler = (table) => (error) => {
    errorByTable[table.name] ??= error;
  };

  async function insertRows({ name, columns }, rows) {
    const values = rows.map((row) => columns.map((column) => row[column]));
    await insertChunk({ table: name, columns, values });
    copiedCountByTable[name] += rows.length;
  }

  async function copyChildRows(table, ids) {
    const sql = `SELECT * FROM ${table.name} WHERE claim_id IN (${JSON_VALUES_SQL})`;
    const copyRows = async (someIds) =>
      insertRows(table, await database.getAllAsync(sql, [JSON.stringify(someIds)]));
    const failedIds = await copyOrIsolate(ids, copyRows, createErrorHandler(table));
    for (const id of failedIds) incompleteClaimIds.add(id);
  }

  async function copyScannedRows(table, scannedRows) {
    const rows = scannedRows.filter((row) => !('claim_id' in row) || claimIds.has(row.claim_id));
    const copyRows = (someRows) => insertRows(table, someRows);
    const failedRows = await copyOrIsolate(rows, copyRows, createErrorHandler(table));
    if (table.name === CLAIMS.name) {
      const ids = rows.filter((row) => !failedRows.includes(row)).map(({ id }) => id);
      for (const id of ids) claimIds.add(id);
      for (const childTable of childTables) await copyChildRows(childTable, ids);
    }
    onProgress(tables.indexOf(table) / tables.length);
  }

  for (const table of tables.filter((candidate) => !childTables.includes(candidate))) {
    const onRows = (rows) => copyScannedRows(table, rows);
    await scanTable(database, table.name, onRows, createErrorHandler(table));
  }

  const shortTableNames = [];
  for (const { name } of tables) {
    const storedCount = await countStoredRows(database, name);
    // A table that cannot be counted has a corrupt page, which a read should have met too.
    const isShort =
      storedCount === null ? !errorByTable[name] : storedCount > copiedCountByTable[name];
    if (isShort) shortTableNames.push(name);
  }
  return { errorByTable, incompleteClaimIds, shortTableNames };
}
