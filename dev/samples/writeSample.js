import { prepareDatabase, runTransaction } from '../../src/database/connection.js';
import * as tables from '../../src/database/tables.js';
import { buildSampleActivity } from './sampleActivity.js';

/** Writes a sample to an empty database in one transaction. */
export async function writeSample(
  database,
  { claims, settings, noteEntries = [], entriesPerClaim },
) {
  const writeChildRows = (table, getRecords) =>
    tables.writeRows(database, table, claims.flatMap(getRecords));

  await prepareDatabase(database);
  await runTransaction(database, async () => {
    await tables.writeRows(database, tables.SETTINGS, [{ ...settings, id: 1 }]);
    await tables.writeRows(database, tables.CLAIMS, claims);
    for (const [arrayName, table] of Object.entries(tables.CHILD_TABLES)) {
      await writeChildRows(table, (claim) => claim[arrayName]);
    }
    await writeChildRows(tables.ACTIVITY_ENTRIES, (claim) =>
      buildSampleActivity(claim, entriesPerClaim),
    );
    await tables.writeRows(database, tables.ACTIVITY_ENTRIES, noteEntries);
  });
}
