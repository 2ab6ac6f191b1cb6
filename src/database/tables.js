import { splitIntoChunks } from '../utils/records.js';

const ROWS_PER_INSERT = 100;

/** Selects the elements of one bound JSON array. */
export const JSON_VALUES_SQL = 'SELECT value FROM json_each(?)';

function convertToSnakeCase(fieldName) {
  return fieldName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** `conflictKey` names the unique columns on which a write updates the existing row. */
function defineTable({ name, fieldNames, conflictKey }) {
  const columns = fieldNames.map(convertToSnakeCase);
  const aliases = columns.map((column, index) => `${column} AS ${fieldNames[index]}`);
  // An upsert, because INSERT OR REPLACE would delete the row and cascade to its children.
  const assignments = columns
    .filter((column) => !conflictKey?.includes(column))
    .map((column) => `${column} = excluded.${column}`);
  return {
    name,
    fieldNames,
    selectSql: `SELECT ${aliases.join(', ')} FROM ${name}`,
    insertSql: `INSERT INTO ${name} (${columns.join(', ')}) VALUES`,
    conflictSql: conflictKey
      ? `ON CONFLICT (${conflictKey.join(', ')}) DO UPDATE SET ${assignments.join(', ')}`
      : '',
  };
}

export const CLAIMS = defineTable({
  name: 'claims',
  conflictKey: ['id'],
  fieldNames: [
    'id',
    'type',
    'vendor',
    'carrier',
    'proNumber',
    'bolNumber',
    'deliveryDate',
    'dueDate',
    'receiver',
    'location',
    'carrierContact',
    'status',
    'nextAction',
    'nextActionDate',
    'notes',
    'estimatedValueOverrideMinor',
    'archived',
    'createdAt',
    'updatedAt',
    'filedAt',
    'referenceNumber',
    'origin',
    'shipDate',
    'discoveredDate',
    'weight',
    'carrierClaimNumber',
    'amountReceivedMinor',
    'closedAt',
  ],
});

export const LINE_ITEMS = defineTable({
  name: 'line_items',
  conflictKey: ['claim_id', 'id'],
  fieldNames: [
    'id',
    'claimId',
    'description',
    'sku',
    'condition',
    'qtyShipped',
    'qtyReceived',
    'qtyRejected',
    'unitValueMinor',
    'resolved',
    'sortOrder',
    'includesShortage',
  ],
});

export const EVIDENCE_ITEMS = defineTable({
  name: 'evidence_items',
  conflictKey: ['claim_id', 'id'],
  fieldNames: ['id', 'claimId', 'label', 'required', 'state', 'reference', 'sortOrder'],
});

export const ADJUSTMENTS = defineTable({
  name: 'adjustments',
  conflictKey: ['claim_id', 'id'],
  fieldNames: ['id', 'claimId', 'label', 'amountMinor', 'sortOrder'],
});

/** The table of each array within a claim. */
export const CHILD_TABLES = {
  lineItems: LINE_ITEMS,
  evidenceItems: EVIDENCE_ITEMS,
  adjustments: ADJUSTMENTS,
};

export const ACTIVITY_ENTRIES = defineTable({
  name: 'activity_entries',
  fieldNames: ['id', 'claimId', 'at', 'kind', 'detail'],
});

export const SETTINGS = defineTable({
  name: 'settings',
  conflictKey: ['id'],
  fieldNames: [
    'id',
    'defaultWindowDays',
    'riskThresholdDays',
    'currency',
    'companyName',
    'packetHeader',
    'defaultReceiver',
    'defaultLocation',
    'disclaimer',
  ],
});

export const UNSAVED_CLAIM = defineTable({
  name: 'claim_draft',
  conflictKey: ['id'],
  fieldNames: ['id', 'valuesJson'],
});

/** Describes this phone and not its records, so no backup includes it. */
export const BACKUP_STATE = defineTable({
  name: 'backup_state',
  conflictKey: ['id'],
  fieldNames: ['id', 'lastBackupAt', 'firstChangeAt', 'reminderDismissedAt'],
});

export function buildPlaceholders(count) {
  return `(${Array(count).fill('?').join(', ')})`;
}

export async function writeRows(database, table, records) {
  const rowPlaceholders = buildPlaceholders(table.fieldNames.length);
  for (const chunk of splitIntoChunks(records, ROWS_PER_INSERT)) {
    await database.runAsync(
      `${table.insertSql} ${chunk.map(() => rowPlaceholders).join(', ')} ${table.conflictSql}`,
      chunk.flatMap((record) => table.fieldNames.map((fieldName) => record[fieldName])),
    );
  }
}

/** Reads a table that holds at most one row. Resolves to its fields without `id`, or to null. */
export async function readSingleRow(database, table) {
  const row = await database.getFirstAsync(table.selectSql);
  if (row) delete row.id;
  return row;
}

export function writeSingleRow(database, table, fields) {
  return writeRows(database, table, [{ ...fields, id: 1 }]);
}
