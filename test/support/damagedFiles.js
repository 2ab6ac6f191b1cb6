import { openSqlJsDatabase } from './sqlJsDatabase.js';

const PAGE_SIZE = 4096;
const SECTOR_SIZE = 512;

export const countPages = (fileBytes) => fileBytes.length / PAGE_SIZE;

/** `pageNumber` starts at 1, as in SQLite. */
export function zeroPage(fileBytes, pageNumber) {
  return Buffer.from(fileBytes).fill(0, (pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE);
}

/** Returns one file for each sector of the pages after the schema's, with that sector zeroed. */
export function zeroEachSector(fileBytes) {
  return Array.from({ length: (fileBytes.length - PAGE_SIZE) / SECTOR_SIZE }, (_, index) => {
    const offset = PAGE_SIZE + index * SECTOR_SIZE;
    return Buffer.from(fileBytes).fill(0, offset, offset + SECTOR_SIZE);
  }).filter((damagedBytes) => !damagedBytes.equals(fileBytes));
}

export const removeLastPage = (fileBytes) => fileBytes.subarray(0, -PAGE_SIZE);

async function findRootPage(fileBytes, name) {
  const database = await openSqlJsDatabase(fileBytes);
  return database.selectRows('SELECT rootpage FROM sqlite_schema WHERE name = ?', [name])[0]
    .rootpage;
}

/** Zeroes the root page of the table or index `name`. */
export async function zeroRootPage(fileBytes, name) {
  return zeroPage(fileBytes, await findRootPage(fileBytes, name));
}

/** Zeroes the last sector of the root page of `name`, which holds a small table's first rows. */
export async function zeroFirstRows(fileBytes, name) {
  const endOffset = (await findRootPage(fileBytes, name)) * PAGE_SIZE;
  return Buffer.from(fileBytes).fill(0, endOffset - SECTOR_SIZE, endOffset);
}

/** Returns the content of the file after `sql` has run on it. */
export async function editFile(fileBytes, sql) {
  const database = await openSqlJsDatabase(fileBytes);
  await database.execAsync(sql);
  return database.closeToBytes();
}
