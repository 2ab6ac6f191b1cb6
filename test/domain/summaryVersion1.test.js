import { readFileSync } from 'node:fs';
import { buildSummary, calculateReceivedPercent } from '../../src/domain/summary.js';
import { TODAY } from '../support/builders.js';
import { openSqlJsDatabase } from '../support/sqlJsDatabase.js';
import { openSqliteStorage, readAllClaims } from '../support/storage.js';

const CLAIM_COUNT = 4;
const TOTAL = { claimCount: CLAIM_COUNT, valueMinor: 4000 };

/** Gives the version 1 fixture's claims `status`, 10.00 and no filing date, then migrates it. */
async function summarizeVersion1(status) {
  const database = await openSqlJsDatabase(readFileSync('test/fixtures/version1.db'));
  await database.runAsync(
    'UPDATE claims SET status = ?, archived = 0, filed_at = NULL, estimated_value_override_minor = 1000',
    [status],
  );
  const { repository } = await openSqliteStorage(await database.closeToBytes());
  const period = { startDate: '2025-01-01', endDate: '2027-12-31' };
  return buildSummary(await readAllClaims(repository), period, TODAY);
}

test.each(['draft', 'gathering', 'ready'])('%s claims are not filed yet', async (status) => {
  expect((await summarizeVersion1(status)).preparing).toEqual(TOTAL);
});

test.each(['filed', 'acknowledged'])('%s claims get no age', async (status) => {
  expect((await summarizeVersion1(status)).ageGroups[4]).toEqual(TOTAL);
});

test.each([
  ['paid', { paidCount: CLAIM_COUNT, unrecordedCount: CLAIM_COUNT, valueMinor: 0 }],
  ['denied', { deniedCount: CLAIM_COUNT, unrecordedCount: 0, valueMinor: 4000 }],
  ['withdrawn', { withdrawnCount: CLAIM_COUNT, unrecordedCount: 0, valueMinor: 0 }],
])('%s claims are closed in the period, with nothing received', async (status, expected) => {
  expect((await summarizeVersion1(status)).closed).toMatchObject({ ...expected, receivedMinor: 0 });
});

test('paid claims give no percentage', async () => {
  expect(calculateReceivedPercent((await summarizeVersion1('paid')).closed)).toBeNull();
});
