import { prepareDatabase, runTransaction } from '../../src/database/connection.js';
import * as tables from '../../src/database/tables.js';
import { getLineName } from '../../src/domain/lineItems.js';
import { STATUS_LABELS } from '../../src/domain/status.js';

function listEvents(claim) {
  const heldItems = claim.evidenceItems.filter(({ state }) => state === 'have');
  const details = [
    'Claim created',
    ...claim.lineItems.map((lineItem) => `Line added: ${getLineName(lineItem)}`),
    ...heldItems.map(({ label }) => `${label}: Have`),
  ];
  const events = details.map((detail) => ({ kind: 'edit', detail }));
  if (claim.status === 'draft') return events;
  return [...events, { kind: 'status', detail: `Draft to ${STATUS_LABELS[claim.status]}` }];
}

function buildActivity(claim, entryCount) {
  const events = listEvents(claim);
  return Array.from({ length: entryCount ?? events.length }, (_, index) => ({
    ...events[index % events.length],
    id: `${claim.id}-${index}`,
    claimId: claim.id,
    at: claim.createdAt,
  }));
}

/** Writes a sample to an empty database in one transaction. */
export async function writeSample(database, { claims, settings, entriesPerClaim }) {
  const writeChildRows = (table, getRecords) =>
    tables.writeRows(database, table, claims.flatMap(getRecords));

  await prepareDatabase(database);
  await runTransaction(database, async () => {
    await tables.writeRows(database, tables.SETTINGS, [{ ...settings, id: 1 }]);
    await tables.writeRows(database, tables.CLAIMS, claims);
    for (const [arrayName, table] of Object.entries(tables.CHILD_TABLES)) {
      await writeChildRows(table, (claim) => claim[arrayName]);
    }
    await writeChildRows(tables.ACTIVITY_ENTRIES, (claim) => buildActivity(claim, entriesPerClaim));
  });
}
