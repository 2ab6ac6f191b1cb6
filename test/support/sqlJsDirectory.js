import { openSqlJsDatabase } from './sqlJsDatabase.js';

/**
 * The directory of database files over a Map from name to bytes, with real SQLite. A connection
 * writes its file when it closes.
 */
export function createSqlJsDirectory(bytesByName = new Map()) {
  const connections = new Map();
  const sharedNames = [];

  function assertClosed(name) {
    if (connections.has(name)) throw new ReferenceError(`${name} is still open`);
  }

  async function openDatabase(name) {
    assertClosed(name);
    if (!bytesByName.has(name)) bytesByName.set(name, Buffer.alloc(0));
    const initialBytes = bytesByName.get(name);
    const database = await openSqlJsDatabase(initialBytes);

    // sql.js cannot export a file without a database header, which SQLite never writes to either.
    const isExportable = initialBytes.length === 0 || initialBytes.includes('SQLite format 3');
    database.closeAsync = async () => {
      connections.delete(name);
      if (!isExportable) return;
      // Closing rolls back any open transaction. The savepoint makes ROLLBACK valid without one.
      database.selectRows('SAVEPOINT closing');
      database.selectRows('ROLLBACK');
      bytesByName.set(name, database.closeToBytes());
    };
    connections.set(name, database);
    return database;
  }

  return {
    bytesByName,
    connections,
    sharedNames,
    openDatabase,
    listFileNames: async () => [...bytesByName.keys()],
    shareFile: async (name) => sharedNames.push(name),
    async moveFile(name, newName) {
      assertClosed(name);
      if (bytesByName.has(newName)) throw new ReferenceError(`${newName} exists`);
      bytesByName.set(newName, bytesByName.get(name));
      bytesByName.delete(name);
    },
    async removeFile(name) {
      assertClosed(name);
      bytesByName.delete(name);
    },
  };
}
