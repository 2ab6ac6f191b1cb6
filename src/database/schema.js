// Reads table and column names from SQLite, so that a backup cannot omit a table or a column.
import { BACKUP_STATE } from './tables.js';

/** In order of creation, which puts each parent table before its children. */
async function listTableNames(database) {
  const rows = await database.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY rowid",
  );
  return rows.map(({ name }) => name);
}

/** Resolves to a `{ name, columns, keyColumns }` for each table that a backup holds. */
export async function listRecordTables(database) {
  const tables = [];
  for (const name of await listTableNames(database)) {
    if (name === BACKUP_STATE.name) continue;
    const rows = await database.getAllAsync('SELECT name, pk FROM pragma_table_info(?)', [name]);
    const keyRows = rows.filter(({ pk }) => pk > 0).sort((left, right) => left.pk - right.pk);
    tables.push({
      name,
      columns: rows.map((row) => row.name),
      keyColumns: keyRows.map((row) => row.name),
    });
  }
  return tables;
}

/** Drops children first: SQLite deletes the rows of a table that is still referenced one by one. */
export async function dropTables(database) {
  for (const name of (await listTableNames(database)).reverse()) {
    await database.execAsync(`DROP TABLE ${name}`);
  }
}
