// Selects the active claims and the history. The conditions restate `isActive` of the domain, so
// that start-up reads no other claim; the repository's contract test compares the two.
import { splitByRowCount } from '../utils/records.js';
import { readClaimRows, readClaimRowsById } from './claimRows.js';
import { buildPlaceholders, CHILD_TABLES } from './tables.js';

// SQLite uses the index claims_denied_with_next_action only for this exact condition.
const DENIED_WITH_NEXT_ACTION_SQL =
  "status = 'denied' AND (next_action > '' OR next_action_date > '') IS TRUE";

const CHILD_ROW_COUNT_SQL = Object.values(CHILD_TABLES)
  .map(({ name }) => `(SELECT count(*) FROM ${name} WHERE claim_id = claims.id)`)
  .join(' + ');

function buildHistoryCondition(activeStatuses) {
  return `NOT (archived = 0 AND (status IN ${buildPlaceholders(activeStatuses.length)}
    OR (${DENIED_WITH_NEXT_ACTION_SQL})))`;
}

/** Reads the unarchived claims that have one of `activeStatuses`, or are denied and followed up. */
export function readActiveClaims(database, activeStatuses) {
  const idSql = `SELECT id FROM claims
      WHERE archived = 0 AND status IN ${buildPlaceholders(activeStatuses.length)}
    UNION ALL SELECT id FROM claims WHERE archived = 0 AND ${DENIED_WITH_NEXT_ACTION_SQL}`;
  return readClaimRows(database, idSql, activeStatuses);
}

export async function hasHistoryClaims(database, activeStatuses) {
  const sql = `SELECT 1 FROM claims WHERE ${buildHistoryCondition(activeStatuses)} LIMIT 1`;
  return (await database.getFirstAsync(sql, activeStatuses)) !== null;
}

/**
 * Reads up to `limit` of all other claims, in id order, starting after `afterId`. The batch ends
 * early with the claim whose child rows bring their total to `maxRowCount`.
 */
export async function readHistoryClaims(database, activeStatuses, batchOptions) {
  const { afterId, limit, maxRowCount = Infinity } = batchOptions;
  const candidates = await database.getAllAsync(
    `SELECT id, ${CHILD_ROW_COUNT_SQL} AS rowCount FROM claims
     WHERE id > ? AND ${buildHistoryCondition(activeStatuses)} ORDER BY id LIMIT ?`,
    [afterId, ...activeStatuses, limit],
  );
  const [batch = []] = splitByRowCount(candidates, ({ rowCount }) => rowCount, maxRowCount);
  const claimIds = batch.map(({ id }) => id);
  return readClaimRowsById(database, claimIds);
}

/**
 * Reads only the primary key's index, so it succeeds even if the claims' own pages are corrupt. A
 * null `afterId` starts at the first id.
 */
export async function readClaimIds(database, { afterId, limit }) {
  const sql = `SELECT id FROM claims WHERE id ${afterId === null ? '>=' : '>'} ? ORDER BY id LIMIT ?`;
  return (await database.getAllAsync(sql, [afterId ?? '', limit])).map(({ id }) => id);
}

export function readClaimVersions(database) {
  return database.getAllAsync('SELECT id, updated_at AS updatedAt FROM claims');
}

export async function countClaims(database) {
  return (await database.getFirstAsync('SELECT count(*) AS claimCount FROM claims')).claimCount;
}
