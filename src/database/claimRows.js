// Maps between a claim, with its nested arrays, and the rows of four tables.
import { diffRecords } from '../utils/records.js';
import { StorageError } from '../utils/storageError.js';
import {
  ADJUSTMENTS,
  CHILD_TABLES,
  CLAIMS,
  EVIDENCE_ITEMS,
  JSON_VALUES_SQL,
  LINE_ITEMS,
  writeRows,
} from './tables.js';

// Any other stored integer becomes undefined, which the domain's validation rejects.
const BOOLEAN_BY_INTEGER = [false, true];

/** `idSql` is a SELECT of claim ids, and `parameters` are its bound values. */
export async function readClaimRows(database, idSql, parameters) {
  const claims = await database.getAllAsync(
    `${CLAIMS.selectSql} WHERE id IN (${idSql}) ORDER BY id`,
    parameters,
  );
  const claimById = new Map();
  for (const claim of claims) {
    claim.archived = BOOLEAN_BY_INTEGER[claim.archived];
    claim.lineItems = [];
    claim.evidenceItems = [];
    claim.adjustments = [];
    claimById.set(claim.id, claim);
  }

  function getClaim({ claimId }) {
    const claim = claimById.get(claimId);
    if (!claim) throw new StorageError(`Claim ${claimId} has no row`, { code: 'corrupt' });
    return claim;
  }

  const readChildRows = (table) =>
    database.getAllAsync(
      `${table.selectSql} WHERE claim_id IN (${idSql}) ORDER BY claim_id, sort_order`,
      parameters,
    );

  for (const lineItem of await readChildRows(LINE_ITEMS)) {
    lineItem.resolved = BOOLEAN_BY_INTEGER[lineItem.resolved];
    lineItem.includesShortage = BOOLEAN_BY_INTEGER[lineItem.includesShortage];
    getClaim(lineItem).lineItems.push(lineItem);
  }
  for (const evidenceItem of await readChildRows(EVIDENCE_ITEMS)) {
    evidenceItem.required = BOOLEAN_BY_INTEGER[evidenceItem.required];
    getClaim(evidenceItem).evidenceItems.push(evidenceItem);
  }
  for (const adjustment of await readChildRows(ADJUSTMENTS)) {
    getClaim(adjustment).adjustments.push(adjustment);
  }
  return claims;
}

export function readClaimRowsById(database, claimIds) {
  return readClaimRows(database, JSON_VALUES_SQL, [JSON.stringify(claimIds)]);
}

async function writeChildRows(database, table, previousRecords, records) {
  const { added, updated, removed } = diffRecords(previousRecords, records);
  for (const { claimId, id } of removed) {
    const sql = `DELETE FROM ${table.name} WHERE claim_id = ? AND id = ?`;
    await database.runAsync(sql, [claimId, id]);
  }
  await writeRows(database, table, [...added, ...updated.map(({ current }) => current)]);
}

/** Writes the claim row, and only those child rows that differ from `previousClaim`. */
export async function writeClaimRows(database, previousClaim, claim) {
  await writeRows(database, CLAIMS, [claim]);
  for (const [arrayName, table] of Object.entries(CHILD_TABLES)) {
    await writeChildRows(database, table, previousClaim?.[arrayName] ?? [], claim[arrayName]);
  }
}
