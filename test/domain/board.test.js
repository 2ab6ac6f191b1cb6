import { buildBoard } from '../../src/domain/board.js';
import { DEFAULT_SETTINGS } from '../../src/domain/settings.js';
import { buildTestClaim, getRelativeDate, listCarriers, TODAY } from '../support/builders.js';

function buildTestBoard(...claimFields) {
  return buildBoard(claimFields.map(buildTestClaim), DEFAULT_SETTINGS, TODAY);
}

test.each([
  ['draft', 1],
  ['gathering', 1],
  ['ready', 1],
  ['acknowledged', 1],
  ['filed', 0],
  ['paid', 0],
  ['denied', 0],
  ['withdrawn', 0],
])('a %s claim adds %i to the open count', (status, expected) => {
  expect(buildTestBoard({ status }).openClaimCount).toBe(expected);
});

test.each(['draft', 'filed'])('an archived %s claim is left off', (status) => {
  expect(buildTestBoard({ status, archived: true })).toMatchObject({
    topClaimId: null,
    openClaimCount: 0,
    filedClaims: [],
  });
});

test('claims go overdue first, then by days left, then by higher value', () => {
  const missing = ['Bill of lading'];
  const board = buildTestBoard(
    { carrier: 'D', missing, dueDate: getRelativeDate(9), lines: [{ count: 90 }] },
    { carrier: 'C', missing, dueDate: getRelativeDate(5) },
    { carrier: 'B', missing, dueDate: getRelativeDate(5), lines: [{ count: 2 }] },
    { carrier: 'A', missing, dueDate: getRelativeDate(-1) },
  );
  expect(listCarriers(board.blockedClaims)).toEqual(['A', 'B', 'C', 'D']);
});

test('the top card skips an acknowledged claim', () => {
  expect(buildTestBoard({ status: 'acknowledged' }).topClaimId).toBeNull();
});

test('the open line count leaves out resolved lines', () => {
  expect(buildTestBoard({ lines: [{}, { resolved: true }, {}] }).openLineCount).toBe(2);
});

test('the open value uses overrides and leaves out filed claims', () => {
  expect(
    buildTestBoard({}, { estimatedValueOverrideMinor: 55 }, { status: 'filed' }).openValueMinor,
  ).toBe(1055);
});

test('readiness counts the Ready rule, not the status', () => {
  expect(buildTestBoard({ status: 'draft' }, { lines: [] }).readyClaimCount).toBe(1);
});

test('a claim that lacks only lines has no blocking proof', () => {
  expect(buildTestBoard({ lines: [] }).blockedClaims).toEqual([]);
});

test('next actions go by their own date, undated last', () => {
  const board = buildTestBoard(
    { carrier: 'Undated', nextAction: 'Call', dueDate: getRelativeDate(1) },
    { carrier: 'Later', nextActionDate: getRelativeDate(3), dueDate: getRelativeDate(2) },
    { carrier: 'Late', nextAction: 'Call', nextActionDate: getRelativeDate(-3) },
    { carrier: 'No action' },
  );
  expect(listCarriers(board.nextActionClaims)).toEqual(['Late', 'Later', 'Undated']);
});

test('filed claims go by next action date, then by the longest wait', () => {
  const board = buildTestBoard(
    { carrier: 'Recent', status: 'filed', dueDate: '2027-12-01' },
    { carrier: 'Old', status: 'filed', filedAt: '2026-06-01T12:00:00.000Z' },
    { carrier: 'Dated', status: 'filed', nextActionDate: getRelativeDate(3) },
  );
  expect(listCarriers(board.filedClaims)).toEqual(['Dated', 'Old', 'Recent']);
});
