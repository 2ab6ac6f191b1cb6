// Maps between a claim, with its nested arrays, and the rows of four tables.
import { diffRecords } from '../utils/records.js';
import {
  ADJUSTMENTS,
  CHILD_TABLES,
  CLAIMS,
  EVIDENCE_ITEMS,
  LINE_ITEMS,
  writeRows,
} from './tables.js';

/** `selection` is the SQL that follows `FROM claims`, and `parameters` are its bound values. */
export async function readClaimRows(database, selection, parameters) {
  const readChildRows = (table) =>
    database.getAllAsync(
      `${table.selectSql} WHERE claim_id IN (SELECT id FROM claims ${selection})
       ORDER BY claim_id, sort_order`,
      parameters,
    );

  const claims = await database.getAllAsync(`${CLAIMS.selectSql} ${selection}`, parameters);
  const claimById = new Map();
  for (const claim of claims) {
    claim.archived = claim.archived === 1;
    claim.lineItems = [];
    claim.evidenceItems = [];
    claim.adjustments = [];
    claimById.set(claim.id, claim);
  }
  for (const lineItem of await readChildRows(LINE_ITEMS)) {
    lineItem.resolved = lineItem.resolved === 1;
    lineItem.includesShortage = lineItem.includesShortage === 1;
    claimById.get(lineItem.claimId).lineItems.push(lineItem);
  }
  for (const evidenceItem of await readChildRows(EVIDENCE_ITEMS)) {
    evidenceItem.required = evidenceItem.required === 1;
    claimById.get(evidenceItem.claimId).evidenceItems.push(evidenceItem);
  }
  for (const adjustment of await readChildRows(ADJUSTMENTS)) {
    claimById.get(adjustment.claimId).adjustments.push(adjustment);
  }
  return claims;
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
