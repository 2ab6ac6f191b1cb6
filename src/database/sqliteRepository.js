import { createSerialQueue } from '../utils/async.js';
import { StorageError } from '../utils/storageError.js';
import { deleteActivityRow, readActivityRows, writeActivityRows } from './activityRows.js';
import * as claimQueries from './claimQueries.js';
import { readClaimRowsById, writeClaimRows } from './claimRows.js';
import {
  checkIntegrity,
  openConnection,
  prepareDatabase,
  readFormatVersion,
  runTransaction,
} from './connection.js';
import { readLeniently, salvageTables } from './salvage.js';
import { BACKUP_STATE, readSingleRow, SETTINGS, UNSAVED_CLAIM, writeSingleRow } from './tables.js';
import { exportTables, importTables, recreateTables } from './tableTransfer.js';

const DELETE_UNSAVED_CLAIM_SQL = 'DELETE FROM claim_draft';

function parseUnsavedClaim({ valuesJson }) {
  try {
    return JSON.parse(valuesJson);
  } catch (cause) {
    throw new StorageError('claim_draft.values_json is not JSON', { code: 'corrupt', cause });
  }
}

/**
 * Stores records. `openDatabase` resolves to an expo-sqlite connection and is called on first use.
 * Every read and write shares one queue, because statements of overlapping transactions would
 * otherwise interleave on the single connection.
 *
 * A write that takes an optional `backupState` stores it in the same transaction.
 */
export function createSqliteRepository(openDatabase) {
  const enqueueTask = createSerialQueue();
  let database = null;
  let isPrepared = false;

  /** Runs `task` on the file as it is, without migrating it. */
  function runUnprepared(task) {
    return enqueueTask(async () => {
      database ??= await openConnection(openDatabase);
      return task();
    });
  }

  function runQuery(task) {
    return runUnprepared(async () => {
      if (!isPrepared) await prepareDatabase(database);
      isPrepared = true;
      return task();
    });
  }

  function runWrite(task, backupState) {
    return runQuery(() =>
      runTransaction(database, async () => {
        await task();
        if (backupState) await writeSingleRow(database, BACKUP_STATE, backupState);
      }),
    );
  }

  /** Turns `query(database, ...args)` into a queued method `(...args)`. */
  function bindQuery(query) {
    return (...args) => runQuery(() => query(database, ...args));
  }

  /** As bindQuery, for a file that may be corrupt. */
  function bindLenientQuery(query) {
    return (...args) =>
      runUnprepared(() => readLeniently(database, () => query(database, ...args)));
  }

  return {
    readActiveClaims: bindQuery(claimQueries.readActiveClaims),
    readHistoryClaims: bindQuery(claimQueries.readHistoryClaims),
    hasHistoryClaims: bindQuery(claimQueries.hasHistoryClaims),
    readClaimIds: bindQuery(claimQueries.readClaimIds),
    readClaims: bindQuery(readClaimRowsById),
    readClaimVersions: bindQuery(claimQueries.readClaimVersions),
    countClaims: bindQuery(claimQueries.countClaims),

    /**
     * `previousClaim` is the stored version, or null for a new claim. The entry `removedEntryId` is
     * deleted before `activityEntries` are written.
     */
    writeClaim(change, backupState) {
      const { previousClaim, claim, activityEntries, removedEntryId } = change;
      return runWrite(async () => {
        await writeClaimRows(database, previousClaim, claim);
        if (removedEntryId) await deleteActivityRow(database, claim.id, removedEntryId);
        await writeActivityRows(database, activityEntries);
        if (change.shouldDeleteUnsavedClaim) await database.runAsync(DELETE_UNSAVED_CLAIM_SQL);
      }, backupState);
    },

    deleteClaim: (claimId, backupState) =>
      runWrite(() => database.runAsync('DELETE FROM claims WHERE id = ?', [claimId]), backupState),

    readActivity: (claimId) => runQuery(() => readActivityRows(database, [claimId])),
    readActivityOfClaims: bindQuery(readActivityRows),
    writeActivity: (activityEntries, replacedKind) =>
      runWrite(() => writeActivityRows(database, activityEntries, replacedKind)),
    deleteActivityEntry: ({ claimId, id }) =>
      runWrite(() => deleteActivityRow(database, claimId, id)),

    /** Resolves to null until settings have been written, as does `readBackupState`. */
    readSettings: () => runQuery(() => readSingleRow(database, SETTINGS)),
    writeSettings: (settings, backupState) =>
      runWrite(() => writeSingleRow(database, SETTINGS, settings), backupState),

    readBackupState: () => runQuery(() => readSingleRow(database, BACKUP_STATE)),
    writeBackupState: (backupState) =>
      runWrite(() => writeSingleRow(database, BACKUP_STATE, backupState)),

    readUnsavedClaim: () =>
      runQuery(async () => {
        const row = await readSingleRow(database, UNSAVED_CLAIM);
        return row && parseUnsavedClaim(row);
      }),

    /** Null deletes the unsaved claim. */
    writeUnsavedClaim: (values) =>
      runWrite(() =>
        values
          ? writeSingleRow(database, UNSAVED_CLAIM, { valuesJson: JSON.stringify(values) })
          : database.runAsync(DELETE_UNSAVED_CLAIM_SQL),
      ),

    /** Holds the queue until it ends, so the chunks are one consistent snapshot. */
    exportTables: bindQuery(exportTables),
    importTables: (source, backupState) =>
      runWrite(() => importTables(database, source), backupState),

    checkIntegrity: bindQuery(checkIntegrity),
    readFormatVersion: bindLenientQuery(readFormatVersion),
    salvageTables: bindLenientQuery(salvageTables),

    deleteAllData: () => runWrite(() => recreateTables(database)),

    /** Returns the free pages to the file system. */
    vacuumDatabase: () => runQuery(() => database.execAsync('VACUUM')),

    /** Runs `changeFile` while the connection is closed. The next query opens the file anew. */
    closeDatabase: (changeFile) =>
      enqueueTask(async () => {
        await database?.closeAsync();
        database = null;
        isPrepared = false;
        await changeFile?.();
      }),
  };
}
