import { buildTypicalSample } from '../../dev/samples/typicalSample.js';
import { getPeriod, PERIOD_LABELS } from '../../src/domain/periods.js';
import { buildSummary, calculateReceivedPercent } from '../../src/domain/summary.js';
import { buildTestClaim, generateTestId, getRelativeDate, TODAY } from '../support/builders.js';

const ALL_TIME = { startDate: null, endDate: null };

function summarizeClaims(claimFields, period = ALL_TIME, today = TODAY) {
  return buildSummary(claimFields.map(buildTestClaim), period, today);
}

/** `localTime` has no offset, so it is read in the suite's time zone. */
const convertLocalTime = (localTime) => new Date(localTime).toISOString();

describe('the outstanding claims', () => {
  test.each([
    ['draft', 1, 0],
    ['gathering', 1, 0],
    ['ready', 1, 0],
    ['filed', 0, 1],
    ['acknowledged', 0, 1],
    ['paid', 0, 0],
    ['denied', 0, 0],
    ['withdrawn', 0, 0],
  ])('count a %s claim as %i not filed and %i waiting', (status, preparingCount, waitingCount) => {
    expect(summarizeClaims([{ status }])).toMatchObject({
      preparing: { claimCount: preparingCount, valueMinor: preparingCount * 1000 },
      waiting: { claimCount: waitingCount, valueMinor: waitingCount * 1000 },
    });
  });

  test('leave out archived claims', () => {
    expect(
      summarizeClaims([{ archived: true }, { status: 'filed', archived: true }]),
    ).toMatchObject({
      preparing: { claimCount: 0 },
      waiting: { claimCount: 0 },
    });
  });

  test('do not depend on the period', () => {
    const { waiting } = summarizeClaims([{ status: 'filed' }], getPeriod('lastYear', TODAY));
    expect(waiting.claimCount).toBe(1);
  });
});

describe('the age group', () => {
  function findGroupIndex(filedAt, today) {
    const { ageGroups } = summarizeClaims([{ status: 'acknowledged', filedAt }], ALL_TIME, today);
    return ageGroups.findIndex(({ valueMinor }) => valueMinor === 1000);
  }

  test.each([
    [0, '12:00', 0],
    [30, '00:00', 0],
    [31, '23:59', 1],
    [60, '00:00', 1],
    [61, '23:59', 2],
    [120, '00:00', 2],
    [121, '23:59', 3],
  ])('of a claim filed %i days ago at %s has index %i', (dayCount, time, expected) => {
    expect(findGroupIndex(convertLocalTime(`${getRelativeDate(-dayCount)}T${time}`))).toBe(
      expected,
    );
  });

  test.each([
    ['2026-03-01T00:00', '2026-03-31', 0],
    ['2026-02-28T23:59', '2026-03-31', 1],
    ['2026-10-16T00:00', '2026-11-15', 0],
    ['2026-10-15T23:59', '2026-11-15', 1],
  ])('across daylight saving, from %s to %s, has index %i', (localTime, today, expected) => {
    expect(findGroupIndex(convertLocalTime(localTime), today)).toBe(expected);
  });

  test('of a claim with no filing date is the fifth', () => {
    expect(findGroupIndex(null)).toBe(4);
  });
});

