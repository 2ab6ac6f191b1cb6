import { createSerialQueue } from '../utils/async.js';
import { readClaimRows, writeClaimRows } from './claimRows.js';
import { openConnection, prepareDatabase, runTransaction } from './connection.js';
import {
  ACTIVITY_ENTRIES,
  buildPlaceholders,
  UNSAVED_CLAIM,
  SETTINGS,
  writeRows,
} from './tables.js';

const SINGLE_ROW_ID = 1;
const DELETE_UNSAVED_CLAIM_SQL = 'DELETE FROM claim_draft';

const ACTIVITY_ORDER_SQL = 'ORDER BY at DESC, sequence DESC';

/** Restates `isActive` of the domain, so that start-up reads no other claim. */
function buildActiveCondition(activeStatuses) {
  const hasNextAction = '(next_action IS NOT NULL OR next_action_date IS NOT NULL)';
  return `(archived = 0 AND (status IN ${buildPlaceholders(activeStatuses.length)}
    OR (status = 'denied' AND ${hasNextAction})))`;
}

/**
 * Stores records. `openDatabase` resolves to an expo-sqlite connection and
 * is called on first use. Every read and write shares one queue, because statements of overlapping
 * transactions would otherwise interleave on the single connection.
 */
export function createSqliteRepository(openDatabase) {
  const enqueueTask = createSerialQueue();
  let database = null;
  let isPrepared = false;

  function runQuery(task) {
    return enqueueTask(async () => {
      database ??= await openConnection(openDatabase);
      if (!isPrepared) await prepareDatabase(database);
      isPrepared = true;
      return task();
    });
  }

  const runWrite = (task) => runQuery(() => runTransaction(database, task));

  return {
    /** Reads the unarchived claims that have one of `activeStatuses`, or are denied and followed up. */
    readActiveClaims: (activeStatuses) =>
      runQuery(() =>
        readClaimRows(database, `WHERE ${buildActiveCondition(activeStatuses)}`, activeStatuses),
      ),

    /** Reads up to `limit` of all other claims, in id order, starting after `afterId`. */
    readHistoryClaims: (activeStatuses, { afterId, limit }) =>
      runQuery(() =>
        readClaimRows(
          database,
          `WHERE id > ? AND NOT ${buildActiveCondition(activeStatuses)} ORDER BY id LIMIT ?`,
          [afterId, ...activeStatuses, limit],
        ),
      ),

    hasHistoryClaims: (activeStatuses) =>
      runQuery(async () => {
        const sql = `SELECT 1 FROM claims WHERE NOT ${buildActiveCondition(activeStatuses)} LIMIT 1`;
        return (await database.getFirstAsync(sql, activeStatuses)) !== null;
      }),

    /**
     * `previousClaim` is the stored version, or null for a new claim. The entry `removedEntryId` is
     * deleted before `activityEntries` are written.
     */
    writeClaim: ({
      previousClaim,
      claim,
      activityEntries,
      removedEntryId,
      shouldDeleteUnsavedClaim,
    }) =>
      runWrite(async () => {
        await writeClaimRows(database, previousClaim, claim);
        if (removedEntryId) {
          const sql = 'DELETE FROM activity_entries WHERE claim_id = ? AND id = ?';
          await database.runAsync(sql, [claim.id, removedEntryId]);
        }
        await writeRows(database, ACTIVITY_ENTRIES, activityEntries);
        if (shouldDeleteUnsavedClaim) await database.runAsync(DELETE_UNSAVED_CLAIM_SQL);
      }),

    deleteClaim: (claimId) =>
      runWrite(() => database.runAsync('DELETE FROM claims WHERE id = ?', [claimId])),

    /** Newest entry first. */
    readActivity: (claimId) =>
      runQuery(() =>
        database.getAllAsync(
          `${ACTIVITY_ENTRIES.selectSql} WHERE claim_id = ? ${ACTIVITY_ORDER_SQL}`,
          [claimId],
        ),
      ),

    /** Each entry replaces its claim's newest entry if that one is of `replacedKind`. */
    writeActivity: (activityEntries, replacedKind) =>
      runWrite(async () => {
        if (replacedKind) {
          await database.runAsync(
            `DELETE FROM activity_entries WHERE kind = ? AND sequence IN (
               SELECT (SELECT sequence FROM activity_entries WHERE claim_id = claim_ids.value
                       ${ACTIVITY_ORDER_SQL} LIMIT 1)
               FROM json_each(?) AS claim_ids)`,
            [replacedKind, JSON.stringify(activityEntries.map(({ claimId }) => claimId))],
          );
        }
        await writeRows(database, ACTIVITY_ENTRIES, activityEntries);
      }),

    /** Resolves to null until settings have been written. */
    readSettings: () =>
      runQuery(async () => {
        const settings = await database.getFirstAsync(SETTINGS.selectSql);
        if (settings) delete settings.id;
        return settings;
      }),

    writeSettings: (settings) =>
      runWrite(() => writeRows(database, SETTINGS, [{ ...settings, id: SINGLE_ROW_ID }])),

    readUnsavedClaim: () =>
      runQuery(async () => {
        const row = await database.getFirstAsync(UNSAVED_CLAIM.selectSql);
        return row && JSON.parse(row.valuesJson);
      }),

    /** Null deletes the unsaved claim. */
    writeUnsavedClaim: (values) =>
      runWrite(() =>
        values
          ? writeRows(database, UNSAVED_CLAIM, [
              { id: SINGLE_ROW_ID, valuesJson: JSON.stringify(values) },
            ])
          : database.runAsync(DELETE_UNSAVED_CLAIM_SQL),
      ),

    async deleteAllData() {
      await runWrite(async () => {
        await database.runAsync('DELETE FROM claims');
        await database.runAsync('DELETE FROM settings');
        await database.runAsync(DELETE_UNSAVED_CLAIM_SQL);
      });
      // The deletion is committed even if VACUUM fails: secure_delete has already zeroed the content.
      await runQuery(() => database.execAsync('VACUUM')).catch(() => {});
    },
  };
}
