// Moves whole tables out of and into a database, in chunks. A chunk is `{ table, columns, values }`,
// where `values` holds one array per row.
import { StorageError } from '../utils/storageError.js';
import {
  assertSupportedVersion,
  checkIntegrity,
  FORMAT_VERSION,
  runMigrations,
} from './connection.js';
import { dropTables, listRecordTables } from './schema.js';
import { buildPlaceholders } from './tables.js';

// 200 rows of the longest allowed text, all of it escaped, stay under a backup's line limit.
export const ROWS_PER_CHUNK = 200;

async function exportTable(database, { name, columns, keyColumns }, onChunk) {
  const keySql = keyColumns.join(', ');
  const afterKeySql = `WHERE (${keySql}) > ${buildPlaceholders(keyColumns.length)}`;
  let lastKey = [];
  for (;;) {
    // One JSON string per row crosses the native bridge faster than one value per column.
    const rows = await database.getAllAsync(
      `SELECT json_array(${columns.join(', ')}) AS json FROM ${name}
       ${lastKey.length > 0 ? afterKeySql : ''} ORDER BY ${keySql} LIMIT ${ROWS_PER_CHUNK}`,
      lastKey,
    );
    if (rows.length === 0) return;
    const values = rows.map(({ json }) => JSON.parse(json));
    await onChunk({ table: name, columns, values });
    lastKey = keyColumns.map((column) => values[values.length - 1][columns.indexOf(column)]);
  }
}

/** Calls `onStart({ formatVersion, rowCount })`, then `onChunk(chunk)` with parent tables first. */
export async function exportTables(database, { onStart, onChunk }) {
  await checkIntegrity(database);
  const tables = await listRecordTables(database);
  const countSql = tables.map(({ name }) => `(SELECT count(*) FROM ${name})`).join(' + ');
  const { rowCount } = await database.getFirstAsync(`SELECT ${countSql} AS rowCount`);
  await onStart({ formatVersion: FORMAT_VERSION, rowCount });
  for (const table of tables) await exportTable(database, table, onChunk);
}

const isColumnValue = (value) =>
  value === null || typeof value === 'string' || Number.isSafeInteger(value);

function matchesTable(chunk, { name, columns }) {
  const isRow = (row) =>
    Array.isArray(row) && row.length === columns.length && row.every(isColumnValue);
  return (
    chunk.table === name &&
    JSON.stringify(chunk.columns) === JSON.stringify(columns) &&
    chunk.values.every(isRow)
  );
}

/** The SQL takes its names from `tables`, and never from `chunk`. */
async function insertChunk(database, tables, chunk) {
  const table = tables.find((candidate) => matchesTable(chunk, candidate));
  if (!table) {
    const message = `A chunk of table ${chunk.table} does not match the schema`;
    throw new StorageError(message, { code: 'constraint' });
  }
  const valuesSql = table.columns.map((_column, index) => `value ->> ${index}`).join(', ');
  await database.runAsync(
    `INSERT INTO ${table.name} (${table.columns.join(', ')}) SELECT ${valuesSql} FROM json_each(?)`,
    [JSON.stringify(chunk.values)],
  );
}

/**
 * Replaces every table, within the caller's transaction. `writeChunks(insertChunk)` supplies rows in
 * `formatVersion`, and the remaining migrations then upgrade them.
 */
export async function importTables(database, { formatVersion, writeChunks }) {
  assertSupportedVersion(formatVersion);
  await dropTables(database);
  await runMigrations(database, 0, formatVersion);
  const tables = await listRecordTables(database);
  await writeChunks((chunk) => insertChunk(database, tables, chunk));
  await runMigrations(database, formatVersion, FORMAT_VERSION);
}

export async function recreateTables(database) {
  await dropTables(database);
  await runMigrations(database, 0, FORMAT_VERSION);
}
