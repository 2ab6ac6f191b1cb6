import { yieldToEventLoop } from '../utils/async.js';
import { splitIntoChunks } from '../utils/records.js';
import { ACTIVITY_ENTRIES, JSON_VALUES_SQL, writeRows } from './tables.js';

const ENTRIES_PER_TASK = 500;
const NEWEST_FIRST_SQL = 'ORDER BY at DESC, sequence DESC';

/** Newest entry first. */
export function readActivityRows(database, claimIds) {
  return database.getAllAsync(
    `${ACTIVITY_ENTRIES.selectSql} WHERE claim_id IN (${JSON_VALUES_SQL}) ${NEWEST_FIRST_SQL}`,
    [JSON.stringify(claimIds)],
  );
}

export function deleteActivityRow(database, claimId, entryId) {
  const sql = 'DELETE FROM activity_entries WHERE claim_id = ? AND id = ?';
  return database.runAsync(sql, [claimId, entryId]);
}

function deleteNewestRows(database, claimIds, kind) {
  return database.runAsync(
    `DELETE FROM activity_entries WHERE kind = ? AND sequence IN (
       SELECT (SELECT sequence FROM activity_entries WHERE claim_id = claim_ids.value
               ${NEWEST_FIRST_SQL} LIMIT 1)
       FROM json_each(?) AS claim_ids)`,
    [kind, JSON.stringify(claimIds)],
  );
}

/** Each entry replaces its claim's newest entry if that one is of `replacedKind`. */
export async function writeActivityRows(database, activityEntries, replacedKind) {
  for (const [index, entries] of splitIntoChunks(activityEntries, ENTRIES_PER_TASK).entries()) {
    if (index > 0) await yieldToEventLoop();
    if (replacedKind) {
      const claimIds = entries.map(({ claimId }) => claimId);
      await deleteNewestRows(database, claimIds, replacedKind);
    }
    await writeRows(database, ACTIVITY_ENTRIES, entries);
  }
}
