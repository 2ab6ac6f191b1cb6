import { buildExtremeSample } from '../../dev/samples/extremeSample.js';
import { buildGeneratedSample } from '../../dev/samples/generatedSample.js';
import { buildTypicalSample } from '../../dev/samples/typicalSample.js';
import { isReady } from '../../src/domain/readiness.js';
import { isActive, isClosed, isPreparing, STATUS_LABELS } from '../../src/domain/status.js';
import { generateTestId, TODAY } from '../support/builders.js';

const generateClaims = (options) =>
  buildGeneratedSample(TODAY, { claimCount: 300, seed: 3, ...options }).claims;

describe.each([
  ['typical', buildTypicalSample(TODAY, generateTestId).claims],
  ['extreme', buildExtremeSample(TODAY, generateTestId).claims],
  ['generated', generateClaims()],
  ['varied', generateClaims({ isVaried: true })],
])('in the %s sample', (_name, claims) => {
  test.each([
    [
      'every claim with an amount is paid',
      (claim) => claim.amountReceivedMinor === null || claim.status === 'paid',
    ],
    [
      'exactly the closed claims have closedAt',
      (claim) => isClosed(claim) === (claim.closedAt !== null),
    ],
    ['no unfiled claim has filedAt', (claim) => !isPreparing(claim) || claim.filedAt === null],
    [
      'closing is not before filing',
      ({ filedAt, closedAt }) => !filedAt || !closedAt || filedAt <= closedAt,
    ],
    [
      'every Ready claim satisfies the Ready rule',
      (claim) => claim.status !== 'ready' || isReady(claim),
    ],
  ])('%s', (_rule, isValid) => {
    expect(claims.filter((claim) => !isValid(claim))).toEqual([]);
  });

  test('every status occurs', () => {
    expect(new Set(claims.map(({ status }) => status))).toEqual(
      new Set(Object.keys(STATUS_LABELS)),
    );
  });
});

test('activeCount sets the number of active claims', () => {
  expect(generateClaims({ activeCount: 70 }).filter(isActive)).toHaveLength(70);
});

test('filedCount sets the number of filed claims', () => {
  expect(
    generateClaims({ filedCount: 41 }).filter(({ status }) => status === 'filed'),
  ).toHaveLength(41);
});
