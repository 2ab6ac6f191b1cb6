// Invariants that hold after every random operation. Each restates its rule without src/domain.
import { buildBoard } from '../../src/domain/board.js';
import { DEFAULT_SETTINGS } from '../../src/domain/settings.js';
import { buildSummary } from '../../src/domain/summary.js';
import { createFakeRepository } from '../fakes/fakeRepository.js';
import { TODAY } from '../support/builders.js';
import {
  assertForSequences,
  listClaims,
  OPERATION_COUNT,
  runOperations,
  TIMEOUT_MS,
} from '../support/modelOperations.js';
import { buildExportText, convertToMinorUnits, parseExport } from '../support/parseExport.js';

const PERIOD = { startDate: '2026-07-01', endDate: TODAY };

/** `checkClaims(claims, state)` returns how many claims its rule applied to. */
function testInvariant(name, checkClaims) {
  test(
    name,
    async () => {
      let checkedCount = 0;
      await assertForSequences(async (operations) => {
        await runOperations([createFakeRepository()], operations, ([appStore]) => {
          checkedCount += checkClaims(listClaims(appStore), appStore.store.getState());
        });
      });
      expect(checkedCount).toBeGreaterThan(OPERATION_COUNT / 100);
    },
    TIMEOUT_MS,
  );
}

const exportRows = (claims) => parseExport(buildExportText('claims', claims));
const selectRows = (rows, ...statuses) => rows.filter(({ status }) => statuses.includes(status));
const omitArchived = (rows) => rows.filter((row) => row.archived === 'false');
const sumAmounts = (rows, column) =>
  rows.reduce((sum, row) => sum + convertToMinorUnits(row[column]), 0);
const sumEstimates = (rows) => ({
  claimCount: rows.length,
  valueMinor: sumAmounts(rows, 'estimated_value'),
});
const isInPeriod = (date) => date >= PERIOD.startDate && date <= PERIOD.endDate;

testInvariant('status Ready implies the Ready rule', (claims) => {
  const readyClaims = selectRows(claims, 'ready');
  for (const { type, lineItems, evidenceItems } of readyClaims) {
    const isDamaged = [type, ...lineItems.map(({ condition }) => condition)].includes('damaged');
    const requiredItems = evidenceItems.filter(({ label, required }) =>
      label === 'Photos taken' ? isDamaged : required,
    );
    expect(lineItems).not.toEqual([]);
    expect(requiredItems.map(({ state }) => state)).not.toContain('missing');
  }
  return readyClaims.length;
});

testInvariant('only a paid claim has an amount received', (claims) => {
  const claimsWithAmount = claims.filter((claim) => claim.amountReceivedMinor !== null);
  expect(claimsWithAmount).toEqual(selectRows(claimsWithAmount, 'paid'));
  return claimsWithAmount.length;
});

testInvariant('exactly the closed claims have closedAt', (claims) => {
  const closedClaims = selectRows(claims, 'paid', 'denied', 'withdrawn');
  expect(claims.filter((claim) => claim.closedAt !== null)).toEqual(closedClaims);
  return closedClaims.length;
});

testInvariant('a claim in preparation has no filing date', (claims) => {
  const preparingClaims = selectRows(claims, 'draft', 'gathering', 'ready');
  expect(preparingClaims.filter((claim) => claim.filedAt !== null)).toEqual([]);
  return preparingClaims.length;
});

testInvariant('the Board totals equal sums over the CSV', (claims, { activeClaims }) => {
  const rows = omitArchived(
    selectRows(exportRows(claims), 'draft', 'gathering', 'ready', 'acknowledged'),
  );
  expect(buildBoard(activeClaims, DEFAULT_SETTINGS, TODAY)).toMatchObject({
    openClaimCount: rows.length,
    readyClaimCount: rows.filter((row) => row.ready === 'true').length,
    openLineCount: rows.reduce((sum, row) => sum + Number(row.unresolved_line_count), 0),
    openValueMinor: sumAmounts(rows, 'estimated_value'),
  });
  return rows.length;
});

testInvariant('the Summary’s outstanding figures equal sums over the CSV', (claims) => {
  const rows = omitArchived(exportRows(claims));
  const waitingRows = selectRows(rows, 'filed', 'acknowledged');
  const countDays = (row) => (Date.parse(TODAY) - Date.parse(row.filed_date)) / 86_400_000;
  const sumAgeGroup = (minDays, maxDays) =>
    sumEstimates(
      waitingRows.filter((row) => countDays(row) >= minDays && countDays(row) <= maxDays),
    );

  expect(buildSummary(claims, PERIOD, TODAY)).toMatchObject({
    preparing: sumEstimates(selectRows(rows, 'draft', 'gathering', 'ready')),
    waiting: sumEstimates(waitingRows),
    ageGroups: [
      sumAgeGroup(0, 30),
      sumAgeGroup(31, 60),
      sumAgeGroup(61, 120),
      sumAgeGroup(121, Infinity),
      sumEstimates(waitingRows.filter((row) => row.filed_date === '')),
    ],
  });
  return waitingRows.length;
});

testInvariant('the Summary’s results equal sums over the CSV', (claims) => {
  const rows = exportRows(claims).filter((row) => isInPeriod(row.closed_date));
  const [paidRows, deniedRows] = [selectRows(rows, 'paid'), selectRows(rows, 'denied')];
  const recordedRows = paidRows.filter((row) => row.amount_received !== '');

  expect(buildSummary(claims, PERIOD, TODAY).closed).toEqual({
    paidCount: paidRows.length,
    deniedCount: deniedRows.length,
    withdrawnCount: selectRows(rows, 'withdrawn').length,
    unrecordedCount: paidRows.length - recordedRows.length,
    receivedMinor: sumAmounts(recordedRows, 'amount_received'),
    valueMinor: sumAmounts([...recordedRows, ...deniedRows], 'estimated_value'),
  });
  return rows.length;
});

testInvariant('the Summary’s carriers add up to sums over the CSV', (claims) => {
  const rows = exportRows(claims).filter(
    (row) => row.status !== 'withdrawn' && isInPeriod(row.delivery_date),
  );
  const { carriers } = buildSummary(claims, PERIOD, TODAY);
  const sumField = (name) => carriers.reduce((sum, carrier) => sum + carrier[name], 0);

  expect(['claimCount', 'valueMinor', 'receivedMinor'].map(sumField)).toEqual([
    rows.length,
    sumAmounts(rows, 'estimated_value'),
    sumAmounts(rows, 'amount_received'),
  ]);
  return rows.length;
});