describe('the closed claims', () => {
  const summarizeClosed = (...claimFields) => summarizeClaims(claimFields).closed;
  const buildPaid = (amountReceivedMinor) => ({ status: 'paid', amountReceivedMinor });

  test('are counted by status, archived ones too', () => {
    expect(
      summarizeClosed(
        buildPaid(1),
        { status: 'denied', archived: true },
        { status: 'denied' },
        { status: 'withdrawn' },
      ),
    ).toMatchObject({ paidCount: 1, deniedCount: 2, withdrawnCount: 1 });
  });

  test.each([
    ['a paid claim with an amount', buildPaid(620), 1000],
    ['a claim paid 0', buildPaid(0), 1000],
    ['a denied claim', { status: 'denied' }, 1000],
    ['a paid claim with no amount', buildPaid(null), 0],
    ['a withdrawn claim', { status: 'withdrawn' }, 0],
  ])('take from %s a base of its estimate or 0', (_name, claimFields, expected) => {
    expect(summarizeClosed(claimFields).valueMinor).toBe(expected);
  });

  test('count a paid claim with no amount apart from one paid 0', () => {
    expect(summarizeClosed(buildPaid(null), buildPaid(0), buildPaid(620))).toMatchObject({
      unrecordedCount: 1,
      receivedMinor: 620,
    });
  });

  test.each([
    ['a part payment and a denial', [buildPaid(620), { status: 'denied' }], 31],
    ['a payment of 0', [buildPaid(0)], 0],
    ['a payment above the estimate', [buildPaid(1200)], 120],
    ['no paid claim with an amount', [buildPaid(null), { status: 'denied' }], null],
    ['a base of 0', [{ ...buildPaid(500), lines: [] }], null],
  ])('with %s have the expected percentage', (_name, claimFields, expected) => {
    expect(calculateReceivedPercent(summarizeClosed(...claimFields))).toBe(expected);
  });

  // Daylight saving starts on March 8, 2026 and ends on November 1, a day of 25 hours.
  test.each([
    ['2026-12-31T23:59:59', '2026-12-01', '2026-12-31', 1],
    ['2027-01-01T00:00:00', '2026-12-01', '2026-12-31', 0],
    ['2026-12-01T00:00:00', '2026-12-01', '2026-12-31', 1],
    ['2026-11-30T23:59:59', '2026-12-01', '2026-12-31', 0],
    ['2026-03-31T23:59:59', '2026-03-01', '2026-03-31', 1],
    ['2026-04-01T00:00:00', '2026-03-01', '2026-03-31', 0],
    ['2026-10-31T23:59:59', '2026-11-01', '2026-11-30', 0],
    ['2026-11-01T00:00:00', '2026-11-01', '2026-11-30', 1],
    ['2026-11-01T23:59:59', '2026-11-01', '2026-11-01', 1],
    ['2026-03-09T00:00:00', '2026-03-08', '2026-03-08', 0],
  ])('at %s, for %s to %s, number %i', (localTime, startDate, endDate, expected) => {
    const claimFields = { status: 'denied', closedAt: convertLocalTime(localTime) };
    expect(summarizeClaims([claimFields], { startDate, endDate }).closed.deniedCount).toBe(
      expected,
    );
  });
});

describe('the carriers', () => {
  const listNames = (claimFields, period) =>
    summarizeClaims(claimFields, period).carriers.map(({ carrier }) => carrier);

  test('go by the largest estimate', () => {
    expect(
      listNames([
        { carrier: 'A' },
        { carrier: 'A' },
        { carrier: 'B', estimatedValueOverrideMinor: 2001 },
      ]),
    ).toEqual(['B', 'A']);
  });

  test('include archived claims and leave out withdrawn ones', () => {
    expect(
      listNames([
        { carrier: 'A', archived: true },
        { carrier: 'B', status: 'withdrawn' },
      ]),
    ).toEqual(['A']);
  });

  test('are those delivered in the period, both ends included', () => {
    const claimFields = ['2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01'].map((date) => ({
      carrier: date,
      deliveryDate: date,
    }));
    expect(listNames(claimFields, getPeriod('lastMonth', TODAY))).toEqual([
      '2026-12-01',
      '2026-12-31',
    ]);
  });

  test('sum the spellings of one carrier in one row, named by the most used', () => {
    const { carriers } = summarizeClaims([
      { carrier: 'kestrel and pine', status: 'paid', amountReceivedMinor: 620 },
      { carrier: 'Kestrel + Pine.', status: 'paid' },
      { carrier: 'Kestrel & Pine', status: 'paid', amountReceivedMinor: 5 },
      { carrier: 'Kestrel & Pine', status: 'denied' },
    ]);
    expect(carriers).toMatchObject([
      {
        carrier: 'Kestrel & Pine',
        claimCount: 4,
        valueMinor: 4000,
        receivedMinor: 625,
        unrecordedCount: 1,
      },
    ]);
  });
});

test.each(['2027-01-01', '2027-03-31', '2027-12-31'])(
  'on %s the typical sample has a payment and a carrier in every period',
  (today) => {
    const { claims } = buildTypicalSample(today, generateTestId);
    const emptyKeys = Object.keys(PERIOD_LABELS).filter((periodKey) => {
      const { closed, carriers } = buildSummary(claims, getPeriod(periodKey, today), today);
      return closed.receivedMinor === 0 || carriers.length === 0;
    });
    expect(emptyKeys).toEqual([]);
  },
);
