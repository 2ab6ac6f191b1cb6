import { openSqlJsDatabase } from './sqlJsDatabase.js';

const PAGE_SIZE = 4096;

export const countPages = (fileBytes) => fileBytes.length / PAGE_SIZE;

/** `pageNumber` starts at 1, as in SQLite. */
export function zeroPage(fileBytes, pageNumber) {
  return Buffer.from(fileBytes).fill(0, (pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE);
}

/** Zeroes the root page of the table or index `name`. */
export async function zeroRootPage(fileBytes, name) {
  const database = await openSqlJsDatabase(fileBytes);
  const sql = 'SELECT rootpage FROM sqlite_schema WHERE name = ?';
  return zeroPage(fileBytes, database.selectRows(sql, [name])[0].rootpage);
}

/** Returns the content of the file after `sql` has run on it. */
export async function editFile(fileBytes, sql) {
  const database = await openSqlJsDatabase(fileBytes);
  await database.execAsync(sql);
  return database.closeToBytes();
}
