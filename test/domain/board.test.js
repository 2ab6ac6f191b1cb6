import * as fc from 'fast-check';
import { buildBoard, buildBoardSection } from '../../src/domain/board.js';
import { getDeadline } from '../../src/domain/deadline.js';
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
    topClaim: null,
    openClaimCount: 0,
    sections: { waiting: { claims: [] } },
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
  expect(listCarriers(board.sections.blocked.claims)).toEqual(['A', 'B', 'C', 'D']);
});

test('the top card skips an acknowledged claim', () => {
  expect(buildTestBoard({ status: 'acknowledged' }).topClaim).toBeNull();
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
  expect(buildTestBoard({ lines: [] }).sections.blocked.claims).toEqual([]);
});

test('next actions go by their own date, undated last', () => {
  const board = buildTestBoard(
    { carrier: 'Undated', nextAction: 'Call', dueDate: getRelativeDate(1) },
    { carrier: 'Later', nextActionDate: getRelativeDate(3), dueDate: getRelativeDate(2) },
    { carrier: 'Late', nextAction: 'Call', nextActionDate: getRelativeDate(-3) },
    { carrier: 'No action' },
  );
  expect(listCarriers(board.sections.nextAction.claims)).toEqual(['Late', 'Later', 'Undated']);
});

test.each([
  ['draft', 1],
  ['filed', 1],
  ['acknowledged', 1],
  ['denied', 1],
  ['paid', 0],
  ['withdrawn', 0],
])('a %s claim with a next action adds %i to the next actions', (status, expected) => {
  expect(buildTestBoard({ status, nextAction: 'Call' }).sections.nextAction.claimCount).toBe(
    expected,
  );
});

test('the next action of an archived claim is left off', () => {
  expect(buildTestBoard({ archived: true, nextAction: 'Call' }).sections.nextAction.claims).toEqual(
    [],
  );
});

test('a denied claim with a next action is in no total', () => {
  expect(buildTestBoard({ status: 'denied', nextAction: 'Appeal' })).toMatchObject({
    openValueMinor: 0,
    sections: { waiting: { valueMinor: 0 } },
  });
});

test('claims with the carrier go by the longest wait, those with no filing date last', () => {
  const board = buildTestBoard(
    { carrier: 'Undated', status: 'acknowledged', filedAt: null },
    { carrier: 'Recent', status: 'filed', nextActionDate: getRelativeDate(-3) },
    { carrier: 'Old', status: 'acknowledged', filedAt: '2026-06-01T12:00:00.000Z' },
  );
  expect(listCarriers(board.sections.waiting.claims)).toEqual(['Old', 'Recent', 'Undated']);
});

test('the total with the carrier includes the claims beyond the first five', () => {
  const { waiting } = buildTestBoard(...Array(7).fill({ status: 'filed' }), {}).sections;
  expect(waiting).toMatchObject({ claimCount: 7, valueMinor: 7000 });
});

test('blocked acknowledged claims follow the running deadlines, earliest due date first', () => {
  const missing = ['Bill of lading'];
  const board = buildTestBoard(
    { carrier: 'Later', status: 'acknowledged', missing, dueDate: getRelativeDate(9) },
    { carrier: 'Earlier', status: 'acknowledged', missing, dueDate: getRelativeDate(1) },
    { carrier: 'Running', missing, dueDate: getRelativeDate(50) },
  );
  expect(listCarriers(board.sections.blocked.claims)).toEqual(['Running', 'Earlier', 'Later']);
});

test('a filed claim has no blocking proof', () => {
  const board = buildTestBoard({ status: 'filed', missing: ['Bill of lading'] });
  expect(board.sections.blocked.claims).toEqual([]);
});

test('the other claims at risk leave out filed and archived ones', () => {
  const dueDate = getRelativeDate(3);
  const board = buildTestBoard(
    { dueDate },
    { dueDate, status: 'filed' },
    { dueDate, archived: true },
  );
  expect(board.otherAtRiskCount).toBe(0);
});

describe('for any due dates', () => {
  const claimsArbitrary = fc
    .array(fc.integer({ min: -3, max: 17 }), { maxLength: 20 })
    .map((dayOffsets) =>
      dayOffsets.map((dayOffset) =>
        buildTestClaim({ dueDate: getRelativeDate(dayOffset), missing: ['Bill of lading'] }),
      ),
    );

  test('a section holds the first five claims of its full list', () => {
    fc.assert(
      fc.property(claimsArbitrary, (claims) => {
        expect(buildBoard(claims, DEFAULT_SETTINGS, TODAY).sections.blocked.claims).toEqual(
          buildBoardSection(claims, 'blocked').claims.slice(0, 5),
        );
      }),
    );
  });

  test('the other overdue and at-risk claims are counted as getDeadline rates them', () => {
    fc.assert(
      fc.property(claimsArbitrary, fc.nat(15), (claims, riskThresholdDays) => {
        const board = buildBoard(claims, { riskThresholdDays }, TODAY);
        const risks = claims
          .filter((claim) => claim !== board.topClaim)
          .map((claim) => getDeadline(claim, riskThresholdDays, TODAY).risk);
        expect(board).toMatchObject({
          otherOverdueCount: risks.filter((risk) => risk === 'overdue').length,
          otherAtRiskCount: risks.filter((risk) => risk === 'at_risk').length,
        });
      }),
    );
  });
});
