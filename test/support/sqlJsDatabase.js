import initSqlJs from 'sql.js';

let sqlJsPromise;

export function loadSqlJs() {
  return (sqlJsPromise ??= initSqlJs());
}

/**
 * Opens real SQLite behind the expo-sqlite methods that the repository calls. As on a phone,
 * foreign keys start off. `fileBytes` is the content of an existing database file.
 *
 * `statements` records the executed SQL, and `failStatement(offset)` makes the statement that many
 * after the next one reject without running.
 */
export async function openSqlJsDatabase(fileBytes) {
  const { Database } = await loadSqlJs();
  const connection = new Database(fileBytes && Uint8Array.from(fileBytes));
  const statements = [];
  const failingIndexes = new Set();

  function recordStatement(sql) {
    if (failingIndexes.delete(statements.push(sql) - 1)) throw new Error('disk I/O error');
  }

  function selectRows(sql, parameters = []) {
    const statement = connection.prepare(sql);
    try {
      statement.bind(parameters);
      const columnNames = statement.getColumnNames();
      const rows = [];
      while (statement.step()) {
        const row = {};
        statement.get().forEach((value, index) => (row[columnNames[index]] = value));
        rows.push(row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  async function getAllAsync(sql, parameters) {
    recordStatement(sql);
    return selectRows(sql, parameters);
  }

  return {
    getAllAsync,
    runAsync: getAllAsync,
    getFirstAsync: async (sql, parameters) => (await getAllAsync(sql, parameters))[0] ?? null,
    async execAsync(sql) {
      recordStatement(sql);
      connection.exec(sql);
    },
    closeAsync: async () => connection.close(),

    statements,
    selectRows,
    failStatement: (offset) => failingIndexes.add(statements.length + offset),
    countChangedRows: () => selectRows('SELECT total_changes() AS count')[0].count,
    dumpTables: () =>
      Object.fromEntries(
        selectRows("SELECT name FROM sqlite_schema WHERE type = 'table'").map(({ name }) => [
          name,
          selectRows(`SELECT * FROM ${name}`),
        ]),
      ),
    /** Returns the file's content. It reopens the connection, which resets its PRAGMAs. */
    exportBytes: () => Buffer.from(connection.export()),
    /** Closes the connection and returns the file's content. */
    closeToBytes() {
      const bytes = connection.export();
      connection.close();
      return Buffer.from(bytes);
    },
  };
}
