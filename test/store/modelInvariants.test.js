import { buildBoard } from '../../src/domain/board.js';
import { CSV_FORMATS, encodeCsvBody } from '../../src/domain/export.js';
import { combineClaims } from '../../src/store/state.js';
import { createFakeRepository } from '../fakes/fakeRepository.js';
import { TODAY } from '../support/builders.js';
import {
  assertForSequences,
  listClaims,
  OPERATION_COUNT,
  runOperations,
  TIMEOUT_MS,
} from '../support/modelOperations.js';
import { convertToMinorUnits, parseExport } from '../support/parseExport.js';

test(
  'status Ready implies the Ready rule',
  async () => {
    let checkedCount = 0;

    // States the rule independently of src/domain/readiness.js.
    function checkReadyClaims([appStore]) {
      for (const claim of listClaims(appStore).filter(({ status }) => status === 'ready')) {
        const isDamaged = [
          claim.type,
          ...claim.lineItems.map(({ condition }) => condition),
        ].includes('damaged');
        const requiredItems = claim.evidenceItems.filter(({ label, required }) =>
          label === 'Photos taken' ? isDamaged : required,
        );
        expect(claim.lineItems).not.toEqual([]);
        expect(requiredItems.map(({ state }) => state)).not.toContain('missing');
        checkedCount += 1;
      }
    }

    await assertForSequences(async (operations) => {
      await runOperations([createFakeRepository()], operations, checkReadyClaims);
    });
    expect(checkedCount).toBeGreaterThan(OPERATION_COUNT / 10);
  },
  TIMEOUT_MS,
);

test(
  'the Board totals equal those of the export',
  () => {
    function checkTotals([{ store }]) {
      const state = store.getState();
      const rows = parseExport(
        CSV_FORMATS.claims.header +
          encodeCsvBody(CSV_FORMATS.claims, combineClaims(state), state.settings, TODAY),
      ).filter(
        (row) =>
          row.archived === 'false' && /^(draft|gathering|ready|acknowledged)$/.test(row.status),
      );
      const sumRows = (getNumber) => rows.reduce((sum, row) => sum + getNumber(row), 0);
      expect(buildBoard(state.activeClaims, state.settings, TODAY)).toMatchObject({
        openClaimCount: rows.length,
        readyClaimCount: rows.filter((row) => row.ready === 'true').length,
        openLineCount: sumRows((row) => Number(row.unresolved_line_count)),
        openValueMinor: sumRows((row) => convertToMinorUnits(row.estimated_value)),
      });
    }

    return assertForSequences(async (operations) => {
      await runOperations([createFakeRepository()], operations, checkTotals);
    });
  },
  TIMEOUT_MS,
);
